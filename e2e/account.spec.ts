import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getWrongCode, requestCode } from './support/account';
import { openChat, sendMessage } from './support/chat';
import { fillField, getButton, getVisibleText, openApp } from './support/preview';
import { createEmailAddress, signInPatient, type Patient } from './support/server';

test('the fifth wrong code pauses sign-in for 15 minutes', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Chat').click();
  await getButton(page, 'Sign in to chat').click();
  const wrongCode = getWrongCode(await requestCode(page, createEmailAddress()));
  for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
    await fillField(page, 'Sign-in code', wrongCode);
    await expect(getVisibleText(page, /^That code is wrong/)).toBeVisible();
  }

  await fillField(page, 'Sign-in code', wrongCode);

  await expect(getVisibleText(page, /Try again in 15 minutes\.$/)).toBeVisible();
});

test.describe('a signed-in account', () => {
  let patient: Patient;

  test.beforeEach(async ({ page }) => {
    patient = await openChat(page);
    await sendMessage(page, 'Is coffee all right?');
    await expect(getVisibleText(page, 'Sent')).toBeVisible();
    for (const name of ['Back', 'Settings', /^Account/]) await getButton(page, name).click();
  });

  test('the export holds the sent messages', async ({ page }) => {
    const download = page.waitForEvent('download');

    await getButton(page, 'Export account data').click();

    const { messages } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
    expect(messages).toMatchObject([{ body: 'Is coffee all right?' }]);
  });

  test('signing out other devices revokes their tokens', async ({ page }) => {
    await getButton(page, 'Sign out other devices').click();
    await getButton(page, 'Sign them out').click();

    await expect(getVisibleText(page, 'Other devices signed out')).toBeVisible();
    await expect(patient.api.getHistory()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('deleting the account removes its messages from the server', async ({ page }) => {
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();

    await expect(getVisibleText(page, 'You’re not signed in')).toBeVisible();
    const { api } = await signInPatient(patient.email);
    expect((await api.getHistory()).messages).toEqual([]);
  });
});
