import { z } from 'zod';

// z.url() relies on the URL class, and React Native's accepts almost any string.
const urlSchema = z
  .string()
  .regex(/^https?:\/\/[\w.-]+(:\d+)?([/?]\S*)?$/, 'Expected an HTTP(S) URL');
const baseUrlSchema = urlSchema.overwrite(url => url.replace(/\/+$/, ''));

export const releaseSettingsSchema = z.object({
  firebaseApiKey: z.string().min(1),
  firebaseProjectId: z.string().min(1),
  firebaseAppId: z.string().min(1),
  functionsRegion: z.string().min(1).default('europe-west1'),
  inviteBaseUrl: baseUrlSchema,
  recitationBaseUrl: baseUrlSchema,
  /** This platform's store page. */
  storeUrl: urlSchema,
});

export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;
