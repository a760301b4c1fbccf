import { resolveServerUrl } from './serverUrl';

test.each([undefined, 'http://api.example.com'])('a release build refuses %s', (url) => {
  expect(() => resolveServerUrl(url, { isRelease: true })).toThrow('EXPO_PUBLIC_API_URL');
});

test('a trailing slash is removed', () => {
  expect(resolveServerUrl('https://api.example.com/', { isRelease: true })).toBe(
    'https://api.example.com',
  );
});
