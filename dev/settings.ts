import { releaseSettingsSchema, type ReleaseSettings } from '../src/services/releaseSettings';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, type Ports } from './ports';

/** Invite links lead to the preview, so that a link pasted into a second tab opens the app. */
export function createDevSettings(ports: Ports): ReleaseSettings {
  const previewUrl = `http://${LOOPBACK_HOST}:${ports.preview}`;
  return releaseSettingsSchema.parse({
    firebaseApiKey: 'demo-key',
    firebaseProjectId: EMULATOR_PROJECT_ID,
    firebaseAppId: 'demo-app',
    inviteBaseUrl: previewUrl,
    recitationBaseUrl: `${previewUrl}/recitation`,
    storeUrl: previewUrl,
  });
}
