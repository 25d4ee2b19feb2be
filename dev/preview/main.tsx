import { browserSessionPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { startAlertScheduler } from '../../src/app/startAlertScheduler';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import type { Services } from '../../src/services/services';
import { createFakeMediaStore } from '../fakes/mediaStore';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { createDevSettings } from '../settings';
import { AlarmWindow } from './AlarmWindow';
import { createBrowserServices } from './browserServices';
import { exposeControls } from './controls';
import { loadFonts } from './fonts';
import { browserMediaFiles } from './mediaFiles';

/** Defined in viteConfig.ts. */
declare const PREVIEW_PORTS: Ports;

// The session and all stored data are per tab, so two tabs are two phones.
const settings = createDevSettings(PREVIEW_PORTS);
const deviceServices = createBrowserServices();
const services: Services = {
  settings,
  media: createFakeMediaStore(browserMediaFiles, PREVIEW_PORTS),
  ...deviceServices,
  ...createFirebaseServices({
    settings,
    storage: deviceServices.storage,
    persistence: browserSessionPersistence,
    emulators: { host: LOOPBACK_HOST, ports: PREVIEW_PORTS },
  }),
};

exposeControls(services);
startAlertScheduler(services);
void loadFonts().then(() =>
  createRoot(document.getElementById('root') as HTMLElement).render(
    <>
      <App services={services} />
      <AlarmWindow services={services} />
    </>,
  ),
);
