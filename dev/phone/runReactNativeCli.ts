import { spawnSync } from 'node:child_process';

/** Runs the React Native CLI in this terminal, and exits the process if the command fails. */
export function runReactNativeCli(commandArguments: string[]): void {
  const cliPath = require.resolve('@react-native-community/cli/build/bin.js');
  const { status } = spawnSync(process.execPath, [cliPath, ...commandArguments], {
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
