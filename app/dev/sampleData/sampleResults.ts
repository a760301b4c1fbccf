import { CURRENT_QUESTIONNAIRE } from '@content/screener/questionnaires';

import { calculateScore, type Calculation } from '@/domain/calculators/calculation';
import { toInstant, toLocalDate } from '@/domain/dates/localDate';
import type { BloodTest } from '@/domain/labs/bloodTest';
import { DEFAULT_AST_UPPER_LIMIT, LAB_FIELDS } from '@/domain/labs/labFields';
import { roundToDecimals } from '@/domain/numbers/precision';
import type { Draft } from '@/domain/records/record';
import { createScreenerResult } from '@/domain/screener/scoring';
import type { ScreenerResult } from '@/domain/screener/screenerResult';

import { getAgeYears, getTrendWeightKg, HEIGHT_CM } from './samplePerson';
import type { SampleDay, Timeline } from './timeline';

const SAVE_TIME = '19:30';
const BLOOD_TEST_SCHEDULE = { latestDayOffset: 9, intervalDays: 86 };
const SCREENER_SCHEDULE = { latestDayOffset: 359, intervalDays: 730 };
const CANONICAL_LAB_UNIT_IDS = Object.fromEntries(
  Object.entries(LAB_FIELDS).map(([id, { units }]) => [id, units[0].id]),
);

function listScheduledDays(
  { days }: Timeline,
  { latestDayOffset, intervalDays }: { latestDayOffset: number; intervalDays: number },
): SampleDay[] {
  return days.filter(({ dayOffset }) => dayOffset % intervalDays === latestDayOffset);
}

/** Every second test includes a liver stiffness scan. */
export function createBloodTests(timeline: Timeline): Draft<BloodTest>[] {
  const { now, random } = timeline;
  return listScheduledDays(timeline, BLOOD_TEST_SCHEDULE).map(
    ({ localDate, riskLevel }, index) => ({
      localDate,
      unitIds: CANONICAL_LAB_UNIT_IDS,
      values: {
        ageYears: getAgeYears(localDate, toLocalDate(now)),
        alt: Math.round(38 + 36 * riskLevel + random.drawNoise(5)),
        ast: Math.round(30 + 26 * riskLevel + random.drawNoise(3)),
        astUpperLimit: DEFAULT_AST_UPPER_LIMIT,
        plateletCount: Math.round(222 - 30 * riskLevel + random.drawNoise(8)),
        ggt: Math.round(48 + 58 * riskLevel + random.drawNoise(8)),
        bilirubin: Math.round(12 + 3 * riskLevel + random.drawNoise(3)),
        albumin: Math.round(44 - 2 * riskLevel + random.drawNoise(2)),
        liverStiffness: index % 2 === 0 ? roundToDecimals(6.4 + 2.2 * riskLevel, 1) : null,
      },
    }),
  );
}

/** Saves the FIB-4 of every blood test, and the APRI and BMI of every second one. */
export function createCalculations(
  { days }: Timeline,
  bloodTests: Draft<BloodTest>[],
): Draft<Calculation>[] {
  return bloodTests.flatMap(({ localDate, values }, index) => {
    const day = days.find((candidate) => candidate.localDate === localDate)!;
    const inputs = { ...values, weightKg: getTrendWeightKg(day), heightCm: HEIGHT_CM };
    const kinds = index % 2 === 0 ? (['bmi', 'apri', 'fib4'] as const) : (['fib4'] as const);
    return kinds.map((kind) => ({
      ...calculateScore(kind, inputs, localDate),
      labUnitIds: {},
      createdAt: toInstant(localDate, SAVE_TIME).toISOString(),
    }));
  });
}

export function createScreenerResults(timeline: Timeline): Draft<ScreenerResult>[] {
  return listScheduledDays(timeline, SCREENER_SCHEDULE).map((day) =>
    createScreenerResult(
      CURRENT_QUESTIONNAIRE,
      {
        sex: 'male',
        ageYears: getAgeYears(day.localDate, toLocalDate(timeline.now)),
        heightCm: HEIGHT_CM,
        weightKg: getTrendWeightKg(day),
        waistCm: Math.round(94 + 9 * day.riskLevel),
        hasDiabetes: true,
        hasDyslipidemia: true,
        exercisesRegularly: true,
        drinksAlcohol: true,
        weeklyAlcoholUnits: Math.round(6 + 14 * day.riskLevel),
      },
      toInstant(day.localDate, SAVE_TIME),
    ),
  );
}
