import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { selectQuestions } from "@/src/store/outbox/questions";
import { reservationsApi } from "@/src/store/outbox/reservation-query";
import { selectEntries } from "@/src/store/outbox/slice";
import { countDraft, countShelf } from "@/src/store/record-day/count-drafts";
import { selectHolds } from "@/src/store/reservations/holds";
import {
  createReservation,
  endHold,
  undoHoldTap,
} from "@/src/store/reservations/reservation-writes";
import { getTestDate } from "../../support/back-office.ts";
import { addStockedStand } from "../../support/scenarios.ts";
import { launchPhone } from "../../support/test-phone.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const fetchReservations = (phone) => phone.fetchQuery(reservationsApi.endpoints.getReservations);

/** Of 8 magazines, 2 are reserved. */
async function setUpReservation() {
  const stand = await addStockedStand(backOffice);
  await backOffice.addReservation(stand.pos, stand.magazine, { qty: 2 });
  const phone = await launchPhone(server);
  await phone.signIn(stand.vendor);
  const [reservation] = (await fetchReservations(phone)).data.items;
  const { product } = reservation;
  const createTap = (tapKind) => ({
    tapId: randomUUID(),
    tapKind,
    date: getTestDate(),
    reservation,
    product,
  });
  return { stand, phone, posId: stand.pos.id, product, createTap };
}

const DETAILS = { customer: "Ana", phone: null, qty: 3, every_edition: false };

test.each([
  ["a collection", 3, ({ createTap }) => endHold(createTap("collection"))],
  ["a release", 1, ({ createTap }) => endHold(createTap("release"))],
  [
    "a new reservation",
    1,
    ({ posId, product }) => createReservation({ id: randomUUID(), posId, product }, DETAILS),
  ],
])(
  "%s between a count of one sale and its save raises no question",
  async (_name, expected, createWrite) => {
    const context = await setUpReservation();
    const { stand, phone, posId, product } = context;
    const logKey = { pos_id: posId, date: getTestDate() };
    phone.dispatch(countShelf(logKey, { product, expectedToSell: 6, countedCopies: 5 }));
    await phone.fetchLog(stand.pos);

    await phone.dispatch(createWrite(context));
    expect(await phone.dispatch(countDraft.saveEdits(logKey))).toBe(true);
    await phone.waitUntilDrained();

    expect(phone.select(selectQuestions)).toEqual([]);
    expect(await stand.readLogRows()).toMatchObject([{ counter_sold: expected }]);
  },
);

test("a double tap on Collected queues one write", async () => {
  const { phone, createTap } = await setUpReservation();

  await Promise.all([1, 2].map(() => phone.dispatch(endHold(createTap("collection")))));

  expect(phone.select(selectEntries)).toHaveLength(1);
});

test.each(["collection", "release"])(
  "a sent %s is undone offline, across a restart",
  async (tapKind) => {
    const { stand, phone, createTap } = await setUpReservation();
    const tap = createTap(tapKind);
    await phone.dispatch(endHold(tap));
    await phone.waitUntilDrained();
    await Promise.all([fetchReservations(phone), phone.fetchLog(stand.pos)]);
    await phone.flushStorage();
    phone.disconnect();

    await phone.dispatch(undoHoldTap(tap));
    await phone.restart();

    expect(phone.select((state) => selectHolds(state, getTestDate()))).toMatchObject([
      { reservation: { customer: "Mrs Alonso" }, product: { id: stand.magazine.id } },
    ]);
    expect(phone.getLog(stand.pos).salesTotal).toBe("0.00");
  },
);

test("the oldest reservation gets the copies when there are too few", async () => {
  const { stand, phone } = await setUpReservation();
  await backOffice.addReservation(stand.pos, stand.magazine, { customer: "Ana", qty: 7 });

  await fetchReservations(phone);

  expect(phone.select((state) => selectHolds(state, getTestDate()))).toMatchObject([
    { reservation: { customer: "Mrs Alonso" }, status: "ready" },
    { reservation: { customer: "Ana" }, status: "uncovered", missingCount: 1 },
  ]);
});
