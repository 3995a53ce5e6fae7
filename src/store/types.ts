import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { ApiDependencies } from "@/src/api/base-api";
import type { HttpClient } from "@/src/api/http-client";
import type { FileSharer, Services } from "@/src/context/services";
import type { SerialQueue } from "@/src/utils/create-serial-queue";
import type { createAppStore } from "./create-app-store";
import type { Persistor } from "./persistence/persistor";
import type { rootReducer } from "./root-reducer";
import type { SessionStore } from "./session/session-store";

export interface StoreServices extends Pick<
  Services,
  "apiUrl" | "appVersion" | "createUuid" | "logger" | "tokenVault" | "storage"
> {
  files: Pick<FileSharer, "deleteSavedFiles">;
}

/** The third argument of every thunk. */
export interface ThunkDependencies extends ApiDependencies {
  services: StoreServices;
  httpClient: HttpClient;
  persistor: Persistor;
  sessionStore: SessionStore;
  outboxQueue: SerialQueue;
  getWriteQueue: (kindName: string) => SerialQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
export type AppStore = ReturnType<typeof createAppStore>;

export interface StoreAccess {
  dispatch: AppDispatch;
  getState: () => RootState;
}
