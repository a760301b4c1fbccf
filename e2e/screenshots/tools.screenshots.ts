import { submitForm } from '../support/forms';
import { getButton, openApp, openAppWithSampleData, openTab } from '../support/preview';
import { test } from './support/test';

test('no results', async ({ page, captureState }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await captureState('empty');

  await getButton(page, /^Calculation history/).click();
  await captureState('history-empty');

  await getButton(page, 'Work out your FIB-4').click();
  await submitForm(page, { Age: '12', AST: '40', Platelets: '210,000' }, 'Calculate');
  await captureState('fib4-errors');

  await submitForm(page, { Age: '30', AST: '520', ALT: '610', Platelets: '2.5' }, 'Calculate');
  await captureState('unit-dialog');

  await getButton(page, 'Yes, it’s right').click();
  await captureState('fib4-cautions');
});

test('a year of results', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await openTab(page, 'Tools');
  await captureState('full');

  await getButton(page, 'What it means').click();
  await captureState('fib4-result');
  await getButton(page, 'Back').click();

  await getButton(page, /^APRI/).click();
  await getButton(page, /^Platelets unit/).click();
  await captureState('apri-form');
  await getButton(page, 'Back').click();

  await getButton(page, /^BMI/).click();
  await captureState('bmi-form');

  await submitForm(page, { Weight: '84.2' }, 'Calculate');
  await captureState('bmi-result');

  await getButton(page, 'Save to history').click();
  await captureState('history');

  await getButton(page, /^APRI/).first().click();
  await captureState('apri-saved-result');
});
