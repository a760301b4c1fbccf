import { expect } from '@playwright/test';
import {
  createApiClient,
  createPatientSocket,
  type ApiClient,
  type Message,
} from '@sorrel/api-client';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { API_URL, DATABASE_NAME, INBOX_URL } from './environment';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

interface InboxEmail {
  id: string;
  text: string;
}

export interface Clinician {
  email: string;
  name: string;
}

export interface Patient {
  email: string;
  /** The pseudonym that the console shows. */
  name: string;
  api: ApiClient;
  sendMessage(body: string, options?: { isPro: boolean }): Promise<Message>;
}

/** Tests share one database and one inbox, so each needs addresses of its own. */
export function createEmailAddress(): string {
  return `${randomUUID()}@sorrel.example`;
}

/** Waits for an email to `email` and deletes it, so that the next call returns the next code. */
export async function readSignInCode(email: string): Promise<string> {
  const listEmails = async (): Promise<InboxEmail[]> => {
    const query = new URLSearchParams({ 'to.address': email });
    return (await fetch(`${INBOX_URL}/api/email?${query}`)).json();
  };
  await expect.poll(listEmails, `an email to ${email}`).toHaveLength(1);
  const [inboxEmail] = await listEmails();
  const code = inboxEmail?.text.match(/\b\d{6}\b/)?.[0];
  if (inboxEmail === undefined || code === undefined) {
    throw new Error(`The email to ${email} contains no six-digit code.`);
  }
  await fetch(`${INBOX_URL}/api/email/${inboxEmail.id}`, { method: 'DELETE' });
  return code;
}

export async function runOperatorCommand(...commandArguments: string[]): Promise<void> {
  await promisify(execFile)(
    'poetry',
    ['run', 'python', '-m', 'dev.cli', '--database', DATABASE_NAME, ...commandArguments],
    { cwd: SERVER_DIRECTORY },
  );
}

export async function addClinician(name = 'Dr Test Clinician'): Promise<Clinician> {
  const email = createEmailAddress();
  await runOperatorCommand(
    'add-clinician',
    `--email=${email}`,
    `--name=${name}`,
    `--registration-number=${randomUUID().slice(0, 8)}`,
  );
  return { email, name };
}

/** Signs in through the API. Pass the address of an app user to learn their pseudonym. */
export async function signInPatient(email = createEmailAddress()): Promise<Patient> {
  const publicApi = createApiClient({ baseUrl: API_URL, getToken: () => null });
  await publicApi.requestCode({ email });
  const code = await readSignInCode(email);
  const { token, account } = await publicApi.verifyCode({ email, code, role: 'user' });
  const options = { baseUrl: API_URL, getToken: () => token };

  async function sendMessage(body: string, { isPro } = { isPro: false }): Promise<Message> {
    const socket = createPatientSocket(options);
    try {
      await new Promise<void>((resolve) => {
        socket.subscribe('connect', resolve);
        socket.connect();
      });
      return await socket.sendMessage({ clientMessageId: randomUUID(), body, isPro });
    } finally {
      socket.disconnect();
    }
  }

  return { email, name: account.displayName, api: createApiClient(options), sendMessage };
}
