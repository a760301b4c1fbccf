import { WITHDRAWAL_WARNING } from '@content/disclaimer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Notice } from '@/components/Notice';
import { WarningSignsButton } from '@/components/WarningSignsButton';
import type { LocalDate } from '@/domain/dates/localDate';
import { usePreferences } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

import { useActionLogs } from '../hooks/useActionLogs';

/** A row of ActionGrid that appears with an alcohol-free log on `date`, until the user has acknowledged it once. */
export function WithdrawalNotice({ date }: { date: LocalDate }): ReactElement | null {
  const { profile } = useServices();
  const runWrite = useRunWrite();
  const { hasSeenWithdrawalWarning } = usePreferences();
  const isAlcoholFree = useActionLogs(date).some(
    ({ actionTypeId }) => actionTypeId === 'alcoholFree',
  );
  if (hasSeenWithdrawalWarning || !isAlcoholFree) return null;

  return (
    <View className="w-full p-[5px]">
      <Notice {...WITHDRAWAL_WARNING}>
        <Button
          label="Got it"
          isCompact
          onPress={() =>
            runWrite(() => profile.updatePreferences({ hasSeenWithdrawalWarning: true }))
          }
        />
        <WarningSignsButton leadingSectionId="alcoholWithdrawal" variant="text" />
      </Notice>
    </View>
  );
}
