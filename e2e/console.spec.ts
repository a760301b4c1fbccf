import { test as base, expect, type Page } from '@playwright/test';

import { listSeriousViolations } from './support/accessibility';
import {
  closeThread,
  confirmClose,
  DESKTOP_VIEWPORT,
  getConsoleMessages,
  getQueueRow,
  getReplyField,
  interceptSocket,
  openConsole,
  openThread,
  sendReply,
  signInToConsole,
  type SocketControl,
} from './support/console';
import { API_URL } from './support/environment';
import { getButton } from './support/preview';
import {
  addClinician,
  createEmailAddress,
  runOperatorCommand,
  signInPatient,
  type Clinician,
  type Patient,
} from './support/server';

const QUESTION = 'Is paracetamol safe for me?';

interface Fixtures {
  clinician: Clinician;
  /** Has sent QUESTION. */
  patient: Patient;
  socket: SocketControl;
  /** Signed in as `clinician`, with the thread of `patient` open. */
  threadPage: Page;
}

/* eslint-disable no-empty-pattern -- Playwright requires a pattern as a fixture's first parameter. */
const test = base.extend<Fixtures>({
  clinician: async ({}, provide) => provide(await addClinician('Dr Test Clinician')),
  patient: async ({}, provide) => {
    const patient = await signInPatient();
    await patient.sendMessage(QUESTION);
    await provide(patient);
  },
  socket: async ({ page }, provide) => provide(await interceptSocket(page)),
  threadPage: async ({ page, clinician, patient, socket: _socket }, provide) => {
    await page.goto('/');
    await signInToConsole(page, clinician.email);
    await openThread(page, patient.name);
    await expect(page.getByText('Assigned to you')).toBeVisible();
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    await provide(page);
  },
});
/* eslint-enable no-empty-pattern */

test.use({ baseURL: API_URL, viewport: DESKTOP_VIEWPORT });

async function listMessageBodies(patient: Patient): Promise<string[]> {
  return (await patient.api.getHistory()).messages.map(({ body }) => body);
}

test('an address without a clinician account is refused', async ({ page }) => {
  await page.goto('/');
  await signInToConsole(page, createEmailAddress());

  await expect(page.getByText('This address has no clinician account.')).toBeVisible();
});

test('a reply reaches the patient and marks the thread answered', async ({
  threadPage,
  patient,
}) => {
  await sendReply(threadPage, 'Yes, at the usual dose.');

  expect(await listMessageBodies(patient)).toEqual([QUESTION, 'Yes, at the usual dose.']);
  await expect(getQueueRow(threadPage, patient.name)).toBeHidden();
  await threadPage.getByRole('tab', { name: 'Answered' }).click();
  await expect(getQueueRow(threadPage, patient.name)).toBeVisible();
});

test('a new priority thread appears without a reload', async ({ threadPage }) => {
  const proPatient = await signInPatient();
  await proPatient.sendMessage('What does FIB-4 mean?', { isPro: true });

  await expect(getQueueRow(threadPage, proPatient.name)).toContainText('Priority');
});

test('a close is refused until the latest message is loaded', async ({
  threadPage,
  patient,
  socket,
}) => {
  socket.dropServerFrames('events');
  await patient.sendMessage('My eyes look yellow today.');
  await expect(getConsoleMessages(threadPage)).not.toContainText('My eyes look yellow today.');
  await closeThread(threadPage);

  await expect(threadPage.getByText('Not closed: a new message arrived.')).toBeVisible();
  await expect(getConsoleMessages(threadPage)).toContainText('My eyes look yellow today.');
  expect((await patient.api.getHistory()).thread?.status).toBe('open');

  await closeThread(threadPage);
  await expect(threadPage.getByText('This thread is closed.')).toBeVisible();
});

test('a colleague sees the assignee and the close', async ({ threadPage, browser, patient }) => {
  const colleaguePage = await openConsole(browser, await addClinician('Dr Test Colleague'));
  await openThread(colleaguePage, patient.name);
  await expect(colleaguePage.getByText('Assigned to Dr Test Clinician')).toBeVisible();

  await closeThread(threadPage);

  await expect(colleaguePage.getByText('This thread is closed.')).toBeVisible();
  await colleaguePage.close();
});

test('a close is refused when a message arrives behind the dialog', async ({
  threadPage,
  patient,
}) => {
  await getButton(threadPage, 'Close thread').click();
  await patient.sendMessage('One more thing.');
  await expect(threadPage.getByText('One more thing.')).toBeAttached();
  await confirmClose(threadPage);

  await expect(threadPage.getByText('Not closed: a new message arrived.')).toBeVisible();
});

test('a new thread shows the patient’s previous thread on request', async ({
  threadPage,
  patient,
}) => {
  await closeThread(threadPage);
  await expect(getQueueRow(threadPage, patient.name)).toBeHidden();
  await patient.sendMessage('And ibuprofen?');
  await openThread(threadPage, patient.name);
  await expect(getConsoleMessages(threadPage)).not.toContainText(QUESTION);

  await getButton(threadPage, 'Show previous thread').click();

  await expect(getConsoleMessages(threadPage)).toContainText(QUESTION);
  await expect(getConsoleMessages(threadPage)).toContainText('And ibuprofen?');
});

