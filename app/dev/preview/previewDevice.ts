import type { Services } from '@/services/createServices';

import type { FakeAdapters } from '../fakes/createFakeAdapters';

/** What the app's frame exposes to the control panel and to end-to-end tests. */
export interface PreviewDevice {
  adapters: FakeAdapters;
  services: Services;
  /** Sets the clock and notifies the app as a return to the foreground does. */
  setTime(now: Date): void;
  /** Closes the socket and fails every request until it is called with false. */
  setOffline(isOffline: boolean): void;
  /** Sets the system text size, where 2 is 200%. */
  setFontScale(fontScale: number): void;
  /** Runs what the system's periodic task runs. */
  runBackgroundCheck(): Promise<void>;
  /** Reloads the app, which keeps its storage. */
  restart(): void;
}

declare global {
  interface Window {
    previewDevice?: PreviewDevice;
    loadSampleData(yearCount: number): Promise<void>;
  }
}

export const FONT_SCALE_KEY = 'fontScale';
