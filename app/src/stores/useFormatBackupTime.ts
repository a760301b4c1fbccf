import type { ArchiveInfo } from '@/domain/backup/backupLink';
import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';

import { useToday } from './clock';
import { useServices } from './useServices';

/** Returns a function that formats an archive's time as "Yesterday, 18:05". */
export function useFormatBackupTime(): (archive: ArchiveInfo) => string {
  const { formatRelativeDay, formatTime } = useServices().dateFormatter;
  const today = useToday();
  return ({ createdAt }) => {
    const instant = new Date(createdAt);
    return `${formatRelativeDay(toLocalDate(instant), today)}, ${formatTime(toLocalTime(instant))}`;
  };
}
