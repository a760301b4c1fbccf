import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { useDoseActions } from '@/components/reminders/useDoseActions';
import type { ActionLog } from '@/domain/habits/actionLog';
import { isDoseActionLog } from '@/domain/reminders/adherenceEvent';
import { findLoggedDetails } from '@/domain/reminders/doseQueries';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useServices } from '@/stores/useServices';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';

interface ActionLogRowProps {
  log: ActionLog;
  /** Shared by the list, because the next row moves to the position of a removed one. */
  guardPress(handlePress: () => void): void;
}

export function ActionLogRow({ log, guardPress }: ActionLogRowProps): ReactElement {
  const { database, dateFormatter, reminders } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const { showOutcome } = useDoseActions();
  const { label, icon, tone } = ACTION_APPEARANCES[log.actionTypeId];
  const details = findLoggedDetails(useReminderRecords(), log);
  const title = details ? formatDoseName(details) : label;
  const timeText = log.localTime === null ? 'Added later' : dateFormatter.formatTime(log.localTime);

  function removeLog(): void {
    runWrite(() => {
      if (isDoseActionLog(log)) {
        showOutcome(reminders.doses.removeDoseActionLog(log), null);
        return;
      }
      database.actionLogs.remove(log);
      showToast(`${label} removed`, { undo: () => database.actionLogs.save(log) });
    });
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      description={timeText}
      trailing={
        <IconButton
          icon={Trash}
          accessibleLabel={`Remove ${title}, ${timeText}`}
          onPress={() => guardPress(removeLog)}
        />
      }
    />
  );
}
