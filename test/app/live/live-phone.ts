import { vi } from "vitest";
import { api } from "@/src/api/base-api";
import { createLiveSync } from "@/src/store/live/live-sync";
import { forwardRequest, respondWithError } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";

export const advanceClock = (durationMs) => vi.setSystemTime(Date.now() + durationMs);

export const failReadsOf = (path) => (request) =>
  (request.path.startsWith(path) ? respondWithError(500, "internal_error") : forwardRequest)(
    request,
  );

/** Subscribes as a screen does, and returns the number of requests that this sent. */
export async function mountQuery(phone, endpoint, argument) {
  const requestCount = phone.requests.length;
  await phone.dispatch(endpoint.initiate(argument));
  await Promise.all(phone.dispatch(api.util.getRunningQueriesThunk()));
  return phone.requests.length - requestCount;
}

/** Returns a phone on a round that has polled once and fetched what it keeps offline. */
export async function setUpLivePhone(server) {
  const round = await setUpPhoneOnRound(server);
  const { phone, kiosk, courier, sports } = round;
  const lines = [courier, sports].map(({ id }) => ({ product_id: id, qty: 20 }));
  await server.backOffice.addOrder(kiosk, lines);
  let runStep;

  /** Returns the paths of the reads that the poll caused. */
  async function poll() {
    const startIndex = phone.requests.length;
    const { sweep } = await runStep();
    await sweep;
    return phone.requests
      .slice(startIndex)
      .filter(({ method, path }) => method === "GET" && !/figures_since|^\/me$/.test(path))
      .map(({ path }) => path.split("?")[0]);
  }

  /** Runs the first poll after a launch or a return to the foreground. */
  function resume() {
    runStep = createLiveSync(phone.dispatch);
    return poll();
  }

  await resume();
  await phone.flushStorage();
  const addStop = () => server.backOffice.addRouteStop(round.subscriber, [sports], { seq: 3 });
  return { ...round, addStop, poll, resume };
}
