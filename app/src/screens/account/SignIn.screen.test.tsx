import { createFakeServer } from '@dev/fakes/fakeServer';
import { advanceTimers, fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { ApiError } from '@sorrel/api-client';
import { screen } from '@testing-library/react-native';

async function submitEmail(email: string, error?: ApiError) {
  const server = createFakeServer({ getNow: () => new Date() });
  if (error) server.failCalls('requestCode', error);
  const app = await renderApp({ server });
  await pressControl('Chat');
  await pressControl('Sign in to chat');
  await fillField('Email address', email);
  await pressControl('Send code');
  return { ...app, server };
}

test('a pasted code with spaces signs in and returns to Chat', async () => {
  await submitEmail(' Ada@Example.com ');

  await fillField('Sign-in code', ' 123 456 ');

  expect(await screen.findByText('Before you write')).toBeOnTheScreen();
});

test('a malformed address shows an error beside the field', async () => {
  await submitEmail('ada@example');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
});

test('a timeout offers to try again', async () => {
  await submitEmail('ada@example.com', new ApiError('timeout', 'Simulated'));
  expect(screen.getByText('That took too long')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

test.each(['rate_limited', 'timeout'] as const)(
  'a code that has already arrived signs in after %s',
  async (errorCode) => {
    await submitEmail('ada@example.com', new ApiError(errorCode, 'Simulated'));

    await pressControl('I already have a code');
    await fillField('Sign-in code', '123456');

    expect(await screen.findByText('Before you write')).toBeOnTheScreen();
  },
);

test('"I already have a code" is not offered when the email could not be sent', async () => {
  await submitEmail('ada@example.com', new ApiError('mail_unavailable', 'Simulated'));

  expect(screen.queryByText('I already have a code')).not.toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { adapters, server } = await submitEmail('ada@example.com');
  adapters.clock.setNow(new Date('2027-01-15T09:00:30'));
  await advanceTimers(1000);

  await pressControl('Send a new code');

  expect(server.countCalls('requestCode')).toBe(2);
});
