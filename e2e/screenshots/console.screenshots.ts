import { expect, type Page } from '@playwright/test';

import { getWrongCode } from '../support/account';
import {
  closeThread,
  DESKTOP_VIEWPORT,
  getReplyField,
  interceptSocket,
  openConsole,
  openThread,
  sendReply,
  signInToConsole,
} from '../support/console';
import { API_URL } from '../support/environment';
import { getButton } from '../support/preview';
import { addClinician, createEmailAddress, readSignInCode, signInPatient } from '../support/server';
import { test } from './support/test';
import { DESKTOP_VARIANTS, PHONE_VARIANTS } from './support/variants';

const ALL_SIZES = { variants: [...DESKTOP_VARIANTS, ...PHONE_VARIANTS] };
const QUEUE_URL_PATTERN = /\/chat\/queue\?/;
const OTHER_PATIENT_COUNT = 6;

test.use({ baseURL: API_URL, viewport: DESKTOP_VIEWPORT });

async function openInbox(page: Page): Promise<void> {
  const { email } = await addClinician();
  await page.goto('/');
  await signInToConsole(page, email);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

test('sign-in', async ({ page, captureState }) => {
  await page.goto('/');
  await captureState('sign-in', ALL_SIZES);

  const email = createEmailAddress();
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await getButton(page, 'Send code').click();
  const wrongCode = getWrongCode(await readSignInCode(email));
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(wrongCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('code-wrong', ALL_SIZES);
});

test('a queue without threads', async ({ page, captureState }) => {
  await page.route('**/chat/queue/counts', (route) =>
    route.fulfill({ json: { open: 0, answered: 0, closed: 0 } }),
  );
  await page.route(QUEUE_URL_PATTERN, (route) =>
    route.fulfill({ json: { threads: [], nextCursor: null } }),
  );
  await openInbox(page);
  await captureState('queue-empty', ALL_SIZES);

  await page.route('**/chat/**', (route) => route.abort());
  await page.goto('/#/open/unreachable');
  await page.reload();
  await expect(page.getByText('The thread didn’t load')).toBeVisible();
  await expect(page.getByText('The queue didn’t load')).toBeVisible();
  await captureState('load-failed', ALL_SIZES);

  await page.route('**/chat/**', () => undefined);
  await page.reload();
  await captureState('loading', { variants: DESKTOP_VARIANTS });
});

test('a thread', async ({ page, captureState }) => {
  const patient = await signInPatient();
  await patient.sendMessage('My FIB-4 came out at 1.67. Should I be worried?', { isPro: true });
  for (let patientIndex = 0; patientIndex < OTHER_PATIENT_COUNT; patientIndex++) {
    await (await signInPatient()).sendMessage('Is paracetamol safe for me?');
  }
  const socket = await interceptSocket(page);
  await openInbox(page);
  await captureState('queue', ALL_SIZES);

  await getButton(page, 'Keyboard shortcuts').click();
  await captureState('shortcuts-dialog', { variants: DESKTOP_VARIANTS });
  await page.keyboard.press('Escape');

  await openThread(page, patient.name);
  await sendReply(page, 'That score can’t rule scarring in or out. Have you had a scan?');
  await patient.sendMessage('Not yet. My ankles have been swollen since Friday, too.');
  await getButton(page, 'Flag urgent').click();
  await getReplyField(page).fill('Please see your GP today about the swelling.');
  await captureState('thread', ALL_SIZES);

  await getButton(page, 'Close thread').click();
  await captureState('close-dialog', ALL_SIZES);
  await getButton(page, 'Keep open').click();

  await socket.disconnect();
  await getButton(page, 'Send').click();
  await getReplyField(page).fill('A very long reply. '.repeat(220));
  await captureState('offline-and-too-long', ALL_SIZES);

  await getReplyField(page).fill('');
  socket.restore();
  await expect(page.getByText(/^(Sending…|Waiting to send)$/)).toBeHidden();
  await closeThread(page);
  await expect(page.getByText('This thread is closed.')).toBeVisible();
  await captureState('closed', ALL_SIZES);
});

test('a colleague’s thread', async ({ page, browser, captureState }) => {
  const patient = await signInPatient();
  await patient.sendMessage('Is paracetamol safe for me?');
  const colleaguePage = await openConsole(browser, await addClinician('Dr Test Colleague'));
  await openThread(colleaguePage, patient.name);
  const socket = await interceptSocket(page);
  await openInbox(page);
  await openThread(page, patient.name);
  await captureState('assigned-to-colleague', ALL_SIZES);

  await socket.disconnect();
  await getReplyField(page).fill('Yes, at the usual dose.');
  await getButton(page, 'Send').click();
  await closeThread(colleaguePage);
  await expect(colleaguePage.getByText('This thread is closed.')).toBeVisible();
  await colleaguePage.close();
  socket.restore();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureState('reply-failed', ALL_SIZES);

  await getButton(page, /^Account: /).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await captureState('sign-out-dialog', ALL_SIZES);
  await getButton(page, 'Stay signed in').click();

  await patient.api.deleteAccount();
  await expect(page.getByText('This thread is no longer available')).toBeVisible();
  await captureState('thread-removed', { variants: DESKTOP_VARIANTS });
});
