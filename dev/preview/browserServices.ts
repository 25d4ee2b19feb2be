import { LANGUAGES } from '../../src/features/accounts/profile';
import { AppError } from '../../src/features/errors/AppError';
import type { Clock, KeyValueStorage, NetworkService } from '../../src/services/device';
import type { DeviceServices } from '../../src/services/services';
import { createBrowserAlerts } from './alerts';
import { AudioPlayer } from './AudioPlayer';
import { BottomSheet } from './BottomSheet';
import { DatePicker } from './DatePicker';
import { DirectionRoot } from './DirectionRoot';
import { browserLinks } from './links';
import { browserLocation } from './location';
import { browserNotifications } from './notifications';
import { usePhoneState } from './phoneState';

const storage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

const network: NetworkService = {
  isOnline: () => !usePhoneState.getState().isInAirplaneMode,
  subscribe: listener =>
    usePhoneState.subscribe((state, previous) => {
      if (state.isInAirplaneMode !== previous.isInAirplaneMode) listener();
    }),
};

const clock: Clock = {
  now: () => Date.now() + usePhoneState.getState().clockOffsetMs,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

async function readContentText(path: string): Promise<string> {
  const response = await fetch(`/assets/content/${path}`, { headers: { Accept: 'text/plain' } });
  if (!response.ok) throw new AppError('contentUnavailable');
  return response.text();
}

function writeClipboard(text: string): void {
  usePhoneState.setState({ clipboardText: text });
  navigator.clipboard.writeText(text).catch(console.warn);
}

/** The browser's stand-ins for a phone. */
export function createBrowserServices(): DeviceServices {
  window.addEventListener('online', () => usePhoneState.setState({ isInAirplaneMode: false }));
  window.addEventListener('offline', () => usePhoneState.setState({ isInAirplaneMode: true }));
  return {
    storage,
    network,
    links: browserLinks,
    notifications: browserNotifications,
    location: browserLocation,
    content: { readText: readContentText },
    clock,
    alerts: createBrowserAlerts(clock),
    locale: {
      getPreferredLanguage: () =>
        LANGUAGES.find(code => navigator.language.startsWith(code)) ?? 'en',
      uses24HourClock: () => true,
    },
    share: {
      // The preview has no share sheet, so the text goes to the clipboard.
      shareText: async text => {
        usePhoneState.setState(state => ({ sharedTexts: [...state.sharedTexts, text] }));
        writeClipboard(text);
      },
    },
    clipboard: { writeText: writeClipboard, readText: () => navigator.clipboard.readText() },
    haptics: { trigger: () => undefined },
    display: {
      hideSplash: () => undefined,
      setColorScheme: () => undefined,
      setKeepAwake: isKeptAwake => usePhoneState.setState({ isKeptAwake }),
      useFontScale: () => usePhoneState(state => state.fontScale),
    },
    components: { AudioPlayer, BottomSheet, DatePicker, DirectionRoot },
  };
}
