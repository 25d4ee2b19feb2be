import type { KeyValueStorage } from '../services/device';
import { DEVICE_STORES } from './persistedStores';

const loads = new WeakMap<KeyValueStorage, Promise<boolean>>();

async function attachDeviceStores(storage: KeyValueStorage): Promise<boolean> {
  const logFailure = (error: unknown): void => console.warn('A device store failed.', error);
  const attachments = DEVICE_STORES.map(store =>
    store.attach(storage, logFailure).catch(logFailure),
  );
  return (await Promise.all(attachments)).every(detach => detach !== undefined);
}

/**
 * Loads the phone's own stores once for the life of the process, which on Android outlasts the
 * app's screens. Resolves to false if a store failed to load and has kept its defaults.
 */
export function loadDeviceStores(storage: KeyValueStorage): Promise<boolean> {
  const load = loads.get(storage) ?? attachDeviceStores(storage);
  loads.set(storage, load);
  return load;
}
