import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { mediaFiles } from '../../src/services/native/mediaFiles';
import { usePendingLinkStore } from '../../src/store/pendingLinkStore';
import { useSettingsStore } from '../../src/store/settingsStore';
import { createFakeBackend } from '../fakes/backend';
import { createFakeMediaStore } from '../fakes/mediaStore';
import { loadFakeTrack } from '../fakes/playback';
import { createMemoryStorage } from '../fakes/storage';
import { getPorts } from '../ports';
import { createDevSettings } from '../settings';

/** Renders the app on the fake backend, where no download ends. Import `mockNativeLibraries` first. */
export async function renderSignedInApp(): Promise<{ openPath: (path: string) => void }> {
  const ports = getPorts('0');
  const services = {
    ...createNativeServices(),
    ...createFakeBackend(),
    storage: createMemoryStorage(),
    media: {
      ...createFakeMediaStore(mediaFiles, ports),
      loadAudio: loadFakeTrack,
      loadSizes: async () => ({}),
      download: () => new Promise<number>(() => undefined),
    },
    settings: createDevSettings(ports),
  };
  useSettingsStore.setState({ language: 'en' });
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Sign in' });
  await act(() => services.auth.signIn({ email: 'reader@example.com', password: 'any' }));
  await screen.findByRole('button', { name: 'Home' });
  return { openPath: path => act(() => usePendingLinkStore.setState({ path })) };
}

/** Waits for each control and presses it. */
export async function pressInOrder(...labels: (string | RegExp)[]): Promise<void> {
  for (const name of labels) {
    const control = await screen.findByRole(/^(button|radio)$/, { name });
    await act(async () => fireEvent.press(control));
  }
}
