import { HALQA_PORT_OFFSET } from '@env';
import { getReactNativePersistence } from 'firebase/auth';
import { registerApp } from '../../src/app/registerApp';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { mediaFiles } from '../../src/services/native/mediaFiles';
import type { Services } from '../../src/services/services';
import { createFakeMediaStore } from '../fakes/mediaStore';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { createDevSettings } from '../settings';

const ports = getPorts(HALQA_PORT_OFFSET);
const settings = createDevSettings(ports);
const device = createNativeServices();
const backend = createFirebaseServices({
  settings,
  storage: device.storage,
  persistence: getReactNativePersistence(device.storage),
  // The iOS simulator shares the computer's loopback interface; `npm run android` forwards it.
  emulators: { host: LOOPBACK_HOST, ports },
});
const media = createFakeMediaStore(mediaFiles, ports);
const services: Services = { ...device, ...backend, media, settings };

registerApp(services);
