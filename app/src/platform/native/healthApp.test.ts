import { Platform } from 'react-native';

import { createNativeHealthApp } from './healthApp';

const mockLoadedLibraries: string[] = [];

jest.mock('@kingstinct/react-native-healthkit', () => {
  mockLoadedLibraries.push('Apple Health');
  return {};
});
jest.mock('react-native-health-connect', () => {
  mockLoadedLibraries.push('Health Connect');
  return {};
});

test('createNativeHealthApp loads only the library of the current platform', () => {
  const expectedName = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });

  expect(createNativeHealthApp().name).toBe(expectedName);
  expect(mockLoadedLibraries).toEqual([expectedName]);
});
