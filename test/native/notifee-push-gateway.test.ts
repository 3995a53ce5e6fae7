import notifee, { AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { createNotifeePushGateway } from "@/dev/phone/notifee-push-gateway";

const listener = jest.fn();
const notification = { id: "complaint-1" };
let gateway;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  gateway = createNotifeePushGateway();
  gateway.onMessage(listener);
});

test("displays a complaint as plain text on its channel", async () => {
  await gateway.register();

  await gateway.displayComplaint("complaint-1", "<b>Smith & Co");

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: "complaint-1",
    body: Platform.select({ ios: "<b>Smith & Co", android: "&lt;b>Smith &amp; Co" }),
    android: { channelId: channel.id, pressAction: { id: "default" } },
  });
});

test("displays nothing when the permission is denied", async () => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await gateway.register()).toBe(false);
  await gateway.displayComplaint("complaint-1", "New complaint");

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test("unregistering removes the notifications and stops new ones", async () => {
  await gateway.register();

  await gateway.unregister();
  await gateway.displayComplaint("complaint-1", "New complaint");

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each(["onForegroundEvent", "onBackgroundEvent"])("reports a tap from %s", async (source) => {
  const [handleEvent] = notifee[source].mock.lastCall;

  await handleEvent({ type: EventType.PRESS, detail: { notification } });

  expect(listener.mock.calls).toEqual([[{ complaintId: "complaint-1", opened: true }]]);
});

test("reports the tap that launched the app", async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });

  await gateway.register();

  expect(listener.mock.calls).toEqual([[{ complaintId: "complaint-1", opened: true }]]);
});
