import type { LinkService } from '../../src/services/device';
import { usePhoneState } from './phoneState';

const listeners = new Set<(url: string) => void>();

/** Delivers `url` to the running app, as the system does when the user opens a link. */
export function deliverLink(url: string): void {
  listeners.forEach(listener => listener(url));
}

export const browserLinks: LinkService = {
  getInitialUrl: async () => {
    const url = new URLSearchParams(location.search).get('link');
    history.replaceState(null, '', location.pathname);
    return url;
  },
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  openUrl: async url => {
    usePhoneState.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
    if (!navigator.webdriver) window.open(url);
  },
  openSystemSettings: async () => {
    usePhoneState.setState(state => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
  },
};
