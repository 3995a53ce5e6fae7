import { dropRequest, dropResponse } from "../../support/fault-proxy.ts";
import { settle } from "./clock";
import { isConnected } from "./phone-state";
import { faults, HOLD, requests } from "./transport";

/** `handler` is a request handler of test/support/fault-proxy.ts. */
function interceptApi(path: string, handler) {
  faults.push({ path, handler });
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

  async enableAirplaneMode() {
    network.cutApi();
    await settle(() => isConnected.set(false));
  },

  /** netinfo reports only the end of airplane mode. Otherwise the app's next poll finds out. */
  async restore() {
    faults.length = 0;
    await settle(() => isConnected.set(true));
  },
};
