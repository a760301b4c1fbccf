import {
  isHealthDataAvailableAsync,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { appleHealth } from './appleHealth';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailableAsync: jest.fn(),
  queryCorrelationSamplesWithAnchor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const queryQuantities = queryQuantitySamplesWithAnchor as jest.Mock;
const queryCorrelations = queryCorrelationSamplesWithAnchor as jest.Mock;
const startTime = new Date(0);
const startDate = new Date('2027-01-14T08:00Z');
const EMPTY_RESPONSE = { samples: [], deletedSamples: [], newAnchor: 'anchor-2' };
const SYSTOLIC_TYPE = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC_TYPE = 'HKQuantityTypeIdentifierBloodPressureDiastolic';

test('getAvailability returns unsupported without HealthKit', async () => {
  jest.mocked(isHealthDataAvailableAsync).mockResolvedValue(false);

  expect(await appleHealth.getAvailability()).toBe('unsupported');
});

test('requestReadPermission asks to read the given kinds and to share nothing', async () => {
  await appleHealth.requestReadPermission(['weight', 'bp']);

  expect(requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierBodyMass', SYSTOLIC_TYPE, DIASTOLIC_TYPE],
  });
});

test('readSamplePage queries from the anchor in a fixed unit', async () => {
  queryQuantities.mockResolvedValue({ ...EMPTY_RESPONSE, samples: [{ startDate, quantity: 99 }] });

  const page = await appleHealth.readSamplePage({
    kind: 'glucose',
    startTime,
    pageToken: 'anchor-1',
  });

  expect(queryQuantities).toHaveBeenLastCalledWith('HKQuantityTypeIdentifierBloodGlucose', {
    anchor: 'anchor-1',
    filter: { date: { startDate: startTime } },
    limit: 500,
    unit: 'mg/dL',
  });
  expect(page).toEqual({
    samples: [{ kind: 'glucose', takenAt: startDate, value1: 99 }],
    nextPageToken: 'anchor-2',
  });
});

test.each([
  [[], undefined],
  [[{ uuid: 'deleted' }], 'anchor-2'],
])(
  'an empty page with deletedSamples %j has nextPageToken %s',
  async (deletedSamples, expected) => {
    queryQuantities.mockResolvedValue({ ...EMPTY_RESPONSE, deletedSamples });

    expect((await appleHealth.readSamplePage({ kind: 'hr', startTime })).nextPageToken).toBe(
      expected,
    );
  },
);

test('readSamplePage identifies the values of a blood pressure by type', async () => {
  const objects = [
    { quantityType: DIASTOLIC_TYPE, quantity: 80, unit: 'mmHg' },
    { quantityType: SYSTOLIC_TYPE, quantity: 125, unit: 'mmHg' },
  ];
  queryCorrelations.mockResolvedValue({
    ...EMPTY_RESPONSE,
    correlations: [{ startDate, objects }],
  });

  const { samples } = await appleHealth.readSamplePage({ kind: 'bp', startTime });

  expect(samples).toEqual([{ kind: 'bp', takenAt: startDate, value1: 125, value2: 80 }]);
});
