export interface AppLockValues {}

export function createAppLockValues(_: unknown): AppLockValues {
  return {};
}
