import { z } from 'zod';
import { EMPTY_PROGRESS, jawshanProgressSchema } from '../features/jawshan/jawshanProgress';
import { createPersistedStore } from './createPersistedStore';

/** The font size of the Arabic, in points. The other texts scale with it. */
export const JAWSHAN_FONT_SIZE = { min: 20, initial: 28, max: 52, step: 2 } as const;

export const useJawshanProgressStore = createPersistedStore(
  { key: 'jawshanProgress', version: 1, schema: jawshanProgressSchema },
  EMPTY_PROGRESS,
);

const displaySchema = z.object({
  /** Null follows the system text size. */
  fontSize: z.int().min(JAWSHAN_FONT_SIZE.min).max(JAWSHAN_FONT_SIZE.max).nullable(),
  isTransliterationShown: z.boolean(),
  isTranslationShown: z.boolean(),
});

export const useJawshanDisplayStore = createPersistedStore<z.infer<typeof displaySchema>>(
  { key: 'jawshanDisplay', version: 1, schema: displaySchema },
  { fontSize: null, isTransliterationShown: true, isTranslationShown: true },
);
