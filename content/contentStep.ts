import type { ContentSourceId } from '../src/features/content/contentSources';

export type StepContext = {
  /** Whether a source in `optionalSources` was obtained. */
  hasSource: (id: ContentSourceId) => boolean;
  /** Returns the absolute path of a verified file. `file` defaults to the source's first file. */
  getSourcePath: (id: ContentSourceId, file?: string) => string;
  /** Writes a file that the app reads with `ContentService.readText(contentPath)`. */
  writeContent: (contentPath: string, text: string) => void;
  /** Registers an output relative to build/, creates its directory and returns its absolute path. */
  createOutputPath: (buildPath: string) => string;
};

/**
 * The `step` export of each file in content/steps/. Steps are independent of each other. A step runs
 * again when its code, a file that it imports, its sources or package-lock.json change.
 */
export type ContentStep = {
  /** The step produces nothing if one of these is missing. */
  requiredSources?: readonly ContentSourceId[];
  optionalSources?: readonly ContentSourceId[];
  run: (context: StepContext) => void | Promise<void>;
};
