import { useMemo } from 'react';

import { getEntryFlags } from '@/domain/measurements/entryFlags';
import {
  getAlcoholFlags,
  getAlcoholWeekRange,
  sumWeeklyAlcoholUnits,
  type Flag,
} from '@/domain/measurements/flags';
import type { Measurement, MeasurementKind } from '@/domain/measurements/measurement';
import { getMeasurementParts } from '@/domain/measurements/measurementDisplay';
import type { DisplayPart } from '@/domain/units/quantity';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

/** The latest reading, or for alcohol the total of the last 7 days. */
export interface MeasurementStatus {
  latest: Measurement;
  parts: DisplayPart[];
  /** When the value applies: "Today, 07:40" or "Last 7 days". */
  caption: string;
  flags: Flag[];
}

/** Returns undefined if nothing of `kind` was ever logged. */
export function useMeasurementStatus(kind: MeasurementKind): MeasurementStatus | undefined {
  const { database, dateFormatter } = useServices();
  const { units } = useProfile();
  const today = useToday();
  const collection = useSnapshot(database.measurements[kind]);

  return useMemo(() => {
    const latest = collection.findLatest();
    if (!latest) return undefined;
    if (kind === 'alcohol') {
      const value1 = sumWeeklyAlcoholUnits(collection.listRange(getAlcoholWeekRange(today)), today);
      return {
        latest,
        parts: getMeasurementParts({ ...latest, value1 }, units),
        caption: 'Last 7 days',
        flags: getAlcoholFlags(value1),
      };
    }
    return {
      latest,
      parts: getMeasurementParts(latest, units),
      caption: `${dateFormatter.formatRelativeDay(latest.localDate, today)}, ${dateFormatter.formatTime(latest.localTime)}`,
      flags: getEntryFlags(latest, collection.listRange),
    };
  }, [collection, dateFormatter, kind, today, units]);
}
