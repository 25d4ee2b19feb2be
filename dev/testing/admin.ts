import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { collections } from '../../functions/src/database/references';
import { EMULATOR_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../ports';

export const ports = getPorts(process.env.HALQA_PORT_OFFSET);

// The Admin SDK reads these when a service is first used, so importing this module points all
// server code in the process at the emulators.
Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
});

export const firestore = getFirestore();
export const auth = getAuth();
export { collections };
