import { calculateAlcoholUnits, DRINK_PRESETS } from '@/domain/measurements/drinks';
import {
  MEASUREMENT_QUANTITIES,
  type Measurement,
  type MeasurementKind,
} from '@/domain/measurements/measurement';
import { roundToDecimals } from '@/domain/numbers/precision';
import type { Draft } from '@/domain/records/record';

import type { Random } from './random';
import { getTrendWeightKg } from './samplePerson';
import { drawPastTime, listTrackedDays, type SampleDay, type Timeline } from './timeline';

const NOTE_PROBABILITY = 0.06;
const SAMPLE_DRINKS = DRINK_PRESETS.ml.filter(({ name }) =>
  ['Pint of beer', 'Small bottle of beer', 'Medium glass of wine'].includes(name),
);

interface MeasurementPattern {
  hour: number;
  note: string;
  /** The probability of an entry on `day`. */
  getProbability(day: SampleDay): number;
  drawValues(day: SampleDay, random: Random): [value1: number, value2?: number];
}

const MEASUREMENT_PATTERNS: Record<MeasurementKind, MeasurementPattern> = {
  weight: {
    hour: 7,
    note: 'After a weekend away',
    getProbability: ({ dayOffset }) => (dayOffset === 0 ? 1 : 0.55),
    drawValues: (day, random) => [
      roundToDecimals(getTrendWeightKg(day) + random.drawNoise(0.5), 1),
    ],
  },
  bp: {
    hour: 8,
    note: 'Slept badly',
    getProbability: () => 0.5,
    drawValues({ riskLevel }, random) {
      const systolic = Math.round(129 + 15 * riskLevel + random.drawNoise(14));
      return [systolic, Math.round(systolic * 0.63 + random.drawNoise(5))];
    },
  },
  glucose: {
    hour: 7,
    note: 'Late dinner last night',
    getProbability: () => 0.65,
    drawValues: ({ riskLevel }, random) => [
      roundToDecimals(6.3 + 1.6 * riskLevel + random.drawNoise(1.1), 1),
    ],
  },
  alcohol: {
    hour: 21,
    note: 'Meal out',
    getProbability: ({ drinkCount }) => (drinkCount > 0 ? 1 : 0),
    drawValues({ drinkCount }, random) {
      const drink = SAMPLE_DRINKS[random.drawInteger(0, SAMPLE_DRINKS.length - 1)]!;
      return [roundToDecimals(drinkCount * calculateAlcoholUnits(drink), 1)];
    },
  },
  hr: {
    hour: 8,
    note: 'After coffee',
    getProbability: () => 0.5,
    drawValues: ({ riskLevel }, random) => [Math.round(68 + 9 * riskLevel + random.drawNoise(8))],
  },
};

export function createMeasurements(
  timeline: Timeline,
  kind: MeasurementKind,
): Draft<Measurement>[] {
  const { random } = timeline;
  const { hour, note, getProbability, drawValues } = MEASUREMENT_PATTERNS[kind];

  return listTrackedDays(timeline).flatMap((day) => {
    const time = drawPastTime(timeline, day.localDate, hour);
    if (!time || !random.drawBoolean(getProbability(day))) return [];
    const [value1, value2 = null] = drawValues(day, random);
    return {
      kind,
      value1,
      value2,
      unit: MEASUREMENT_QUANTITIES[kind].units[0].id,
      localDate: day.localDate,
      localTime: time.localTime,
      takenAt: time.timestamp,
      note: random.drawBoolean(NOTE_PROBABILITY) ? note : null,
    };
  });
}
