import { getButton, openApp, openAppWithSampleData, openTab } from '../support/preview';
import { submitChoice, submitNumber, submitStep } from '../support/screener';
import { test } from './support/test';

test('the questions and the result', async ({ page, captureState }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await getButton(page, /^Risk screener/).click();
  await captureState('introduction');

  await getButton(page, 'Start').click();
  await submitStep(page);
  await captureState('choice-error');

  await submitChoice(page, 'Work out both');
  await submitNumber(page, 'Age', '56');
  await submitNumber(page, 'Height', '165');
  await submitNumber(page, 'Weight', '82');
  await captureState('waist');

  await submitNumber(page, 'Waist', '96');
  await submitChoice(page, 'Yes');
  await captureState('long-question');

  for (const name of ['No', 'No', 'Yes']) await submitChoice(page, name);
  await captureState('alcohol');

  await submitNumber(page, 'Alcohol in a usual week', '20');
  await submitChoice(page, 'Yes');
  await captureState('new-result');
});

test('a saved result', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await openTab(page, 'Tools');
  await getButton(page, /^Calculation history/).click();
  await getButton(page, /^Fatty liver risk/).click();
  await captureState('saved-result');
});
