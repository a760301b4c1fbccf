import { createTestAdapters, type TestAdapterOptions } from '@dev/testing/createTestAdapters';

import { createServices } from '../createServices';

const ITEM = { id: 'first', question: 'Question?', answer: 'Answer.', articleId: 'article' };
const OTHER_ITEM = { ...ITEM, id: 'second', answer: 'Other answer.' };

async function createDevice(options?: TestAdapterOptions) {
  const adapters = createTestAdapters(options);
  const { connection, database, learn, pro } = createServices(adapters);
  await connection.open();
  return { ...adapters, ...learn.voiceAnswers, database, pro };
}

type Device = Awaited<ReturnType<typeof createDevice>>;

async function startAnswer(device: Device, item = ITEM) {
  const outcome = device.speakAnswer(item);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

async function createDeviceAtLimit() {
  const device = await createDevice({ now: '2027-06-15T23:59' });
  await startAnswer(device);
  await startAnswer(device);
  await startAnswer(device);
  device.stopAnswer();
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the engine receives the question and the answer', async () => {
  const device = await createDevice();
  await startAnswer(device);
  expect(device.speech.getCurrentText()).toBe('Question? Answer.');
});

test('an answer counts when speech starts', async () => {
  const device = await createDevice();
  await startAnswer(device);
  expect(device.database.faqUsage.getSnapshot()).toEqual({ date: '2027-01-15', count: 1 });
});

test('a finished answer is no longer active', async () => {
  const device = await createDevice();
  await startAnswer(device);
  device.speech.finishUtterance();
  expect(device.activeFaqId.getSnapshot()).toBeNull();
});

test('a second answer replaces the first', async () => {
  const device = await createDevice();
  await startAnswer(device);
  await startAnswer(device, OTHER_ITEM);
  expect(device.speech.getCurrentText()).toBe('Question? Other answer.');
});

test('a late end event of a replaced answer leaves the current one active', async () => {
  const device = await createDevice();
  const speak = jest.spyOn(device.speech, 'speak');
  await startAnswer(device);
  await startAnswer(device, OTHER_ITEM);
  speak.mock.calls[0]?.[1].onEnd();
  expect(device.activeFaqId.getSnapshot()).toBe('second');
});

test('an answer that is stopped before it starts does not count', async () => {
  const device = await createDevice();
  void device.speakAnswer(ITEM);
  device.stopAnswer();
  await jest.advanceTimersByTimeAsync(0);
  expect(device.database.faqUsage.getSnapshot()).toBeNull();
});

test('the fourth answer of a day is refused', async () => {
  const device = await createDeviceAtLimit();
  expect(await device.speakAnswer(ITEM)).toBe('limitReached');
});

test('the limit survives a restart', async () => {
  const { storage } = await createDeviceAtLimit();
  const device = await createDevice({ storage, now: '2027-06-15T23:59' });
  expect(await device.speakAnswer(ITEM)).toBe('limitReached');
});

test('the count resets at local midnight', async () => {
  const device = await createDeviceAtLimit();
  device.clock.setNow(new Date('2027-06-16T00:00'));
  await startAnswer(device);
  expect(device.database.faqUsage.getSnapshot()).toEqual({ date: '2027-06-16', count: 1 });
});

test('a Pro user has no limit', async () => {
  const device = await createDeviceAtLimit();
  await device.pro.purchase();
  await startAnswer(device);
  expect(device.speech.getCurrentText()).toBe('Question? Answer.');
});

describe.each([
  ['noVoice', 'noVoice'],
  ['failing', 'failed'],
  ['unresponsive', 'failed'],
] as const)('with engine state %s', (engineState, expectedOutcome) => {
  async function attemptAnswer() {
    const device = await createDevice();
    device.speech.setEngineState(engineState);
    const { outcome } = await startAnswer(device);
    await jest.advanceTimersByTimeAsync(10_000);
    return { outcome: await outcome, usage: device.database.faqUsage.getSnapshot() };
  }

  test(`the outcome is ${expectedOutcome}`, async () => {
    expect((await attemptAnswer()).outcome).toBe(expectedOutcome);
  });

  test('the answer does not count', async () => {
    expect((await attemptAnswer()).usage).toBeNull();
  });
});

test('the start timeout does not interrupt an answer that has started', async () => {
  const device = await createDevice();
  await startAnswer(device);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.activeFaqId.getSnapshot()).toBe('first');
});
