import type { FakeHealthAppState, FakeHealthSample } from '@dev/fakes/fakeHealthApp';
import { pressControl, renderApp, returnToApp, type TestApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { HEALTH_KINDS } from '@/domain/healthImport/healthSample';

const WEIGHT: FakeHealthSample = { kind: 'weight', takenAt: '2027-01-14T08:00', value1: 82 };
const PRESSURE: FakeHealthSample = { ...WEIGHT, kind: 'bp', value1: 125, value2: 80 };

async function openHealthImport(state: Partial<FakeHealthAppState> = {}): Promise<TestApp> {
  const app = await renderApp({
    arrange: ({ adapters }) =>
      adapters.healthApp.setState({ samples: [WEIGHT, PRESSURE], ...state }),
  });
  await pressControl('Settings');
  await pressControl(/Apple Health|Health Connect/);
  return app;
}

test('starting the import shows how many readings were added', async () => {
  await openHealthImport();

  await pressControl('Start importing');

  expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  expect(screen.getByText('2 readings added')).toBeOnTheScreen();
});

test('permission is not requested for a kind that is switched off', async () => {
  const { adapters } = await openHealthImport();

  await pressControl('Blood pressure', 'switch');
  await pressControl('Start importing');

  expect(adapters.healthApp.getState().requestedKinds).toEqual(['weight', 'hr', 'glucose']);
});

test('switching a kind on later imports it', async () => {
  const { services } = await openHealthImport();
  await pressControl('Blood pressure', 'switch');
  await pressControl('Start importing');

  await pressControl('Blood pressure', 'switch');

  expect(services.database.measurements.bp.listAll()).toMatchObject([{ value1: 125, value2: 80 }]);
});

test('a new reading is imported on foreground', async () => {
  const app = await openHealthImport();
  await pressControl('Start importing');
  app.adapters.healthApp.addSamples([{ ...WEIGHT, takenAt: '2027-01-15T08:00' }]);

  await returnToApp(app);

  expect(app.services.database.measurements.weight.listAll()).toHaveLength(2);
});

test('stopping keeps the imported readings and adds no more', async () => {
  const app = await openHealthImport();
  await pressControl('Start importing');
  app.adapters.healthApp.addSamples([{ ...WEIGHT, takenAt: '2027-01-15T08:00' }]);

  await pressControl('Stop importing');
  await returnToApp(app);

  expect(app.services.database.measurements.weight.listAll()).toHaveLength(1);
});

test('an invalid reading is counted as left out', async () => {
  await openHealthImport({ samples: [{ ...WEIGHT, value1: 4 }, PRESSURE] });

  await pressControl('Start importing');

  expect(screen.getByText('1 reading left out')).toBeOnTheScreen();
});

test('a denial offers to open the health app', async () => {
  const { adapters } = await openHealthImport({ deniedKinds: [...HEALTH_KINDS] });

  await pressControl('Start importing');
  await pressControl('Open Health Connect');

  expect(screen.getByText('Sorrel needs your permission')).toBeOnTheScreen();
  expect(adapters.healthApp.getState().openCount).toBe(1);
});

test('a partial denial imports the other kinds', async () => {
  const { services } = await openHealthImport({ deniedKinds: ['weight'] });

  await pressControl('Start importing');

  expect(screen.getByText('Some readings aren’t allowed')).toBeOnTheScreen();
  expect(services.database.measurements.bp.listAll()).toHaveLength(1);
});

test('an empty result from Apple Health points to its permissions', async () => {
  await openHealthImport({ name: 'Apple Health', deniedKinds: [...HEALTH_KINDS] });

  await pressControl('Start importing');

  expect(screen.getByRole('heading', { name: 'No readings found' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Apple Health' })).toBeOnTheScreen();
});

test('a failed import can be repeated', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { adapters } = await openHealthImport({ isFailing: true });
  await pressControl('Start importing');
  expect(screen.getByText('The import didn’t finish')).toBeOnTheScreen();
  adapters.healthApp.setState({ isFailing: false });

  await pressControl('Import now');

  expect(screen.getByText('2 readings added')).toBeOnTheScreen();
});

test('the import is offered once Health Connect has been installed', async () => {
  const app = await openHealthImport({ availability: 'needsInstall' });
  await pressControl('Get Health Connect');
  app.adapters.healthApp.setState({ availability: 'available' });

  await returnToApp(app);

  expect(screen.getByRole('button', { name: 'Start importing' })).toBeOnTheScreen();
});

test('an unsupported device offers no import', async () => {
  await openHealthImport({ availability: 'unsupported' });

  expect(screen.getByText('Health Connect isn’t available on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start importing' })).toBeNull();
});
