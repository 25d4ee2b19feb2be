import { spawnSync } from 'node:child_process';

export const REACT_NATIVE_CLI_PATH = require.resolve('@react-native-community/cli/build/bin.js');

/** Runs the React Native CLI in this terminal, and exits the process if the command fails. */
export function runReactNativeCli(commandArguments: string[]): void {
  const { status } = spawnSync(process.execPath, [REACT_NATIVE_CLI_PATH, ...commandArguments], {
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
