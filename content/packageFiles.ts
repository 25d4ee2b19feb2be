import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './directories';

/** Resolves `<package>/<file>` by filesystem path, since some packages' `exports` hide their data. */
export function getPackageFilePath(packageFile: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageFile);
}

export function readPackageJson<Value>(packageFile: string): Value {
  return JSON.parse(readFileSync(getPackageFilePath(packageFile), 'utf8'));
}
