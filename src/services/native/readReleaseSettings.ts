import {
  HALQA_APP_STORE_URL,
  HALQA_FIREBASE_API_KEY,
  HALQA_FIREBASE_APP_ID,
  HALQA_FIREBASE_PROJECT_ID,
  HALQA_FUNCTIONS_REGION,
  HALQA_INVITE_HOST,
  HALQA_PLAY_STORE_URL,
  HALQA_RECITATION_BASE_URL,
} from '@env';
import { Platform } from 'react-native';
import { releaseSettingsSchema, type ReleaseSettings } from '../releaseSettings';

/** Validates the values that Babel inlined from .env. Throws an error that names each bad one. */
export function readReleaseSettings(): ReleaseSettings {
  return releaseSettingsSchema.parse({
    firebaseApiKey: HALQA_FIREBASE_API_KEY,
    firebaseProjectId: HALQA_FIREBASE_PROJECT_ID,
    firebaseAppId: HALQA_FIREBASE_APP_ID,
    functionsRegion: HALQA_FUNCTIONS_REGION,
    inviteBaseUrl: HALQA_INVITE_HOST && `https://${HALQA_INVITE_HOST}`,
    recitationBaseUrl: HALQA_RECITATION_BASE_URL,
    storeUrl: Platform.OS === 'ios' ? HALQA_APP_STORE_URL : HALQA_PLAY_STORE_URL,
  });
}
