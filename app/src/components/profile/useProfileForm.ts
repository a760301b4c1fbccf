import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getYear } from '@/domain/dates/localDate';
import type { ProfileFields } from '@/domain/profile/profile';
import {
  createProfileFormInput,
  createProfileFormSchema,
  type ProfileFormInput,
  type ProfileFormOutput,
} from '@/domain/profile/profileForm';
import { useToday } from '@/stores/clock';

export type ProfileForm = UseFormReturn<ProfileFormInput, unknown, ProfileFormOutput>;

export function useProfileForm(profile: ProfileFields): ProfileForm {
  const currentYear = getYear(useToday());
  return useForm({
    resolver: zodResolver(createProfileFormSchema(currentYear)),
    defaultValues: createProfileFormInput(profile, currentYear),
  });
}
