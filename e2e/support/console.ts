import {
  expect,
  type Browser,
  type Locator,
  type Page,
  type WebSocketRoute,
} from '@playwright/test';

import { API_URL } from './environment';
import { readSignInCode, type Clinician } from './server';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const SOCKET_IO_EVENT_PREFIX = '42';

/** Completes the sign-in form that `page` shows. */
export async function signInToConsole(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await readSignInCode(email));
}

/** Opens the console in a browser context of its own, signed in. The caller closes the page. */
export async function openConsole(browser: Browser, clinician: Clinician): Promise<Page> {
  const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
  await page.goto(API_URL);
  await signInToConsole(page, clinician.email);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  return page;
}

export function getQueueRow(page: Page, patientName: string): Locator {
  return page.getByRole('link', { name: patientName });
}

export function getConsoleMessages(page: Page): Locator {
  return page.getByRole('log', { name: 'Messages' });
}

export function getReplyField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Reply' });
}

/** `patientName` is the pseudonym of a patient whose thread is under the selected filter. */
export async function openThread(page: Page, patientName: string): Promise<void> {
  await getQueueRow(page, patientName).click();
  await expect(page.getByRole('heading', { name: patientName })).toBeVisible();
  await expect(getConsoleMessages(page)).toBeVisible();
}

/** Resolves once the server has acknowledged the reply. */
export async function sendReply(page: Page, body: string): Promise<void> {
  await getReplyField(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getConsoleMessages(page).getByText(body)).toBeVisible();
  await expect(getConsoleMessages(page).getByText(/^(Sending…|Waiting to send)$/)).toHaveCount(0);
}

export async function confirmClose(page: Page): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: 'Close thread' }).click();
}

export async function closeThread(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close thread' }).click();
  await confirmClose(page);
}

export interface SocketControl {
  /** Discards frames from the server. `events` lets acknowledgements and pings through. */
  dropServerFrames(kind: 'events' | 'all'): void;
  /** Closes the socket and refuses new ones until `restore`. */
  disconnect(): Promise<void>;
  restore(): void;
}

/** Relays the page's socket to the real server, with faults on demand. Call it before `goto`. */
export async function interceptSocket(page: Page): Promise<SocketControl> {
  let fault: 'events' | 'all' | 'disconnected' | null = null;
  let currentRoute: WebSocketRoute | undefined;

  await page.routeWebSocket(/socket\.io/, async (route) => {
    if (fault === 'disconnected') {
      await route.close();
      return;
    }
    currentRoute = route;
    route.connectToServer().onMessage((frame) => {
      const isEvent = String(frame).startsWith(SOCKET_IO_EVENT_PREFIX);
      if (fault === null || (fault === 'events' && !isEvent)) {
        route.send(frame);
      }
    });
  });

  return {
    dropServerFrames(kind) {
      fault = kind;
    },
    async disconnect() {
      fault = 'disconnected';
      await currentRoute?.close();
    },
    restore() {
      fault = null;
    },
  };
}
