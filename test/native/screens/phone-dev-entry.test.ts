import notifee, { EventType } from "@notifee/react-native";
import { screen } from "@testing-library/react-native";
import { addFullScenario } from "../../support/scenarios.ts";
import { app, backOffice, settle } from "../support/harness";

test("with the phone's dev entry, a tap on a notification opens its complaint", async () => {
  const { vendor, complaint } = await addFullScenario(backOffice);
  notifee.getInitialNotification.mockResolvedValue(null);
  await app.signIn(vendor, "/", () => require("@/dev/phone/index"));
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await settle(() => handleEvent({ type: EventType.PRESS, detail: { notification: complaint } }));

  expect(screen.getByText("No paper this morning.")).toBeOnTheScreen();
});
