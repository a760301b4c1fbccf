import { z } from 'zod';

/** The account that this phone is signed in to. Its token is in the keychain. */
export const accountSchema = z.object({
  id: z.string(),
  /** The pseudonym that clinicians see. */
  displayName: z.string(),
  email: z.string(),
  /** True once the server has refused the token. Chat data stays until the next sign-in. */
  isSessionExpired: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export function hasActiveSession(account: Account | null): boolean {
  return account !== null && !account.isSessionExpired;
}
