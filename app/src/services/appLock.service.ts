export interface AppLockService {
  start(): () => void;
}

export function createAppLockService(_: unknown): AppLockService {
  return { start: () => () => undefined };
}
