// Importing this module replaces each library that has native code, with its own Jest mock if it has one.
import { jest } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import type fs from 'node:fs';
import type React from 'react';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: 'build/assets',
  DocumentDirectoryPath: '/Documents',
  // Synchronous, so that a test with fake timers does not depend on the speed of the disk.
  readFile: async (path: string) =>
    jest.requireActual<typeof fs>('node:fs').readFileSync(path, 'base64'),
  exists: async () => false,
}));
jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@notifee/react-native/jest-mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en' }),
  getTimeZone: () => 'Europe/Istanbul',
  uses24HourClock: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-video', () => {
  const { useImperativeHandle } = jest.requireActual<typeof React>('react');
  return function Video({ ref }: { ref: React.Ref<object> }): null {
    useImperativeHandle(ref, () => ({
      setSource: jest.fn(),
      pause: jest.fn(),
      resume: jest.fn(),
      seek: jest.fn(),
    }));
    return null;
  };
});
