import {
  HEALTH_KINDS,
  type HealthKind,
  type HealthSample,
} from '@/domain/healthImport/healthSample';
import type { HealthApp, HealthAppAvailability, HealthAppName } from '@/platform/healthApp';

import type { StringStorage } from './stringStorage';

const STORAGE_KEY = 'healthApp';
const PAGE_SIZE = 50;

/** `takenAt` is any text that `Date` parses, such as "2027-01-14T08:00". */
export type FakeHealthSample = Omit<HealthSample, 'takenAt'> & { takenAt: string };

export interface FakeHealthAppState {
  name: HealthAppName;
  availability: HealthAppAvailability;
  /** The kinds that the user refuses in the prompt, or has revoked since. */
  deniedKinds: HealthKind[];
  requestedKinds: HealthKind[];
  isFailing: boolean;
  hasPrivacyRequest: boolean;
  openCount: number;
  samples: FakeHealthSample[];
}

const INITIAL_STATE: FakeHealthAppState = {
  name: 'Health Connect',
  availability: 'available',
  deniedKinds: [],
  requestedKinds: [],
  isFailing: false,
  hasPrivacyRequest: false,
  openCount: 0,
  samples: [],
};

export interface FakeHealthApp extends HealthApp {
  getState(): FakeHealthAppState;
  setState(changes: Partial<FakeHealthAppState>): void;
  addSamples(samples: FakeHealthSample[]): void;
}

export function createFakeHealthApp({ storage }: { storage: StringStorage }): FakeHealthApp {
  function getState(): FakeHealthAppState {
    const text = storage.get(STORAGE_KEY);
    return text === undefined ? INITIAL_STATE : (JSON.parse(text) as FakeHealthAppState);
  }

  function setState(changes: Partial<FakeHealthAppState>): void {
    storage.set(STORAGE_KEY, JSON.stringify({ ...getState(), ...changes }));
  }

  function isGranted(kind: HealthKind): boolean {
    const { requestedKinds, deniedKinds } = getState();
    return requestedKinds.includes(kind) && !deniedKinds.includes(kind);
  }

  return {
    getState,
    setState,
    addSamples: (samples) => setState({ samples: [...getState().samples, ...samples] }),

    get name() {
      return getState().name;
    },
    getAvailability: async () => getState().availability,
    requestReadPermission: async (kinds) =>
      setState({ requestedKinds: [...new Set([...getState().requestedKinds, ...kinds])] }),
    listPermittedKinds: async () =>
      getState().name === 'Apple Health' ? [...HEALTH_KINDS] : HEALTH_KINDS.filter(isGranted),
    open: async () => setState({ openCount: getState().openCount + 1 }),

    consumePrivacyRequest() {
      const { hasPrivacyRequest } = getState();
      if (hasPrivacyRequest) setState({ hasPrivacyRequest: false });
      return hasPrivacyRequest;
    },

    async readSamplePage({ kind, startTime, pageToken = '0' }) {
      const { name, isFailing, requestedKinds, samples } = getState();
      if (isFailing) throw new Error('The read failed because isFailing is true');
      if (!isGranted(kind)) {
        if (name === 'Apple Health' && requestedKinds.includes(kind)) return { samples: [] };
        throw new Error(`Read permission for kind "${kind}" is not granted`);
      }
      const matches = samples
        .map((sample) => ({ ...sample, takenAt: new Date(sample.takenAt) }))
        .filter((sample) => sample.kind === kind && sample.takenAt >= startTime);
      const endIndex = Number(pageToken) + PAGE_SIZE;
      return {
        samples: matches.slice(Number(pageToken), endIndex),
        nextPageToken: endIndex < matches.length ? String(endIndex) : undefined,
      };
    },
  };
}
