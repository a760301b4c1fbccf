import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs the command that CocoaPods and Gradle run, and returns its parsed output. */
export function runAutolinking<Output>(
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): Output {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: path.resolve(__dirname, '..'), encoding: 'utf8' },
  );
  return JSON.parse(output);
}
