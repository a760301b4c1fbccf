import { advanceTimers, pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

const QUESTION = 'Is fatty liver serious?';
const ANSWER_PATTERN = /^For most people, it never causes serious liver damage/;

async function openFaq(arrange?: (app: TestApp) => unknown) {
  const app = await renderApp({ arrange });
  await pressControl('Learn', 'tab');
  await pressControl(/^Common questions/);
  return app;
}

function exhaustVoiceAnswers({ services }: TestApp) {
  services.database.faqUsage.setValue({ date: '2027-01-15', count: 3 });
}

test('listening reduces the remainder', async () => {
  await openFaq();
  await pressControl(`Listen: ${QUESTION}`);
  await pressControl(`Stop: ${QUESTION}`);
  expect(screen.getByText('2 voice answers left today')).toBeOnTheScreen();
});

test('Stop ends the speech', async () => {
  const { adapters } = await openFaq();
  await pressControl(`Listen: ${QUESTION}`);
  await pressControl(`Stop: ${QUESTION}`);
  expect(adapters.speech.getCurrentText()).toBeNull();
});

test('leaving the screen ends the speech', async () => {
  const { adapters } = await openFaq();
  await pressControl(`Listen: ${QUESTION}`);
  await pressControl('Back');
  expect(adapters.speech.getCurrentText()).toBeNull();
});

test('listening at the limit opens Pro', async () => {
  await openFaq(exhaustVoiceAnswers);
  await pressControl(`Listen with Pro: ${QUESTION}`);
  expect(await screen.findByText(/^Unlock Pro for/)).toBeOnTheScreen();
});

test('an answer is readable at the limit', async () => {
  await openFaq(exhaustVoiceAnswers);
  await pressControl(QUESTION);
  expect(screen.getByText(ANSWER_PATTERN)).toBeOnTheScreen();
});

test('the remainder resets while the screen is open', async () => {
  const { adapters } = await openFaq(exhaustVoiceAnswers);
  adapters.clock.setNow(new Date('2027-01-16T00:00'));
  act(() => adapters.appLifecycle.emitForeground());
  await advanceTimers();
  expect(screen.getByText('3 voice answers left today')).toBeOnTheScreen();
});

test('a missing voice shows a message', async () => {
  await openFaq(({ adapters }) => adapters.speech.setEngineState('noVoice'));
  await pressControl(`Listen: ${QUESTION}`);
  expect(screen.getByText('No voice on this phone')).toBeOnTheScreen();
});
