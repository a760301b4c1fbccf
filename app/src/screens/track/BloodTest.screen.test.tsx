import { fillField, pickDateTime, pressControl, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openBloodTests() {
  const app = await renderApp({
    arrange: ({ services }) => services.profile.updateProfile({ birthYear: 1977 }),
  });
  await pressControl('Track', 'tab');
  await pressControl(/^Blood tests/);
  return app;
}

async function addBloodTest(values: Record<string, string>, date = '2027-01-10') {
  await pressControl('Add blood test');
  await pickDateTime('Date of test', date);
  for (const [label, text] of Object.entries(values)) await fillField(label, text);
  await pressControl('Save');
}

test('a report with AST, ALT and platelets yields both scores', async () => {
  await openBloodTests();

  await addBloodTest({ AST: '40', ALT: '36', Platelets: '200' });

  expect(screen.getByRole('button', { name: 'FIB-4' })).toHaveTextContent(/1\.67/);
  expect(screen.getByRole('button', { name: 'APRI' })).toHaveTextContent(/0\.50/);
});

test('a report without ALT names what FIB-4 needs', async () => {
  await openBloodTests();

  await addBloodTest({ AST: '40', Platelets: '200' });

  expect(screen.getByText('Needs: ALT')).toBeOnTheScreen();
});

test('a score that lacks a value opens the form', async () => {
  await openBloodTests();
  await addBloodTest({ AST: '40', Platelets: '200' });

  await pressControl('FIB-4');

  expect(screen.getByText('Edit blood test')).toBeOnTheScreen();
});

test('an empty report is refused', async () => {
  const { services } = await openBloodTests();

  await addBloodTest({});

  expect(screen.getByText('Enter at least one result from your report.')).toBeOnTheScreen();
  expect(services.database.bloodTests.listAll()).toEqual([]);
});

test('a value is shown beside the previous one', async () => {
  await openBloodTests();
  await addBloodTest({ GGT: '88' }, '2026-07-09');
  await pressControl('Back');

  await addBloodTest({ GGT: '61' });

  expect(screen.getByText('88')).toBeOnTheScreen();
  expect(screen.getByText('9 Jul 2026')).toBeOnTheScreen();
});

test('the FIB-4 calculator prefills from the latest test', async () => {
  await openBloodTests();
  await addBloodTest({ AST: '40', ALT: '36', Platelets: '200' });
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Tools', 'tab');
  await pressControl(/^FIB-4/);

  await pressControl('Use latest blood test');

  expect(screen.getByLabelText('Platelets')).toHaveDisplayValue('200');
});

test('a bilirubin of 1.2 µmol/L requires confirmation of its unit', async () => {
  await openBloodTests();

  await addBloodTest({ Bilirubin: '1.2' });

  expect(screen.getByText('Is the unit right?')).toBeOnTheScreen();
});
