import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import which from 'which';

import {
  API_URL,
  DATABASE_NAME,
  INBOX_URL,
  PORTS,
  PREVIEW_URL,
  RUNNING_PREVIEW_URL,
} from './support/environment';

const serverOptions = {
  cwd: path.join(__dirname, '..'),
  timeout: 600_000,
  reuseExistingServer: RUNNING_PREVIEW_URL !== undefined,
};

const previewServer = {
  ...serverOptions,
  command: `npm run export --workspace app/dev && sirv app/dev/dist --quiet --host 127.0.0.1 --port ${PORTS.preview}`,
  url: PREVIEW_URL,
};

const mailServer = {
  ...serverOptions,
  command: `maildev --silent --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.inbox}`,
  url: INBOX_URL,
};

const apiServer = {
  ...serverOptions,
  command: [
    'npm run build --workspace console &&',
    `poetry -C server run python -m dev --port ${PORTS.api} --smtp-port ${PORTS.smtp}`,
    `--database ${DATABASE_NAME} --reset-database --no-sample-threads`,
    `--allowed-origins ${PREVIEW_URL} --sign-in-limit 10000`,
  ].join(' '),
  url: `${API_URL}/health`,
};

export default defineConfig({
  outputDir: `test-results/${DATABASE_NAME}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: availableParallelism(),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        // Chromium otherwise starts renderers for its address bar, a CPU second for each window.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI',
      ],
    },
  },
  webServer: [...(RUNNING_PREVIEW_URL ? [] : [previewServer]), mailServer, apiServer],
});
