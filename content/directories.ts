import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const SOURCE_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/content');

/** The root of `ContentService` paths, relative to the build directory. */
export const CONTENT_SUBDIRECTORY = 'assets/content';
export const CONTENT_DIRECTORY = path.join(BUILD_DIRECTORY, CONTENT_SUBDIRECTORY);
