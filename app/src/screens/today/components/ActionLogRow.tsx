import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { ActionLog } from '@/domain/habits/actionLog';
import { useServices } from '@/stores/useServices';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';

export function ActionLogRow({ log }: { log: ActionLog }): ReactElement {
  const { database, dateFormatter } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const { label, icon, tone } = ACTION_APPEARANCES[log.actionTypeId];
  const timeText = log.localTime === null ? 'Added later' : dateFormatter.formatTime(log.localTime);

  function removeLog(): void {
    runWrite(() => {
      database.actionLogs.remove(log);
      showToast(`${label} removed`, { undo: () => database.actionLogs.save(log) });
    });
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      description={timeText}
      trailing={
        <IconButton
          icon={Trash}
          accessibleLabel={`Remove ${label}, ${timeText}`}
          onPress={removeLog}
        />
      }
    />
  );
}
