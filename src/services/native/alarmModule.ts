import { NativeModules } from 'react-native';

/** What notifee lacks on Android: android/app/src/main/java/app/halqa/AlarmModule.kt. */
type AlarmModule = {
  /** Creates a channel that plays the raw resource `soundName` at alarm volume, or renames it. */
  createAlarmChannel: (id: string, name: string, soundName: string) => Promise<void>;
  canUseFullScreen: () => Promise<boolean>;
  openFullScreenSettings: () => Promise<void>;
  closeAlarmScreen: () => void;
};

export const ALARM_ACTIVITY = 'app.halqa.AlarmActivity';

/** Exists on Android only. */
export function getAlarmModule(): AlarmModule {
  return NativeModules.HalqaAlarm;
}
