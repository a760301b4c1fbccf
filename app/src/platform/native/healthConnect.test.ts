import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';

import { healthConnect } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const readRecordsMock = readRecords as jest.Mock;
const startTime = new Date(0);
const time = '2027-01-14T08:00:00Z';

test.each([
  [1, 'unsupported'],
  [2, 'needsInstall'],
  [3, 'available'],
])('getAvailability maps SDK status %i to %s', async (status, expected) => {
  jest.mocked(getSdkStatus).mockResolvedValue(status);

  expect(await healthConnect.getAvailability()).toBe(expected);
});

test('requestReadPermission asks to read the given kinds and their history', async () => {
  await healthConnect.requestReadPermission(['hr']);

  expect(requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'RestingHeartRate' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
});

test('listPermittedKinds returns the kinds with a read permission', async () => {
  jest.mocked(getGrantedPermissions).mockResolvedValue([
    { accessType: 'read', recordType: 'BloodPressure' },
    { accessType: 'write', recordType: 'Weight' },
  ]);

  expect(await healthConnect.listPermittedKinds()).toEqual(['bp']);
});

test.each([
  ['weight', { weight: { inKilograms: 82 } }, { value1: 82 }],
  ['glucose', { level: { inMilligramsPerDeciliter: 99 } }, { value1: 99 }],
  [
    'hr',
    { beatsPerMinute: 61, zoneOffset: { totalSeconds: 3600 } },
    { value1: 61, utcOffsetSeconds: 3600 },
  ],
  [
    'bp',
    { systolic: { inMillimetersOfMercury: 125 }, diastolic: { inMillimetersOfMercury: 80 } },
    { value1: 125, value2: 80 },
  ],
] as const)('readSamplePage converts a record of kind %s', async (kind, fields, expected) => {
  readRecordsMock.mockResolvedValue({ records: [{ time, zoneOffset: null, ...fields }] });

  const { samples } = await healthConnect.readSamplePage({ kind, startTime });

  expect(samples).toEqual([{ kind, takenAt: new Date(time), ...expected }]);
});

test('readSamplePage passes pageToken on', async () => {
  readRecordsMock.mockResolvedValue({ records: [] });

  await healthConnect.readSamplePage({ kind: 'weight', startTime, pageToken: 'page-2' });

  expect(readRecords).toHaveBeenLastCalledWith('Weight', {
    timeRangeFilter: { operator: 'after', startTime: '1970-01-01T00:00:00.000Z' },
    pageSize: 500,
    pageToken: 'page-2',
  });
});

test.each([
  ['page-2', 'page-2'],
  ['', undefined],
  [null, undefined],
])('readSamplePage maps pageToken %j to nextPageToken %j', async (pageToken, expected) => {
  readRecordsMock.mockResolvedValue({ records: [], pageToken });

  const page = await healthConnect.readSamplePage({ kind: 'weight', startTime });

  expect(page.nextPageToken).toBe(expected);
});

test('open shows the store page when Health Connect needs an install', async () => {
  jest.mocked(getSdkStatus).mockResolvedValue(2);

  await healthConnect.open();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
});
