import type { FakeServer } from '@dev/fakes/fakeServer';
import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { signInTestUser } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';

import { TEST_PASSPHRASE } from '@/services/backup/backup.fixture';

export const NEW_PASSPHRASE = 'blue mountain kettle';
export const NETWORK_ERROR = new ApiError('network', 'Offline.');
export const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

export function rejectAfterTimeout(): Promise<never> {
  return new Promise((_, reject) =>
    setTimeout(reject, REQUEST_TIMEOUT_MILLISECONDS, NETWORK_ERROR),
  );
}

export function renderSignedInApp(server: FakeServer, { isPro = true, isRestored = false } = {}) {
  return renderApp({
    server,
    async arrange({ services }) {
      await signInTestUser(services);
      if (isPro) await services.pro.purchase();
      if (isRestored) await services.backup.restore(TEST_PASSPHRASE);
    },
  });
}

export async function openBackup() {
  await pressControl('Settings');
  await pressControl(/^Backup and sync/);
}

export async function submitPassphrase(passphrase: string) {
  await fillField('Passphrase', passphrase);
  await pressControl('Restore');
}
