import type { MetroConfig } from 'expo/metro-config';

import withReleaseUrlCheck from './withReleaseUrlCheck';

const TRANSFORM_OPTIONS = { transform: { inlineRequires: true } };

function getTransformOptions({ url, dev }: { url: string; dev: boolean }) {
  process.env.EXPO_PUBLIC_API_URL = url;
  const { transformer } = withReleaseUrlCheck({
    transformer: { getTransformOptions: async () => TRANSFORM_OPTIONS },
  } as unknown as MetroConfig);
  return transformer!.getTransformOptions!([], { dev, hot: true, platform: 'ios' }, async () => []);
}

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release bundle is refused if EXPO_PUBLIC_API_URL is "%s"',
  async (url) => {
    await expect(getTransformOptions({ url, dev: false })).rejects.toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a release bundle accepts an HTTPS URL', async () => {
  expect(await getTransformOptions({ url: 'https://api.example.com', dev: false })).toBe(
    TRANSFORM_OPTIONS,
  );
});

test('a development bundle needs no URL', async () => {
  expect(await getTransformOptions({ url: '', dev: true })).toBe(TRANSFORM_OPTIONS);
});
