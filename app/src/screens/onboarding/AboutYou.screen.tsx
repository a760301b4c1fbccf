import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { ProfileFormCard } from '@/components/profile/ProfileFormCard';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { DEFAULT_UNITS, EMPTY_PROFILE, type UnitSystem } from '@/domain/profile/profile';
import { useServices } from '@/stores/useServices';

import { StepLayout } from './components/StepLayout';

export function AboutYouScreen({
  route,
}: StaticScreenProps<{ unitSystem: UnitSystem }>): ReactElement {
  const { profile } = useServices();
  const runWrite = useRunWrite();
  const units = DEFAULT_UNITS[route.params.unitSystem];
  const { control, handleSubmit } = useProfileForm({ ...EMPTY_PROFILE, units });

  const completeOnboarding = handleSubmit((fields) =>
    runWrite(() => profile.updateProfile({ ...fields, units })),
  );

  return (
    <StepLayout
      stepNumber={3}
      title="A little about you"
      introduction="All optional. It saves you typing later."
      footer={<Button label="Start using Sorrel" onPress={completeOnboarding} />}
    >
      <ProfileFormCard control={control} />
    </StepLayout>
  );
}
