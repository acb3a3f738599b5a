import type {
  Alert,
  AlertNotification,
  NotificationPermission,
  Notifications,
} from '../../src/platform/notifications';
import { colors, surfaces } from '../../src/theme/colors';

const PERMISSION_KEY = 'pafta.dev.notificationPermission';
const PUSH_TOKEN_KEY = 'pafta.dev.pushToken';
const PUSH_COUNT_KEY = 'pafta.dev.pushCount';
const POLL_INTERVAL_MS = 1000;
const TRAY_ID = 'notification-tray';

type BannerContent = Omit<AlertNotification, 'id'>;

function createElement(tagName: string, cssText: string, text = ''): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = cssText;
  element.textContent = text;
  element.dir = 'auto';
  return element;
}

function getTray(): HTMLElement {
  const tray =
    document.getElementById(TRAY_ID) ??
    createElement('div', 'position:fixed;inset:8px 8px auto;z-index:9999;display:grid;gap:6px');
  tray.id = TRAY_ID;
  return document.body.appendChild(tray);
}

/** The banner stays until it is tapped or dismissed, like an entry in the notification list. */
function showBanner({ title, body }: BannerContent, onTap: () => void): void {
  const buttonStyle = 'border:0;background:none;color:inherit;font:inherit;cursor:pointer';
  const banner = createElement(
    'div',
    `display:flex;border-radius:16px;font:14px/19px system-ui;color:${surfaces.document.text};` +
      `background:${surfaces.document.surface};box-shadow:0 6px 18px ${colors.shadow}`,
  );
  const openButton = createElement('button', `${buttonStyle};flex:1;padding:12px;text-align:start`);
  openButton.append(createElement('b', 'display:block', title), createElement('span', '', body));
  openButton.onclick = onTap;
  const dismissButton = createElement('button', `${buttonStyle};width:44px`, '✕');
  dismissButton.ariaLabel = 'Dismiss notification';
  banner.onclick = () => banner.remove();
  banner.append(openButton, dismissButton);
  getTray().prepend(banner);
}

function readPermission(): NotificationPermission {
  return JSON.parse(localStorage.getItem(PERMISSION_KEY) ?? '"requestable"');
}

async function grantPermission(): Promise<void> {
  localStorage.setItem(PERMISSION_KEY, JSON.stringify('granted'));
}

/** Shows notifications as banners, and receives pushes from the development push endpoint. */
export function createPreviewNotifications(apiBaseUrl: string): Notifications {
  const tapListeners = new Set<(alert: Alert) => void>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function showNotification(content: BannerContent): Promise<void> {
    showBanner(content, () => tapListeners.forEach((listener) => listener(content.data)));
  }

  async function receivePushes(token: string): Promise<void> {
    const response = await fetch(`${apiBaseUrl}/dev/pushes?token=${encodeURIComponent(token)}`);
    const pushes: BannerContent[] = await response.json();
    pushes.slice(Number(localStorage.getItem(PUSH_COUNT_KEY))).forEach(showNotification);
    localStorage.setItem(PUSH_COUNT_KEY, String(pushes.length));
  }

  return {
    showNotification,
    configureChannel: () => Promise.resolve(),
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'requestable') await grantPermission();
      return readPermission();
    },
    openSettings: grantPermission,
    async getPushToken() {
      const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? `ExponentPushToken[${Date.now()}]`;
      localStorage.setItem(PUSH_TOKEN_KEY, token);
      pollTimer ??= setInterval(
        () => receivePushes(token).catch(() => undefined),
        POLL_INTERVAL_MS,
      );
      return token;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
