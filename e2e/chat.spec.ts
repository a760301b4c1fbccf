import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getConsoleMessages, openConsole, openThread, sendReply } from './support/console';
import { evaluateOnDevice, fillField, getButton, getVisibleText, openApp } from './support/preview';
import { addClinician, createEmailAddress, readSignInCode, signInPatient } from './support/server';

const SATURDAY = '2027-01-16T11:00';

async function requestCode(page: Page, email: string): Promise<string> {
  await getButton(page, 'Chat').click();
  await getButton(page, 'Sign in to chat').click();
  await fillField(page, 'Email address', email);
  await getButton(page, 'Send code').click();
  return readSignInCode(email);
}

/** Onboards, signs in with the emailed code and consents. */
async function openChat(page: Page, time?: string): Promise<{ email: string; name: string }> {
  const email = createEmailAddress();
  const { name } = await signInPatient(email);
  await openApp(page, time);
  await fillField(page, 'Sign-in code', await requestCode(page, email));
  await getButton(page, 'I agree').click();
  return { email, name };
}

async function sendMessage(page: Page, body: string): Promise<void> {
  await fillField(page, 'Message', body);
  await getButton(page, 'Send').click();
}

async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await evaluateOnDevice(page, (device, value) => device.setOffline(value), isOffline);
}

test('a message written offline is pending, and reaches the console on reconnection', async ({
  page,
  browser,
}) => {
  const { name } = await openChat(page);
  const consolePage = await openConsole(browser, await addClinician());
  await setOffline(page, true);
  await sendMessage(page, 'Can I take ibuprofen?');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await setOffline(page, false);

  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await openThread(consolePage, name);
  await expect(getConsoleMessages(consolePage).getByText('Can I take ibuprofen?')).toHaveCount(1);
});

test('a message written on Saturday is told to expect a reply on Monday', async ({ page }) => {
  await openChat(page, SATURDAY);

  await sendMessage(page, 'Is coffee all right?');

  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await expect(getVisibleText(page, 'It’s the weekend. Expect a reply on Monday.')).toBeVisible();
});

test('a reply missed offline is fetched, counted as unread and readable offline', async ({
  page,
  browser,
}) => {
  const { name } = await openChat(page);
  await sendMessage(page, 'Is coffee all right?');
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await getButton(page, 'Back').click();
  await setOffline(page, true);
  const consolePage = await openConsole(browser, await addClinician());
  await openThread(consolePage, name);
  await sendReply(consolePage, 'Yes, in moderation.');

  await setOffline(page, false);
  await expect(getButton(page, 'Chat, 1 unread reply')).toBeVisible();
  await setOffline(page, true);
  await page.reload();
  await getButton(page, 'Chat, 1 unread reply').click();

  await expect(getVisibleText(page, 'Yes, in moderation.')).toBeVisible();
});

test('the fifth wrong code pauses sign-in for 15 minutes', async ({ page }) => {
  await openApp(page);
  const wrongCode =
    (await requestCode(page, createEmailAddress())) === '000000' ? '111111' : '000000';
  for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
    await fillField(page, 'Sign-in code', wrongCode);
    await expect(getVisibleText(page, /^That code is wrong/)).toBeVisible();
  }

  await fillField(page, 'Sign-in code', wrongCode);

  await expect(getVisibleText(page, /Try again in 15 minutes\.$/)).toBeVisible();
});

test.describe('account data', () => {
  let email: string;

  test.beforeEach(async ({ page }) => {
    ({ email } = await openChat(page));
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

  test('deleting the account removes its messages from the server', async ({ page }) => {
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();

    await expect(getVisibleText(page, 'You’re not signed in')).toBeVisible();
    const { api } = await signInPatient(email);
    expect((await api.getHistory()).messages).toEqual([]);
  });
});
