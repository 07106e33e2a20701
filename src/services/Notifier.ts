export interface Notifier {
  /** Posts a local notification. Does nothing without the `notifications` permission. */
  showNotification(notification: {
    title: string;
    body: string;
  }): Promise<void>;
}
