// Stands in for the phone's HTTP stack. A request waits in a queue until `deliverRequests` runs,
// so the server sees the requests in order, and a timeout follows the fake clock.
import { randomInt } from "node:crypto";
import axios, { AxiosError, CanceledError } from "axios";
import { forwardRequest } from "../../support/fault-proxy.ts";
import { sendHttpRequest } from "../../support/send-http-request.ts";
import { backend } from "./backend";

export const API_URL = "https://api.dawnstand.example";
/** In place of a fault's handler, keeps the request in the queue. */
export const HOLD = Symbol("hold");

/** `{ path, handler }`. The last one whose `path` starts the request's path applies. */
export const faults = [];
/** `{ method, path, headers, body }` of each request that the app has made in this test. */
export const requests = [];

const pendingCalls = new Set();
let clientAddress;

function sendToServer({ method, path, headers, body }) {
  return sendHttpRequest(backend.url + path, {
    method,
    headers: { ...headers, "x-forwarded-for": clientAddress },
    body: JSON.stringify(body),
  });
}

function enqueueRequest(request, config) {
  const call = { request };
  let timer;
  requests.push(request);
  pendingCalls.add(call);
  return new Promise((resolve, reject) => {
    call.resolve = resolve;
    timer = setTimeout(() => reject(new AxiosError("Timeout", "ECONNABORTED")), config.timeout);
    config.signal?.addEventListener("abort", () => reject(new CanceledError()));
  }).finally(() => {
    clearTimeout(timer);
    pendingCalls.delete(call);
  });
}

axios.defaults.adapter = async (config) => {
  const request = {
    method: config.method.toUpperCase(),
    path: axios.getUri(config).slice(API_URL.length),
    headers: Object.fromEntries(new Headers(config.headers.toJSON())),
    body: config.data && JSON.parse(config.data),
  };
  const reply = await enqueueRequest(request, config);
  if (!reply) throw new AxiosError("Network Error", "ERR_NETWORK");

  const bytes = Buffer.from(reply.body);
  const data = config.responseType === "arraybuffer" ? new Uint8Array(bytes).buffer : String(bytes);
  const response = { status: reply.status, headers: reply.headers, data, config };
  if (config.validateStatus(reply.status)) return response;
  throw new AxiosError(`Status ${reply.status}`, "ERR_BAD_RESPONSE", config, null, response);
};

/** Answers the queued requests that are not held. Returns how many there were. */
export async function deliverRequests() {
  let deliveredCount = 0;
  for (const call of [...pendingCalls]) {
    const { request } = call;
    const fault = faults.findLast(({ path }) => request.path.startsWith(path));
    const handler = fault?.handler ?? forwardRequest;
    if (handler === HOLD) continue;
    pendingCalls.delete(call);
    call.resolve(await handler({ ...request, forward: () => sendToServer(request) }));
    deliveredCount += 1;
  }
  return deliveredCount;
}

/** The queued requests neither reach the server nor settle, as after a kill. */
export function discardRequests() {
  pendingCalls.clear();
}

beforeEach(() => {
  faults.length = 0;
  requests.length = 0;
  // The server limits sign-in codes for each client address.
  clientAddress = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
});
