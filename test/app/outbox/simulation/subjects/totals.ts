import fc from "fast-check";
import { expect } from "vitest";
import { selectQuestions } from "@/src/store/outbox/questions";
import {
  keepRecordedFigure,
  listReplacements,
  replaceRecordedFigure,
} from "@/src/store/record-day/answers";
import { countDraft, countShelf } from "@/src/store/record-day/count-drafts";
import { logDraft, typeLogTotal } from "@/src/store/record-day/log-drafts";
import { defineCommand, mostlyZero, zeroOrOne } from "../define-command.ts";
import { FIGURE_NAMES, getFigures, setCount, setTotal } from "../log-model.ts";
import { getRow, getShownFigures, rowFields, takeUniqueTimeMs } from "../log-rows.ts";

// `world.latestTotals` holds each phone's latest total or count of each figure. It is an open
// question while it has `isOpen`.

/** At each stand. No run sells this many. */
const MAGAZINE_COPY_COUNT = 900;

const getFigureKey = (posId, productId, field) => `${posId}/${productId}/${field}`;

const getQuestionKey = ({ logKey, conflict }) =>
  getFigureKey(logKey.pos_id, conflict.product_id, conflict.field);

function queueTotal(phone, thunk, total) {
  const { posId, productId, field, countedAtMs } = total;
  const latestTotal = { total, isOpen: false };
  phone.world.latestTotals[phone.index].set(getFigureKey(posId, productId, field), latestTotal);
  return phone.queueWrite(thunk, {
    apply: (state) => ({
      isOpen: !(countedAtMs ? setCount(state, total) : setTotal(state, total)),
      storedDelivered: getFigures(state, posId, productId).subscription_delivered,
    }),
    onAnswer: (result) => Object.assign(latestTotal, result),
  });
}

async function typeTotal(phone, { field, total, ...rowValues }) {
  const { posId, product, productId, logKey } = getRow(phone, rowValues);
  const seen = getShownFigures(phone, { posId, productId })[field];
  if (total === seen) return;
  phone.app.dispatch(typeLogTotal(logKey, product, field, total));
  await queueTotal(phone, logDraft.saveEdits(logKey), { posId, productId, field, total, seen });
}

async function countMagazine(phone, { posIndex, total }) {
  const { posId, product, productId, logKey } = getRow(phone, {
    posIndex,
    productName: "magazine",
  });
  const countedAtMs = await takeUniqueTimeMs();
  const shown = getShownFigures(phone, { posId, productId });
  const { counter_sold: seen, subscription_delivered: seenDelivered } = shown;
  const expectedToSell = MAGAZINE_COPY_COUNT - seenDelivered - seen;
  const countedCopies = MAGAZINE_COPY_COUNT - seenDelivered - total;
  phone.app.dispatch(countShelf(logKey, { product, expectedToSell, countedCopies }));
  const count = {
    posId,
    productId,
    field: "counter_sold",
    total,
    seen,
    seenDelivered,
    countedAtMs,
  };
  await queueTotal(phone, countDraft.saveEdits(logKey), count);
}

async function answerQuestion(phone, { choiceIndex }) {
  const [question] = phone.app.select(selectQuestions);
  if (!question) return;
  const latestTotal = phone.world.latestTotals[phone.index].get(getQuestionKey(question));
  const { total: original, storedDelivered } = latestTotal;
  const seen = getShownFigures(phone, original)[original.field];
  const replacement = listReplacements(question.row, question.conflict, seen)[choiceIndex];
  if (!replacement) {
    expect(await phone.app.dispatch(keepRecordedFigure(question))).toBe(true);
    latestTotal.isOpen = false;
    return;
  }
  const total = original.countedAtMs
    ? original.total + replacement.stockChange
    : replacement.figure;
  const answer = { ...original, total, seen, seenDelivered: storedDelivered };
  await queueTotal(phone, replaceRecordedFigure(question, replacement), answer);
}

// Either phone is as likely, because a conflict takes both.
const commonFields = { phoneIndex: zeroOrOne, total: fc.nat(9) };
const totalFields = { ...commonFields, ...rowFields, field: fc.constantFrom(...FIGURE_NAMES) };

export const totalsSubject = {
  commands: [
    defineCommand("typeTotal", 3, totalFields, typeTotal),
    defineCommand("countMagazine", 3, { ...commonFields, posIndex: mostlyZero }, countMagazine),
    defineCommand(
      "answerQuestion",
      4,
      { phoneIndex: zeroOrOne, choiceIndex: zeroOrOne },
      answerQuestion,
    ),
  ],
  // A generated command seldom meets an open question.
  finalCommands: [0, 1].map((choiceIndex) => ({ type: "answerQuestion", choiceIndex })),
  async setUp(world) {
    const lines = [{ product_id: world.magazine.id, qty: MAGAZINE_COPY_COUNT }];
    for (const stand of world.pointsOfSale) await world.backOffice.addOrder(stand, lines);
    world.latestTotals = [new Map(), new Map()];
  },
  expectScreen({ app, index, world }) {
    const openKeys = [...world.latestTotals[index]].flatMap(([key, { isOpen }]) =>
      isOpen ? key : [],
    );
    expect(app.select(selectQuestions).map(getQuestionKey).sort()).toEqual(openKeys.sort());
  },
};
