import fc from "fast-check";
import { expect } from "vitest";
import { pollChanges } from "@/src/store/live/poll-changes";
import { selectRefusedCount, selectWaitingCount } from "@/src/store/outbox/slice";
import { refreshVendor } from "@/src/store/session/thunks";
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  respondWithError,
} from "../../../../support/fault-proxy.ts";
import { defineCommand } from "../define-command.ts";

async function deliverWrite(phone) {
  if (!phone.hasWaitingWrite()) return;
  await phone.attemptWrite(forwardRequest);
  phone.world.model.receiveRequest(phone.index);
  phone.world.model.receiveResponse(phone.index);
}

async function loseResponse(phone) {
  if (!phone.hasWaitingWrite()) return;
  await phone.attemptWrite(dropResponse);
  phone.world.model.receiveRequest(phone.index);
}

async function failRequest(phone, { isDropped }) {
  if (!phone.hasWaitingWrite()) return;
  await phone.attemptWrite(isDropped ? dropRequest : respondWithError(503, "service_unavailable"));
}

async function refreshScreens({ app, world }) {
  // Not awaited: a log's read can wait for the next attempt, and overlaps the next commands.
  world.pointsOfSale.forEach((pointOfSale) => app.fetchLog(pointOfSale));
  await app.fetchRoute();
}

async function expireSession(phone) {
  const revokeToken = () => phone.client.delete("/auth/session");
  if (phone.hasWaitingWrite()) {
    await phone.attemptWrite((request) => revokeToken().then(request.forward));
  } else {
    await revokeToken();
    await phone.app.dispatch(refreshVendor());
  }
  phone.client = await phone.app.signIn(phone.world.round.vendor);
}

export const networkSubject = {
  commands: [
    defineCommand("deliverWrite", 18, { phoneIndex: fc.constantFrom(0, 0, 1) }, deliverWrite),
    defineCommand("loseResponse", 5, {}, loseResponse),
    defineCommand("failRequest", 2, { isDropped: fc.boolean() }, failRequest),
    defineCommand("refreshScreens", 4, {}, refreshScreens),
    defineCommand("pollServer", 6, {}, ({ app }) => app.dispatch(pollChanges())),
    defineCommand("restartApp", 2, {}, (phone) => phone.restart()),
    defineCommand("expireSession", 1, {}, expireSession),
  ],
  expectScreen({ app, index, world: { model } }) {
    expect(app.select(selectWaitingCount)).toBe(model.queues[index].length);
    expect(app.select(selectRefusedCount)).toBe(model.refusedCounts[index]);
  },
};
