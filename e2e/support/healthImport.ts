import type { Page } from '@playwright/test';

import type { FakeHealthAppState } from '../../app/dev/fakes/fakeHealthApp';
import { evaluateOnDevice, getButton } from './preview';

export async function setHealthAppState(
  page: Page,
  state: Partial<FakeHealthAppState>,
): Promise<void> {
  await evaluateOnDevice(page, ({ adapters }, value) => adapters.healthApp.setState(value), state);
}

export async function openHealthImport(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, /Apple Health|Health Connect/).click();
}
