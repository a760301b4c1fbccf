import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Supply } from '@/domain/reminders/supply';
import type { SupplyCount } from '@/domain/reminders/supplyEntry';
import {
  countFormSchema,
  getCountFormValues,
  type CountFormValues,
} from '@/domain/reminders/supplyForm';

export type CountForm = UseFormReturn<CountFormValues, unknown, SupplyCount>;

export function useCountForm(supply?: Supply): CountForm {
  return useForm({
    resolver: zodResolver(countFormSchema),
    defaultValues: getCountFormValues(supply),
  });
}
