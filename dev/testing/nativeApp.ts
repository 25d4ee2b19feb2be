// For tests that render the whole app. Import mockNativeLibraries before this module.
import { jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { mediaFiles } from '../../src/services/native/mediaFiles';
import type { Services } from '../../src/services/services';
import { createFakeBackend } from '../fakes/backend';
import { createFakeMediaStore } from '../fakes/mediaStore';
import { getPorts } from '../ports';
import { createDevSettings } from '../settings';

/** The native adapters with a fake backend. */
export function createTestServices(): Services {
  const ports = getPorts('0');
  return {
    ...createNativeServices(),
    ...createFakeBackend(),
    media: createFakeMediaStore(mediaFiles, ports),
    settings: createDevSettings(ports),
  };
}

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

/** Forgets the link listeners of earlier tests, and starts the next app without a link. */
export function resetLinks(): void {
  jest.mocked(Linking.addEventListener).mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
}

export function openLink(path: string): void {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener({ url: `halqa://${path}` })));
}
