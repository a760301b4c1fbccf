import { createTestAdapters } from '@dev/testing/createTestAdapters';
import { fillField, launchApp, pressControl } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openLastStep(unitSystemName = /^Metric/) {
  const app = await launchApp(createTestAdapters());
  await pressControl('Get started');
  await pressControl('I understand and accept');
  await pressControl(unitSystemName, 'radio');
  await pressControl('Continue');
  return app;
}

test('an empty profile leads to Today', async () => {
  await openLastStep();

  await pressControl('Start using Sorrel');

  expect(screen.getByText('Tap an action to start')).toBeOnTheScreen();
});

test('imperial units take a height in feet and inches', async () => {
  const { services } = await openLastStep(/^Imperial/);
  await fillField('Height, ft', '5');
  await fillField('Height, in', '10');

  await pressControl('Start using Sorrel');

  expect(services.database.profiles.listAll()).toMatchObject([
    { heightCm: 177.8, units: { weight: 'lb' } },
  ]);
});

test('an invalid birth year shows the valid range and saves nothing', async () => {
  const { services } = await openLastStep();
  await fillField('Birth year', '77');

  await pressControl('Start using Sorrel');

  expect(screen.getByText('Enter a year from 1927 to 2009.')).toBeOnTheScreen();
  expect(services.database.profiles.listAll()).toEqual([]);
});
