import type { BackgroundCheck } from '@/platform/backgroundCheck';

export interface FakeBackgroundCheck extends BackgroundCheck {
  isEnabled(): boolean;
}

export function createFakeBackgroundCheck(): FakeBackgroundCheck {
  let isEnabled = false;
  return {
    isEnabled: () => isEnabled,
    async setEnabled(value) {
      isEnabled = value;
    },
  };
}
