import '../../dev/testing/mockNativeLibraries';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createTestServices, findButton, openLink, resetLinks } from '../../dev/testing/nativeApp';
import { getIstanbulTimestamp, ISTANBUL_PRAYER_STATE } from '../../dev/testing/istanbul';
import { simulateNotifee } from '../../dev/testing/simulateNotifee';
import { Skeleton } from '../components/atoms/Skeleton';
import { usePrayerStore } from '../store/prayerStore';
import { useSettingsStore } from '../store/settingsStore';
import { App } from './App';
import { startAlertScheduler } from './startAlertScheduler';

const TAB_NAMES = ['Home', 'Groups', 'Quran', 'Prayer', 'More'];
const ROUTE_NAME_BY_PATH = {
  'groups/family': 'Group',
  quran: 'Reader',
  habits: 'Habits',
  ramadan: 'Ramadan',
  alerts: 'AlertSettings',
  jawshan: 'Jawshan',
  inbox: 'Inbox',
  downloads: 'Downloads',
  tour: 'Tour',
};

let stopAlertScheduler;

async function launchApp() {
  const services = createTestServices();
  stopAlertScheduler = startAlertScheduler(services);
  render(<App services={services} />, { unstable_validateStringsRenderedWithinText: true });
  await findButton('Sign in');
}

async function signIn() {
  fireEvent.press(await findButton('Sign in'));
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'reader@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  fireEvent.press(await findButton('Sign in'));
  await findButton('Home');
}

const listHostElements = type => screen.root.findAll(node => node.type === type);

function waitUntilLoaded() {
  const countSkeletons = () => screen.UNSAFE_queryAllByType(Skeleton).length;
  return waitFor(() => expect(countSkeletons()).toBe(0));
}

function openLinkedScreen(path) {
  openLink(path);
  const routeKeys = listHostElements('RNSScreen').map(({ props }) => props.screenId);
  expect(routeKeys).toContainEqual(expect.stringMatching(`^${ROUTE_NAME_BY_PATH[path]}-`));
}

/** Signs in, opens each tab and each linked screen, and calls `checkScreen` once it has loaded. */
async function visitEachScreen(language, checkScreen) {
  await launchApp();
  await signIn();
  act(() => usePrayerStore.setState(ISTANBUL_PRAYER_STATE));
  const tabs = TAB_NAMES.map(name => screen.getByLabelText(name));
  act(() => useSettingsStore.setState({ language }));
  const navigations = [
    ...tabs.map(tab => () => fireEvent.press(tab)),
    ...Object.keys(ROUTE_NAME_BY_PATH).map(path => () => openLinkedScreen(path)),
  ];
  for (const navigate of navigations) {
    navigate();
    await waitUntilLoaded();
    checkScreen();
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: getIstanbulTimestamp('12:00') });
  simulateNotifee();
  resetLinks();
  useSettingsStore.setState({ language: 'en' });
});

afterEach(() => stopAlertScheduler());

test('hides the splash screen at the first launch', async () => {
  await launchApp();
  expect(BootSplash.hide).toHaveBeenCalled();
});

test('renders each tab and each linked screen without an error', async () => {
  const logError = jest.spyOn(console, 'error');
  await visitEachScreen('en', () => expect(logError.mock.calls).toEqual([]));
});

// In Arabic, text has the system font and a weight, which a style with a bundled font must reset.
test('sets no bold weight on a bundled font, which Android would replace with its own', async () => {
  await visitEachScreen('ar', () => {
    const styles = listHostElements('Text').map(text => StyleSheet.flatten(text.props.style));
    expect(styles.filter(style => style?.fontFamily && style.fontWeight === '700')).toEqual([]);
  });
});

test('"Show verse" while listening to a part stays in the part', async () => {
  await launchApp();
  await signIn();
  openLink('groups/family');
  for (const name of [/^Juz 1,/, 'Listen to my part', /^Open the player/, 'Show verse']) {
    fireEvent.press(await findButton(name));
  }
  expect(await findButton('Page read')).toBeTruthy();
});
