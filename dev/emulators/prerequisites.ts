import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST, type Ports } from '../ports';

function isCommandOnPath(command: string): boolean {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.some(directory => existsSync(path.join(directory, command)));
}

/** Throws a one-line error that names the first of `commands` that is not on PATH. */
export function assertCommandsExist(commands: string[]): void {
  const missingCommand = commands.find(command => !isCommandOnPath(command));
  if (missingCommand) {
    throw new Error(
      `Command "${missingCommand}" is not on PATH; the README lists the prerequisites.`,
    );
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

/** Throws a one-line error that names the first of `ports` that is in use. */
export async function assertPortsFree(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} (${name}) is in use; stop its process or set HALQA_PORT_OFFSET.`,
      );
    }
  }
}
