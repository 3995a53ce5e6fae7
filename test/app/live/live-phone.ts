import { createLiveSync } from "@/src/store/live/live-sync";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";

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
  return { ...round, poll, resume };
}
