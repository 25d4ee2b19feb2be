import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalNotification } from '../../src/services/localNotifications';

/** What a phone's system holds outside the app. Tests read and set it through `window.halqa`. */
export type PhoneState = {
  /** Chromium's offline emulation does not keep `navigator.onLine` false across a reload. */
  isInAirplaneMode: boolean;
  fontScale: number;
  clockOffsetMs: number;
  hasNotificationPermission: boolean;
  isKeptAwake: boolean;
  clipboardText: string;
  sharedTexts: string[];
  openedUrls: string[];
  settingsOpenCount: number;
  notifications: LocalNotification[];
};

const INITIAL_STATE: PhoneState = {
  isInAirplaneMode: false,
  fontScale: 1,
  clockOffsetMs: 0,
  hasNotificationPermission: true,
  isKeptAwake: false,
  clipboardText: '',
  sharedTexts: [],
  openedUrls: [],
  settingsOpenCount: 0,
  notifications: [],
};

export const usePhoneState = create<PhoneState>()(
  persist(() => INITIAL_STATE, { name: 'phone', storage: createJSONStorage(() => sessionStorage) }),
);
