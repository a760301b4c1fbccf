import type { Page } from '@playwright/test';

import { fillField, getButton } from './preview';
import { readSignInCode } from './server';

/** Submits `email` on the app's sign-in screen, and returns the emailed code. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await fillField(page, 'Email address', email);
  await getButton(page, 'Send code').click();
  return readSignInCode(email);
}

/** Completes the app's two sign-in screens. */
export async function signIn(page: Page, email: string): Promise<void> {
  await fillField(page, 'Sign-in code', await requestCode(page, email));
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
