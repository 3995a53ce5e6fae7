import { configureStore } from "@reduxjs/toolkit";
import { act, renderHookAsync } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { ServicesContext } from "@/src/context/ServicesContext";
import { usePushGateway } from "@/src/hooks/use-push-gateway";
import { selectSettings, settingsChanged, settingsSlice } from "@/src/store/settings";
import { createInMemoryPushGateway } from "../doubles/in-memory-push-gateway";

const onMessage = jest.fn();

async function renderPushHook(pushGateway) {
  const store = configureStore({ reducer: { settings: settingsSlice.reducer } });
  const wrapper = ({ children }) => (
    <ServicesContext value={{ pushGateway }}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  await renderHookAsync(() => usePushGateway(onMessage), { wrapper });
  return store;
}

test("the app receives the gateway's messages", async () => {
  const gateway = createInMemoryPushGateway();
  await renderPushHook(gateway);

  gateway.emit({ complaintId: "complaint-1", opened: true });

  expect(onMessage).toHaveBeenCalledWith({ complaintId: "complaint-1", opened: true });
});

test("switching notifications off unregisters the gateway", async () => {
  const gateway = createInMemoryPushGateway();
  const store = await renderPushHook(gateway);
  expect(gateway.isRegistered()).toBe(true);

  act(() => void store.dispatch(settingsChanged({ pushEnabled: false })));

  expect(gateway.isRegistered()).toBe(false);
});

test("a denied permission switches notifications off", async () => {
  const store = await renderPushHook(createInMemoryPushGateway({ isPermissionGranted: false }));

  expect(selectSettings(store.getState()).pushEnabled).toBe(false);
});
