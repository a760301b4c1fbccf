import { createFakeServer } from '@dev/fakes/fakeServer';
import { advanceTimers, fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { signInTestUser, TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

async function renderSignedInApp() {
  const server = createFakeServer({ getNow: () => new Date('2027-01-15T09:00') });
  const app = await renderApp({ server, arrange: ({ services }) => signInTestUser(services) });
  return { ...app, server };
}

async function writeDraft(text: string) {
  const app = await renderSignedInApp();
  await pressControl('Chat');
  await fillField('Message', text);
  return app;
}

test('a failed message is sent by a manual retry', async () => {
  const { server } = await writeDraft('Hello');
  server.failCalls('sendMessage', new ApiError('internal_error', 'Simulated'), 4);
  await pressControl('Send');
  await advanceTimers(14_000);

  await pressControl('Try again');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a draft with a warning sign shows emergency advice and can be sent', async () => {
  await writeDraft('I vomited blood');

  expect(screen.getByText('This may need help now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('the emergency advice stays after a follow-up message', async () => {
  await writeDraft('I vomited blood');
  await pressControl('Send');

  await fillField('Message', 'What should I do?');
  await pressControl('Send');

  expect(screen.getByText('This may need help now')).toBeOnTheScreen();
});

test('a reply removes the emergency advice', async () => {
  const { server } = await writeDraft('I vomited blood');
  await pressControl('Send');

  act(() => server.addReply(TEST_EMAIL, 'Please call an ambulance.'));

  expect(screen.queryByText('This may need help now')).not.toBeOnTheScreen();
});

test('the emergency advice appears once when a message and the draft both match', async () => {
  await writeDraft('I vomited blood');
  await pressControl('Send');

  await fillField('Message', 'And my poo is black');

  expect(screen.getAllByText('This may need help now')).toHaveLength(1);
});

test('a new reply is announced to screen readers', async () => {
  const { server } = await writeDraft('Hello');
  await pressControl('Send');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  act(() => server.addReply(TEST_EMAIL, 'Hello'));

  expect(announce.mock.calls).toEqual([['New reply from Dr Test Clinician']]);
});

test('a failed message is announced to screen readers', async () => {
  const { server } = await writeDraft('Hello');
  server.failCalls('sendMessage', new ApiError('internal_error', 'Simulated'), 4);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await pressControl('Send');
  await advanceTimers(14_000);

  expect(announce.mock.calls).toEqual([['Your message wasn’t sent']]);
});

test('a draft survives leaving Chat', async () => {
  await writeDraft('Half a question');

  await pressControl('Back');
  await pressControl('Chat');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a question');
});

test('sharing results adds a summary to the draft and sends nothing', async () => {
  const { server, services } = await writeDraft('Is this all right?');
  act(() => {
    services.database.measurements.weight.save({
      kind: 'weight',
      value1: 84.2,
      value2: null,
      unit: 'kg',
      note: 'Private',
      localDate: '2027-01-09',
      localTime: '08:00',
      takenAt: '2027-01-09T08:00:00.000Z',
    });
  });

  await pressControl('Share my latest results');

  expect(screen.getByLabelText('Message').props.value).toBe(
    'Is this all right?\n\nMy latest results:\n• 9 Jan 2027: Weight 84.2 kg',
  );
  expect(server.listBodies(TEST_EMAIL)).toEqual([]);
});

test('reading a reply clears the unread badge', async () => {
  const { server } = await renderSignedInApp();
  act(() => server.addReply(TEST_EMAIL, 'Hello'));

  await pressControl('Chat, 1 unread reply');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Chat' })).toBeOnTheScreen();
});

test('an expired session marks the chat button and its accessible name', async () => {
  const { server } = await renderSignedInApp();

  act(() => server.expireSessions());
  await advanceTimers();

  expect(screen.getByRole('button', { name: 'Chat, your sign-in has expired' })).toBeOnTheScreen();
  expect(screen.getByText('!', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a press on the reply notification opens the reply', async () => {
  const { adapters, server, services } = await renderSignedInApp();
  await act(async () => {
    adapters.notifications.setPermission('granted');
    server.addReply(TEST_EMAIL, 'Your scan is booked.', { isEmitted: false });
    await services.chat.replyCheck.runCheck();
  });

  await act(() => adapters.notifications.press('chat-reply', 'open'));
  await advanceTimers();

  expect(screen.getByText('Your scan is booked.')).toBeOnTheScreen();
});
