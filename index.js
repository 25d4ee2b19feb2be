import { getReactNativePersistence } from 'firebase/auth';
import { registerApp } from './src/app/registerApp';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';
import { createMediaStore } from './src/services/mediaStore';
import { createNativeServices } from './src/services/native/createNativeServices';
import { mediaFiles } from './src/services/native/mediaFiles';
import { readReleaseSettings } from './src/services/native/readReleaseSettings';

const settings = readReleaseSettings();
const device = createNativeServices();
const backend = createFirebaseServices({
  settings,
  storage: device.storage,
  persistence: getReactNativePersistence(device.storage),
});
const media = createMediaStore({ files: mediaFiles, baseUrl: settings.recitationBaseUrl });
const services = { ...device, ...backend, media, settings };

registerApp(services);
