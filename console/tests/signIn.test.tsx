import { ApiError } from '@sorrel/api-client';
import { act, screen } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';

import { createFakes, renderSignedIn, renderSignedOut } from './support/renderConsole';

async function submitEmail(): Promise<void> {
  await userEvent.type(screen.getByLabelText('Work email'), 'a@clinic.org{Enter}');
}

async function chooseSignOut(): Promise<void> {
  await userEvent.click(screen.getByRole('button', { name: 'Account: Dr Test Clinician' }));
  await userEvent.click(screen.getByRole('menuitem', { name: 'Sign out' }));
}

test.each([
  ['invalid_code', undefined, /That code is wrong or has expired/],
  ['email_locked', 841, 'Too many wrong codes. Try again in 15 minutes.'],
  ['account_disabled', undefined, /This account has been turned off/],
  ['timeout', undefined, 'Sorrel took too long to answer. Try again.'],
] as const)('the code form explains %s', async (code, retryAfterSeconds, expectedText) => {
  const fakes = createFakes();
  fakes.api.verifyCode.mockRejectedValue(new ApiError(code, '', retryAfterSeconds));
  renderSignedOut(fakes);
  await submitEmail();
  await userEvent.type(await screen.findByLabelText('Sign-in code'), '123456');

  expect(await screen.findByText(expectedText)).toBeDefined();
});

test('the email form explains a mail failure', async () => {
  const fakes = createFakes();
  fakes.api.requestCode.mockRejectedValue(new ApiError('mail_unavailable', ''));
  renderSignedOut(fakes);
  await submitEmail();

  expect(await screen.findByText(/We couldn’t send the email/)).toBeDefined();
});

test('a code can be resent after 30 seconds', async () => {
  vi.useFakeTimers({ shouldAdvanceTime: true });
  const fakes = createFakes();
  renderSignedOut(fakes);
  await submitEmail();
  await screen.findByRole('button', { name: /^Resend in/ });
  await act(() => vi.advanceTimersByTimeAsync(31_000));
  await userEvent.click(screen.getByRole('button', { name: 'Resend code' }));

  expect(fakes.api.requestCode).toHaveBeenCalledTimes(2);
});

test('an unauthorized response returns to sign-in', async () => {
  const fakes = createFakes();
  fakes.api.getQueue.mockRejectedValue(new ApiError('unauthorized', ''));
  renderSignedIn(fakes);

  expect(await screen.findByText(/Your session has ended/)).toBeDefined();
});

test('sign-out revokes the token', async () => {
  const fakes = createFakes();
  renderSignedIn(fakes);
  await chooseSignOut();

  expect(fakes.api.signOut).toHaveBeenCalledOnce();
  expect(sessionStorage.getItem('sorrel.session')).not.toContain('token-1');
});

test('sign-out deletes a draft after a confirmation', async () => {
  renderSignedIn(createFakes(), '#/open/thread-1');
  await userEvent.type(await screen.findByLabelText('Reply'), 'Private');
  await chooseSignOut();
  await userEvent.click(await screen.findByRole('button', { name: 'Sign out' }));

  expect(sessionStorage.getItem('sorrel.replies.clinician-1')).not.toContain('Private');
});
