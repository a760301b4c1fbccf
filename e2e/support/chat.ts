import type { Page } from '@playwright/test';

import { signIn } from './account';
import { fillField, getButton, openApp } from './preview';
import { signInPatient, type Patient } from './server';

/** Onboards, signs in with the emailed code and consents. `Patient.api` is a second session. */
export async function openChat(page: Page, time?: string): Promise<Patient> {
  const patient = await signInPatient();
  await openApp(page, time);
  await getButton(page, 'Chat').click();
  await getButton(page, 'Sign in to chat').click();
  await signIn(page, patient.email);
  await getButton(page, 'I agree').click();
  return patient;
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await fillField(page, 'Message', body);
  await getButton(page, 'Send').click();
}
