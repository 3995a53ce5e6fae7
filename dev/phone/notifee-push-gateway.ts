import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { Platform } from "react-native";
import type { PushGateway, PushMessage } from "@/src/context/push-gateway";
import { i18n } from "@/src/i18n";

const CHANNEL_ID = "subscriber-complaints";

/** A local PushGateway: it has no provider, and displays what `displayComplaint` is given. */
export interface NotifeePushGateway extends PushGateway {
  displayComplaint(complaintId: string, text: string): Promise<void>;
}

/** Call it once, at launch: notifee requires its background handler to be set that early. */
export function createNotifeePushGateway(): NotifeePushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;

  function emitMessage(notification: Notification | undefined, opened: boolean) {
    const complaintId = notification?.id;
    if (complaintId) listeners.forEach((listener) => listener({ complaintId, opened }));
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.DELIVERED) emitMessage(detail.notification, false);
    if (type === EventType.PRESS) emitMessage(detail.notification, true);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    async register() {
      const { authorizationStatus } = await notifee.requestPermission();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;

      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t("common.tabs.subscribers"),
        importance: AndroidImportance.HIGH,
        sound: "default",
      });
      isRegistered = true;
      // The event of a tap that launched the app precedes every listener, so it is read here.
      emitMessage((await notifee.getInitialNotification())?.notification, true);
      return true;
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async unregister() {
      isRegistered = false;
      await notifee.cancelDisplayedNotifications();
    },

    async displayComplaint(complaintId, text) {
      if (!isRegistered) return;
      await notifee.displayNotification({
        // A complaint that is reopened replaces its earlier notification.
        id: complaintId,
        // Android renders the body as HTML.
        body: Platform.OS === "android" ? escapeHtml(text) : text,
        // Without `pressAction`, a tap on Android does not open the app.
        android: { channelId: CHANNEL_ID, pressAction: { id: "default" } },
        ios: { sound: "default" },
      });
    },
  };
}

function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}
