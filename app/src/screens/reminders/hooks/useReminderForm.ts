import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ReminderDetails } from '@/domain/reminders/reminder';
import {
  createReminderFormSchema,
  getReminderFormValues,
  type ReminderFormContext,
  type ReminderFormValues,
} from '@/domain/reminders/reminderForm';
import { useNow } from '@/stores/clock';
import { useIsPro } from '@/stores/useIsPro';

export interface ReminderFormProps {
  form: UseFormReturn<ReminderFormValues, unknown, ReminderDetails>;
  context: ReminderFormContext;
}

export function useReminderForm(savedDetails?: ReminderDetails): ReminderFormProps {
  const context = { now: useNow(), isPro: useIsPro(), savedDetails };
  const form = useForm({
    resolver: zodResolver(createReminderFormSchema(context)),
    defaultValues: getReminderFormValues(context.now, savedDetails),
  });

  // A change revalidates only its own field, but the errors of the date, times and end date are related.
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return { form, context };
}
