import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { CONTENT_DIRECTORY } from '../../content/directories';
import { AppError } from '../../src/features/errors/AppError';
import type { ContentService } from '../../src/services/content';

/** A Node.js `ContentService` over the output of `npm run content`. */
export function createFileContentService(directory: string = CONTENT_DIRECTORY): ContentService {
  return {
    async readText(contentPath) {
      try {
        return await readFile(path.join(directory, contentPath), 'utf8');
      } catch (error) {
        throw new AppError('contentUnavailable', { cause: error });
      }
    },
  };
}
