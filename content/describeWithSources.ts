import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe } from '@jest/globals';
import { type ContentSourceId, MISSING_SOURCES_PATH } from '../src/features/content/contentSources';
import { CONTENT_DIRECTORY } from './directories';

/** Like `describe`, but reports the tests as skipped if the last build lacked one of `sourceIds`. */
export function describeWithSources(
  sourceIds: readonly ContentSourceId[],
  name: string,
  defineTests: () => void,
): void {
  const missingIds: ContentSourceId[] = JSON.parse(
    readFileSync(path.join(CONTENT_DIRECTORY, MISSING_SOURCES_PATH), 'utf8'),
  );
  const describeSuite = sourceIds.some(id => missingIds.includes(id)) ? describe.skip : describe;
  describeSuite(name, defineTests);
}
