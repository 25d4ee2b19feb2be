import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { buildFunctions } from '../../functions/buildFunctions';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, type Ports } from '../ports';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const EMULATOR_REGION = 'europe-west1';

/** Each port offset has its own configuration, functions build, logs and mail. */
export function getRunDirectory(ports: Ports): string {
  return path.join(PROJECT_DIRECTORY, '.cache/emulators', String(ports.hub));
}

function createEmulatorConfig(ports: Ports): object {
  const host = LOOPBACK_HOST;
  return {
    ...firebaseConfig,
    emulators: {
      ...firebaseConfig.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
    },
  };
}

/** The values of the functions' parameters, in dotenv format. */
function formatFunctionsEnvironment(): string {
  const variables = {
    FUNCTIONS_REGION: EMULATOR_REGION,
    SENDER_EMAIL: 'codes@example.com',
    PUBLISHER_NAME: 'Example Publisher',
    CONTACT_EMAIL: 'contact@example.com',
    PLAY_STORE_URL: 'https://example.com/play-store',
    APP_STORE_URL: 'https://example.com/app-store',
    ANDROID_CERTIFICATE_FINGERPRINT: Array(32).fill('00').join(':'),
    APPLE_TEAM_ID: 'EXAMPLE000',
  };
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

/** Writes a Firebase project that listens on `ports`, and returns its directory. */
export async function prepareRunDirectory(ports: Ports): Promise<string> {
  const runDirectory = getRunDirectory(ports);
  const functionsDirectory = path.join(runDirectory, 'functions');
  await rm(runDirectory, { recursive: true, force: true });
  await mkdir(functionsDirectory, { recursive: true });
  await Promise.all([
    buildFunctions(functionsDirectory),
    writeFile(
      path.join(runDirectory, 'firebase.json'),
      JSON.stringify(createEmulatorConfig(ports)),
    ),
    writeFile(
      path.join(functionsDirectory, `.env.${EMULATOR_PROJECT_ID}`),
      formatFunctionsEnvironment(),
    ),
    // The emulator reads secrets from this file instead of Secret Manager.
    writeFile(
      path.join(functionsDirectory, '.secret.local'),
      `SMTP_URL=smtp://${LOOPBACK_HOST}:${ports.smtp}\n`,
    ),
    ...[...Object.values(firebaseConfig.firestore), 'functions/package.json'].map(file =>
      copyFile(path.join(PROJECT_DIRECTORY, file), path.join(runDirectory, file)),
    ),
  ]);
  return runDirectory;
}
