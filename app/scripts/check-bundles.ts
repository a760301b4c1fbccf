import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const MAX_BUNDLE_BYTE_COUNT = 10_000_000;
const PRODUCTION_ENTRY_PATTERN = /(^|\/)app\/index\.ts$/;
const DEV_SOURCE_PATTERN = /(^|\/)app\/dev\/|node_modules\/(@sorrel\/preview|react-native-web)\//;

/** Throws if the exported bundle of `platform` is too large, or contains a module of dev/. */
function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sourceMapPaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => path.join(directory, fileName));
  const sources = sourceMapPaths.flatMap(
    (sourceMapPath): string[] => JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  );

  if (!sources.some((source) => PRODUCTION_ENTRY_PATTERN.test(source))) {
    throw new Error(`No source map in ${directory} lists the production entry point`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules:\n${devSources.join('\n')}`,
    );
  }

  const byteCount = sourceMapPaths.reduce(
    (sum, sourceMapPath) => sum + statSync(sourceMapPath.replace(/\.map$/, '')).size,
    0,
  );
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes, which exceeds ${MAX_BUNDLE_BYTE_COUNT}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(1)} MB, none from dev/`,
  );
}

['ios', 'android'].forEach(checkBundle);
