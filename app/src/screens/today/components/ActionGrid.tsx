import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { LocalDate } from '@/domain/dates/localDate';
import type { ActionTypeId } from '@/domain/habits/actionLog';
import { useToday } from '@/stores/clock';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useActionLogs } from '../hooks/useActionLogs';
import { useLogAction } from '../hooks/useLogAction';
import { useVisibleActionTypes } from '../hooks/useVisibleActionTypes';
import { ActionTile } from './ActionTile';
import { MedicationActionTile } from './MedicationActionTile';

/** The window width, in points at 100% text, below which the longest label overflows two columns. */
const MIN_TWO_COLUMN_WIDTH = 175;

function useTileWidthClass(tileCount: number): string {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) return 'w-full';
  return isLargeText || tileCount === 4 ? 'w-1/2' : 'w-[33%]';
}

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
  const tileWidthClass = useTileWidthClass(actionTypeIds.length);

  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {actionTypeIds.map((actionTypeId) => {
        const logCount = logs.filter((log) => log.actionTypeId === actionTypeId).length;
        const tileProps = {
          actionTypeId,
          caption: formatCaption(actionTypeId, logCount, isToday),
          isLogged: logCount > 0,
          // The service reads today's date from the clock, which `date` can lag at midnight.
          onPress: () => logAction(actionTypeId, isToday ? undefined : date),
        };
        return (
          <View key={actionTypeId} className={cn('grow p-[5px]', tileWidthClass)}>
            {actionTypeId === 'medication' ? (
              <MedicationActionTile date={date} habitProps={tileProps} />
            ) : (
              <ActionTile {...tileProps} />
            )}
          </View>
        );
      })}
    </View>
  );
}
