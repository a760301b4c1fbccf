import type { Page } from '@playwright/test';

import type { ReminderDetails } from '../../app/src/domain/reminders/reminder';
import type { SupplyCount } from '../../app/src/domain/reminders/supplyEntry';
import { evaluateOnDevice } from './preview';

/** Has 40 characters. */
export const LONG_MEDICINE_NAME = 'Ursodeoxycholic acid film-coated tablets';

type ReminderOptions = Partial<ReminderDetails> & { title: string; count?: SupplyCount };

/** Saves a reminder without opening the form. The default is a medicine, daily at 08:00. */
export async function createReminder(
  page: Page,
  { count, ...overrides }: ReminderOptions,
): Promise<void> {
  const details: ReminderDetails = {
    type: 'medication',
    dose: null,
    schedule: { kind: 'daily', times: ['08:00'] },
    endDate: null,
    alertsDayBefore: false,
    ...overrides,
  };
  await evaluateOnDevice(
    page,
    ({ services: { reminders } }, argument) => {
      const { id } = reminders.schedules.createReminder(argument.details);
      if (argument.count) reminders.supplies.recordCount(id, argument.count);
    },
    { details, count },
  );
}

/** Five medicines with ten doses a day, three of them with a supply. */
export async function createCirrhosisMedicines(page: Page): Promise<void> {
  const medicines: (ReminderOptions & { times: string[] })[] = [
    {
      title: 'Lactulose',
      dose: '20 ml',
      times: ['08:00', '14:00', '20:00'],
      count: { quantity: 300, amountPerDose: 20, unit: 'millilitre' },
    },
    {
      title: 'Rifaximin',
      dose: '550 mg',
      times: ['08:00', '20:00'],
      count: { quantity: 12, amountPerDose: 1, unit: 'tablet' },
    },
    {
      title: 'Spironolactone',
      dose: '100 mg',
      times: ['08:00'],
      count: { quantity: 28, amountPerDose: 1, unit: 'tablet' },
    },
    { title: 'Carvedilol', dose: '6.25 mg', times: ['08:00', '20:00'] },
    { title: LONG_MEDICINE_NAME, dose: '500 mg', times: ['08:00', '20:00'] },
  ];
  for (const { times, ...medicine } of medicines) {
    await createReminder(page, { ...medicine, schedule: { kind: 'daily', times } });
  }
}

/** Changes the browser's time zone and restarts the app, as the native lifecycle adapter does. */
export async function changeTimeZone(page: Page, timezoneId: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
  await page.reload();
}
