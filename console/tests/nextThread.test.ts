import type { QueueThread } from '@sorrel/api-client';
import { expect, test } from 'vitest';

import { findNextThread } from '../src/domain/queue';
import { buildThread } from './support/records';

const NOW = new Date('2027-01-15T10:00:00Z');
const COLLEAGUE_ID = 'clinician-2';

function findNextId(overridesList: Partial<QueueThread>[], viewedMessageIds: string[] = []) {
  const options = { clinicianId: 'clinician-1', viewedMessageIds, now: NOW };
  return findNextThread(overridesList.map(buildThread), options)?.id;
}

test('a colleague’s thread is skipped', () => {
  expect(findNextId([{ id: 'a', assigneeId: COLLEAGUE_ID }, { id: 'b' }])).toBe('b');
});

test('a colleague’s urgent thread keeps its position', () => {
  expect(findNextId([{ id: 'a', assigneeId: COLLEAGUE_ID, isUrgent: true }, { id: 'b' }])).toBe(
    'a',
  );
});

test.each([
  ['2027-01-14T10:00:00Z', 'a'],
  ['2027-01-14T10:01:00Z', undefined],
])('a colleague’s thread that has waited since %s yields %s', (waitingSince, expectedId) => {
  expect(findNextId([{ id: 'a', assigneeId: COLLEAGUE_ID, waitingSince }])).toBe(expectedId);
});

test('a colleague’s overdue thread follows an unassigned thread', () => {
  const waitingSince = '2027-01-13T10:00:00Z';

  expect(findNextId([{ id: 'a', assigneeId: COLLEAGUE_ID, waitingSince }, { id: 'b' }])).toBe('b');
});

test('a viewed thread follows an unviewed thread', () => {
  expect(findNextId([{ id: 'a', lastMessageId: 'a1' }, { id: 'b' }], ['a1'])).toBe('b');
});

test('a viewed thread with a new message keeps its position', () => {
  expect(findNextId([{ id: 'a', lastMessageId: 'a2' }, { id: 'b' }], ['a1'])).toBe('a');
});

test('the least recently viewed thread precedes the other viewed threads', () => {
  const threads = [
    { id: 'a', lastMessageId: 'a1' },
    { id: 'b', lastMessageId: 'b1' },
  ];

  expect(findNextId(threads, ['b1', 'a1'])).toBe('b');
});
