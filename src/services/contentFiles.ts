import { type ContentSourceId, MISSING_SOURCES_PATH } from '../features/content/contentSources';
import { AppError } from '../features/errors/AppError';
import type { ContentService } from './content';

/**
 * Reads the JSON file at `path`. Rejects with 'contentUnavailable' if it is missing, does not parse
 * or fails `isValid`, which is a cheap shape check because the build wrote the file.
 */
export async function loadContentJson<Value>(
  content: ContentService,
  path: string,
  isValid: (value: Value) => boolean,
): Promise<Value> {
  try {
    const value: Value = JSON.parse(await content.readText(path));
    if (!isValid(value)) {
      throw new Error(`Content file "${path}" has an unexpected shape.`);
    }
    return value;
  } catch (error) {
    throw new AppError('contentUnavailable', { cause: error });
  }
}

/** Returns the optional sources that this build lacks. */
export function loadMissingSources(content: ContentService): Promise<ContentSourceId[]> {
  return loadContentJson<ContentSourceId[]>(content, MISSING_SOURCES_PATH, Array.isArray);
}
