import { ApiError } from '@sorrel/api-client';
import { act, screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, test } from 'vitest';

import { buildHistory, buildMessage, buildThread } from './support/records';
import { createFakes, renderSignedIn, type Fakes } from './support/renderConsole';

async function renderThread(fakes: Fakes = createFakes()): Promise<HTMLElement> {
  renderSignedIn(fakes, '#/open/thread-1');
  return screen.findByLabelText('Reply');
}

/** The open thread holds message 2, and the patient's previous thread holds message 1. */
async function renderSecondThread({ hasMore } = { hasMore: false }): Promise<Fakes> {
  const fakes = createFakes();
  fakes.api.getThreadHistory
    .mockResolvedValueOnce(
      buildHistory({ messages: [buildMessage(2)], hasMore, previousThreadId: 'thread-0' }),
    )
    .mockResolvedValue(buildHistory({ thread: buildThread({ id: 'thread-0', status: 'closed' }) }));
  await renderThread(fakes);
  return fakes;
}

test('markup in a message is shown as text', async () => {
  const fakes = createFakes();
  const messages = [buildMessage(1, { body: '<b>ALT</b> & <5' })];
  fakes.api.getThreadHistory.mockResolvedValue(buildHistory({ messages }));
  await renderThread(fakes);

  expect(screen.getByRole('log').textContent).toContain('<b>ALT</b> & <5');
});

test('a draft survives switching threads', async () => {
  await userEvent.type(await renderThread(), 'Half a thought');
  await userEvent.click(screen.getByRole('link', { name: /Patient X7Y8Z9/ }));
  expect(await screen.findByPlaceholderText('Reply to Patient X7Y8Z9')).toHaveProperty('value', '');
  await userEvent.click(screen.getByRole('link', { name: /Patient B2C3D4/ }));

  expect(await screen.findByPlaceholderText('Reply to Patient B2C3D4')).toHaveProperty(
    'value',
    'Half a thought',
  );
});

test('"Send and next" sends the reply and opens the next thread', async () => {
  const fakes = createFakes();
  await userEvent.type(await renderThread(fakes), 'Hello');
  await userEvent.click(screen.getByText('Send and next'));

  expect(await screen.findByPlaceholderText('Reply to Patient X7Y8Z9')).toBeDefined();
  expect(fakes.socket.sendMessage.mock.calls).toMatchObject([
    [{ threadId: 'thread-1', body: 'Hello' }],
  ]);
});

test('the "Send and next" shortcut keeps the focus in the reply field', async () => {
  await userEvent.type(await renderThread(), 'Hello{Control>}{Shift>}{Enter}{/Shift}{/Control}');
  const nextField = await screen.findByPlaceholderText('Reply to Patient X7Y8Z9');

  await waitFor(() => expect(document.activeElement).toBe(nextField));
});

test('a click on "Send and next" focuses the next reply field', async () => {
  await userEvent.type(await renderThread(), 'Hello');
  await userEvent.click(screen.getByText('Send and next'));
  const nextField = await screen.findByPlaceholderText('Reply to Patient X7Y8Z9');

  await waitFor(() => expect(document.activeElement).toBe(nextField));
});

test('"Next thread" opens the next thread without a reply', async () => {
  await renderThread();
  await userEvent.click(await screen.findByText('Next thread'));

  expect(await screen.findByPlaceholderText('Reply to Patient X7Y8Z9')).toBeDefined();
});

test('a reply over the limit is explained and not sent', async () => {
  const fakes = createFakes();
  await userEvent.click(await renderThread(fakes));
  await userEvent.paste('a'.repeat(4_001));
  await userEvent.keyboard('{Control>}{Enter}{/Control}');

  expect(screen.getByText('Too long: 4,001 of 4,000 characters')).toBeDefined();
  expect(fakes.socket.sendMessage).not.toHaveBeenCalled();
});

