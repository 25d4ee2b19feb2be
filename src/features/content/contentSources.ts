/** The pinned repository sources. A development build can lack any of them; a release has all. */
export const CONTENT_SOURCE_IDS = [
  'wordTimings',
  'englishCommentary',
  'turkishCommentary',
  'diyanetTables',
  'diyanetDistricts',
  'jawshan',
  'fajrAdhan',
  'dhuhrAdhan',
  'asrAdhan',
  'maghribAdhan',
  'ishaAdhan',
  'sampleRecitation',
] as const;

export type ContentSourceId = (typeof CONTENT_SOURCE_IDS)[number];

/** The content file that lists the `ContentSourceId` values that the build could not obtain. */
export const MISSING_SOURCES_PATH = 'missingSources.json';
