import type { Page } from '@playwright/test';

import type { AuthenticationResult } from '../../app/src/platform/deviceLock';
import { evaluateOnDevice, getButton } from './preview';

export async function setPromptResult(page: Page, result: AuthenticationResult): Promise<void> {
  await evaluateOnDevice(
    page,
    ({ adapters }, value) => adapters.deviceLock.setResult(value),
    result,
  );
}

export async function sendAppToBackground(page: Page): Promise<void> {
  await evaluateOnDevice(page, ({ adapters }) => adapters.appLifecycle.emitBackground());
}

export async function openAppLockSettings(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, /^App lock/).click();
}
