import { act, render } from "@testing-library/react-native";
import { router } from "expo-router";
import { Provider } from "react-redux";
import { ComplaintMonitor } from "@/src/components/complaints/ComplaintMonitor";
import { LiveSync } from "@/src/components/live/LiveSync";
import { ToastProvider } from "@/src/components/ui/ToastProvider";
import { ServicesContext } from "@/src/context/ServicesContext";
import { files } from "@/src/device/files";
import { tokenVault } from "@/src/device/token-vault";
import "@/src/i18n";
import { foregroundChanged } from "@/src/store/connectivity";
import { createAppStore } from "@/src/store/create-app-store";
import { selectSettings, settingsChanged } from "@/src/store/settings";
import { createInMemoryPushGateway } from "../doubles/in-memory-push-gateway";
import { createInMemoryStorage } from "../doubles/in-memory-storage";

const mockHttpClient = jest.fn(async () => ({
  data: { items: [], next: null, since: "1", figures: { version: 0 } },
}));
jest.mock("@/src/api/http-client", () => ({ createHttpClient: () => mockHttpClient }));
jest.mock("expo-router", () => ({
  router: { navigate: jest.fn() },
  useNavigation: jest.fn(),
  usePathname: () => "/",
}));
// The app records the minute of each answered poll, so the clock starts on a full one.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-09T05:00:00Z") }));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countPolls = () => mockHttpClient.mock.calls.filter(([{ params }]) => params?.since).length;

async function renderMonitor(pushGateway?) {
  const services = { files, tokenVault, storage: createInMemoryStorage(), pushGateway };
  const store = createAppStore(services);
  await advanceTime(0);
  const { unmount } = render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <ToastProvider>
          <ComplaintMonitor />
          <LiveSync />
        </ToastProvider>
      </Provider>
    </ServicesContext>,
  );
  await advanceTime(0);
  const dispatchAction = (action) => act(async () => store.dispatch(action));
  return { store, dispatchAction, unmount };
}

describe("polling", () => {
  test("runs every 3 s, also without a PushGateway", async () => {
    await renderMonitor();

    await advanceTime(9000);

    expect(countPolls()).toBe(3);
  });

  test("notifies no store subscriber while nothing changes", async () => {
    const { store } = await renderMonitor();
    await advanceTime(3000);
    const listener = jest.fn();
    store.subscribe(listener);

    await advanceTime(9000);

    expect(listener).not.toHaveBeenCalled();
  });

  test("stops in the background and resumes at once in the foreground", async () => {
    const { dispatchAction } = await renderMonitor();

    await dispatchAction(foregroundChanged(false));
    await advanceTime(60_000);
    expect(countPolls()).toBe(0);

    await dispatchAction(foregroundChanged(true));
    expect(countPolls()).toBe(1);
  });
});

describe("the PushGateway", () => {
  test("is registered while the monitor is mounted", async () => {
    const gateway = createInMemoryPushGateway();

    const { unmount } = await renderMonitor(gateway);
    expect(gateway.isRegistered()).toBe(true);

    unmount();
    expect(gateway.isRegistered()).toBe(false);
  });

  test("follows the notification setting", async () => {
    const gateway = createInMemoryPushGateway();
    const { dispatchAction } = await renderMonitor(gateway);

    await dispatchAction(settingsChanged({ pushEnabled: false }));
    expect(gateway.isRegistered()).toBe(false);

    await dispatchAction(settingsChanged({ pushEnabled: true }));
    expect(gateway.isRegistered()).toBe(true);
  });

  test("switches the setting off when the permission is denied", async () => {
    const { store } = await renderMonitor(
      createInMemoryPushGateway({ isPermissionGranted: false }),
    );

    expect(selectSettings(store.getState()).pushEnabled).toBe(false);
  });

  test("opens a complaint only for a tapped message", async () => {
    const gateway = createInMemoryPushGateway();
    await renderMonitor(gateway);

    gateway.emit({ complaintId: "delivered", opened: false });
    gateway.emit({ complaintId: "tapped", opened: true });

    expect(router.navigate.mock.calls).toEqual([["/complaint/tapped"]]);
  });
});
