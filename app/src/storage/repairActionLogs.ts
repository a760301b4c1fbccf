import { planActionLogRepairs } from '@/domain/records/actionLogRepairs';

import type { Database } from './database';

type RepairedCollections = Pick<
  Database,
  'actionLogs' | 'adherenceEvents' | 'measurements' | 'reminderVersions'
>;

/** Applies `planActionLogRepairs` to every month. The repairs are ordinary writes, so they sync. */
export async function repairActionLogs(
  { actionLogs, adherenceEvents, measurements, reminderVersions }: RepairedCollections,
  yieldToUi: () => Promise<void>,
): Promise<void> {
  for (const month of new Set([...actionLogs.listMonths(), ...adherenceEvents.listMonths()])) {
    const { logsToRemove, logsToAdd } = planActionLogRepairs({
      actionLogs: actionLogs.listMonth(month),
      adherenceEvents: adherenceEvents.listMonth(month),
      alcoholMeasurements: measurements.alcohol.listMonth(month),
      reminderVersions: reminderVersions.listAll(),
    });
    logsToRemove.forEach((log) => actionLogs.remove(log));
    actionLogs.saveMany(logsToAdd);
    await yieldToUi();
  }
}
