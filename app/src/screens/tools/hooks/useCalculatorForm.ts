import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useLabUnitIds } from '@/components/labs/useLabUnitIds';
import type { ValuesForm } from '@/components/labs/valuesForm';
import { CALCULATOR_FIELDS, type CalculatorKind } from '@/domain/calculators/calculation';
import { DEFAULT_AST_UPPER_LIMIT } from '@/domain/labs/labFields';
import { createValuesFormInput, createValuesFormSchema } from '@/domain/labs/valuesForm';
import { estimateAge } from '@/domain/profile/profile';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/useProfile';

export function useCalculatorForm(kind: CalculatorKind): ValuesForm {
  const today = useToday();
  const { birthYear, heightCm, units } = useProfile();
  const labUnitIds = useLabUnitIds();

  return useForm({
    resolver: zodResolver(createValuesFormSchema(CALCULATOR_FIELDS[kind], { isOptional: false })),
    defaultValues: createValuesFormInput(CALCULATOR_FIELDS[kind], {
      localDate: today,
      values: {
        ageYears: estimateAge(birthYear, today),
        astUpperLimit: DEFAULT_AST_UPPER_LIMIT,
        heightCm,
      },
      unitIds: { ...labUnitIds, weightKg: units.weight, heightCm: units.height },
    }),
  });
}
