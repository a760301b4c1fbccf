import { advanceTimers, fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { createDetails } from '@/domain/reminders/reminders.fixture';

import { lockApp, renderWithLock, simulateAppSwitch } from './appLock.fixture';

const LOCKED_TITLE = 'Sorrel is locked';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function queryTodayTab() {
  return screen.queryByRole('tab', { name: 'Today' });
}

/** Returns a function that presses Android's back button: listeners run newest first. */
function mockBackButton(): () => Promise<void> {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async () => {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    await act(async () => [...listeners].reverse().some((listener) => listener(event)));
    await advanceTimers();
  };
}

async function openWeightSheet() {
  const app = await renderWithLock('authenticated');
  await pressControl('Track', 'tab');
  await pressControl('Add weight');
  await fillField('Weight', '81.5');
  return app;
}

describe('at launch', () => {
  test('no screen of the record is mounted before the first unlock', async () => {
    await renderWithLock('cancelled');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Today', INCLUDE_HIDDEN)).toBeNull();
  });

  test('a successful prompt opens Today without a press', async () => {
    await renderWithLock('authenticated');

    expect(queryTodayTab()).toBeOnTheScreen();
  });

  test('Unlock retries after a failed prompt', async () => {
    const { adapters } = await renderWithLock('failed');
    expect(screen.getByText('Sorrel is still locked')).toBeOnTheScreen();
    adapters.deviceLock.setResult('authenticated');

    await pressControl('Unlock');

    expect(queryTodayTab()).toBeOnTheScreen();
  });

  test('a device without a passcode can disable the lock and open the record', async () => {
    const { services } = await renderWithLock('noPasscode');

    await pressControl('Turn off app lock');

    expect(queryTodayTab()).toBeOnTheScreen();
    expect(services.database.appLockSettings.getSnapshot().isEnabled).toBe(false);
  });

  test('Warning signs opens, and Back returns to the lock screen', async () => {
    await renderWithLock('cancelled');

    await pressControl('Warning signs');
    expect(screen.getByRole('heading', { name: 'Warning signs' })).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  test('Taken on a notification records the dose while locked', async () => {
    const { adapters, services } = await renderWithLock('cancelled', async (app) => {
      app.services.reminders.schedules.createReminder(createDetails());
      await app.services.reminders.notifications.requestPermission();
    });
    adapters.clock.setNow(new Date('2027-01-16T08:05'));
    const [notification] = adapters.notifications.deliverDue();

    await act(() => adapters.notifications.press(notification!.request.id, 'taken'));

    expect(services.database.adherenceEvents.listAll()).toMatchObject([{ status: 'taken' }]);
    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });
});

describe('after a switch to another app', () => {
  test('a disabled lock never prompts', async () => {
    const app = await renderApp();

    await simulateAppSwitch(app, 3600);

    expect(queryTodayTab()).toBeOnTheScreen();
    expect(app.adapters.deviceLock.getPromptCount()).toBe(0);
  });

  test('the record is hidden as soon as the app is in the background', async () => {
    const { adapters } = await renderWithLock('authenticated');

    await act(async () => adapters.appLifecycle.emitBackground());

    expect(queryTodayTab()).toBeNull();
  });

  test('an open sheet is hidden and keeps its input', async () => {
    await lockApp(await openWeightSheet());
    expect(screen.queryByDisplayValue('81.5')).toBeNull();

    await pressControl('Unlock');

    expect(screen.getByDisplayValue('81.5')).toBeOnTheScreen();
  });

  test('an open dialog is unmounted until the unlock', async () => {
    const app = await openWeightSheet();
    await pressControl('Close');
    await lockApp(app);
    expect(screen.queryByText('Discard what you entered?', INCLUDE_HIDDEN)).toBeNull();

    await pressControl('Unlock');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  test('an open date picker is unmounted until the unlock', async () => {
    const app = await openWeightSheet();
    await pressControl(/^Date: /);
    await lockApp(app);
    expect(screen.queryByTestId('date-time-picker', INCLUDE_HIDDEN)).toBeNull();

    await pressControl('Unlock');

    expect(screen.getByTestId('date-time-picker')).toBeOnTheScreen();
  });

  test('a toast is unmounted', async () => {
    const app = await renderWithLock('authenticated');
    await pressControl(/^Water/);
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await lockApp(app);

    expect(screen.queryByText('Undo', INCLUDE_HIDDEN)).toBeNull();
  });

  test('a toast that is raised while locked is not announced', async () => {
    const app = await renderWithLock('authenticated');
    const waterTile = screen.getByRole('button', { name: /^Water/ });
    await lockApp(app);
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    // `fireEvent` ignores hidden controls. This stands for work that finishes after the lock.
    await act(async () => waterTile.props.onClick({ nativeEvent: {} }));

    expect(app.services.database.actionLogs.listAll()).toHaveLength(1);
    expect(announceSpy).not.toHaveBeenCalled();
  });

  test('the back button leaves the app and does not reach a hidden sheet', async () => {
    const pressBack = mockBackButton();
    const exitSpy = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    await lockApp(await openWeightSheet());

    await pressBack();
    await pressControl('Unlock');

    expect(exitSpy).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Discard what you entered?')).toBeNull();
  });

  test('the back button closes Warning signs', async () => {
    const pressBack = mockBackButton();
    await renderWithLock('cancelled');
    await pressControl('Warning signs');

    await pressBack();

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });
});
