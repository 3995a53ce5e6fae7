import { productSchema } from "@dawnstand/contract";
import { expect } from "vitest";
import { waitForNextAttempt } from "@/src/store/outbox/drainer";
import { selectRefusedCount, selectWaitingCount } from "@/src/store/outbox/slice";
import { recordSale, saveDailyLog, setDelivered } from "@/src/store/outbox/writes";
import { refreshVendor } from "@/src/store/session/thunks";
import { getTestDate } from "../../support/back-office.ts";
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  handleWrites,
  respondWithError,
} from "../../support/fault-proxy.ts";
import { addRound } from "../../support/scenarios.ts";
import { launchPhone } from "../../support/test-phone.ts";
import { OutboxModel } from "./outbox-model.ts";

const FIGURE_NAMES = ["counter_sold", "subscription_delivered"];
const HANDLERS_BY_FAULT = {
  none: forwardRequest,
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  unavailable: respondWithError(503, "service_unavailable"),
};

/** A phone whose writes wait in the proxy, so that the test decides the order and the faults. */
async function launchGatedPhone(server, round, model, phoneIndex) {
  const phone = await launchPhone(server);
  let client = await phone.signIn(round.vendor);
  await Promise.all([phone.fetchRoute(), phone.fetchLog(round.kiosk), phone.fetchLog(round.stall)]);
  await phone.flushStorage();

  // No other phone writes to this product, so its figures on screen must be exact at all times.
  const ownProduct = await server.backOffice.addProduct(round.vendor, { edition: phoneIndex + 2 });
  const products = [ownProduct, round.courier].map((row) => productSchema.parse(row));
  const pointsOfSale = [round.kiosk, round.stall];
  const { stops } = phone.getRoute();
  const hasWaitingWrite = () => model.queues[phoneIndex].length > 0;

  let releaseWrite;
  phone.handleRequest = handleWrites(
    (request) => new Promise((resolve) => (releaseWrite = (handler) => resolve(handler(request)))),
  );

  async function attemptWrite(handler) {
    const attempt = phone.dispatch(waitForNextAttempt());
    const release = await phone.waitUntil(() => releaseWrite);
    releaseWrite = undefined;
    release(handler);
    await attempt;
  }

  async function queueWrite(thunk, write) {
    expect(await phone.dispatch(thunk)).toBe(true);
    model.queueWrite(phoneIndex, write);
  }

  const commands = {
    save({ posIndex, productIndex, ...write }) {
      const [posId, product] = [pointsOfSale[posIndex].id, products[productIndex]];
      const rows = [{ product, [FIGURE_NAMES[write.figureIndex]]: write.count }];
      const thunk = saveDailyLog({ posId, date: getTestDate(), rows });
      return queueWrite(thunk, { ...write, posId, productId: product.id });
    },
    sale({ posIndex, productIndex, ...write }) {
      const [posId, product] = [pointsOfSale[posIndex].id, products[productIndex]];
      const date = getTestDate(write.isLate ? -2 : 0);
      const thunk = recordSale({ posId, date, product, qty: write.count });
      return queueWrite(thunk, { ...write, posId, productId: product.id });
    },
    toggle({ posIndex, stopIndex, type, delivered }) {
      const request = { stop: stops[stopIndex], delivered, posId: pointsOfSale[posIndex].id };
      return queueWrite(setDelivered(request), { type, ...request });
    },
    async attempt({ fault }) {
      if (!hasWaitingWrite()) return;
      await attemptWrite(HANDLERS_BY_FAULT[fault]);
      if (fault === "none" || fault === "lostResponse") model.receiveRequest(phoneIndex);
      if (fault === "none") model.receiveResponse(phoneIndex);
    },
    async refresh() {
      // Not awaited: a log's read can wait for the next attempt, and overlaps the next commands.
      pointsOfSale.forEach((pointOfSale) => phone.fetchLog(pointOfSale));
      await phone.fetchRoute();
    },
    async restart() {
      releaseWrite = undefined;
      await phone.restart();
    },
    async expireSession() {
      const revokeToken = () => client.delete("/auth/session");
      if (hasWaitingWrite()) await attemptWrite((request) => revokeToken().then(request.forward));
      else await revokeToken().then(() => phone.dispatch(refreshVendor()));
      client = await phone.signIn(round.vendor);
    },
  };

  function expectScreenToMatchModel() {
    expect(phone.select(selectWaitingCount)).toBe(model.queues[phoneIndex].length);
    expect(phone.select(selectRefusedCount)).toBe(model.refusedCounts[phoneIndex]);
    for (const pointOfSale of pointsOfSale) {
      const { isLoaded, rows } = phone.getLog(pointOfSale);
      if (!isLoaded) continue;
      const figures = FIGURE_NAMES.map((name) => rows.get(ownProduct.id)?.[name] ?? 0);
      expect(figures).toEqual(model.predictFigures(phoneIndex, pointOfSale.id, ownProduct.id));
    }
  }

  return { commands, hasWaitingWrite, expectScreenToMatchModel, kill: () => phone.kill() };
}

async function expectDatabaseToMatchModel({ backOffice }, vendor, model) {
  const [stored] = await backOffice.query(
    `SELECT
       (SELECT coalesce(json_object_agg(pos_id || '/' || product_id,
          ARRAY[counter_sold, subscription_delivered]), '{}')
        FROM daily_logs WHERE vendor_id = $1 AND counter_sold + subscription_delivered > 0) AS figures,
       (SELECT coalesce(json_object_agg(id, counted_pos_id), '{}')
        FROM route_stops WHERE vendor_id = $1 AND delivered) AS deliveries`,
    [vendor.id],
  );
  expect(stored).toEqual({ figures: model.listNonZeroFigures(), deliveries: model.deliveries });
}

/** Runs `commands` on two phones of one vendor, then drains both. Checks after every step. */
export async function runSimulation(server, commands) {
  const round = await addRound(server.backOffice);
  const model = new OutboxModel();
  const phones = [
    await launchGatedPhone(server, round, model, 0),
    await launchGatedPhone(server, round, model, 1),
  ];

  async function runCommand(phone, command) {
    await phone.commands[command.type](command);
    await expectDatabaseToMatchModel(server, round.vendor, model);
    phone.expectScreenToMatchModel();
  }

  for (const command of commands) await runCommand(phones[command.phoneIndex], command);
  for (const phone of phones) {
    while (phone.hasWaitingWrite()) await runCommand(phone, { type: "attempt", fault: "none" });
    phone.kill();
  }
}
