import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command's main function. A failure prints one line and exits with code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

export function waitForInterrupt(): Promise<unknown> {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}

/** Runs a Node script with this process's terminal and environment; resolves to its exit code. */
export async function runNodeScript(
  scriptPath: string,
  scriptArguments: string[],
): Promise<number> {
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], { stdio: 'inherit' });
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}
