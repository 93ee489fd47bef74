// Runs the Expo CLI, from any shell, with the settings that let it work without a network.
const { spawnSync } = require('node:child_process');

const DEFAULT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the standalone debugger when the dev server starts.
  EXPO_UNSTABLE_HEADLESS: '1',
};

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...DEFAULT_ENVIRONMENT, ...process.env } },
);

process.exit(status ?? 1);
