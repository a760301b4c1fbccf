import { expect } from '@playwright/test';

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
