import type { PhoneState } from '../../dev/preview/phoneState';
import type { Credentials } from '../../src/features/accounts/credentials';
import { auditPage } from './auditPage';
import { getBrowser } from './browser';
import { Phone, PREVIEW_URL } from './Phone';

export type PhoneOptions = {
  /** Signs in as this user, whose profile supplies the language. */
  user?: Credentials;
  /** The link that starts the app. */
  link?: string;
  timeZone?: string;
  /** The time on the app's clock at the start. */
  now?: number;
  state?: Partial<PhoneState>;
};

const ACTION_TIMEOUT_MS = 45_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

/** The browser and the Firestore SDK log these for every refused or offline request. */
const EXPECTED_ERROR = /Failed to load resource|Could not reach Cloud Firestore backend/;

const openPhones: Phone[] = [];

/** Starts a new installation of the app. */
export async function openPhone(options: PhoneOptions = {}): Promise<Phone> {
  const context = await (
    await getBrowser()
  ).newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: options.timeZone,
    reducedMotion: 'reduce',
    // A page that was reloaded offline needs the last one to reach the emulators again.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const phone = new Phone(await context.newPage());
  const { page } = phone;
  openPhones.push(phone);

  page.on('pageerror', error => phone.errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !EXPECTED_ERROR.test(message.text()))
      phone.errors.push(message.text());
  });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  const state = { clockOffsetMs: options.now ? options.now - Date.now() : 0, ...options.state };
  await page.addInitScript(
    storedState => {
      if (!sessionStorage.getItem('phone')) sessionStorage.setItem('phone', storedState);
    },
    JSON.stringify({ state, version: 0 }),
  );

  await page.goto(
    `${PREVIEW_URL}/app.html?${new URLSearchParams(options.link ? { link: options.link } : {})}`,
  );
  if (options.user) await phone.signIn(options.user);
  return phone;
}

/** Closes every phone, and returns their console errors and the faults of their last screens. */
export async function closePhones(): Promise<string[]> {
  const problems = openPhones.splice(0).map(async phone => {
    const { page, errors } = phone;
    const faults = await auditPage(page);
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await phone.closeListeners();
    await page.context().close();
    return [...errors, ...faults];
  });
  return (await Promise.all(problems)).flat();
}
