import { z } from 'zod';

/** The data of a zoning-change notification, local or pushed. */
export const alertSchema = z.object({ oldParcelId: z.string(), planVersion: z.string() });

export type Alert = z.infer<typeof alertSchema>;

/** "blocked" means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface AlertNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  data: Alert;
}

export interface Notifications {
  /** Creates or renames Android's channel. Call it before requesting permission or a token. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Rejects while offline, and on a device or in a build that cannot receive pushes. */
  getPushToken(): Promise<string>;
  showNotification(notification: AlertNotification): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (alert: Alert) => void): () => void;
}
