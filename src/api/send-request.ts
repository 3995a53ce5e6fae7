import { reachabilityChanged, selectIsOnline } from "@/src/store/connectivity";
import { selectToken, sessionEnded } from "@/src/store/session";
import type { AppThunk } from "@/src/store/types";
import type { ApiRequest, ApiResult } from "./http-client";
import { isSessionFailure } from "./request-failure";

/** Sends `request` as the signed-in vendor, and updates reachability and session from the result. */
export function sendRequest<Data>(request: ApiRequest): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    const wasOnline = selectIsOnline(getState());
    const result = await httpClient<Data>(request, token);
    if (request.signal?.aborted) return result;

    // Compared with the state at the start: a slow request must not undo a newer report.
    const isReachable = result.error?.code !== "no_connection";
    if (isReachable !== wasOnline) dispatch(reachabilityChanged(isReachable));

    const isSameSession = token !== null && token === selectToken(getState());
    if (result.error && isSessionFailure(result.error) && isSameSession) {
      dispatch(sessionEnded(result.error.status === 401 ? "session_expired" : "not_a_vendor"));
    }
    return result;
  };
}
