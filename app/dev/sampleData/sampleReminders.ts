import { addDays, toInstant, toLocalDate, type LocalDate } from '@/domain/dates/localDate';
import type { ActionLog } from '@/domain/habits/actionLog';
import type { Draft } from '@/domain/records/record';
import { getOutcomeEventId, type AdherenceEvent } from '@/domain/reminders/adherenceEvent';
import type { ReminderDetails, ReminderVersion } from '@/domain/reminders/reminder';
import { listScheduledTimes } from '@/domain/reminders/scheduledSlots';

import { drawPastTime, listTrackedDays, type Timeline } from './timeline';

const CREATION_TIME = '06:30';
const MISSED_PROBABILITY = 0.02;
const SKIPPED_PROBABILITY = 0.015;

type SampleVersion = Omit<ReminderVersion, 'updatedAt'>;

export interface SampleReminders {
  versions: SampleVersion[];
  events: Draft<AdherenceEvent>[];
  /** One log for each taken dose, with the id of its event. */
  medicationLogs: Draft<ActionLog>[];
}

function createVersion(
  reminderId: string,
  effectiveDate: LocalDate,
  details: ReminderDetails,
): SampleVersion {
  return {
    id: `${reminderId}-version-1`,
    reminderId,
    state: 'active',
    details,
    createdAt: toInstant(effectiveDate, CREATION_TIME).toISOString(),
    effectiveDate,
    retainedTimes: [],
    firstDayTimes: listScheduledTimes({ state: 'active', details }, effectiveDate),
  };
}

/** `times` must be whole hours. */
function createMedicationDetails(title: string, dose: string, times: string[]): ReminderDetails {
  return {
    type: 'medication',
    title,
    dose,
    schedule: { kind: 'daily', times },
    endDate: null,
    alertsDayBefore: false,
  };
}

function createAppointmentDetails(title: string, date: LocalDate, time: string): ReminderDetails {
  return {
    type: 'appointment',
    title,
    dose: null,
    schedule: { kind: 'once', date, times: [time] },
    endDate: null,
    alertsDayBefore: true,
  };
}

/** The schedules are those that a free user can create. A missed dose has no event. */
export function createReminders(timeline: Timeline): SampleReminders {
  const { days, now, random } = timeline;
  const today = toLocalDate(now);
  const firstDate = days[0]?.localDate ?? today;
  const bookingDate = addDays(today, -9);
  const medications = [
    createVersion(
      'sample-metformin',
      firstDate,
      createMedicationDetails('Metformin', '500 mg', ['08:00', '18:00']),
    ),
    createVersion(
      'sample-atorvastatin',
      firstDate,
      createMedicationDetails('Atorvastatin', '20 mg', ['22:00']),
    ),
  ];
  const appointments = [
    createVersion(
      'sample-clinic',
      bookingDate,
      createAppointmentDetails('Liver clinic', addDays(today, 6), '10:30'),
    ),
    createVersion(
      'sample-dietitian',
      bookingDate,
      createAppointmentDetails('Dietitian', addDays(today, 24), '14:15'),
    ),
  ];

  const events: Draft<AdherenceEvent>[] = [];
  const medicationLogs: Draft<ActionLog>[] = [];

  function recordDose(version: SampleVersion, localDate: LocalDate, time: string): void {
    const recordTime = drawPastTime(timeline, localDate, Number(time.slice(0, 2)));
    if (!recordTime || random.drawBoolean(MISSED_PROBABILITY)) return;
    const { localTime, timestamp } = recordTime;
    const slot = { reminderId: version.reminderId, localDate, time };
    const id = getOutcomeEventId(slot);
    const status = random.drawBoolean(SKIPPED_PROBABILITY) ? 'skipped' : 'taken';
    const dueAt = toInstant(localDate, time).toISOString();
    events.push({ ...slot, id, versionId: version.id, dueAt, status, at: timestamp });
    if (status === 'skipped') return;
    medicationLogs.push({
      id,
      actionTypeId: 'medication',
      localDate,
      localTime,
      loggedAt: timestamp,
    });
  }

  for (const { localDate } of listTrackedDays(timeline)) {
    for (const version of medications) {
      version.details.schedule.times.forEach((time) => recordDose(version, localDate, time));
    }
  }
  return { versions: [...medications, ...appointments], events, medicationLogs };
}
