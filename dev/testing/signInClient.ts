import { inMemoryPersistence } from 'firebase/auth';
import { createMemoryStorage } from '../fakes/storage';
import { LOOPBACK_HOST } from '../ports';
import { createDevSettings } from '../settings';
import { ports } from './admin';
import type { TestUser } from './createTestUser';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import type { BackendServices } from '../../src/services/services';

/** Returns the app's own Firebase services, signed in as `user` on the emulators. */
export async function signInClient(user: TestUser): Promise<BackendServices> {
  const services = createFirebaseServices({
    settings: createDevSettings(ports),
    persistence: inMemoryPersistence,
    storage: createMemoryStorage(),
    appName: user.userId,
    emulators: { host: LOOPBACK_HOST, ports },
  });
  await services.auth.signIn(user);
  return services;
}
