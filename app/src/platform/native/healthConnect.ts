import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import { HEALTH_KINDS, type HealthSample } from '@/domain/healthImport/healthSample';

import type { HealthApp, HealthAppAvailability } from '../healthApp';

const PAGE_SIZE = 500;
const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const RECORD_TYPES = {
  weight: 'Weight',
  bp: 'BloodPressure',
  hr: 'RestingHeartRate',
  glucose: 'BloodGlucose',
} as const;

/** The JavaScript interface of modules/health-privacy-link. */
interface HealthPrivacyLinkModule {
  consumeRequest(): boolean;
}

type HealthRecord =
  | RecordResult<'Weight'>
  | RecordResult<'BloodPressure'>
  | RecordResult<'RestingHeartRate'>
  | RecordResult<'BloodGlucose'>;

function getValues(record: HealthRecord): Pick<HealthSample, 'value1' | 'value2'> {
  if ('weight' in record) return { value1: record.weight.inKilograms };
  if ('level' in record) return { value1: record.level.inMilligramsPerDeciliter };
  if ('beatsPerMinute' in record) return { value1: record.beatsPerMinute };
  return {
    value1: record.systolic.inMillimetersOfMercury,
    value2: record.diastolic.inMillimetersOfMercury,
  };
}

async function getAvailability(): Promise<HealthAppAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'needsInstall';
}

export const healthConnect: HealthApp = {
  name: 'Health Connect',
  getAvailability,

  async requestReadPermission(kinds) {
    await initialize();
    await requestPermission([
      ...kinds.map((kind) => ({ accessType: 'read', recordType: RECORD_TYPES[kind] }) as const),
      // Without it, a read reaches back only 30 days before the first grant.
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  },

  async listPermittedKinds() {
    await initialize();
    const permissions = await getGrantedPermissions();
    return HEALTH_KINDS.filter((kind) =>
      permissions.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[kind],
      ),
    );
  },

  async readSamplePage({ kind, startTime, pageToken }) {
    await initialize();
    const response = await readRecords(RECORD_TYPES[kind], {
      timeRangeFilter: { operator: 'after', startTime: startTime.toISOString() },
      pageSize: PAGE_SIZE,
      pageToken,
    });
    // For a union of record types, the library's result type keeps only their common fields.
    const records = response.records as HealthRecord[];
    return {
      samples: records.map((record) => ({
        kind,
        takenAt: new Date(record.time),
        utcOffsetSeconds: record.zoneOffset?.totalSeconds,
        ...getValues(record),
      })),
      // The last page's token is null or an empty string, depending on the Android version.
      nextPageToken: response.pageToken || undefined,
    };
  },

  async open() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(STORE_URL);
  },

  consumePrivacyRequest: () =>
    requireNativeModule<HealthPrivacyLinkModule>('HealthPrivacyLink').consumeRequest(),
};
