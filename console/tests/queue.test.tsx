import { ApiError } from '@sorrel/api-client';
import { act, screen } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, test } from 'vitest';

import { findNextThread } from '../src/domain/queue';
import { buildThread } from './support/records';
import { createFakes, renderSignedIn } from './support/renderConsole';

const NOW = new Date('2027-01-15T10:00:00Z');

test('findNextThread skips excluded threads and those of a colleague', () => {
  const threads = [
    buildThread({ id: 'a' }),
    buildThread({ id: 'b', assigneeId: 'clinician-2' }),
    buildThread({ id: 'c' }),
  ];

  expect(findNextThread(threads, 'clinician-1', ['a'], NOW)?.id).toBe('c');
});

test.each([
  { name: 'is urgent', overrides: { isUrgent: true }, expectedId: 'a' },
  { name: 'has waited 24 h', overrides: { waitingSince: '2027-01-14T10:00:00Z' }, expectedId: 'a' },
  {
    name: 'has waited 23 h 59 min',
    overrides: { waitingSince: '2027-01-14T10:01:00Z' },
    expectedId: undefined,
  },
])(
  'findNextThread returns $expectedId when a colleague’s thread $name',
  ({ overrides, expectedId }) => {
    const threads = [buildThread({ id: 'a', assigneeId: 'clinician-2', ...overrides })];

    expect(findNextThread(threads, 'clinician-1', [], NOW)?.id).toBe(expectedId);
  },
);

test('findNextThread prefers an unassigned thread to a colleague’s urgent thread', () => {
  const threads = [
    buildThread({ id: 'a', assigneeId: 'clinician-2', isUrgent: true }),
    buildThread({ id: 'b' }),
  ];

  expect(findNextThread(threads, 'clinician-1', [], NOW)?.id).toBe('b');
});

test('findNextThread skips a colleague’s urgent thread that is excluded', () => {
  const threads = [buildThread({ id: 'a', assigneeId: 'clinician-2', isUrgent: true })];

  expect(findNextThread(threads, 'clinician-1', ['a'], NOW)).toBeUndefined();
});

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

test('J moves the focus without opening a thread', async () => {
  const fakes = createFakes();
  renderSignedIn(fakes);
  await screen.findByText('Patient B2C3D4');
  await userEvent.keyboard('jj');

  expect(document.activeElement).toBe(screen.getByRole('link', { name: /Patient X7Y8Z9/ }));
  expect(fakes.api.getThreadHistory).not.toHaveBeenCalled();
});
