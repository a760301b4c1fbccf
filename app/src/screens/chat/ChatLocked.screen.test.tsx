import { createFakeServer } from '@dev/fakes/fakeServer';
import { advanceTimers, pressControl, renderApp } from '@dev/testing/renderApp';
import { signInTestUser, TEST_EMAIL } from '@dev/testing/signInTestUser';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

/** Opens Chat on one reply, and then makes the app lock report that it is locked. */
async function openLockedChat() {
  const server = createFakeServer({ getNow: () => new Date('2027-01-15T09:00') });
  const { services } = await renderApp({ server, arrange: (app) => signInTestUser(app.services) });
  await pressControl('Chat');
  act(() => server.addReply(TEST_EMAIL, 'First'));
  await advanceTimers();
  jest.spyOn(services.appLock.status, 'getSnapshot').mockReturnValue('locked');
  return { server, services };
}

test('a reply that arrives behind the lock is not marked as read', async () => {
  const { server, services } = await openLockedChat();
  const markAllReadSpy = jest.spyOn(services.chat.conversation, 'markAllRead');

  act(() => server.addReply(TEST_EMAIL, 'Second'));
  await advanceTimers();

  expect(markAllReadSpy).not.toHaveBeenCalled();
});

test('a reply that arrives behind the lock is not announced', async () => {
  const { server } = await openLockedChat();
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  act(() => server.addReply(TEST_EMAIL, 'Second'));
  await advanceTimers();

  expect(announceSpy).not.toHaveBeenCalled();
});
