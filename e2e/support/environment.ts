/** Runs with different values of E2E_INSTANCE share no port or database. */
const INSTANCE_INDEX = Number(process.env.E2E_INSTANCE ?? 0);
const FIRST_PORT = 18_000 + INSTANCE_INDEX * 10;

export const PORTS = {
  api: FIRST_PORT,
  preview: FIRST_PORT + 1,
  smtp: FIRST_PORT + 2,
  inbox: FIRST_PORT + 3,
};

export const DATABASE_NAME = `sorrel_e2e_${INSTANCE_INDEX}`;

/** The server also serves the console's build at this address. */
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;

/** Set E2E_PREVIEW_URL to a running preview to skip its export. */
export const RUNNING_PREVIEW_URL = process.env.E2E_PREVIEW_URL;
export const PREVIEW_URL = RUNNING_PREVIEW_URL ?? `http://127.0.0.1:${PORTS.preview}`;
