import { z } from 'zod';
import { PLAYBACK_RATES } from '../features/recitation/playbackPlan';
import { RECITER_IDS } from '../features/recitation/reciters';
import { createPersistedStore } from './createPersistedStore';

const schema = z.object({ reciterId: z.enum(RECITER_IDS), rate: z.literal(PLAYBACK_RATES) });

/** The listener's choices. They stay on the phone, like the downloads that they go with. */
export const useRecitationStore = createPersistedStore(
  { key: 'recitation', version: 1, schema },
  { reciterId: RECITER_IDS[0], rate: 1 },
);
