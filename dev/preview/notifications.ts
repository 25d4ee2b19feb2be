import type {
  LocalNotification,
  LocalNotificationService,
} from '../../src/services/localNotifications';
import { deliverLink } from './links';
import { usePhoneState } from './phoneState';

const BANNER_DURATION_MS = 5_000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px 16px;
  border: 0; border-radius: 20px; background: #202124; color: #fff; font: 14px/20px system-ui;
  text-align: start; white-space: pre-line; cursor: pointer`;

function showBanner({ title, body, url }: LocalNotification): void {
  const banner = document.createElement('button');
  banner.dir = 'auto';
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${title}\n${body}`;
  banner.onclick = () => {
    banner.remove();
    deliverLink(url);
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

const hasPermission = async (): Promise<boolean> =>
  usePhoneState.getState().hasNotificationPermission;

/** A pressed banner arrives as a link. Automated browsers record notifications without a banner. */
export const browserNotifications: LocalNotificationService = {
  hasPermission,
  requestPermission: hasPermission,
  display: async notification => {
    if (!(await hasPermission())) return;
    usePhoneState.setState(state => ({ notifications: [...state.notifications, notification] }));
    if (!navigator.webdriver) showBanner(notification);
  },
  dismissAll: async () => {
    usePhoneState.setState({ notifications: [] });
  },
  getInitialUrl: async () => null,
  subscribeToPresses: () => () => undefined,
};
