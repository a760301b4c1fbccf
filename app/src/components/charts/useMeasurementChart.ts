import { useMemo } from 'react';

import { createMeasurementChart } from '@/domain/charts/measurementChart';
import type { DateRange } from '@/domain/dates/localDate';
import type { Measurement, MeasurementKind } from '@/domain/measurements/measurement';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

import type { ChartModel } from './chartModel';

export function useMeasurementChart(
  kind: MeasurementKind,
  { startDate, endDate }: DateRange,
): { measurements: Measurement[]; model: ChartModel } {
  const { database, dateFormatter } = useServices();
  const { units } = useProfile();
  const collection = useSnapshot(database.measurements[kind]);

  return useMemo(() => {
    const range = { startDate, endDate };
    const measurements = collection.listRange(range);
    return {
      measurements,
      model: {
        ...createMeasurementChart({ kind, measurements, range, units, dateFormatter }),
        tone: MEASUREMENT_APPEARANCES[kind].tone,
      },
    };
  }, [collection, dateFormatter, endDate, kind, startDate, units]);
}
