import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { DisclaimerPoints } from '@/components/DisclaimerPoints';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { WarningSignsButton } from '@/components/WarningSignsButton';
import { toLocalDate } from '@/domain/dates/localDate';
import { usePreferences } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

export function DisclaimerScreen(): ReactElement {
  const { dateFormatter } = useServices();
  const { disclaimerAcceptedAt } = usePreferences();
  const acceptanceDate = disclaimerAcceptedAt && toLocalDate(new Date(disclaimerAcceptedAt));

  return (
    <Screen header={<Header title="Medical disclaimer" />}>
      <DisclaimerPoints />
      <WarningSignsButton variant="secondary" />
      {acceptanceDate !== null && (
        <Footnote icon={CircleCheck}>
          {`You accepted this on ${dateFormatter.formatDate(acceptanceDate)}.`}
        </Footnote>
      )}
    </Screen>
  );
}
