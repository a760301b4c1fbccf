import type { Cryptography } from '@/platform/cryptography';
import type { DeviceLocale } from '@/platform/deviceLocale';

export const browserCryptography: Cryptography = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
  async hashSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
};

export function getBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(navigator.language.split('@')[0], {
    hour: 'numeric',
  }).resolvedOptions();
  const isUnitedStates = new Intl.Locale(locale).region === 'US';
  return {
    languageTag: locale,
    firstWeekday: isUnitedStates ? 0 : 1,
    uses24HourClock: !hour12,
    usesImperialUnits: isUnitedStates,
  };
}