test('a colleague takes over a thread and releases it', async ({
  threadPage,
  browser,
  patient,
}) => {
  const colleaguePage = await openConsole(browser, await addClinician('Dr Test Colleague'));
  await openThread(colleaguePage, patient.name);

  await getButton(colleaguePage, 'Take over').click();
  await expect(threadPage.getByText('Assigned to Dr Test Colleague')).toBeVisible();
  await getButton(colleaguePage, 'Release').click();
  await expect(getButton(threadPage, 'Assign to me')).toBeVisible();
  await colleaguePage.close();
});

test('a reply written offline survives a reload and is sent on reconnection', async ({
  threadPage,
  patient,
  socket,
}) => {
  await socket.disconnect();
  await expect(threadPage.getByText('Connection lost.')).toBeVisible();
  await getReplyField(threadPage).fill('Written offline.');
  await getButton(threadPage, 'Send').click();
  await threadPage.reload();
  await expect(threadPage.getByText('Waiting to send')).toBeVisible();
  socket.restore();

  await expect.poll(() => listMessageBodies(patient)).toEqual([QUESTION, 'Written offline.']);
  await expect(threadPage.getByText('Connection lost.')).toBeHidden();
});

test('a reply whose acknowledgement is lost is stored once', async ({
  threadPage,
  patient,
  socket,
}) => {
  socket.dropServerFrames('all');
  await getReplyField(threadPage).fill('Only once.');
  await getButton(threadPage, 'Send').click();
  await expect.poll(() => listMessageBodies(patient)).toContain('Only once.');
  await socket.disconnect();
  socket.restore();
  await sendReply(threadPage, 'And then this.');

  expect(await listMessageBodies(patient)).toEqual([QUESTION, 'Only once.', 'And then this.']);
  await expect(threadPage.getByText('Only once.')).toHaveCount(1);
});

test('messages missed while offline load on reconnection', async ({
  threadPage,
  patient,
  socket,
}) => {
  await socket.disconnect();
  await patient.sendMessage('Sent during the outage.');
  socket.restore();

  await expect(getConsoleMessages(threadPage)).toContainText('Sent during the outage.');
});

test('a queued reply that follows an unseen message is reported and leaves the thread open', async ({
  threadPage,
  patient,
  socket,
}) => {
  await socket.disconnect();
  await getReplyField(threadPage).fill('Written offline.');
  await getButton(threadPage, 'Send').click();
  await patient.sendMessage('It is getting worse.');
  socket.restore();

  await expect(threadPage.getByText(/arrived just before your reply/)).toBeVisible();
  expect((await patient.api.getHistory()).thread?.status).toBe('open');
  await expect(getQueueRow(threadPage, patient.name)).toContainText('1 unanswered');
});

test('a draft survives a revoked session', async ({ threadPage, clinician }) => {
  await getReplyField(threadPage).fill('Half a thought');
  await runOperatorCommand('disable-clinician', `--email=${clinician.email}`);
  await expect(threadPage.getByText('Your session has ended.')).toBeVisible();
  await runOperatorCommand('enable-clinician', `--email=${clinician.email}`);
  await signInToConsole(threadPage, clinician.email);

  await expect(getReplyField(threadPage)).toHaveValue('Half a thought');
});

test('a deleted account disappears from the open thread', async ({ threadPage, patient }) => {
  await patient.api.deleteAccount();

  await expect(threadPage.getByText('This thread is no longer available')).toBeVisible();
  await expect(threadPage.getByText(QUESTION)).toBeHidden();
});

test('keyboard shortcuts flag, reply and show help', async ({ threadPage, patient }) => {
  await threadPage.keyboard.press('u');
  await expect(getQueueRow(threadPage, patient.name)).toContainText('Urgent');

  await threadPage.keyboard.press('r');
  await threadPage.keyboard.type('Sure, call us?');
  await threadPage.keyboard.press('Control+Enter');
  await expect.poll(() => listMessageBodies(patient)).toEqual([QUESTION, 'Sure, call us?']);

  await threadPage.keyboard.press('Escape');
  await threadPage.keyboard.press('Shift+Slash');
  await expect(threadPage.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
});

test('at phone width the thread replaces the queue until the back button', async ({
  threadPage,
  patient,
}) => {
  await threadPage.setViewportSize({ width: 320, height: 640 });
  await expect(getQueueRow(threadPage, patient.name)).toBeHidden();
  await expect(getButton(threadPage, 'Send')).toBeInViewport({ ratio: 1 });

  await getButton(threadPage, 'Back to the queue').click();
  await expect(getQueueRow(threadPage, patient.name)).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} theme has no serious accessibility violation or browser error`, async ({
    page,
    clinician,
    patient,
  }) => {
    const browserErrors: string[] = [];
    page.on('pageerror', (error) => browserErrors.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && browserErrors.push(message.text()),
    );
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/');
    expect(await listSeriousViolations(page)).toEqual([]);

    await signInToConsole(page, clinician.email);
    await openThread(page, patient.name);
    await sendReply(page, 'Yes, at the usual dose.');
    expect(await listSeriousViolations(page)).toEqual([]);
    expect(browserErrors).toEqual([]);
  });
}
