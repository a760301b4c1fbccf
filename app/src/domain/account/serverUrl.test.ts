import { resolveServerUrl } from './serverUrl';

test('the default is the development server', () => {
  expect(resolveServerUrl(undefined)).toBe('http://127.0.0.1:8000');
});

test('a trailing slash is removed', () => {
  expect(resolveServerUrl('https://api.example.com/')).toBe('https://api.example.com');
});
