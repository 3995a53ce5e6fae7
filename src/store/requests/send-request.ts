import type { ApiResult, TypedRequest } from "@/src/api/http-client";
import { isSessionFailure } from "@/src/api/request-failure";
import { reachabilityChanged, selectIsOnline } from "../connectivity";
import { recordContact } from "../session/last-contact";
import { selectToken, sessionEnded } from "../session/slice";
import type { AppThunk } from "../types";

/** Sends `request` as the signed-in vendor, and updates reachability and session from the result. */
export function sendRequest<Data>(request: TypedRequest<Data>): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    const wasOnline = selectIsOnline(getState());
    const result = await httpClient(request, token);
    // An invalid response can be a captive portal's or the API's, so it shows neither state.
    if (request.signal?.aborted || result.error?.code === "invalid_response") return result;

    // Compared with the state at the start: a slow request must not undo a newer report.
    const isReachable = result.error?.code !== "no_connection";
    if (isReachable !== wasOnline) dispatch(reachabilityChanged(isReachable));

    const isSameSession = token !== null && token === selectToken(getState());
    if (!result.error && isSameSession) dispatch(recordContact());
    if (result.error && isSessionFailure(result.error) && isSameSession) {
      dispatch(sessionEnded(result.error.status === 401 ? "session_expired" : "not_a_vendor"));
    }
    return result;
  };
}
