import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { getEntryFlags } from '@/domain/measurements/entryFlags';
import type { Measurement } from '@/domain/measurements/measurement';
import { formatMeasurement } from '@/domain/measurements/measurementDisplay';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { FlagChip } from './FlagChip';

export function MeasurementRow({
  measurement,
  onPress,
}: {
  measurement: Measurement;
  onPress(): void;
}): ReactElement {
  const { database, dateFormatter } = useServices();
  const { kind, localDate, localTime, note } = measurement;
  const collection = useSnapshot(database.measurements[kind]);
  // The alcohol flag describes a week, so it would mislabel a single entry.
  const [flag] = kind === 'alcohol' ? [] : getEntryFlags(measurement, collection.listRange);
  const timeText = `${dateFormatter.formatRelativeDay(localDate, useToday())}, ${dateFormatter.formatTime(localTime)}`;

  return (
    <ListRow
      title={formatMeasurement(measurement, useProfile().units)}
      description={note === null ? timeText : `${timeText} · ${note}`}
      trailing={flag && <FlagChip flag={flag} />}
      onPress={onPress}
    />
  );
}
