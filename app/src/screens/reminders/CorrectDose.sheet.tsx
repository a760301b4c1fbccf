import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { Sheet } from '@/components/layout/Sheet';
import { ListRow } from '@/components/ListRow';
import { getStatusAppearance } from '@/components/reminders/DoseStatusChip';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { useDoseActions } from '@/components/reminders/useDoseActions';
import { useFormatDayAndTime } from '@/components/reminders/useFormatDayAndTime';
import { StatusChip } from '@/components/StatusChip';
import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import { isMissedMedication, type Dose, type DoseOutcome } from '@/domain/reminders/dose';
import { useServices } from '@/stores/useServices';

import { REMINDER_APPEARANCES } from './reminderAppearance';

const OUTCOMES: DoseOutcome[] = ['taken', 'skipped'];

interface CorrectDoseSheetProps {
  dose: Dose;
  /** The unrecorded doses with the time of `dose`. */
  simultaneousDoses: Dose[];
  onClose(): void;
}

export function CorrectDoseSheet({
  dose,
  simultaneousDoses,
  onClose,
}: CorrectDoseSheetProps): ReactElement {
  const { dateFormatter } = useServices();
  const { correctDose, recordDoses } = useDoseActions();
  const formatDayAndTime = useFormatDayAndTime();
  const { recordedAt, status, version } = dose;
  const { icon, tone } = REMINDER_APPEARANCES[version.details.type];
  const recordedText = recordedAt
    ? `Recorded: ${formatDayAndTime({ localDate: toLocalDate(recordedAt), time: toLocalTime(recordedAt) })}`
    : 'Nothing recorded';

  function selectOutcome(outcome: DoseOutcome | null): void {
    onClose();
    correctDose(dose, outcome);
  }

  function recordAllTaken(): void {
    onClose();
    recordDoses(simultaneousDoses, 'taken');
  }

  return (
    <Sheet title={formatDoseName(version.details)} onClose={onClose}>
      <ListRow
        icon={icon}
        tone={tone}
        title={formatDayAndTime(dose)}
        description={recordedText}
        trailing={<StatusChip {...getStatusAppearance(dose)} />}
      />
      <View className="gap-2">
        {OUTCOMES.filter((outcome) => outcome !== status).map((outcome) => {
          const appearance = getStatusAppearance(dose, outcome);
          return (
            <Button
              key={outcome}
              label={`Mark as ${appearance.label.toLowerCase()}`}
              icon={appearance.icon}
              variant={outcome === 'taken' ? 'primary' : 'secondary'}
              onPress={() => selectOutcome(outcome)}
            />
          );
        })}
        {isMissedMedication(dose) && simultaneousDoses.length > 1 && (
          <Button
            label={`Mark all ${simultaneousDoses.length} at ${dateFormatter.formatTime(dose.time)} as taken`}
            variant="text"
            onPress={recordAllTaken}
          />
        )}
        {recordedAt && (
          <Button label="Clear this record" variant="text" onPress={() => selectOutcome(null)} />
        )}
      </View>
      {isMissedMedication(dose) && (
        <Footnote>
          Don’t take two doses to make up for a missed one. Check the leaflet or ask a pharmacist.
        </Footnote>
      )}
    </Sheet>
  );
}
