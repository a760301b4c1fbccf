import { expect } from '@playwright/test';

import { signIn } from '../support/account';
import { fillNewPassphrase, openBackup, setUpBackup } from '../support/backup';
import { setOffline } from '../support/network';
import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openFreshInstall,
} from '../support/preview';
import { unlockPro } from '../support/pro';
import { createEmailAddress, signInPatient } from '../support/server';
import { test } from './support/test';

test('setting up', async ({ page, captureState }) => {
  await openApp(page);
  await openBackup(page);
  await captureState('locked');

  await unlockPro(page);
  await page.route('**/backup/status', (route) => route.abort());
  await getButton(page, 'Sign in to continue').click();
  await signIn(page, createEmailAddress());
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('lookup-failed');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Set up backup').click();
  await fillField(page, 'Passphrase', 'short');
  await getButton(page, 'Turn on backup').click();
  await captureState('passphrase-invalid');

  await setOffline(page, true);
  await fillNewPassphrase(page);
  await getButton(page, 'Turn on backup').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('upload-failed');

  await setOffline(page, false);
  await evaluateOnDevice(page, ({ adapters }) => {
    adapters.cipher.deriveBytes = () => new Promise(() => undefined);
  });
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'Backing up')).toBeVisible();
  await captureState('upload-in-progress');
});

test('an existing backup', async ({ page, captureState }) => {
  await setUpBackup(page);
  await expect(getVisibleText(page, 'Backup is on')).toBeHidden();
  await captureState('synced');

  await setOffline(page, true);
  await getButton(page, 'Backup now').click();
  await captureState('sync-failed');

  await setOffline(page, false);
  await expect(getVisibleText(page, 'All backed up')).toBeVisible();
  await evaluateOnDevice(page, ({ adapters }) => adapters.billing.refundPurchase());
  await captureState('paused');

  await getButton(page, 'Turn off on this phone').click();
  await getButton(page, 'Turn off').click();
  await expect(getVisibleText(page, 'Backup found')).toBeVisible();
  await captureState('found');

  await getButton(page, 'Restore backup').click();
  await fillField(page, 'Passphrase', 'blue mountain kettle');
  await getButton(page, 'Restore').click();
  await expect(getVisibleText(page, /^That isn’t the passphrase/)).toBeVisible();
  await captureState('restore-wrong-passphrase');

  await getButton(page, 'Forgotten your passphrase?').click();
  await captureState('forgotten-passphrase-dialog');
});

test('a backup that another device deleted', async ({ page, captureState }) => {
  const { api } = await signInPatient(await setUpBackup(page));
  await expect(getVisibleText(page, 'Backup is on')).toBeHidden();
  await api.deleteBackup();
  await getButton(page, 'Backup now').click();
  await expect(getButton(page, 'Set up backup')).toBeVisible();
  await captureState('interrupted');
});

test('a pending lookup', async ({ page, captureState }) => {
  await openApp(page);
  await evaluateOnDevice(page, ({ services }) => {
    services.backup.fetchInfo = () => new Promise(() => undefined);
  });
  await openBackup(page);
  await getButton(page, 'Sign in to restore').click();
  await signIn(page, createEmailAddress());
  await expect(getVisibleText(page, 'Looking for your backup…')).toBeVisible();
  await captureState('lookup-loading');
});

test('restoring in onboarding', async ({ page, captureState }) => {
  await openFreshInstall(page);
  await getButton(page, 'Restore a backup').click();
  await getButton(page, 'I understand and accept').click();
  await captureState('onboarding');

  await getButton(page, 'Sign in').click();
  await signIn(page, createEmailAddress());
  await expect(getVisibleText(page, 'No backup found')).toBeVisible();
  await captureState('onboarding-no-backup');
});

test('a new passphrase', async ({ page, captureState }) => {
  await setUpBackup(page);
  await expect(getVisibleText(page, 'Backup is on')).toBeHidden();
  await getButton(page, 'Change passphrase').click();
  await captureState('change-passphrase');
});
