import { pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { createDailyDetails } from '@/domain/reminders/reminders.fixture';

/** Tenofovir 245 mg is daily from 14 January. The time is 08:05 on 15 January. */
function renderWithDoses(...times: string[]) {
  return renderApp({
    now: '2027-01-14T07:00',
    arrange({ adapters, services }) {
      services.reminders.schedules.createReminder(createDailyDetails(...times));
      adapters.clock.setNow(new Date('2027-01-15T08:05'));
    },
  });
}

function listEvents({ services }: TestApp) {
  return services.database.adherenceEvents.listAll();
}

describe('the Medication tile', () => {
  test('is an ordinary habit without a reminder', async () => {
    await renderApp();

    await pressControl('Medication, Tap to log');

    expect(screen.getByRole('button', { name: 'Medication, 1 today' })).toBeOnTheScreen();
  });

  test('records and names the only due dose', async () => {
    await renderWithDoses('08:00', '20:00');

    await pressControl('Medication, 0 of 2 taken');

    expect(screen.getByText('1 of 2 taken')).toBeOnTheScreen();
    expect(screen.getByText('Tenofovir (08:00) marked taken')).toBeOnTheScreen();
  });

  test('Undo reverts both the dose and the log', async () => {
    const app = await renderWithDoses('08:00');
    await pressControl(/^Medication, /);

    await pressControl('Undo');

    expect(listEvents(app)).toEqual([]);
    expect(app.services.database.actionLogs.listAll()).toEqual([]);
  });

  test('opens a checklist for several due doses', async () => {
    const app = await renderWithDoses('07:30', '08:00');
    await pressControl(/^Medication, /);

    await pressControl(/Today, 07:30/, 'checkbox');

    expect(listEvents(app)).toMatchObject([{ time: '07:30', status: 'taken' }]);
  });

  test('unticking a dose in the checklist reverts it', async () => {
    const app = await renderWithDoses('08:00');
    await pressControl(/^Medication, /);
    await pressControl('Medication, 1 of 1 taken');

    await pressControl(/Today, 08:00/, 'checkbox');

    expect(listEvents(app)).toEqual([]);
  });
});

describe('the next dose', () => {
  test('Take all records every dose of one time', async () => {
    const app = await renderApp({
      now: '2027-01-15T07:00',
      arrange({ adapters, services: { reminders } }) {
        reminders.schedules.createReminder(createDailyDetails('08:00', '09:00'));
        reminders.schedules.createReminder({ ...createDailyDetails('08:00'), title: 'Lactulose' });
        adapters.clock.setNow(new Date('2027-01-15T09:05'));
      },
    });

    await pressControl('Take all 2 medicines, 08:00');

    expect(listEvents(app)).toMatchObject([{ time: '08:00' }, { time: '08:00' }]);
  });

  test('tomorrow’s dose is shown without Take once today’s is recorded', async () => {
    await renderWithDoses('08:00');

    await pressControl('Take Tenofovir 245 mg, 08:00');

    expect(screen.getByText('Next dose: Tomorrow, 08:00')).toBeOnTheScreen();
    expect(screen.queryByText('Take')).toBeNull();
  });

  test('a double tap on Take records one of two due doses', async () => {
    const app = await renderWithDoses('07:30', '08:00');

    await pressControl(/^Take /);
    await pressControl(/^Take /);

    expect(listEvents(app)).toMatchObject([{ time: '07:30' }]);
  });

  test.each([
    ['Yes, mark as taken', 1],
    ['Not yet', 0],
  ])('before its time, the answer "%s" writes %i events', async (answer, eventCount) => {
    const app = await renderWithDoses('20:00');
    await pressControl('Take Tenofovir 245 mg, 20:00');

    await pressControl(answer);

    expect(listEvents(app)).toHaveLength(eventCount);
  });
});

describe('the day’s entries', () => {
  test('removing a dose’s entry reverts the dose', async () => {
    const app = await renderWithDoses('08:00');
    await pressControl(/^Medication, /);
    await pressControl(/^Your entries/);

    await pressControl('Remove Tenofovir 245 mg, 08:05');

    expect(listEvents(app)).toEqual([]);
  });

  test('a double tap on Remove does not revert the dose in the next row', async () => {
    const app = await renderWithDoses('08:00');
    await pressControl(/^Medication, /);
    await pressControl(/^Water, /);
    await pressControl(/^Your entries/);

    await pressControl(/^Remove Water/);
    await pressControl(/^Remove Tenofovir/);

    expect(listEvents(app)).toHaveLength(1);
  });

  test('a backdated tap corrects that day’s only dose', async () => {
    const app = await renderWithDoses('08:00');
    await pressControl(/^Your entries/);
    await pressControl('Previous day');

    await pressControl('Medication, 0 of 1 taken');

    expect(listEvents(app)).toMatchObject([{ localDate: '2027-01-14', status: 'taken' }]);
  });

  test('a backdated tap on a day with several doses opens that day’s checklist', async () => {
    const app = await renderWithDoses('08:00', '20:00');
    await pressControl(/^Your entries/);
    await pressControl('Previous day');

    await pressControl('Medication, 0 of 2 taken');

    expect(screen.getAllByRole('checkbox', { name: /Yesterday/ })).toHaveLength(2);
    expect(app.services.database.actionLogs.listAll()).toEqual([]);
  });
});
