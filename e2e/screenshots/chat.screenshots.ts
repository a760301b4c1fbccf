import { expect } from '@playwright/test';
import type { Message } from '@sorrel/api-client';
import { randomUUID } from 'node:crypto';

import { signIn } from '../support/account';
import { openChat, sendMessage } from '../support/chat';
import { closeThread, openConsole, openThread, sendReply } from '../support/console';
import { setOffline } from '../support/network';
import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
} from '../support/preview';
import { unlockPro } from '../support/pro';
import { addClinician, createEmailAddress } from '../support/server';
import { test } from './support/test';

const HISTORY_BODIES = [
  'My ALT was 62 this time. Is that better?',
  'Yes, it has come down since your last test. Keep going as you are, and have it repeated in three months.',
  'Thank you.',
  'You’re welcome. Write again if anything changes.',
];

/** Returns the newest 50 of 2,000 messages, four a day until the day before the device's date. */
function createNewestMessages(): Message[] {
  const threadId = randomUUID();
  return Array.from({ length: 50 }, (_, index) => {
    const isReply = index % 2 === 1;
    return {
      id: randomUUID(),
      clientMessageId: randomUUID(),
      threadId,
      sequence: 1951 + index,
      senderRole: isReply ? 'clinician' : 'user',
      senderName: isReply ? 'Dr Test Clinician' : 'Patient 7K3M9Q',
      body: HISTORY_BODIES[index % 4] ?? '',
      sentAt: new Date(2027, 0, 2 + Math.floor(index / 4), 9 + (index % 4)).toISOString(),
    };
  });
}

test('before the first message', async ({ page, captureState }) => {
  await openApp(page);
  await getButton(page, 'Chat').click();
  await captureState('signed-out');

  await getButton(page, 'Sign in to chat').click();
  await signIn(page, createEmailAddress());
  await expect(getButton(page, 'I agree')).toBeVisible();
  await captureState('consent');

  await getButton(page, 'I agree').click();
  await captureState('empty');

  await fillField(page, 'Message', 'I vomited blood this morning');
  await captureState('emergency-advice');
});

test('a conversation', async ({ page, browser, captureState }) => {
  const { name } = await openChat(page);
  await sendMessage(page, 'My FIB-4 came out at 1.67. Should I be worried?');
  const consolePage = await openConsole(browser, await addClinician());
  await openThread(consolePage, name);
  await sendReply(
    consolePage,
    'That score can’t rule scarring in or out. Ask your GP about a liver stiffness scan.',
  );
  await unlockPro(page);
  await sendMessage(page, 'Thank you. Do I need to fast before it?');
  await expect(getVisibleText(page, 'You’re in the priority queue.')).toBeVisible();
  await captureState('conversation');

  await closeThread(consolePage);
  await expect(getVisibleText(page, /^Conversation closed/)).toBeVisible();
  await consolePage.close();
  await captureState('closed');

  await setOffline(page, true);
  await sendMessage(page, 'And can I take my tablets that morning?');
  await fillField(page, 'Message', 'I have one more long question. '.repeat(130));
  await captureState('pending-and-too-long');

  await fillField(page, 'Message', '');
  await evaluateOnDevice(page, ({ services: { database } }) =>
    database.chatOutbox.setValue(
      database.chatOutbox.getSnapshot().map((message) => ({ ...message, failedAttemptCount: 4 })),
    ),
  );
  await captureState('failed');

  await evaluateOnDevice(page, ({ services }) => services.account.expireSession());
  await captureState('session-expired');
});

test('a pending first fetch', async ({ page, captureState }) => {
  await openApp(page);
  await evaluateOnDevice(page, ({ services }) => {
    services.chat.history.fetchMissedMessages = () => new Promise(() => undefined);
  });
  await getButton(page, 'Chat').click();
  await getButton(page, 'Sign in to chat').click();
  await signIn(page, createEmailAddress());
  await getButton(page, 'I agree').click();
  await expect(getVisibleText(page, 'Loading your messages…')).toBeVisible();
  await captureState('loading');
});

test('a long history', async ({ page, captureState }) => {
  await openChat(page);
  await expect(getVisibleText(page, /^Say what’s changed/)).toBeVisible();
  await setOffline(page, true);
  await evaluateOnDevice(
    page,
    ({ services }, messages) => services.chat.history.saveMessages(messages),
    createNewestMessages(),
  );
  await captureState('long-history');

  // The list renders more rows after each scroll, until it reaches the oldest stored message.
  await expect(async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, -2000);
    await expect(getButton(page, 'Load earlier messages')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureState('long-history-start');
});
