import { WITHDRAWAL_WARNING } from '@content/disclaimer';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Notice } from '@/components/Notice';
import type { LocalDate } from '@/domain/dates/localDate';
import { usePreferences } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

import { useActionLogs } from '../hooks/useActionLogs';

/** Appears with an alcohol-free log on `date`, until the user has acknowledged it once. */
export function WithdrawalNotice({ date }: { date: LocalDate }): ReactElement | null {
  const navigation = useNavigation();
  const { profile } = useServices();
  const runWrite = useRunWrite();
  const { hasSeenWithdrawalWarning } = usePreferences();
  const isAlcoholFree = useActionLogs(date).some(
    ({ actionTypeId }) => actionTypeId === 'alcoholFree',
  );
  if (hasSeenWithdrawalWarning || !isAlcoholFree) return null;

  return (
    <Notice {...WITHDRAWAL_WARNING}>
      <Button
        label="Got it"
        isCompact
        onPress={() =>
          runWrite(() => profile.updatePreferences({ hasSeenWithdrawalWarning: true }))
        }
      />
      <Button
        label="Warning signs"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('WarningSigns')}
      />
    </Notice>
  );
}
