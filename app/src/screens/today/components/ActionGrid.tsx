import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates/localDate';
import type { ActionTypeId } from '@/domain/habits/actionLog';
import { useToday } from '@/stores/clock';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useActionLogs } from '../hooks/useActionLogs';
import { useLogAction } from '../hooks/useLogAction';
import { useVisibleActionTypes } from '../hooks/useVisibleActionTypes';
import { ActionTile } from './ActionTile';

function formatCaption(actionTypeId: ActionTypeId, logCount: number, isToday: boolean): string {
  if (logCount === 0) return 'Tap to log';
  if (actionTypeId === 'alcoholFree') return 'Logged';
  return `${logCount} ${isToday ? 'today' : 'logged'}`;
}

/** The tiles of one day. A tap adds a log to that day. */
export function ActionGrid({ date }: { date: LocalDate }): ReactElement {
  const isToday = date === useToday();
  const logs = useActionLogs(date);
  const logAction = useLogAction();
  const actionTypeIds = useVisibleActionTypes();
  const hasTwoColumns = useIsLargeText() || actionTypeIds.length === 4;

  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {actionTypeIds.map((actionTypeId) => {
        const logCount = logs.filter((log) => log.actionTypeId === actionTypeId).length;
        return (
          <View
            key={actionTypeId}
            className={cn('grow p-[5px]', hasTwoColumns ? 'w-1/2' : 'w-[33%]')}
          >
            <ActionTile
              actionTypeId={actionTypeId}
              caption={formatCaption(actionTypeId, logCount, isToday)}
              isLogged={logCount > 0}
              // The service reads today's date from the clock, which `date` can lag at midnight.
              onPress={() => logAction(actionTypeId, isToday ? undefined : date)}
            />
          </View>
        );
      })}
    </View>
  );
}
