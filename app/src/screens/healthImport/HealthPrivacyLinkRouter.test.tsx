import { pressControl, renderApp, returnToApp, type TestApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function requestPrivacy({ adapters }: TestApp): void {
  adapters.healthApp.setState({ hasPrivacyRequest: true });
}

test('a launch by the privacy policy link opens Privacy', async () => {
  await renderApp({ arrange: requestPrivacy });

  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

test('a return by the privacy policy link opens Privacy', async () => {
  const app = await renderApp();

  requestPrivacy(app);
  await returnToApp(app);

  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

test('a later return does not open Privacy again', async () => {
  const app = await renderApp({ arrange: requestPrivacy });
  await pressControl('Back');

  await returnToApp(app);

  expect(screen.queryByRole('heading', { name: 'Privacy' })).toBeNull();
});
