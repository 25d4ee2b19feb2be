import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import type { Credentials } from '../../src/features/accounts/credentials';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import type { BackendServices } from '../../src/services/services';
import { createMemoryStorage } from '../fakes/storage';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { createDevSettings } from '../settings';
import { ports } from './admin';

/** Returns the app's own Firebase services on the emulators, signed out. */
export function createClient(portOverrides?: Partial<Ports>): BackendServices {
  return createFirebaseServices({
    settings: createDevSettings(ports),
    persistence: inMemoryPersistence,
    storage: createMemoryStorage(),
    appName: randomUUID(),
    emulators: { host: LOOPBACK_HOST, ports: { ...ports, ...portOverrides } },
  });
}

export async function signInClient(user: Credentials): Promise<BackendServices> {
  const services = createClient();
  await services.auth.signIn(user);
  return services;
}
