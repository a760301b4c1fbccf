import type { UseFormReturn } from 'react-hook-form';

import type { ValuesFormInput, ValuesFormOutput } from '@/domain/labs/valuesForm';

export type ValuesForm = UseFormReturn<ValuesFormInput, unknown, ValuesFormOutput>;
