import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { KeyValueStorage } from '../device';
import type { BackendServices } from '../services';
import { createAuthService } from './authService';
import { createFirebaseClient, type FirebaseOptions } from './client';
import { createDiscoverService } from './discoverService';
import { createGroupService } from './groupService';
import { createHabitService } from './habitService';
import { createInboxService } from './inboxService';
import { createPreferenceService } from './preferenceService';
import { createProfileService } from './profileService';
import { createPushService } from './pushService';

export function createFirebaseServices(
  options: FirebaseOptions & { storage: KeyValueStorage },
): BackendServices {
  const client = createFirebaseClient(options);
  const inbox = createInboxService(client);
  return {
    auth: createAuthService(client),
    profiles: createProfileService(client),
    discover: createDiscoverService(client),
    groups: createGroupService(client),
    habits: createHabitService(client),
    preferences: createPreferenceService(client),
    inbox,
    push: createPushService(client, inbox, options.storage),
    reconnect: async () => {
      await disableNetwork(client.firestore);
      await enableNetwork(client.firestore);
    },
  };
}
