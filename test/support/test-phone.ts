import { randomUUID } from "node:crypto";
import { expect, onTestFinished, vi } from "vitest";
import { dailyLogsApi } from "@/src/store/outbox/log-query";
import { routeStopsApi } from "@/src/store/outbox/route-query";
import { foregroundChanged, reachabilityChanged } from "@/src/store/connectivity";
import { createAppStore } from "@/src/store/create-app-store";
import { selectDailyLog } from "@/src/store/outbox/log-overlay";
import { selectRoute } from "@/src/store/outbox/route-overlay";
import { selectWaitingCount } from "@/src/store/outbox/slice";
import { selectSessionStatus, sessionEnded } from "@/src/store/session/slice";
import { signIn } from "@/src/store/session/thunks";
import type { AppStore, RootState } from "@/src/store/types";
import { createInMemoryLogger } from "../doubles/in-memory-logger.ts";
import { createInMemoryStorage } from "../doubles/in-memory-storage.ts";
import { getTestDate } from "./back-office.ts";
import {
  dropRequest,
  forwardRequest,
  startFaultProxy,
  type ProxiedRequest,
} from "./fault-proxy.ts";
import type { TestServer } from "./test-server.ts";

/** Wraps the methods of `service`, so that they neither run nor settle once `signal` aborts. */
function bindToLifetime(service: object, signal: AbortSignal) {
  return new Proxy(service, {
    get:
      (target, name) =>
      (...args) =>
        signal.aborted ? new Promise(() => {}) : target[name](...args),
  });
}

/** The app's real store, with storage in memory and a fault proxy in front of the real server. */
class TestPhone {
  store: AppStore;
  storage = createInMemoryStorage();
  logger = createInMemoryLogger();
  token: string | null = null;
  deleteSavedFiles = vi.fn(async () => {});
  /** Replace it to inject a network fault. */
  handleRequest = forwardRequest;
  requests: ProxiedRequest[] = [];
  /** Ends the app as the system does, with no chance to save anything. */
  kill = () => {};

  constructor(private readonly server: TestServer) {}

  async restart() {
    this.kill();
    const lifetime = new AbortController();
    const proxy = await startFaultProxy(this.server.url, (request) => {
      if (lifetime.signal.aborted) return undefined;
      this.requests.push(request);
      return this.handleRequest(request);
    });
    const tokenVault = {
      readToken: async () => this.token,
      saveToken: async (token) => void (this.token = token),
      deleteToken: async () => void (this.token = null),
    };
    const store = createAppStore({
      apiUrl: proxy.url,
      createUuid: randomUUID,
      logger: this.logger,
      storage: bindToLifetime(this.storage, lifetime.signal),
      tokenVault: bindToLifetime(tokenVault, lifetime.signal),
      files: bindToLifetime({ deleteSavedFiles: this.deleteSavedFiles }, lifetime.signal),
    });
    this.store = store;
    this.kill = () => {
      lifetime.abort();
      // These stop the timers of the old store, which can no longer reach storage.
      store.dispatch(sessionEnded(null));
      store.dispatch(foregroundChanged(false));
      proxy.stop();
    };
    await this.waitUntil((state) => selectSessionStatus(state) !== "restoring");
  }

  dispatch: AppStore["dispatch"] = (action) => this.store.dispatch(action);

  select = <Value>(selector: (state: RootState) => Value) => selector(this.store.getState());

  waitUntil(predicate: (state: RootState) => unknown) {
    return vi.waitUntil(() => this.select(predicate), { timeout: 40_000, interval: 2 });
  }

  /** Returns an API client with the phone's token. */
  async signIn(vendor) {
    const client = await this.server.signIn(vendor);
    expect(await this.dispatch(signIn(client.token))).toBeNull();
    return client;
  }

  flushStorage = () => this.dispatch((_dispatch, _getState, { persistor }) => persistor.flush());

  disconnect() {
    this.handleRequest = dropRequest;
    this.dispatch(reachabilityChanged(false));
  }

  reconnect() {
    this.handleRequest = forwardRequest;
    this.dispatch(reachabilityChanged(true));
  }

  waitUntilDrained = () => this.waitUntil((state) => selectWaitingCount(state) === 0);

  listWrites = () => this.requests.filter((request) => request.headers["idempotency-key"]);

  /** Fetches without subscribing, like a screen that was opened and closed. */
  fetchQuery = (endpoint, argument) =>
    this.dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true }));

  fetchLog = (pointOfSale, date = getTestDate()) =>
    this.fetchQuery(dailyLogsApi.endpoints.getDailyLog, { pos_id: pointOfSale.id, date });

  fetchRoute = (date = getTestDate()) => this.fetchQuery(routeStopsApi.endpoints.getRoute, date);

  getLog = (pointOfSale, date = getTestDate()) =>
    this.select((state) => selectDailyLog(state, { pos_id: pointOfSale.id, date }));

  getRoute = (date = getTestDate()) => this.select((state) => selectRoute(state, date));
}

/** Launches a signed-out phone, which is killed when the test ends. */
export async function launchPhone(server: TestServer) {
  const phone = new TestPhone(server);
  onTestFinished(() => phone.kill());
  await phone.restart();
  return phone;
}
