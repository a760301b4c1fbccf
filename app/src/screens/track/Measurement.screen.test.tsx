import {
  advanceTimers,
  fillField,
  pickDateTime,
  pressControl,
  renderApp,
  type TestApp,
} from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function openTrack(arrange?: (app: TestApp) => unknown) {
  const app = await renderApp({ arrange });
  await pressControl('Track', 'tab');
  return app;
}

async function addBloodPressure(systolic: string, diastolic: string) {
  await pressControl('Add blood pressure');
  await fillField('Systolic', systolic);
  await fillField('Diastolic', diastolic);
  await pressControl('Save');
}

function saveWeight({ services }: TestApp, value1: number, localDate: string) {
  services.database.measurements.weight.save({
    kind: 'weight',
    value1,
    value2: null,
    unit: 'kg',
    takenAt: `${localDate}T08:00:00.000Z`,
    localDate,
    localTime: '08:00',
    note: null,
  });
}

test('an out-of-range blood pressure shows the range and saves nothing', async () => {
  const { services } = await openTrack();

  await addBloodPressure('300', '80');

  expect(screen.getByText('Enter a whole number from 60 to 260 mmHg.')).toBeOnTheScreen();
  expect(services.database.measurements.bp.listAll()).toEqual([]);
});

test('an elevated blood pressure is flagged on its card', async () => {
  await openTrack();

  await addBloodPressure('142', '88');
  await pressControl('Got it');

  expect(screen.getByRole('button', { name: 'Blood pressure' })).toHaveTextContent(
    /142\/88.*Elevated/,
  );
});

test('a high glucose shows its advice on save', async () => {
  await openTrack();
  await pressControl('Add glucose');
  await fillField('Glucose', '13');

  await pressControl('Save');

  expect(screen.getByText(/If you have a diabetes care plan/)).toBeOnTheScreen();
});

test('a second elevated blood pressure does not repeat the advice', async () => {
  await openTrack(({ services }) =>
    services.database.measurements.bp.save({
      kind: 'bp',
      value1: 142,
      value2: 88,
      unit: 'mmHg',
      takenAt: '2027-01-15T08:00:00.000Z',
      localDate: '2027-01-15',
      localTime: '08:00',
      note: null,
    }),
  );

  await addBloodPressure('145', '88');

  expect(screen.getByText('Blood pressure saved')).toBeOnTheScreen();
});

test('a very high blood pressure leads to Warning signs', async () => {
  await openTrack();
  await addBloodPressure('185', '100');

  await pressControl('See warning signs');

  expect(screen.getByText('Get emergency care now')).toBeOnTheScreen();
});

test('alcohol on an alcohol-free day shows a notice', async () => {
  await openTrack(({ services }) => services.habits.logAction('alcoholFree'));
  await pressControl('Add alcohol');
  await pressControl('Add Pint of beer');

  await pressControl('Save');

  expect(screen.getByText('Saved. That day no longer counts as alcohol-free.')).toBeOnTheScreen();
});

test('a weight loss above 5% advises talking to a clinician', async () => {
  await openTrack((app) => {
    saveWeight(app, 90, '2026-12-20');
    saveWeight(app, 85, '2027-01-14');
  });

  await pressControl(/^Weight/);

  expect(screen.getByText(/Talk to your clinician/)).toBeOnTheScreen();
});

test('Weight shows BMI and its trend', async () => {
  await openTrack((app) => {
    app.services.profile.updateProfile({ heightCm: 175 });
    saveWeight(app, 86.4, '2026-12-20');
    saveWeight(app, 84.2, '2027-01-14');
  });

  await pressControl(/^Weight/);

  expect(screen.getByRole('button', { name: 'BMI, down from 28.2' })).toHaveTextContent(/27\.5/);
});

test('an entry moved to another month is stored once', async () => {
  const { services } = await openTrack((app) => saveWeight(app, 84.2, '2027-01-14'));
  await pressControl(/^Weight/);
  await pressControl(/^84\.2 kg/);
  await pickDateTime('Date', '2026-12-31');

  await pressControl('Save');

  expect(services.database.measurements.weight.listAll()).toMatchObject([
    { value1: 84.2, localDate: '2026-12-31' },
  ]);
});

test('Delete entry removes the measurement', async () => {
  const { services } = await openTrack((app) => saveWeight(app, 84.2, '2027-01-14'));
  await pressControl(/^Weight/);
  await pressControl(/^84\.2 kg/);

  await pressControl('Delete entry');

  expect(services.database.measurements.weight.listAll()).toEqual([]);
});

test('Undo restores a deleted entry', async () => {
  const { services } = await openTrack((app) => saveWeight(app, 84.2, '2027-01-14'));
  await pressControl(/^Weight/);
  await pressControl(/^84\.2 kg/);
  await pressControl('Delete entry');

  await pressControl('Undo');

  expect(services.database.measurements.weight.listAll()).toHaveLength(1);
});

test('a free user sees an old entry in the list but not in the chart', async () => {
  await openTrack((app) => saveWeight(app, 90, '2025-06-01'));

  await pressControl(/^Weight/);

  expect(screen.getByRole('button', { name: /^90 kg/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/Weight chart.*no readings/)).toBeOnTheScreen();
});

test('a Pro user sees an old entry in the all-time chart', async () => {
  await openTrack(async (app) => {
    saveWeight(app, 90, '2025-06-01');
    await app.services.pro.purchase();
  });
  await pressControl(/^Weight/);

  await pressControl('All', 'radio');

  expect(screen.getByLabelText(/Weight chart, 1 Jun 2025.*1 reading/)).toBeOnTheScreen();
});

test('a failed save keeps the sheet and its values', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { adapters } = await openTrack();
  adapters.keyValueStoreFactory.failWritesAfter(0);

  await addBloodPressure('120', '80');
  await pressControl('OK');

  expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('120');
});

test('a double tap on Save stores one entry', async () => {
  const { services } = await openTrack();
  await pressControl('Add weight');
  await fillField('Weight', '80');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers();

  expect(services.database.measurements.weight.listAll()).toHaveLength(1);
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openTrack();

  await pressControl('Add weight');

  expect(screen.queryByRole('tab', { name: 'Track' })).toBeNull();
});
