import { z } from 'zod';

const baseUrlSchema = z.url().overwrite(url => url.replace(/\/+$/, ''));

export const releaseSettingsSchema = z.object({
  firebaseApiKey: z.string().min(1),
  firebaseProjectId: z.string().min(1),
  firebaseAppId: z.string().min(1),
  functionsRegion: z.string().min(1).default('europe-west1'),
  inviteBaseUrl: baseUrlSchema,
  recitationBaseUrl: baseUrlSchema,
  /** This platform's store page. */
  storeUrl: z.url(),
});

export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;
