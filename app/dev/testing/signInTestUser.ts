import type { Services } from '@/services/createServices';

import { FAKE_SIGN_IN_CODE } from '../fakes/fakeServer';

export const TEST_EMAIL = 'ada@example.com';

/** Signs in on the fake server and consents to chat. */
export async function signInTestUser(services: Services, email = TEST_EMAIL): Promise<void> {
  await services.account.verifyCode(email, FAKE_SIGN_IN_CODE);
  services.chat.conversation.recordConsent();
}
