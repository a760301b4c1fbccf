import {
  fillField,
  pickDateTime,
  pressControl,
  renderApp,
  type TestApp,
} from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { DEFAULT_UNITS } from '@/domain/profile/profile';

async function openCalculator(name: RegExp, arrange?: (app: TestApp) => unknown) {
  const app = await renderApp({ arrange });
  await pressControl('Tools', 'tab');
  await pressControl(name);
  return app;
}

async function submitFib4(values: Record<string, string> = {}) {
  for (const [label, text] of Object.entries({
    Age: '50',
    AST: '40',
    ALT: '36',
    Platelets: '200',
    ...values,
  })) {
    await fillField(label, text);
  }
  await pressControl('Calculate');
}

test('a FIB-4 result shows its value, band and disclaimer', async () => {
  await openCalculator(/^FIB-4/);

  await submitFib4();

  expect(screen.getByText('1.67')).toBeOnTheScreen();
  expect(screen.getByText('Indeterminate')).toBeOnTheScreen();
  expect(screen.getByText(/Not a replacement for medical advice/)).toBeOnTheScreen();
});

test('an out-of-range value shows the valid range and no result', async () => {
  await openCalculator(/^FIB-4/);

  await submitFib4({ AST: '6000' });

  expect(screen.getByText('Enter a number from 1 to 5000 U/L.')).toBeOnTheScreen();
  expect(screen.queryByText('Save to history')).toBeNull();
});

test('a platelet count below 20 requires confirmation before the result', async () => {
  await openCalculator(/^FIB-4/);

  await submitFib4({ Platelets: '2.5' });

  expect(screen.getByText('Is the unit right?')).toBeOnTheScreen();
  expect(screen.queryByText('Save to history')).toBeNull();
});

test('selecting the AST unit also selects the ALT unit', async () => {
  await openCalculator(/^FIB-4/);

  await pressControl(/^AST unit/);
  await pressControl('µkat/L', 'radio');

  expect(screen.getByRole('button', { name: 'ALT unit: µkat/L' })).toBeOnTheScreen();
});

test('glucose in mg/dL selects K/µL for platelets', async () => {
  await openCalculator(/^FIB-4/, ({ services }) =>
    services.profile.updateProfile({ units: DEFAULT_UNITS.imperial }),
  );

  expect(screen.getByRole('button', { name: /^Platelets unit: K\/µL/ })).toBeOnTheScreen();
});

test('the prefilled age follows the date of the test', async () => {
  await openCalculator(/^FIB-4/, ({ services }) =>
    services.profile.updateProfile({ birthYear: 1977 }),
  );

  await pickDateTime('Date of test', '2024-06-01');

  expect(screen.getByLabelText('Age')).toHaveDisplayValue('47');
});

test('an enzyme above 400 U/L shows urgent advice with a low band', async () => {
  await openCalculator(/^FIB-4/);

  await submitFib4({ ALT: '450' });

  expect(screen.getByText('Low')).toBeOnTheScreen();
  expect(screen.getByText('Contact a doctor today')).toBeOnTheScreen();
});

test('Save to history stores the calculation with the date of the test', async () => {
  const { services } = await openCalculator(/^FIB-4/);
  await pickDateTime('Date of test', '2026-12-01');
  await submitFib4();

  await pressControl('Save to history');

  expect(services.database.calculations.listAll()).toMatchObject([
    { kind: 'fib4', band: 'indeterminate', localDate: '2026-12-01' },
  ]);
});

test('Delete result removes a saved calculation', async () => {
  const { services } = await openCalculator(/^FIB-4/);
  await submitFib4();
  await pressControl('Save to history');
  await pressControl(/1\.67/);

  await pressControl('Delete result');

  expect(services.database.calculations.listAll()).toEqual([]);
});

test('leaving a form with typed values requires confirmation', async () => {
  await openCalculator(/^BMI/);
  await fillField('Weight', '72,4');

  await pressControl('Back');

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});
