import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/** Copies what prebuild reads to a temporary directory, which the caller deletes. */
export function createProjectCopy(): string {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'tillmark-native-')));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  return directory;
}

export function runPrebuild(directory: string, { isPolishEnabled }: { isPolishEnabled: boolean }) {
  const scriptPath = path.join(PROJECT_ROOT, 'scripts/run-expo.js');
  execFileSync(process.execPath, [scriptPath, 'prebuild', '--no-install'], {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', TILLMARK_POLISH: isPolishEnabled ? '1' : undefined },
  });
}

/** Returns the `modules` of `expo-modules-autolinking resolve`, whose shape depends on `platform`. */
export function resolveLinkedModules<LinkedModule>(
  directory: string,
  platform: 'apple' | 'android',
): LinkedModule[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: directory, encoding: 'utf8' },
  );
  return (JSON.parse(output) as { modules: LinkedModule[] }).modules;
}
