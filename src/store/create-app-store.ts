import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { api } from "@/src/api/base-api";
import { createHttpClient } from "@/src/api/http-client";
import { createNamedQueues, createSerialQueue } from "@/src/utils/create-serial-queue";
import { recordUpdateRequirement } from "./app-update";
import { startListeners } from "./listeners";
import { Persistor } from "./persistence/persistor";
import { createQueryRetention } from "./persistence/query-retention";
import { StorageQueue } from "./persistence/storage-queue";
import { storageFailed } from "./persistence/storage-status";
import { sendRequest } from "./requests/send-request";
import { rootReducer } from "./root-reducer";
import { SessionStore } from "./session/session-store";
import { restoreSession } from "./session/thunks";
import type {
  AppDispatch,
  RootState,
  StoreAccess,
  StoreServices,
  ThunkDependencies,
} from "./types";

/** Creates the store and starts restoring the stored session. Imports nothing of React Native. */
export function createAppStore(services: StoreServices) {
  const getStore = (): StoreAccess => store;
  const storageQueue = new StorageQueue((error) => {
    services.logger.logError("Failed to write to storage.", error);
    getStore().dispatch(storageFailed("write"));
  });
  const persistor = new Persistor(services, storageQueue, getStore);
  const dependencies: ThunkDependencies = {
    services,
    httpClient: createHttpClient(services, (isRequired) =>
      getStore().dispatch(recordUpdateRequirement(isRequired)),
    ),
    sendSessionRequest: (request) => getStore().dispatch(sendRequest(request)),
    persistor,
    sessionStore: new SessionStore(services, storageQueue, persistor),
    outboxQueue: createSerialQueue(),
    getWriteQueue: createNamedQueues(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({
    extra: dependencies,
    onError: (error) => services.logger.logError("A store listener threw an exception.", error),
  });

  const store = configureStore({
    reducer: rootReducer,
    // The state holds the session token.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(createQueryRetention(persistor), api.middleware),
  });

  startListeners(listeners.startListening, store.dispatch);
  store.subscribe(() => persistor.scheduleSave());
  void store.dispatch(restoreSession());
  return store;
}
