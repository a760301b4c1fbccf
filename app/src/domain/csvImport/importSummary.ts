import {
  MEASUREMENT_KINDS,
  type Measurement,
  type MeasurementKind,
} from '../measurements/measurement';

export interface KindSummary {
  kind: MeasurementKind;
  count: number;
  earliest: Measurement;
  latest: Measurement;
}

/** Returns one summary for each kind that occurs in `measurements`. */
export function summarizeByKind(measurements: Measurement[]): KindSummary[] {
  return MEASUREMENT_KINDS.flatMap((kind) => {
    const records = measurements.filter((measurement) => measurement.kind === kind);
    if (records.length === 0) return [];
    return {
      kind,
      count: records.length,
      earliest: records.reduce((first, second) =>
        second.takenAt < first.takenAt ? second : first,
      ),
      latest: records.reduce((first, second) => (second.takenAt > first.takenAt ? second : first)),
    };
  });
}

/** Returns the first note with a character that depends on the file's encoding. */
export function findNonAsciiNote(measurements: Measurement[]): string | undefined {
  return measurements.find(({ note }) => /[\u0080-\uffff]/.test(note ?? ''))?.note ?? undefined;
}
