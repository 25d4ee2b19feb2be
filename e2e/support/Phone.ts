import type { Locator, Page } from 'playwright-core';
import { LOOPBACK_HOST } from '../../dev/ports';
import type { PhoneState } from '../../dev/preview/phoneState';
import { ports } from '../../dev/testing/admin';
import type { Credentials } from '../../src/features/accounts/credentials';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${ports.preview}`;

const TERMINATION_TIMEOUT_MS = 500;

type Role = Parameters<Page['getByRole']>[0];

/** One app installation in the preview, driven as a user drives it. Strings match exactly. */
export class Phone {
  /** Console errors and uncaught exceptions so far. */
  readonly errors: string[] = [];

  constructor(readonly page: Page) {}

  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Presses the control with the accessible name `name`; the one in a sheet, if both have it. */
  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.reportScreenOnFailure(this.getByRole(role, name).last().click());
  }

  async fill(label: string, text: string): Promise<void> {
    await this.reportScreenOnFailure(this.getByRole('textbox', label).last().fill(text));
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.reportScreenOnFailure(this.getByText(text).first().waitFor());
  }

  async waitForControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.reportScreenOnFailure(this.getByRole(role, name).first().waitFor());
  }

  /** If `action` fails, the error includes the text that the screen shows. */
  private async reportScreenOnFailure(action: Promise<void>): Promise<void> {
    try {
      await action;
    } catch (cause) {
      const screenText = (await this.page.innerText('body')).replaceAll('\n', ' | ');
      throw new Error(`The action failed while the screen showed: ${screenText}`, { cause });
    }
  }

  /** Signs in without the form and waits for Home. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.evaluate(credentials => window.halqa.services.auth.signIn(credentials), {
      email,
      password,
    });
    await this.getByRole('tablist').waitFor();
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(link => window.halqa.openLink(link), url);
  }

  /** Ends the app and starts it again with its stored data. */
  async restart(): Promise<void> {
    await this.closeListeners();
    await this.page.reload();
  }

  /** The emulator keeps a closed page's listeners and evaluates them again on every write. */
  async closeListeners(): Promise<void> {
    const termination = this.page
      .waitForResponse(/TYPE=terminate/, { timeout: TERMINATION_TIMEOUT_MS })
      // A phone that is offline or signed out has no stream to terminate.
      .catch(() => undefined);
    await this.page.evaluate(() => window.halqa.closeListeners());
    await termination;
  }

  /** Offline, the app's own files stay available, as they do on a phone. */
  async setOffline(isOffline: boolean): Promise<void> {
    const context = this.page.context();
    if (isOffline) {
      await context.route(`${PREVIEW_URL}/**`, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
    }
    await context.setOffline(isOffline);
    await this.setState({ isInAirplaneMode: isOffline });
    if (!isOffline) await context.unrouteAll({ behavior: 'ignoreErrors' });
  }

  getState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.halqa.phone.getState());
  }

  async setState(changes: Partial<PhoneState>): Promise<void> {
    await this.page.evaluate(state => window.halqa.phone.setState(state), changes);
  }

  /** Moves the app's clock, then returns to the foreground as after changing the system time. */
  async setTime(timestamp: number): Promise<void> {
    await this.setState({ clockOffsetMs: timestamp - Date.now() });
    await this.setForeground(false);
    await this.setForeground(true);
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Waits until the system has shown a notification whose text is `body`. */
  async waitForNotification(body: string): Promise<void> {
    await this.page.waitForFunction(
      expectedBody =>
        window.halqa.phone.getState().notifications.some(shown => shown.body === expectedBody),
      body,
    );
  }
}
