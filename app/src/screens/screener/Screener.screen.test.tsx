import {
  advanceTimers,
  fillField,
  pressControl,
  renderApp,
  type TestApp,
} from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

async function openQuestions(): Promise<TestApp> {
  const app = await renderApp({
    arrange: ({ services }) =>
      services.profile.updateProfile({ sex: 'male', birthYear: 1977, heightCm: 175 }),
  });
  await pressControl('Tools', 'tab');
  await pressControl(/^Risk screener/);
  await pressControl('Start');
  return app;
}

async function submitNumber(label: string, text: string): Promise<void> {
  await fillField(label, text);
  await pressControl(/^(Continue|See my result)$/);
}

async function submitChoice(label: string): Promise<void> {
  await pressControl(label, 'radio');
  await pressControl('Continue');
}

/** Scores 9: age 2, waist 3, BMI 3 and alcohol 1. */
async function openResult({ weeklyUnits = '6' } = {}): Promise<TestApp> {
  const app = await openQuestions();
  await submitChoice('Male');
  await submitNumber('Age', '50');
  await submitNumber('Height', '175');
  await submitNumber('Weight', '85');
  await submitNumber('Waist', '95');
  for (const label of ['No', 'No', 'Yes', 'Yes']) await submitChoice(label);
  await submitNumber('Alcohol in a usual week', weeklyUnits);
  return app;
}

/** Returns a function that calls the back-button listeners as Android does: the latest first. */
function spyOnBackButton(): () => Promise<void> {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  return async () => {
    const listeners = addEventListener.mock.calls.map(([, listener]) => listener).reverse();
    act(
      () =>
        void listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
    await advanceTimers();
  };
}

afterEach(() => jest.restoreAllMocks());

// React Native's Jest mock reports a fontScale of 2.
beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

test('the age is prefilled from the profile', async () => {
  await openQuestions();

  await pressControl('Continue');

  expect(screen.getByLabelText('Age')).toHaveDisplayValue('50');
});

test('selecting an answer that skips a question lowers the step count', async () => {
  await openQuestions();
  await pressControl('Female', 'radio');
  expect(screen.getByText('Question 1 of 11')).toBeOnTheScreen();

  await pressControl('Male', 'radio');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

test('an out-of-range answer shows the valid range on the same step', async () => {
  await openQuestions();
  await pressControl('Continue');

  await submitNumber('Age', '12');

  expect(screen.getByText('Enter a whole number from 18 to 100 years.')).toBeOnTheScreen();
  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
});

test('typed text survives a step back and forward', async () => {
  await openQuestions();
  await pressControl('Continue');
  await fillField('Age', '61');

  await pressControl('Back');
  await pressControl('Continue');

  expect(screen.getByLabelText('Age')).toHaveDisplayValue('61');
});

test('the hardware back button shows the previous question', async () => {
  const pressBackButton = spyOnBackButton();
  await openQuestions();
  await pressControl('Continue');

  await pressBackButton();

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

test('leaving after a submitted answer requires confirmation', async () => {
  await openQuestions();
  await pressControl('Continue');
  await pressControl('Back');

  await pressControl('Back');

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('the result shows its score and band', async () => {
  await openResult();

  expect(screen.getByLabelText('Fatty liver risk: 9 out of 15')).toBeOnTheScreen();
  expect(screen.getByText('High')).toBeOnTheScreen();
});

test('the result carries the fixed texts: source, hepatitis list and disclaimer', async () => {
  await openResult();

  expect(screen.getByText(/Lee YH et al/)).toBeOnTheScreen();
  expect(screen.getByText('You have ever injected drugs')).toBeOnTheScreen();
  expect(screen.getByText(/Not a replacement for medical advice/)).toBeOnTheScreen();
});

test('alcohol above the study limit adds a caveat to the result', async () => {
  await openResult({ weeklyUnits: '18' });

  expect(screen.getByText('This score may not suit the amount you drink')).toBeOnTheScreen();
});

test('the FIB-4 button saves the result and opens the calculator', async () => {
  const { services } = await openResult();

  await pressControl('Save, then work out FIB-4');

  expect(screen.getByText('FIB-4 calculator')).toBeOnTheScreen();
  expect(services.database.screenerResults.listAll()).toMatchObject([{ score: 9 }]);
});

test('a failed save is reported and leaves the result on the screen', async () => {
  const { adapters } = await openResult();
  jest.spyOn(console, 'warn').mockImplementation();
  adapters.keyValueStoreFactory.failWritesAfter(0);

  await pressControl('Save to history');
  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  await pressControl('OK');

  expect(screen.getByRole('button', { name: 'Save to history' })).toBeEnabled();
});
