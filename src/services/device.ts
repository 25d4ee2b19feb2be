import type { ComponentType, PropsWithChildren, RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { Language } from '../features/accounts/profile';
import type { AudioPlayerProps } from './audioPlayer';
import type { Unsubscribe } from './subscription';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type Clock = {
  /** Epoch milliseconds. */
  now: () => number;
  /** The phone's IANA time zone. */
  getTimeZone: () => string;
};

export type NetworkService = {
  /** True until the platform reports that there is no connection. */
  isOnline: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type LocaleService = {
  /** The best match among the phone's languages; English if none is supported. */
  getPreferredLanguage: () => Language;
  uses24HourClock: () => boolean;
};

export type LinkService = {
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

/** Resolves when the share sheet closes, also if the user cancels it. */
export type ShareService = { shareText: (text: string) => Promise<void> };

export type ClipboardService = {
  writeText: (text: string) => void;
  readText: () => Promise<string>;
};

export type HapticsService = { trigger: (kind: 'tap' | 'success' | 'error') => void };

export type DisplayService = {
  hideSplash: () => void;
  /** Applies the theme preference to system views, such as the keyboard and pickers. */
  setColorScheme: (preference: 'system' | 'light' | 'dark') => void;
  setKeepAwake: (isAwake: boolean) => void;
  /** The system's text size factor. Text components apply it themselves. */
  useFontScale: () => number;
};

export type BottomSheetProps = PropsWithChildren<{
  isOpen: boolean;
  /** Announced by TalkBack when the sheet opens. */
  title: string;
  backgroundColor: string;
  cornerRadius: number;
  /** The content's ScrollView. The sheet needs it to tell a scroll from a drag and to avoid the keyboard. */
  scrollRef?: RefObject<ScrollView | null>;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}>;

export type DatePickerProps = {
  isOpen: boolean;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

export type DirectionRootProps = PropsWithChildren<{ direction: 'ltr' | 'rtl' }>;

export type PlatformComponents = {
  /** Invisible. Mount it once. */
  AudioPlayer: ComponentType<AudioPlayerProps>;
  /** As tall as its content. The content scrolls itself and limits its own height. */
  BottomSheet: ComponentType<BottomSheetProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent and sets the layout direction of its subtree, without a restart. */
  DirectionRoot: ComponentType<DirectionRootProps>;
};
