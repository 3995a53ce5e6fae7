import { expect, test } from "vitest";
import { i18n } from "@/src/i18n";
import { selectRouteEdits } from "@/src/store/route/route-edits";
import { describeRouteEdits } from "@/src/utils/route/route-edits";
import { getTestDate } from "../../support/back-office.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { republishRoute } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const deleteStop = ({ id }) => backOffice.query("DELETE FROM route_stops WHERE id = $1", [id]);

async function readEdits(phone) {
  await phone.fetchRoute();
  const edits = phone.select((state) => selectRouteEdits(state, getTestDate()));
  return describeRouteEdits(i18n.t, edits, phone.getRoute().products);
}

test.each([
  [[], ({ vendor }) => republishRoute(backOffice, vendor)],
  [["No delivery at 3 Harbour Lane"], ({ secondStop }) => deleteStop(secondStop)],
  [
    ["3 Harbour Lane now takes Sports Daily"],
    ({ secondStop, sports }) =>
      backOffice.update("route_stops", secondStop.id, { product_ids: [sports.id] }),
  ],
  [
    ["L. Núñez is now at 1 Quay", "Note for 1 Quay: Dog"],
    ({ neighbour }) =>
      backOffice.update("subscribers", neighbour.id, { address: "1 Quay", note: "Dog" }),
  ],
  [
    ["The stops are in a new order"],
    ({ firstStop }) => backOffice.update("route_stops", firstStop.id, { seq: 9 }),
  ],
])("a back-office edit is described as %j", async (expectedSentences, editRoute) => {
  const round = await setUpPhoneOnRound(server);

  await editRoute(round);

  expect(await readEdits(round.phone)).toEqual(expectedSentences);
});

test("a stop that is deleted and later published again leaves no edit", async () => {
  const { phone, neighbour, courier, secondStop } = await setUpPhoneOnRound(server);
  await deleteStop(secondStop);
  await readEdits(phone);

  await backOffice.addRouteStop(neighbour, [courier, courier], { seq: 2 });

  expect(await readEdits(phone)).toEqual([]);
});

test.each([
  ["is on the route", async () => {}],
  ["was removed", ({ secondStop }) => deleteStop(secondStop)],
])("an erased subscriber whose stop %s leaves no trace in the edits", async (_title, editRoute) => {
  const round = await setUpPhoneOnRound(server);
  const { phone, neighbour } = round;
  await editRoute(round);
  await readEdits(phone);

  await backOffice.query("SELECT erase_subscriber($1)", [neighbour.id]);

  expect(await readEdits(phone)).toEqual([]);
  expect(JSON.stringify(phone.store.getState().routeEdits)).not.toMatch(/Núñez|Harbour/);
});

test("an edit that was not acknowledged survives a restart", async () => {
  const { phone, secondStop } = await setUpPhoneOnRound(server);
  await deleteStop(secondStop);
  await readEdits(phone);
  await phone.flushStorage();

  await phone.restart();

  expect(await readEdits(phone)).toEqual(["No delivery at 3 Harbour Lane"]);
});
