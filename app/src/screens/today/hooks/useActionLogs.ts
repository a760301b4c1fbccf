import { useMemo } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import type { ActionLog } from '@/domain/habits/actionLog';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

export function useActionLogs(startDate: LocalDate, endDate: LocalDate = startDate): ActionLog[] {
  const actionLogs = useSnapshot(useServices().database.actionLogs);
  return useMemo(
    () => actionLogs.listRange({ startDate, endDate }),
    [actionLogs, startDate, endDate],
  );
}
