import type { AuthenticationResult, DeviceLock } from '@/platform/deviceLock';

import type { StringStorage } from './stringStorage';

const RESULT_KEY = 'authenticationResult';

export interface FakeDeviceLock extends DeviceLock {
  getResult(): AuthenticationResult;
  /** Sets the result of every later `authenticate` call. It survives a restart. */
  setResult(result: AuthenticationResult): void;
  getPromptCount(): number;
  isPreviewHidden(): boolean;
}

export function createFakeDeviceLock({ storage }: { storage: StringStorage }): FakeDeviceLock {
  let promptCount = 0;
  let isPreviewHidden = false;

  function getResult(): AuthenticationResult {
    return (storage.get(RESULT_KEY) as AuthenticationResult | undefined) ?? 'authenticated';
  }

  return {
    getResult,
    setResult: (result) => storage.set(RESULT_KEY, result),
    getPromptCount: () => promptCount,
    isPreviewHidden: () => isPreviewHidden,
    async authenticate() {
      promptCount += 1;
      return getResult();
    },
    async setPreviewHidden(isHidden) {
      isPreviewHidden = isHidden;
    },
  };
}
