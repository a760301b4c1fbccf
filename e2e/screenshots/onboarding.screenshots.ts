import { submitForm } from '../support/forms';
import { getButton, openFreshInstall } from '../support/preview';
import { test } from './support/test';

test.use({ locale: 'en-US', timezoneId: 'America/Chicago' });

test('each step of onboarding', async ({ page, captureState }) => {
  await openFreshInstall(page);
  await getButton(page, 'Get started').waitFor();
  await captureState('welcome');

  await getButton(page, 'Get started').click();
  await captureState('disclaimer');

  await getButton(page, 'I understand and accept').click();
  await captureState('units');

  await getButton(page, 'Continue').click();
  await captureState('about-you');

  await submitForm(page, { 'Birth year': '68', 'Height, ft': '54' }, 'Start using Sorrel');
  await captureState('about-you-errors');
});
