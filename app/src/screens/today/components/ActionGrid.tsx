import { cn } from 'heroui-native/utils';
import { Fragment, type ReactElement } from 'react';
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
import { WithdrawalNotice } from './WithdrawalNotice';

/** The window width, in points at 100% text, below which the longest label overflows two columns. */
const MIN_TWO_COLUMN_WIDTH = 175;

const TILE_WIDTH_CLASSES = { 1: 'w-full', 2: 'w-1/2', 3: 'w-[33%]' };

function useColumnCount(tileCount: number): 1 | 2 | 3 {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (tileCount === 1 || width / fontScale < MIN_TWO_COLUMN_WIDTH) return 1;
  return isLargeText || tileCount === 4 ? 2 : 3;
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
  const columnCount = useColumnCount(actionTypeIds.length);
  // In one column the end of the grid is off the screen, so the warning follows its tile.
  const tileIdBeforeNotice = columnCount === 1 ? 'alcoholFree' : actionTypeIds.at(-1);

  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {actionTypeIds.map((actionTypeId) => {
        const logCount = logs.filter((log) => log.actionTypeId === actionTypeId).length;
        const tileProps = {
          actionTypeId,
          caption: formatCaption(actionTypeId, logCount, isToday),
          isLogged: logCount > 0,
          isRow: columnCount === 1,
          // The service reads today's date from the clock, which `date` can lag at midnight.
          onPress: () => logAction(actionTypeId, isToday ? undefined : date),
        };
        return (
          <Fragment key={actionTypeId}>
            <View className={cn('grow p-[5px]', TILE_WIDTH_CLASSES[columnCount])}>
              {actionTypeId === 'medication' ? (
                <MedicationActionTile date={date} habitProps={tileProps} />
              ) : (
                <ActionTile {...tileProps} />
              )}
            </View>
            {actionTypeId === tileIdBeforeNotice && <WithdrawalNotice date={date} />}
          </Fragment>
        );
      })}
    </View>
  );
}
