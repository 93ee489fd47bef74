import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveLinkedModules } from './project-copy';

const POLISH_ENTITLEMENT_KEY = 'com.apple.developer.private-cloud-compute';
const POLISH_INFO_PLIST_KEY = 'TillmarkPolishEnabled';

interface LinkedModule {
  packageName: string;
  pods: { podspecDir: string }[];
  modules: { class: string }[];
}

function readSwiftSources(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

function readAppFile(directory: string, fileName: string): string {
  return readFileSync(path.join(directory, 'ios/Tillmark', fileName), 'utf8');
}

function assertClassesExist(modules: LinkedModule[], packageName: string) {
  const linkedModule = modules.find((module) => module.packageName === packageName);
  assert.ok(linkedModule?.modules.length, `${packageName} is not autolinked on iOS`);
  const source = linkedModule.pods.map((pod) => readSwiftSources(pod.podspecDir)).join('\n');
  for (const { class: className } of linkedModule.modules) {
    assert.ok(
      source.includes(`public final class ${className}: Module`),
      `${packageName} has no Swift source that declares ${className}`,
    );
  }
}

export function checkIosProject(directory: string) {
  const modules = resolveLinkedModules<LinkedModule>(directory, 'apple');
  assertClassesExist(modules, 'text-recognition');
  assertClassesExist(modules, 'brief-polish');

  const infoPlist = readAppFile(directory, 'Info.plist');
  assert.ok(
    !infoPlist.includes('NSMicrophoneUsageDescription'),
    'Info.plist must not have NSMicrophoneUsageDescription',
  );
  assert.ok(
    readSwiftSources(path.join(directory, 'modules/brief-polish/ios')).includes(
      `"${POLISH_INFO_PLIST_KEY}"`,
    ),
    `brief-polish must read ${POLISH_INFO_PLIST_KEY}`,
  );
}

export function checkPolishKeys(directory: string, options: { isPolishEnabled: boolean }) {
  const expectedValue = options.isPolishEnabled ? 'true' : 'absent';
  for (const [fileName, key] of [
    ['Tillmark.entitlements', POLISH_ENTITLEMENT_KEY],
    ['Info.plist', POLISH_INFO_PLIST_KEY],
  ] as const) {
    const entry = new RegExp(`<key>${key}</key>\\s*<(\\w+)`).exec(readAppFile(directory, fileName));
    const value = entry?.[1] ?? 'absent';
    assert.equal(
      value,
      expectedValue,
      `${key} in ${fileName} must be ${expectedValue}, received ${value}`,
    );
  }
}
