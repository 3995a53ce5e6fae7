import { dropRequest, dropResponse } from "../../support/fault-proxy.ts";
import { runPoll, settle } from "./clock";
import { connection } from "./phone-state";
import { faults, HOLD, requests } from "./transport";

/** `handler` is a request handler of test/support/fault-proxy.ts. */
function interceptApi(path: string, handler) {
  faults.push({ path, handler });
}

function reportOutage({ isConnected }) {
  interceptApi("/", dropRequest);
  return settle(() => connection.set({ isConnected, isInternetReachable: false }));
}

/** A fault covers the API paths that start with `path`, and lasts until `restore`. */
export const network = {
  requests,
  interceptApi,

  /** The phone reports a connection, but each request fails at once. */
  cutApi: (path = "/") => interceptApi(path, dropRequest),

  /** The server handles each request, but its response is lost. */
  dropResponses: (path = "/") => interceptApi(path, dropResponse),

  /** Each request waits until it times out, or until `restore` lets it reach the server. */
  holdRequests: (path = "/") => interceptApi(path, HOLD),

  enableAirplaneMode: () => reportOutage({ isConnected: false }),

  /** The phone stays on its network, but netinfo finds that the server is out of reach. */
  loseInternetAccess: () => reportOutage({ isConnected: true }),

  /** Ends every fault, and runs the app until it has noticed. */
  async restore() {
    const hasFailedRequests = faults.splice(0).some(({ handler }) => handler !== HOLD);
    const isUnreported = hasFailedRequests && connection.get().isInternetReachable;
    await settle(connection.reset);
    // netinfo reports nothing if it saw no outage, so the app finds out with its next poll.
    if (isUnreported) await runPoll();
  },
};
