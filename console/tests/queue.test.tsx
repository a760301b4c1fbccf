import { ApiError } from '@sorrel/api-client';
import { act, screen } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, test } from 'vitest';

import { buildThread } from './support/records';
import { createFakes, renderSignedIn } from './support/renderConsole';

test('"Show more" appends the page at nextCursor', async () => {
  const fakes = createFakes();
  fakes.api.getQueue.mockResolvedValueOnce({ threads: [buildThread()], nextCursor: 'page-2' });
  renderSignedIn(fakes);
  await userEvent.click(await screen.findByText('Show more'));
  await screen.findByText('Patient X7Y8Z9');

  expect(fakes.api.getQueue).toHaveBeenLastCalledWith({ status: 'open', cursor: 'page-2' });
  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('a failed queue loads after "Try again"', async () => {
  const fakes = createFakes();
  fakes.api.getQueue.mockRejectedValueOnce(new ApiError('timeout', ''));
  renderSignedIn(fakes);
  await userEvent.click(await screen.findByText('Try again'));

  expect(await screen.findByText('Patient B2C3D4')).toBeDefined();
});

test('a reconnection refetches the queue', async () => {
  const fakes = createFakes();
  renderSignedIn(fakes);
  await screen.findByText('Patient B2C3D4');
  fakes.api.getQueue.mockResolvedValue({ threads: [], nextCursor: null });
  act(() => fakes.socket.emit('connect'));

  expect(await screen.findByText('No open threads')).toBeDefined();
});

test('a thread that a colleague takes is updated before the refetch completes', async () => {
  const fakes = createFakes();
  renderSignedIn(fakes);
  await screen.findByText('Patient B2C3D4');
  fakes.api.getQueue.mockReturnValue(new Promise(() => undefined));
  const thread = buildThread({
    assigneeId: 'clinician-2',
    assigneeName: 'Dr Test Colleague',
    version: 2,
  });
  act(() => fakes.socket.emit('thread:update', thread));

  expect(await screen.findByText(/Dr Test Colleague/)).toBeDefined();
});

test('J moves the focus without opening a thread', async () => {
  const fakes = createFakes();
  renderSignedIn(fakes);
  await screen.findByText('Patient B2C3D4');
  await userEvent.keyboard('jj');

  expect(document.activeElement).toBe(screen.getByRole('link', { name: /Patient X7Y8Z9/ }));
  expect(fakes.api.getThreadHistory).not.toHaveBeenCalled();
});
