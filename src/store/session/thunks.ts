import {
  vendorProfileSchema,
  type SubscriberComplaintPage,
  type VendorProfile,
} from "@dawnstand/contract";
import { noContentSchema, type ApiResult } from "@/src/api/http-client";
import { createClientFailure, type RequestFailure } from "@/src/api/request-failure";
import { synchronizeClock } from "../clock";
import { adoptFirstMarker, FIRST_MARKER_REQUEST } from "../live/first-marker";
import { loadOutbox } from "../outbox/entry-storage";
import { UnreadableItemError } from "../persistence/read-item";
import { storageFailed } from "../persistence/storage-status";
import { sendRequest } from "../requests/send-request";
import type { AppThunk } from "../types";
import { endSessionWithoutContact } from "./last-contact";
import {
  selectSessionStatus,
  selectToken,
  sessionEnded,
  sessionNotRestored,
  sessionStarted,
  vendorRefreshed,
} from "./slice";

const PROFILE_REQUEST = { url: "/me", schema: vendorProfileSchema };
const NOT_A_VENDOR: RequestFailure = { status: 403, code: "not_a_vendor", errors: {} };

function isUnregistered({ data, error }: ApiResult<VendorProfile>): boolean {
  return error ? error.status === 403 || error.status === 404 : !data.active;
}

/** Asks the server to delete the session. If that fails, the token expires unused. */
function revokeToken(token: string): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { httpClient }) =>
    httpClient({ url: "/auth/session", method: "DELETE", schema: noContentSchema }, token);
}

function startSession(
  token: string,
  vendor: VendorProfile,
  marker?: SubscriberComplaintPage,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor }) => {
    await persistor.loadVendorData(vendor.id);
    if (dispatch(endSessionWithoutContact())) return;
    await dispatch(loadOutbox(vendor.id));
    if (marker) dispatch(adoptFirstMarker(marker, vendor));
    dispatch(sessionStarted({ token, vendor }));
  };
}

/** Opens the stored session. The network is needed only when the stored profile is corrupt. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor, services, sessionStore }) => {
    try {
      await persistor.loadDeviceData();
      const { token, vendor } = await sessionStore.loadSession();
      if (token === null) {
        // Completes a deletion that was interrupted.
        dispatch(sessionEnded(null));
      } else if (vendor) {
        await dispatch(startSession(token, vendor));
        void dispatch(refreshVendor());
      } else {
        const failure = await dispatch(signIn(token));
        // `signIn` has recorded which value is unreadable.
        if (failure?.code === "storage_failed") return;
      }
    } catch (error) {
      if (error instanceof UnreadableItemError) {
        dispatch(sessionNotRestored({ unreadableKey: error.key }));
        return;
      }
      services.logger.logError("Failed to restore the stored session.", error);
      dispatch(storageFailed("read"));
    }
    if (selectSessionStatus(getState()) !== "signed_in") {
      dispatch(sessionNotRestored({ unreadableKey: null }));
    }
  };
}

/** Deletes the value under `key`, which has stopped the launch, and restores the rest. */
export function discardUnreadableItem(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.storage.removeItem(key);
    } catch (error) {
      services.logger.logError("Failed to delete an unreadable value.", error);
      dispatch(storageFailed("write"));
    }
    await dispatch(restoreSession());
  };
}

/** Resolves to null once signed in. After a transient failure, `token` can be tried again. */
export function signIn(token: string): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, _getState, { httpClient, services, sessionStore }) => {
    const requestedAtMs = Date.now();
    const [result, { data: marker }] = await Promise.all([
      httpClient(PROFILE_REQUEST, token),
      httpClient(FIRST_MARKER_REQUEST, token),
    ]);
    if (isUnregistered(result)) {
      void dispatch(revokeToken(token));
      dispatch(sessionEnded("not_a_vendor"));
      return NOT_A_VENDOR;
    }
    if (result.error) return result.error;

    dispatch(synchronizeClock(result.data.now, requestedAtMs));
    try {
      await sessionStore.saveSession(token, result.data);
      await dispatch(startSession(token, result.data, marker));
      return null;
    } catch (error) {
      const unreadableKey = error instanceof UnreadableItemError ? error.key : null;
      if (!unreadableKey) services.logger.logError("Failed to store the new session.", error);
      dispatch(sessionNotRestored({ unreadableKey }));
      return createClientFailure("storage_failed");
    }
  };
}

/** Reloads the vendor's profile and the server's time. */
export function refreshVendor(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (token === null) return;
    const requestedAtMs = Date.now();
    const result = await dispatch(sendRequest(PROFILE_REQUEST));
    if (token !== selectToken(getState())) return;

    if (isUnregistered(result)) {
      dispatch(sessionEnded("not_a_vendor"));
    } else if (result.data) {
      dispatch(synchronizeClock(result.data.now, requestedAtMs));
      dispatch(vendorRefreshed(result.data));
    }
  };
}

/** Ends the session at once, also offline. Unsent writes stay stored under the vendor's key. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const token = selectToken(getState());
    dispatch(sessionEnded(null));
    if (token !== null) void dispatch(revokeToken(token));
  };
}
