import type { FakeHealthSample } from '../../app/dev/fakes/fakeHealthApp';
import { openHealthImport, setHealthAppState } from '../support/healthImport';
import { evaluateOnDevice, getButton, openApp, setDeviceTime } from '../support/preview';
import { test } from './support/test';

const SAMPLES: FakeHealthSample[] = [
  { kind: 'weight', takenAt: '2027-01-13T08:00', value1: 83.1 },
  { kind: 'weight', takenAt: '2027-01-14T08:00', value1: 82.4 },
  { kind: 'bp', takenAt: '2027-01-14T08:05', value1: 128, value2: 82 },
  { kind: 'hr', takenAt: '2027-01-14T08:05', value1: 64 },
];
const INVALID_SAMPLE: FakeHealthSample = { kind: 'weight', takenAt: '2027-01-12T08:00', value1: 4 };

test.beforeEach(({ page }) => openApp(page));

test('a successful import', async ({ page, captureState }) => {
  await setHealthAppState(page, { samples: SAMPLES });
  await openHealthImport(page);
  await captureState('introduction');

  await getButton(page, 'Start importing').click();
  await captureState('up-to-date');

  await evaluateOnDevice(page, ({ adapters }) => {
    adapters.healthApp.readSamplePage = () => new Promise(() => undefined);
  });
  await getButton(page, 'Import now').click();
  await captureState('running');
});

test('refusals and failures', async ({ page, captureState }) => {
  await setHealthAppState(page, {
    samples: [...SAMPLES, INVALID_SAMPLE],
    deniedKinds: ['weight', 'bp', 'hr', 'glucose'],
  });
  await openHealthImport(page);
  await getButton(page, 'Start importing').click();
  await captureState('denied');

  await setHealthAppState(page, { deniedKinds: ['glucose'] });
  await getButton(page, 'Start importing').click();
  await captureState('partly-denied-and-left-out');

  await setHealthAppState(page, { deniedKinds: [], isFailing: true });
  await getButton(page, 'Import now').click();
  await captureState('failed');
});

test('Apple Health without readings', async ({ page, captureState }) => {
  await setHealthAppState(page, { name: 'Apple Health' });
  await openHealthImport(page);
  await getButton(page, 'Start importing').click();
  await captureState('empty');

  for (const name of ['Weight', 'Blood pressure', 'Resting heart rate', 'Glucose']) {
    await page.getByRole('switch', { name }).click();
  }
  await captureState('nothing-chosen');
});

test('no health app', async ({ page, captureState }) => {
  await setHealthAppState(page, { availability: 'needsInstall' });
  await openHealthImport(page);
  await captureState('needs-install');

  await setHealthAppState(page, { availability: 'unsupported' });
  await setDeviceTime(page, '2027-01-15T09:05');
  await captureState('unsupported');
});
