import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

const FRAME_MILLISECONDS = 1000 / 30;

setUpTests();
// The worklets package installs a version without a delay, which computes 1,000 frames a second.
globalThis.requestAnimationFrame = (callback) =>
  Number(setTimeout(() => callback(performance.now()), FRAME_MILLISECONDS));
configure({ asyncUtilTimeout: 3000 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
}));
// Jest does not compile the stylesheet, so no theme variable is defined.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (names: string | string[]) =>
    Array.isArray(names) ? names.map(() => '#000000') : '#000000',
}));
