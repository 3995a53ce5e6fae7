import { registerRootComponent } from "expo";
import { Provider } from "react-redux";
import type { Services } from "@/src/context/services";
import { ServicesContext } from "@/src/context/ServicesContext";
import { createAppStore } from "@/src/store/create-app-store";
import type { AppStore } from "@/src/store/types";
import { watchDeviceState } from "@/src/store/watch-device-state";
import { AppRoutes } from "./AppRoutes";
import { retryReportsWhenActive, startErrorReporter } from "./error-reporting";

/** Starts the app with the services that an entry hands in, and returns its store. */
export function launchApp(entryServices: Services): AppStore {
  const { crashMonitor, logger } = entryServices;
  const reporter = crashMonitor && startErrorReporter(entryServices, crashMonitor);
  const services = { ...entryServices, logger: reporter ?? logger };
  const store = createAppStore(services);
  if (reporter) retryReportsWhenActive(reporter, store);
  watchDeviceState(store.dispatch, services.apiUrl);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <AppRoutes />
        </Provider>
      </ServicesContext>
    );
  });
  return store;
}
