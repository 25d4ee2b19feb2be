import { disableNetwork, getFirestore } from 'firebase/firestore';
import type { Services } from '../../src/services/services';
import { useHighlightStore } from '../../src/store/highlightStore';
import { useSettingsStore } from '../../src/store/settingsStore';
import { useSystemAlerts } from './alerts';
import { deliverLink } from './links';
import { usePhoneState } from './phoneState';

/** What browser tests and the developer console can reach. */
export type PreviewControls = {
  services: Services;
  phone: typeof usePhoneState;
  systemAlerts: typeof useSystemAlerts;
  settings: typeof useSettingsStore;
  highlight: typeof useHighlightStore;
  openLink: (url: string) => void;
  closeListeners: () => Promise<void>;
};

declare global {
  interface Window {
    halqa: PreviewControls;
  }
}

export function exposeControls(services: Services): void {
  window.halqa = {
    services,
    phone: usePhoneState,
    systemAlerts: useSystemAlerts,
    settings: useSettingsStore,
    highlight: useHighlightStore,
    openLink: deliverLink,
    closeListeners: () => disableNetwork(getFirestore()),
  };
}
