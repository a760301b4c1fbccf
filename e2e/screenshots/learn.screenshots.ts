import { exhaustVoiceAnswers, SEARCH_LABEL } from '../support/learn';
import { evaluateOnDevice, fillField, getButton, openApp, openTab } from '../support/preview';
import { unlockPro } from '../support/pro';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Learn');
});

test('the library', async ({ page, captureState }) => {
  await captureState('overview');

  await fillField(page, SEARCH_LABEL, 'xylophone');
  await captureState('search-empty');
  await fillField(page, SEARCH_LABEL, 'vomiting blood');
  await captureState('search-warning-sign');

  await getButton(page, 'Clear search').click();
  await getButton(page, /^Hepatitis/).click();
  await captureState('category');

  await getButton(page, 'Back').click();
  await getButton(page, 'Start here').click();
  await captureState('article');
  await page.getByRole('heading', { name: 'More on this topic' }).scrollIntoViewIfNeeded();
  await captureState('article-end');

  await getButton(page, /^Your appointment after an abnormal blood test/).click();
  await captureState('topic-page');
});

test('common questions', async ({ page, captureState }) => {
  await getButton(page, /^Common questions/).click();
  await evaluateOnDevice(page, ({ adapters }) => adapters.speech.setEngineState('noVoice'));
  await getButton(page, 'Listen: Is fatty liver serious?').click();
  await captureState('questions-no-voice');

  await getButton(page, 'OK').click();
  await evaluateOnDevice(page, ({ adapters }) => adapters.speech.setEngineState('working'));
  await exhaustVoiceAnswers(page);
  await captureState('questions-locked');

  await unlockPro(page);
  await getButton(page, 'Listen: Is fatty liver serious?').click();
  await captureState('questions-playing');
});
