// Usage: npm run export:native && npm run check:bundles
// Fails if a production bundle holds a module from dev/ or test/.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/native/_expo/static/js');
const PLATFORMS = ['ios', 'android'];
/** The workspace also links dev/ into node_modules, as tillmark-dev. */
const NON_PRODUCTION_SOURCE = /^(?:dev|test|node_modules\/tillmark-dev)\//;

/** Returns the bundle's source files, relative to the project root. */
function readSourcePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  assert.ok(existsSync(directory), `${directory} does not exist; run npm run export:native first`);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((sourcePath) => sourcePath.replaceAll('\\', '/').replace(/^\//, ''));
}

function checkBundle(platform: string) {
  const sourcePaths = readSourcePaths(platform);
  // Guards against a change in the paths' format, which would let every file pass.
  assert.ok(sourcePaths.includes('src/App.tsx'), `The ${platform} source map lacks src/App.tsx`);
  const nonProductionPaths = sourcePaths.filter((file) => NON_PRODUCTION_SOURCE.test(file));
  assert.ok(
    nonProductionPaths.length === 0,
    `The ${platform} bundle holds ${nonProductionPaths.join(', ')}`,
  );
  console.log(`${platform}: ${sourcePaths.length} sources, none from dev/ or test/`);
}

PLATFORMS.forEach(checkBundle);
