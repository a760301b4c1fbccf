import { expect, test } from '@playwright/test';

import { openChat, sendMessage } from './support/chat';
import { getConsoleMessages, openConsole, openThread, sendReply } from './support/console';
import { setOffline } from './support/network';
import { getButton, getVisibleText } from './support/preview';
import { addClinician } from './support/server';

const SATURDAY = '2027-01-16T11:00';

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
