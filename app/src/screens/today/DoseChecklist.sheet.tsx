import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/layout/Sheet';
import { Separator } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Pressable } from '@/components/Pressable';
import { DoseStatusChip, formatDoseStatus } from '@/components/reminders/DoseStatusChip';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { useFormatDayAndTime } from '@/components/reminders/useFormatDayAndTime';
import type { Dose } from '@/domain/reminders/dose';
import { useServices } from '@/stores/useServices';
import { useIsLargeText } from '@/theme/useIsLargeText';

function DoseCheckbox({ dose }: { dose: Dose }): ReactElement {
  const { dateFormatter, haptics, reminders } = useServices();
  const runWrite = useRunWrite();
  const isLargeText = useIsLargeText();
  const timeText = useFormatDayAndTime()(dose);
  const name = formatDoseName(dose.version.details);
  const isTaken = dose.status === 'taken';

  function toggleDose(): void {
    runWrite(() => {
      reminders.doses.correctDose(dose, isTaken ? null : 'taken');
      if (!isTaken) haptics.playSuccess();
    });
  }

  // At a large text size the icon moves below the name, because a long word needs the full width.
  const checkboxIcon = (
    <Icon icon={isTaken ? SquareCheck : Square} color={isTaken ? 'accent' : 'muted'} size={28} />
  );
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTaken}
      aria-label={`${name}, ${timeText}, ${formatDoseStatus(dose, dateFormatter)}`}
      className="flex-row items-center gap-3"
      onPress={toggleDose}
    >
      {!isLargeText && checkboxIcon}
      <View className="flex-1">
        <ListRow
          title={name}
          description={timeText}
          trailing={
            <View className="flex-row items-center gap-3">
              {isLargeText && checkboxIcon}
              {!isTaken && <DoseStatusChip dose={dose} />}
            </View>
          }
        />
      </View>
    </Pressable>
  );
}

export function DoseChecklistSheet({
  doses,
  onClose,
}: {
  doses: Dose[];
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title="Tick what you took" onClose={onClose}>
      <View>
        {doses.map((dose, index) => (
          <Fragment key={dose.key}>
            {index > 0 && <Separator />}
            <DoseCheckbox dose={dose} />
          </Fragment>
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