test('"Show earlier messages" loads the page before the first message', async () => {
  const fakes = createFakes();
  fakes.api.getThreadHistory.mockResolvedValueOnce(
    buildHistory({ messages: [buildMessage(2)], hasMore: true }),
  );
  await renderThread(fakes);
  await userEvent.click(screen.getByText('Show earlier messages'));

  expect(await screen.findByText('Message 1')).toBeDefined();
  expect(fakes.api.getThreadHistory).toHaveBeenLastCalledWith('thread-1', { before: 2 });
});

test('the previous thread is not read before it is requested', async () => {
  const { api } = await renderSecondThread();

  expect(api.getThreadHistory.mock.calls).toEqual([['thread-1']]);
});

test('"Show previous thread" shows its messages above those of the open thread', async () => {
  const { api } = await renderSecondThread();
  await userEvent.click(screen.getByText('Show previous thread'));
  await screen.findByText('Message 1');

  expect(api.getThreadHistory).toHaveBeenLastCalledWith('thread-0');
  expect(screen.getByRole('log').textContent).toMatch(/Message 1.*Thread closed.*Message 2/);
});

test('a previous thread that failed to load can be requested again', async () => {
  const { api } = await renderSecondThread();
  api.getThreadHistory.mockRejectedValueOnce(new ApiError('timeout', ''));
  await userEvent.click(screen.getByText('Show previous thread'));
  await screen.findByRole('alert');
  await userEvent.click(screen.getByText('Show previous thread'));

  expect(await screen.findByText('Message 1')).toBeDefined();
});

test('the previous thread is not offered while the open thread has older messages', async () => {
  await renderSecondThread({ hasMore: true });

  expect(screen.queryByText('Show previous thread')).toBeNull();
});

test('a message after a gap loads every missed page', async () => {
  const fakes = createFakes();
  await renderThread(fakes);
  const thread = buildThread({ lastSequence: 3, version: 3 });
  fakes.api.getThreadHistory
    .mockResolvedValueOnce(buildHistory({ thread, messages: [buildMessage(2)], hasMore: true }))
    .mockResolvedValueOnce(buildHistory({ thread, messages: [buildMessage(3)] }));
  act(() => fakes.socket.emit('message:new', buildMessage(3)));
  await screen.findByText('Message 3');

  expect(screen.getByText('Message 2')).toBeDefined();
});

test('an update during the first request is not lost', async () => {
  const fakes = createFakes();
  const thread = buildThread({ lastSequence: 2, version: 2 });
  fakes.api.getThreadHistory
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue(buildHistory({ thread, messages: [buildMessage(1), buildMessage(2)] }));
  renderSignedIn(fakes, '#/open/thread-1');
  act(() => fakes.socket.emit('thread:update', thread));

  expect(await screen.findByText('Message 2')).toBeDefined();
});

test('the close dialog repeats a message that has just arrived', async () => {
  const fakes = createFakes();
  await renderThread(fakes);
  act(() => fakes.socket.emit('message:new', buildMessage(2)));
  await screen.findByText('Message 2');
  await userEvent.keyboard('e');

  expect(screen.getByRole('alertdialog').textContent).toContain('Message 2');
});

test.each([
  ['answered', 'clinician', 1],
  ['open', 'user', 0],
] as const)(
  'after E and Enter on an %s thread whose last sender is a %s, the close count is %i',
  async (status, senderRole, expectedCount) => {
    const fakes = createFakes();
    const thread = buildThread({ status });
    fakes.api.getThreadHistory.mockResolvedValue(
      buildHistory({ thread, messages: [buildMessage(1, { senderRole })] }),
    );
    fakes.socket.closeThread.mockResolvedValue(thread);
    await renderThread(fakes);
    await userEvent.keyboard('e{Enter}');

    expect(fakes.socket.closeThread).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a thread with an unsent reply cannot be closed', async () => {
  const fakes = createFakes();
  fakes.socket.isConnected.mockReturnValue(false);
  await userEvent.type(await renderThread(fakes), 'Hello{Control>}{Enter}{/Control}');
  await userEvent.click(screen.getByText('Close thread'));

  expect(screen.getByRole('alert').textContent).toContain('your reply hasn’t been sent yet');
});
