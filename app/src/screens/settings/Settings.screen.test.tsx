import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

test('one unit changes without the others', async () => {
  const { services } = await renderApp();
  await pressControl('Settings');

  await pressControl('st and lb', 'radio');

  expect(services.database.profiles.listAll()[0]?.units).toEqual({
    weight: 'st',
    height: 'cm',
    glucose: 'mmol/L',
  });
});

test('a selected theme is applied', async () => {
  const setThemeSpy = jest.spyOn(Uniwind, 'setTheme');
  await renderApp();
  await pressControl('Settings');

  await pressControl('Dark', 'radio');

  expect(setThemeSpy).toHaveBeenLastCalledWith('dark');
});

test('Settings shows a saved profile', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^Profile/);
  await fillField('Birth year', '1970');
  await fillField('Height', '172,5');

  await pressControl('Save');

  expect(screen.getByText('Born 1970 · 172.5 cm')).toBeOnTheScreen();
});
