import type { LocalDate } from '@/domain/dates/localDate';
import type { ActionLog, ActionTypeId } from '@/domain/habits/actionLog';
import type { Measurement } from '@/domain/measurements/measurement';
import { ALCOHOL } from '@/domain/measurements/quantities';
import type { Draft } from '@/domain/records/record';

const DEFAULT_DATE = '2027-01-15';

export function createWeightDraft(
  weightKg: number,
  localDate: LocalDate = DEFAULT_DATE,
): Draft<Measurement> {
  return {
    kind: 'weight',
    value1: weightKg,
    value2: null,
    unit: 'kg',
    takenAt: `${localDate}T08:00:00.000Z`,
    localDate,
    localTime: '08:00',
    note: null,
  };
}

export function createAlcoholDraft(unitCount: number): Draft<Measurement> {
  return { ...createWeightDraft(0), kind: 'alcohol', value1: unitCount, unit: ALCOHOL.units[0].id };
}

export function createLogDraft(actionTypeId: ActionTypeId): Draft<ActionLog> {
  return {
    actionTypeId,
    loggedAt: `${DEFAULT_DATE}T08:00:00.000Z`,
    localDate: DEFAULT_DATE,
    localTime: '08:00',
  };
}
