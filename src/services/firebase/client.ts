import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { getErrorReason } from '../../features/errors/AppError';
import type { ReleaseSettings } from '../releaseSettings';
import { awaitRequest } from './errors';

export type FirebaseOptions = {
  settings: ReleaseSettings;
  persistence: Persistence;
  /** Needed only when one process holds several clients. */
  appName?: string;
  emulators?: { host: string; ports: { auth: number; firestore: number; functions: number } };
};

export type FirebaseClient = {
  auth: Auth;
  firestore: Firestore;
  /** Calls the callable function `name`; rejects with an AppError. */
  callFunction: <Result>(name: string, input: object) => Promise<Result>;
};

/** The SDK sends an undefined field as null, which the optional fields of a schema reject. */
function omitUndefinedFields(input: object): object {
  return Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined));
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const { settings, persistence, appName, emulators } = options;
  const app = initializeApp(
    {
      apiKey: settings.firebaseApiKey,
      projectId: settings.firebaseProjectId,
      appId: settings.firebaseAppId,
    },
    appName,
  );
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, settings.functionsRegion);

  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  async function callFunction<Result>(name: string, input: object): Promise<Result> {
    const callable = httpsCallable<object, Result>(functions, name);
    const send = async (): Promise<Result> =>
      (await awaitRequest(callable(omitUndefinedFields(input)))).data;
    try {
      return await send();
    } catch (error) {
      if (getErrorReason(error) !== 'signedOut' || !auth.currentUser) throw error;
      // The SDK judges a token's expiry by the phone's clock, and sends none if a refresh fails.
      await awaitRequest(auth.currentUser.getIdToken(true));
      return send();
    }
  }

  return { auth, firestore, callFunction };
}
