import { advanceTimers, fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { createDetails } from '@/domain/reminders/reminders.fixture';
import { addMedicine, countTablets } from '@/services/reminders/supply.fixture';

import { openRemindersTab } from './reminderScreens.fixture';

const REFILL_BUTTON = 'Add a refill: Tenofovir 245 mg';

/** Opens Today on Friday 15 January at 08:05, with the daily 08:00 dose due. */
function openToday(quantity: number) {
  return renderApp({
    now: '2027-01-15T07:00',
    arrange({ adapters, services }) {
      addMedicine(services, countTablets(quantity));
      adapters.clock.setNow(new Date('2027-01-15T08:05'));
    },
  });
}

async function openSupply(quantity: number): Promise<void> {
  await openToday(quantity);
  await pressControl('Reminders', 'tab');
  await pressControl(/left · Runs out/);
}

async function openFormWithSupply(): Promise<void> {
  await openRemindersTab({ reminders: [], now: '2027-01-15T07:00' });
  await pressControl('Add reminder');
  await fillField('Name', 'Nadolol');
  await pressControl('Track supply', 'switch');
}

describe('the reminder form', () => {
  test('marks an empty count together with an empty name', async () => {
    await openFormWithSupply();
    await fillField('Name', '');

    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 0 to 9999.')).toBeOnTheScreen();
  });

  test('saves a first count with the reminder', async () => {
    await openFormWithSupply();
    await pressControl('Capsules', 'radio');
    await fillField('Amount you have now', '28');

    await pressControl('Save');

    expect(screen.getByText(/^28 capsules left · Runs out Fri,? 12 Feb$/)).toBeOnTheScreen();
  });

  test('stays open and shows the range if the count is empty', async () => {
    await openFormWithSupply();

    await pressControl('Save');

    expect(screen.getByText('Enter a number from 0 to 9999.')).toBeOnTheScreen();
  });

  test('shows the amount per dose when the dose of a tracked medicine is edited', async () => {
    await openToday(9);
    await pressControl('Reminders', 'tab');
    await pressControl(/Every day/);
    await pressControl(/^Edit/);

    await fillField('Dose', '490 mg');

    expect(screen.getByText('Your supply counts 1 tablet per dose')).toBeOnTheScreen();
  });

  test('offers no supply for an appointment', async () => {
    await openFormWithSupply();

    await pressControl('Appointment', 'radio');

    expect(screen.queryByRole('switch', { name: 'Track supply' })).toBeNull();
  });
});

describe('the Reminders tab', () => {
  test('a pending dose shows the remainder', async () => {
    await openToday(9);

    await pressControl('Reminders', 'tab');

    expect(screen.getByText('245 mg · 9 tablets left')).toBeOnTheScreen();
  });

  test('taking the last tablet shows that the medicine has run out', async () => {
    await openToday(1);
    await pressControl('Reminders', 'tab');

    await pressControl(/^Taken: /);

    expect(screen.getByText('Tenofovir has run out')).toBeOnTheScreen();
    expect(screen.getByText('None left. Next needed tomorrow.')).toBeOnTheScreen();
  });
});

describe('Today', () => {
  test('warns 7 days before the supply runs out', async () => {
    await openToday(7);

    expect(screen.getByText('Tenofovir is running low')).toBeOnTheScreen();
    expect(screen.getByText(/^7 tablets left\. Runs out Fri,? 22 Jan\.$/)).toBeOnTheScreen();
  });

  test('two low medicines share one notice, with a button for each', async () => {
    await renderApp({
      arrange({ services }) {
        addMedicine(services, countTablets(3));
        addMedicine(services, countTablets(5), createDetails({ title: 'Zinc', dose: null }));
      },
    });
    expect(screen.getByText('2 medicines are running low')).toBeOnTheScreen();

    await pressControl('Refill Zinc');

    expect(within(screen.getByLabelText('Add a refill')).getByText('Zinc')).toBeOnTheScreen();
  });

  test('does not warn 8 days before', async () => {
    await openToday(8);

    expect(screen.queryByText('Tenofovir is running low')).toBeNull();
  });

  test('a refill removes the warning, and Undo restores it', async () => {
    await openToday(7);
    await pressControl(REFILL_BUTTON);
    await fillField('Amount added', '30');

    await pressControl('Save refill');
    expect(screen.queryByText('Tenofovir is running low')).toBeNull();
    await pressControl('Undo');

    expect(screen.getByText('Tenofovir is running low')).toBeOnTheScreen();
  });

  test('a double tap on Save refill records one refill', async () => {
    const { services } = await openToday(7);
    await pressControl(REFILL_BUTTON);
    await fillField('Amount added', '30');
    const saveButton = screen.getByRole('button', { name: 'Save refill' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect(services.database.supplyEntries.listAll().map(({ kind }) => kind)).toEqual([
      'count',
      'refill',
    ]);
  });
});

describe('the Supply screen', () => {
  test('starts tracking for a saved medicine', async () => {
    await openRemindersTab();
    await pressControl(/Every day/);
    await pressControl('Track supply');
    await pressControl('Count your supply');
    await fillField('Amount you have now', '14');
    await fillField('Amount per dose', '0,5');

    await pressControl('Save count');

    expect(screen.getByLabelText('14 tablets left')).toBeOnTheScreen();
    expect(screen.getByText('0.5 tablets per dose')).toBeOnTheScreen();
  });

  test('a refill is added to the remainder and listed', async () => {
    await openSupply(9);
    await pressControl('Add a refill');
    await fillField('Amount added', '28');

    await pressControl('Save refill');

    expect(screen.getByLabelText('37 tablets left')).toBeOnTheScreen();
    expect(screen.getByText('+28 tablets')).toBeOnTheScreen();
  });

  test('a recount replaces the remainder', async () => {
    await openSupply(9);
    await pressControl(/^Recount/);
    await fillField('Amount you have now', '12');

    await pressControl('Save count');

    expect(screen.getByLabelText('12 tablets left')).toBeOnTheScreen();
  });

  test('stopping shows the empty state, and Undo restores the supply', async () => {
    await openSupply(9);

    await pressControl('Stop tracking supply');
    expect(screen.getByText('Know when to reorder')).toBeOnTheScreen();
    await pressControl('Undo');

    expect(screen.getByLabelText('9 tablets left')).toBeOnTheScreen();
  });
});
