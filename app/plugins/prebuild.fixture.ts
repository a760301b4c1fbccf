import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '..');
/** Without `--template`, prebuild downloads one if it fails to read this file. */
const TEMPLATE_PATH = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');

export interface NativeProject {
  resolvePath(relativePath: string): string;
  readText(relativePath: string): string;
  readPlist(relativePath: string): ReturnType<typeof plist.parse>;
}

/**
 * Runs `expo prebuild` in a temporary directory before the calling file's tests. Paths are relative
 * to the generated `ios` or `android` directory.
 */
export function setUpNativeProject(platform: 'ios' | 'android'): NativeProject {
  let projectRoot: string;

  beforeAll(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'sorrel-prebuild-'));
    // Prebuild can rewrite these two files.
    for (const name of ['app.json', 'package.json']) {
      copyFileSync(path.join(APP_DIRECTORY, name), path.join(projectRoot, name));
    }
    for (const source of ['assets', 'modules', 'plugins', '../node_modules']) {
      symlinkSync(path.join(APP_DIRECTORY, source), path.join(projectRoot, path.basename(source)));
    }
    execFileSync(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'prebuild',
        '--no-install',
        '--platform',
        platform,
        '--template',
        TEMPLATE_PATH,
      ],
      {
        cwd: projectRoot,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
  });

  afterAll(() => rmSync(projectRoot, { recursive: true }));

  const resolvePath = (relativePath: string) => path.join(projectRoot, platform, relativePath);
  const readText = (relativePath: string) => readFileSync(resolvePath(relativePath), 'utf8');
  return {
    resolvePath,
    readText,
    readPlist: (relativePath) => plist.parse(readText(relativePath)),
  };
}
