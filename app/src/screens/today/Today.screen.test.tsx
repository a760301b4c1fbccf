import { advanceTimers, pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function listLogs({ services }: TestApp) {
  return services.database.actionLogs.listAll();
}

test('an empty day shows the prompt', async () => {
  await renderApp();

  expect(screen.getByText('Tap an action to start')).toBeOnTheScreen();
});

test('one tap writes one log', async () => {
  const app = await renderApp();

  await pressControl('Water, Tap to log');

  expect(listLogs(app)).toMatchObject([{ actionTypeId: 'water', localDate: '2027-01-15' }]);
  expect(screen.getByRole('button', { name: 'Water, 1 today' })).toBeOnTheScreen();
});

test('Undo removes only the latest log', async () => {
  const app = await renderApp();
  await pressControl(/^Water, /);
  await pressControl(/^Coffee, /);

  await pressControl('Undo');

  expect(listLogs(app)).toMatchObject([{ actionTypeId: 'water' }]);
});

test('Undo is offered for 5 seconds', async () => {
  await renderApp();
  await pressControl(/^Water, /);

  await advanceTimers(4000);
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  await advanceTimers(1000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('the tiles reset at midnight while the screen is open', async () => {
  const { adapters } = await renderApp({ now: '2027-01-15T23:59:55' });
  await pressControl(/^Water, /);

  adapters.clock.setNow(new Date('2027-01-16T00:00'));
  await advanceTimers(5000);

  expect(screen.getByText('Saturday 16 January')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Water, Tap to log' })).toBeOnTheScreen();
});

test('a tap after midnight is dated on the new day before the screen has updated', async () => {
  const app = await renderApp({ now: '2027-01-15T23:59' });
  app.adapters.clock.setNow(new Date('2027-01-16T00:00'));

  await pressControl(/^Water, /);

  expect(listLogs(app)).toMatchObject([{ localDate: '2027-01-16' }]);
});

test('a log added to yesterday extends the streak', async () => {
  await renderApp({
    now: '2027-01-15T00:20',
    arrange: ({ services }) => services.habits.logAction('water', '2027-01-13'),
  });
  await pressControl(/^Your entries/);
  await pressControl('Previous day');

  await pressControl(/^30-min walk, /);
  await pressControl('Back');

  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('an entry can be removed from the day’s list', async () => {
  const app = await renderApp({ arrange: ({ services }) => services.habits.logAction('water') });
  await pressControl(/^Your entries/);

  await pressControl('Remove Water, 09:00');

  expect(listLogs(app)).toEqual([]);
});

test('a hidden habit has no tile', async () => {
  await renderApp();
  await pressControl(/^Choose your habits/);

  await pressControl('Water', 'switch');
  await pressControl('Back');

  expect(screen.queryByRole('button', { name: /^Water, / })).toBeNull();
  expect(screen.getByRole('button', { name: /^Coffee, / })).toBeOnTheScreen();
});

test('the first alcohol-free tap shows the withdrawal warning and still logs', async () => {
  const app = await renderApp();

  await pressControl(/^Alcohol-free, /);

  expect(screen.getByText('Drink heavily most days?')).toBeOnTheScreen();
  expect(listLogs(app)).toMatchObject([{ actionTypeId: 'alcoholFree' }]);
});

test('the withdrawal warning opens Warning signs with its section first', async () => {
  await renderApp();
  await pressControl(/^Alcohol-free, /);

  await pressControl('Warning signs');

  const [firstSectionTitle] = screen.getAllByText(/^(Get emergency care|If you drink heavily, do)/);
  expect(firstSectionTitle).toHaveTextContent('If you drink heavily, do not stop suddenly');
});

test('Got it dismisses the withdrawal warning', async () => {
  await renderApp();
  await pressControl(/^Alcohol-free, /);

  await pressControl('Got it');

  expect(screen.queryByText('Drink heavily most days?')).toBeNull();
});

test('a failed write is reported and logs nothing', async () => {
  const app = await renderApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  app.adapters.keyValueStoreFactory.failWritesAfter(0);

  await pressControl(/^Water, /);

  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  expect(listLogs(app)).toEqual([]);
});
