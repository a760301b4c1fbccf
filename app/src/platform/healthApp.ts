import type { HealthKind, HealthSample } from '@/domain/healthImport/healthSample';

export const HEALTH_APP_AVAILABILITIES = ['available', 'needsInstall', 'unsupported'] as const;
export type HealthAppAvailability = (typeof HEALTH_APP_AVAILABILITIES)[number];

export type HealthAppName = 'Apple Health' | 'Health Connect';

interface SamplePageRequest {
  kind: HealthKind;
  /** Must be the same for every page of one read. */
  startTime: Date;
  /** The previous page's `nextPageToken`. */
  pageToken?: string;
}

export interface SamplePage {
  samples: HealthSample[];
  /** Absent on the last page. */
  nextPageToken?: string;
}

/** Read-only access to Apple Health or Health Connect. */
export interface HealthApp {
  readonly name: HealthAppName;
  getAvailability(): Promise<HealthAppAvailability>;
  /** Shows the system's permission prompt where one is due, and resolves whatever the answer. */
  requestReadPermission(kinds: HealthKind[]): Promise<void>;
  /** Apple Health conceals a denial: it lists every kind, and returns no samples for a denied one. */
  listPermittedKinds(): Promise<HealthKind[]>;
  readSamplePage(request: SamplePageRequest): Promise<SamplePage>;
  /** Opens the health app, or its store page if its availability is `needsInstall`. */
  open(): Promise<void>;
  /** Returns true once for each time that the health app's privacy policy link opened Sorrel. */
  consumePrivacyRequest(): boolean;
}
