import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type AndroidConfig, XML } from 'expo/config-plugins';

import { resolveLinkedModules } from './project-copy';

const UPLOADER_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const EXPECTED_RELEASE_PERMISSIONS = [
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

interface LinkedModule {
  packageName: string;
  projects: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

const isRemoval = (element: ManifestElement) => element.$['tools:node'] === 'remove';

/** Reads `src/<sourceSet>/AndroidManifest.xml` of a Gradle project; a missing file is empty. */
async function readManifest(projectDirectory: string, sourceSet: string) {
  const filePath = path.join(projectDirectory, 'src', sourceSet, 'AndroidManifest.xml');
  const document = await XML.readXMLAsync({ path: filePath, fallback: '<manifest />' });
  return document.manifest as Partial<AndroidConfig.Manifest.AndroidManifest['manifest']>;
}

/** Applies the app's additions and removals to the permissions of the linked Expo modules. */
async function mergePermissions(directory: string, modules: LinkedModule[], buildType: string) {
  const appDirectory = path.join(directory, 'android/app');
  const manifests = await Promise.all([
    ...modules
      .flatMap(({ projects }) => projects)
      .map(({ sourceDir }) => readManifest(sourceDir, 'main')),
    readManifest(appDirectory, 'main'),
    readManifest(appDirectory, buildType),
  ]);
  const permissions = new Set<string>();
  for (const element of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
    const name = element.$['android:name'].replace('android.permission.', '');
    if (isRemoval(element)) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

function assertClassesExist(modules: LinkedModule[], packageName: string) {
  const project = modules.find((module) => module.packageName === packageName)?.projects[0];
  assert.ok(project?.modules.length, `${packageName} is not autolinked on Android`);
  for (const { classifier } of project.modules) {
    const nameParts = classifier.split('.');
    const filePath: string = `${path.join(project.sourceDir, 'src/main/java', ...nameParts)}.kt`;
    const source = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
    const className = nameParts.pop();
    assert.ok(
      source.startsWith(`package ${nameParts.join('.')}\n`) &&
        source.includes(`class ${className} : Module()`),
      `${packageName} has no Kotlin source that declares ${classifier}`,
    );
  }
}

export async function checkAndroidProject(directory: string) {
  const modules = resolveLinkedModules<LinkedModule>(directory, 'android');
  assertClassesExist(modules, 'text-recognition');

  const releasePermissions = await mergePermissions(directory, modules, 'release');
  assert.deepEqual(
    releasePermissions,
    EXPECTED_RELEASE_PERMISSIONS,
    `Release permissions must be ${EXPECTED_RELEASE_PERMISSIONS}, received ${releasePermissions}`,
  );
  const debugPermissions = await mergePermissions(directory, modules, 'debug');
  assert.ok(debugPermissions.includes('INTERNET'), 'Debug builds need INTERNET to reach Metro');

  const manifest = await readManifest(path.join(directory, 'android/app'), 'main');
  const uploaders = (manifest.application?.[0]?.service ?? []).filter(
    (service) => service.$['android:name'] === UPLOADER_SERVICE,
  );
  assert.ok(
    uploaders.length === 1 && uploaders.every(isRemoval),
    `The main manifest must remove ${UPLOADER_SERVICE} exactly once`,
  );
}
