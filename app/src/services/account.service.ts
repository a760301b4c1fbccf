import { ApiError } from '@sorrel/api-client';

import { hasActiveSession, type Account } from '@/domain/account/account';
import { hasErrorCode } from '@/domain/account/requestFailure';
import { belongsToOtherAccount } from '@/domain/backup/backupLink';
import { toLocalDate } from '@/domain/dates/localDate';
import type { Adapters } from '@/platform/adapters';
import type { PatientApi } from '@/platform/server';
import { clearChat, clearChatHistory } from '@/storage/chatValues';
import type { Database } from '@/storage/database';

const TOKEN_ENTRY_NAME = 'sessionToken';

type AccountDependencies = Pick<Adapters, 'clock' | 'fileSharing' | 'secureStore' | 'server'> & {
  database: Database;
};

/**
 * Keeps `database.account` and the session token. The database must be open.
 * A failed request rejects with an ApiError and changes nothing on the phone.
 */
export interface AccountService {
  /** Deletes the token whenever no account is stored. Returns the stop function. */
  start(): () => void;
  requestCode(email: string): Promise<void>;
  /** Signs in. The chat of any other account is cleared, including its unsent messages. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Resolves to null without an active session. */
  getToken(): Promise<string | null>;
  /**
   * Calls the API as the signed-in user. A refused token expires the session. It rejects with
   * `unauthorized` if the session ends meanwhile, so a response never reaches another account.
   *
   * @example
   * const { messages } = await account.sendRequest((api) => api.getHistory());
   */
  sendRequest<Result>(request: (api: PatientApi) => Promise<Result>): Promise<Result>;
  /** Records that the server refused the token. */
  expireSession(): void;
  /** Clears the account and its chat from the phone, also offline. The health record stays. */
  signOut(): Promise<void>;
  /** Revokes every token of the account except this device's. */
  signOutOtherDevices(): Promise<void>;
  /** Opens the share sheet on everything that the server holds about the account, as JSON. */
  exportData(): Promise<void>;
  /** Deletes the account, its chat and its backup on the server, then signs out. */
  deleteAccount(): Promise<void>;
}

export function createAccountService({
  clock,
  database,
  fileSharing,
  secureStore,
  server,
}: AccountDependencies): AccountService {
  const getAccount = (): Account | null => database.account.getSnapshot();

  async function getToken(): Promise<string | null> {
    return hasActiveSession(getAccount()) ? secureStore.getItem(TOKEN_ENTRY_NAME) : null;
  }

  function expireSession(): void {
    const account = getAccount();
    if (account?.isSessionExpired === false) {
      database.account.setValue({ ...account, isSessionExpired: true });
    }
  }

  async function callApi<Result>(request: (api: PatientApi) => Promise<Result>): Promise<Result> {
    const account = getAccount();
    try {
      return await request(server.createApi(await getToken()));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && getAccount() === account) expireSession();
      throw error;
    }
  }

  async function sendRequest<Result>(
    request: (api: PatientApi) => Promise<Result>,
  ): Promise<Result> {
    const account = getAccount();
    const result = await callApi(request);
    if (getAccount() !== account) {
      throw new ApiError('unauthorized', 'The session ended before the response arrived.');
    }
    return result;
  }

  /** A token without a stored account is never read, so a failed deletion is safe to ignore. */
  async function deleteOrphanedToken(): Promise<void> {
    if (getAccount() === null) await Promise.allSettled([secureStore.deleteItem(TOKEN_ENTRY_NAME)]);
  }

  async function clearAccount(): Promise<void> {
    clearChat(database);
    database.account.setValue(null);
    await Promise.allSettled([deleteOrphanedToken(), fileSharing.deleteTemporaryFiles()]);
  }

  return {
    expireSession,
    getToken,
    sendRequest,

    start() {
      // An iOS keychain entry survives an uninstall, and an erased store leaves its token too.
      void deleteOrphanedToken();
      return database.account.subscribe(deleteOrphanedToken);
    },

    async requestCode(email) {
      await server.createApi(null).requestCode({ email });
    },

    async verifyCode(email, code) {
      const { token, account } = await server
        .createApi(null)
        .verifyCode({ email, code, role: 'user' });
      // No session is active while the token changes, so one account's outbox never gets another's token.
      expireSession();
      await secureStore.setItem(TOKEN_ENTRY_NAME, token);
      // Restoring the server from a snapshot ends every session and reuses sequence numbers.
      if (getAccount()?.id === account.id) clearChatHistory(database);
      else clearChat(database);
      const { id, displayName } = account;
      database.hasUsedAccount.setValue(true);
      database.account.setValue({ id, displayName, email, isSessionExpired: false });
    },

    async signOut() {
      const token = await getToken().catch(() => null);
      await clearAccount();
      // Offline, the revocation fails. The token then expires on the server, and no copy of it remains.
      if (token !== null) void Promise.allSettled([server.createApi(token).signOut()]);
    },

    async signOutOtherDevices() {
      await sendRequest((api) => api.signOutOtherDevices());
    },

    async exportData() {
      const accountExport = await sendRequest((api) => api.exportAccount());
      await fileSharing.shareFile({
        name: `sorrel-account-${toLocalDate(clock.getNow())}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(accountExport, null, 2),
      });
    },

    async deleteAccount() {
      // The deletion closes the socket, which can expire the session before the response arrives.
      await callApi((api) => api.deleteAccount());
      // A backup in another account is still on the server.
      const account = database.account.getSnapshot();
      database.hasUsedAccount.setValue(
        account !== null && belongsToOtherAccount(database.backupLink.getSnapshot(), account),
      );
      await clearAccount();
    },
  };
}
