import {
  isHealthDataAvailableAsync,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  type CorrelationSample,
  type QueryOptionsWithAnchor,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { HEALTH_KINDS, type HealthKind } from '@/domain/healthImport/healthSample';

import type { HealthApp, SamplePage } from '../healthApp';

const PAGE_SIZE = 500;
const HEALTH_APP_URL = 'x-apple-health://';
const SYSTOLIC_TYPE = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC_TYPE = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
const QUANTITY_TYPES = {
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  hr: { identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  glucose: { identifier: 'HKQuantityTypeIdentifierBloodGlucose', unit: 'mg/dL' },
} as const;

/** Returns NaN, which validation rejects, if the value is absent or not in mmHg. */
function getPressure({ objects }: Pick<CorrelationSample, 'objects'>, type: string): number {
  const sample = objects
    .filter((object) => 'quantityType' in object)
    .find(({ quantityType, unit }) => quantityType === type && unit === 'mmHg');
  return sample?.quantity ?? NaN;
}

/** Deleted samples count towards `limit`, so only a response without any object ends a read. */
function getNextPageToken(
  samples: readonly unknown[],
  { deletedSamples, newAnchor }: { deletedSamples: readonly unknown[]; newAnchor: string },
): string | undefined {
  return samples.length + deletedSamples.length > 0 ? newAnchor : undefined;
}

async function readPressurePage(options: QueryOptionsWithAnchor): Promise<SamplePage> {
  const response = await queryCorrelationSamplesWithAnchor(
    'HKCorrelationTypeIdentifierBloodPressure',
    options,
  );
  return {
    samples: response.correlations.map((correlation) => ({
      kind: 'bp',
      takenAt: correlation.startDate,
      value1: getPressure(correlation, SYSTOLIC_TYPE),
      value2: getPressure(correlation, DIASTOLIC_TYPE),
    })),
    nextPageToken: getNextPageToken(response.correlations, response),
  };
}

async function readQuantityPage(
  kind: Exclude<HealthKind, 'bp'>,
  options: QueryOptionsWithAnchor,
): Promise<SamplePage> {
  const { identifier, unit } = QUANTITY_TYPES[kind];
  const response = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
  return {
    samples: response.samples.map(({ startDate, quantity }) => ({
      kind,
      takenAt: startDate,
      value1: quantity,
    })),
    nextPageToken: getNextPageToken(response.samples, response),
  };
}

export const appleHealth: HealthApp = {
  name: 'Apple Health',
  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unsupported'),

  async requestReadPermission(kinds) {
    // HealthKit authorizes a correlation through the types of its members.
    const toRead = kinds.flatMap((kind) =>
      kind === 'bp' ? ([SYSTOLIC_TYPE, DIASTOLIC_TYPE] as const) : QUANTITY_TYPES[kind].identifier,
    );
    await requestAuthorization({ toRead });
  },

  listPermittedKinds: async () => [...HEALTH_KINDS],

  readSamplePage({ kind, startTime, pageToken }) {
    const options = {
      limit: PAGE_SIZE,
      anchor: pageToken,
      filter: { date: { startDate: startTime } },
    };
    return kind === 'bp' ? readPressurePage(options) : readQuantityPage(kind, options);
  },

  open: () => Linking.openURL(HEALTH_APP_URL),

  // Apple Health has no such link.
  consumePrivacyRequest: () => false,
};
