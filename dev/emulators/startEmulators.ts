import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { EMULATOR_PROJECT_ID, type Ports } from '../ports';
import { assertCommandsExist, assertPortsFree } from './prerequisites';
import { prepareRunDirectory } from './runDirectory';
import { startSmtpServer } from './startSmtpServer';

const START_TIMEOUT_SECONDS = 300;
const POLL_INTERVAL_MS = 100;

function spawnFirebase(runDirectory: string, logPath: string): ChildProcess {
  // A file, unlike a pipe, stays writable while the emulators shut down after this process exits.
  const logFile = openSync(logPath, 'w');
  const firebase = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', EMULATOR_PROJECT_ID],
    {
      cwd: runDirectory,
      stdio: ['ignore', logFile, logFile],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: 'true',
        // Discovery through a file needs no extra port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SECONDS),
      },
    },
  );
  closeSync(logFile);
  return firebase;
}

async function waitUntilReady(firebase: ChildProcess, logPath: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_SECONDS * 1000;
  while (firebase.exitCode === null && firebase.signalCode === null && Date.now() < deadline) {
    const log = readFileSync(logPath, 'utf8');
    if (log.includes('Failed to load function definition')) break;
    if (log.includes('All emulators ready')) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The Firebase emulators did not start; see ${logPath}.`);
}

/** Builds the functions, then starts the Auth, Firestore and Functions emulators and SMTP. */
export async function startEmulators(ports: Ports): Promise<{ stop(): Promise<void> }> {
  const { metro, preview, ...emulatorPorts } = ports;
  assertCommandsExist(['java', 'firebase']);
  await assertPortsFree(emulatorPorts);

  const runDirectory = await prepareRunDirectory(ports);
  const logPath = path.join(runDirectory, 'emulators.log');
  const smtpServer = await startSmtpServer(ports);
  const firebase = spawnFirebase(runDirectory, logPath);
  const firebaseExit = new Promise(resolve => firebase.once('exit', resolve));

  // Ctrl-C reaches the CLI directly. It treats a repeated signal as a forced exit, which leaves
  // the Firestore process running, so this sends a different signal, and only once.
  function terminateFirebase(): void {
    if (!firebase.killed) firebase.kill('SIGTERM');
  }
  process.once('exit', terminateFirebase);

  async function stop(): Promise<void> {
    terminateFirebase();
    await Promise.all([firebaseExit, smtpServer.stop()]);
  }

  try {
    await waitUntilReady(firebase, logPath);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
