import fc from "fast-check";
import { expect } from "vitest";
import { recordSale } from "@/src/store/outbox/writes";
import { logDraft, tapLogFigure } from "@/src/store/record-day/log-drafts";
import { getTestDate } from "../../../../support/back-office.ts";
import { defineCommand } from "../define-command.ts";
import { addCopies, addSale, FIGURE_NAMES, getFigures } from "../log-model.ts";
import { getRow, getShownFigures, rowFields, takeUniqueTimeMs } from "../log-rows.ts";

async function sellCopies(phone, { qty, isDayLocked, ...rowValues }) {
  const { posId, product, productId } = getRow(phone, rowValues);
  const date = getTestDate(isDayLocked ? -2 : 0);
  const tappedAtMs = await takeUniqueTimeMs();
  await phone.queueWrite(recordSale({ posId, date, product, qty }), {
    apply: (state) => addSale(state, { posId, productId, qty, tappedAtMs }),
    isRefused: isDayLocked,
  });
}

async function tapAndSave(phone, { field, qty, ...rowValues }) {
  const { posId, product, productId, logKey } = getRow(phone, rowValues);
  const tappedAtMs = await takeUniqueTimeMs();
  if (getShownFigures(phone, { posId, productId })[field] + qty < 0) return;
  phone.app.dispatch(tapLogFigure(logKey, product, field, qty));
  await phone.queueWrite(logDraft.saveEdits(logKey), {
    apply: (state) =>
      field === "counter_sold"
        ? addSale(state, { posId, productId, qty, tappedAtMs })
        : addCopies(state, posId, productId, field, qty),
  });
}

/** Compares two readings of the database, so it holds whatever the model's rules say. */
function expectOnlyChosenDecreases(previousFigures, storedFigures, choices) {
  for (const [key, figures] of Object.entries(previousFigures)) {
    for (const field of FIGURE_NAMES) {
      if ((storedFigures[key]?.[field] ?? 0) >= figures[field]) continue;
      const isChosen = choices.some(
        ({ seen = figures[field], ...choice }) =>
          choice.key === key && choice.field === field && seen === figures[field],
      );
      expect(isChosen, `${field} of ${key} fell without a vendor's choice`).toBe(true);
    }
  }
}

const saleFields = {
  ...rowFields,
  qty: fc.constantFrom(1, 2, 5, -1, -3),
  isDayLocked: fc.nat(7).map((value) => value === 7),
};
const tapFields = {
  ...rowFields,
  field: fc.constantFrom(...FIGURE_NAMES),
  qty: fc.constantFrom(1, 1, -1),
};

export const figuresSubject = {
  commands: [
    defineCommand("sellCopies", 6, saleFields, sellCopies),
    defineCommand("tapAndSave", 2, tapFields, tapAndSave),
  ],
  async setUp(world) {
    const { backOffice, round, model } = world;
    // Only one phone writes to each of these, so its figures on screen must be exact at all times.
    world.ownProducts = [
      await backOffice.addProduct(round.vendor, { edition: 2 }),
      await backOffice.addProduct(round.vendor, { edition: 3 }),
    ];
    world.magazine = await backOffice.addProduct(round.vendor, { title: "Garden Life" });
    world.previousFigures = {};
    Object.assign(model.state, { figures: {}, shelves: {}, choices: [] });
  },
  async expectDatabase(world) {
    const { backOffice, round, model } = world;
    const rows = await backOffice.query(
      `SELECT pos_id || '/' || product_id AS key, counter_sold, subscription_delivered
       FROM daily_logs WHERE vendor_id = $1 AND counter_sold + subscription_delivered > 0`,
      [round.vendor.id],
    );
    const storedFigures = Object.fromEntries(rows.map(({ key, ...figures }) => [key, figures]));
    expectOnlyChosenDecreases(world.previousFigures, storedFigures, model.state.choices.splice(0));
    world.previousFigures = storedFigures;

    const expectedEntries = Object.entries(model.state.figures).filter(([, figures]) =>
      Object.values(figures).some(Boolean),
    );
    expect(storedFigures).toEqual(Object.fromEntries(expectedEntries));
  },
  expectScreen(phone) {
    const { app, index, world } = phone;
    const predictedState = world.model.predictState(index);
    const productId = world.ownProducts[index].id;
    for (const { id: posId } of world.pointsOfSale) {
      if (!app.getLog({ id: posId }).isLoaded) continue;
      expect(getShownFigures(phone, { posId, productId })).toMatchObject(
        getFigures(predictedState, posId, productId),
      );
    }
  },
};
