import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DisclaimerPoints } from '@/components/DisclaimerPoints';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useServices } from '@/stores/useServices';

import { StepLayout } from './components/StepLayout';

export function AcceptDisclaimerScreen({
  route,
}: StaticScreenProps<{ isRestoring: boolean }>): ReactElement {
  const navigation = useNavigation();
  const { profile } = useServices();
  const runWrite = useRunWrite();

  function acceptDisclaimer(): void {
    runWrite(() => {
      profile.acceptDisclaimer();
      navigation.navigate(route.params.isRestoring ? 'OnboardingRestore' : 'ChooseUnits');
    });
  }

  return (
    <StepLayout
      stepNumber={1}
      title="Before you start"
      introduction="Sorrel is for adults, and works alongside your care team."
      footer={<Button label="I understand and accept" onPress={acceptDisclaimer} />}
    >
      <DisclaimerPoints />
    </StepLayout>
  );
}
