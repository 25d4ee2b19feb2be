/** Reads the files that `npm run content` generates. */
export type ContentService = {
  /** `path` is relative to the content root. Rejects with the reason 'contentUnavailable'. */
  readText: (path: string) => Promise<string>;
};
