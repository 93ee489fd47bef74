// Usage: npm run check:native
// Generates both native projects in a temporary directory and checks them. Compiles nothing.
import { rmSync } from 'node:fs';

import { checkAndroidProject } from './native-checks/android';
import { checkIosProject, checkPolishKeys } from './native-checks/ios';
import { createProjectCopy, runPrebuild } from './native-checks/project-copy';

async function checkNativeProjects() {
  const directory = createProjectCopy();
  try {
    for (const isPolishEnabled of [true, false]) {
      runPrebuild(directory, { isPolishEnabled });
      checkPolishKeys(directory, { isPolishEnabled });
    }
    checkIosProject(directory);
    await checkAndroidProject(directory);
    console.log('The iOS and Android projects passed their checks.');
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

checkNativeProjects().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
