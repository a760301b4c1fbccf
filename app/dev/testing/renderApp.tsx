import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { toInstant } from '@/domain/dates/localDate';
import { createServices, type Services } from '@/services/createServices';

import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { createTestAdapters, type TestAdapterOptions } from './createTestAdapters';

/** Long enough for a sheet, dialog or toast to finish its animation. */
const ANIMATION_MILLISECONDS = 500;

export interface TestApp {
  adapters: FakeAdapters;
  services: Services;
}

interface RenderAppOptions extends TestAdapterOptions {
  /** Runs on the open store before the first render. */
  arrange?(app: TestApp): unknown;
}

export async function advanceTimers(milliseconds = ANIMATION_MILLISECONDS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app on `adapters`, in whatever state their storage is. */
export async function launchApp(
  adapters: FakeAdapters,
  services = createServices(adapters),
): Promise<TestApp> {
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTimers();
  return { adapters, services };
}

/** Renders the whole app on Today, for a user who has completed onboarding. */
export async function renderApp({ arrange, ...options }: RenderAppOptions = {}): Promise<TestApp> {
  const adapters = createTestAdapters(options);
  const services = createServices(adapters);
  await services.connection.open();
  services.profile.acceptDisclaimer();
  services.profile.updateProfile({});
  await arrange?.({ adapters, services });
  return launchApp(adapters, services);
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers(0);
}

/** Opens the date or time field with `label`, and picks a YYYY-MM-DD or HH:mm value. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressControl(new RegExp(`^${label}: `));
  const date = value.includes(':') ? toInstant('2027-01-15', value) : toInstant(value, '12:00');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
  await advanceTimers();
}

export async function returnToApp({ adapters }: TestApp): Promise<void> {
  act(() => adapters.appLifecycle.emitForeground());
  await advanceTimers();
}
