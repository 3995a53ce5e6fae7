import fc from "fast-check";
import { expect } from "vitest";
import { keepStoredCount, replaceStoredCount } from "@/src/store/check-in/answers";
import { finishCheckIn, setLineCount } from "@/src/store/check-in/check-in-draft";
import { selectLiveOrder } from "@/src/store/check-in/live-order";
import { selectCountQuestions } from "@/src/store/outbox/count-questions";
import { defineCommand, mostlyZero, zeroOrOne } from "../define-command.ts";
import { fetchStock, getShownStock } from "../shown-stock.ts";

// Both phones check in one dispatched order. `state.counts` holds each of its lines' count, or null.
// `world.enteredCounts` holds each phone's latest entered count of each line. It is an open question
// while it has `storedQty`.

const LISTED_QTY = 7;

/** `entered` and each of `assumed` is `{lineIndex, count, seen}`. */
function createModelWrite(phone, entered, assumed = []) {
  phone.world.enteredCounts[phone.index][entered.lineIndex] = entered;
  return {
    apply({ counts }) {
      for (const { lineIndex, count, seen } of [entered, ...assumed]) {
        if ([null, seen].includes(counts[lineIndex])) counts[lineIndex] = count;
      }
      return counts[entered.lineIndex];
    },
    onAnswer(storedQty) {
      if (storedQty !== entered.count) entered.storedQty = storedQty;
    },
  };
}

async function checkInOrder(phone, { lineIndex, count }) {
  const { app, world, index } = phone;
  const { lines } = app.select((state) => selectLiveOrder(state, world.fetchedOrders[index]));
  const line = lines[lineIndex];
  const otherIndex = 1 - lineIndex;
  const entered = { lineIndex, count, seen: line.counted_qty ?? LISTED_QTY };
  const assumed =
    lines[otherIndex].counted_qty === null
      ? [{ lineIndex: otherIndex, count: LISTED_QTY, seen: LISTED_QTY }]
      : [];

  app.dispatch(setLineCount(line, `${line.product_id}/0`, count));
  expect(await app.dispatch(finishCheckIn(world.fetchedOrders[index]))).not.toBeNull();
  await app.flushStorage();
  world.model.queueWrite(index, createModelWrite(phone, entered, assumed));
}

async function answerCountQuestion(phone, { keepsStored }) {
  const [question] = phone.app.select(selectCountQuestions);
  if (!question) return;
  const lineIndex = phone.world.checkedLineIds.indexOf(question.line.line_id);
  const entered = phone.world.enteredCounts[phone.index][lineIndex];
  if (keepsStored) {
    expect(await phone.app.dispatch(keepStoredCount(question))).toBe(true);
    delete entered.storedQty;
    return;
  }
  const answer = { lineIndex, count: entered.count, seen: entered.storedQty };
  await phone.queueWrite(replaceStoredCount(question), createModelWrite(phone, answer));
}

async function readOrder(phone) {
  const { app, client, world, index } = phone;
  const { body: order } = await client.get(`/orders/${world.fetchedOrders[index].id}`);
  world.fetchedOrders[index] = order;
  if (phone.hasWaitingWrite()) return;

  const { lines } = app.select((state) => selectLiveOrder(state, order));
  expect(lines.map((line) => line.counted_qty)).toEqual(world.model.state.counts);
  for (const { product_id, counted_qty } of lines) {
    const snapshot = await fetchStock(phone, product_id, order.pos_id);
    expect(getShownStock(phone, snapshot, order.pos_id).received).toBe(counted_qty ?? 0);
  }
}

export const checkInSubject = {
  commands: [
    defineCommand(
      "checkInOrder",
      3,
      { phoneIndex: zeroOrOne, lineIndex: mostlyZero, count: fc.constantFrom(0, 4, LISTED_QTY, 9) },
      checkInOrder,
    ),
    defineCommand(
      "answerCountQuestion",
      1,
      { phoneIndex: zeroOrOne, keepsStored: fc.boolean() },
      answerCountQuestion,
    ),
    defineCommand("readOrder", 1, {}, readOrder),
  ],
  finalCommands: [{ type: "answerCountQuestion", keepsStored: false }, { type: "readOrder" }],
  async setUp(world) {
    const { backOffice, round, server } = world;
    const products = await Promise.all(
      ["Anchor", "Beacon"].map((title) => backOffice.addProduct(round.vendor, { title })),
    );
    const lines = products.map(({ id }) => ({ product_id: id, qty: LISTED_QTY }));
    const { id } = await backOffice.addOrder(round.kiosk, lines, { state: "dispatched" });
    const { body: order } = await (await server.signIn(round.vendor)).get(`/orders/${id}`);
    world.fetchedOrders = [order, order];
    world.checkedLineIds = order.lines.map((line) => line.id);
    world.enteredCounts = [
      [{}, {}],
      [{}, {}],
    ];
    world.model.state.counts = [null, null];
  },
  async expectDatabase({ backOffice, fetchedOrders: [order], model }) {
    const rows = await backOffice.query("SELECT * FROM delivery_counts WHERE order_id = $1", [
      order.id,
    ]);
    const counts = order.lines.map(
      (line) => rows.find((row) => row.product_id === line.product_id)?.counted_qty ?? null,
    );
    expect(counts).toEqual(model.state.counts);
  },
  expectScreen({ app, index, world }) {
    const questions = app.select(selectCountQuestions);
    const askedCounts = world.checkedLineIds.map(
      (id) => questions.find(({ line }) => line.line_id === id)?.storedQty,
    );
    expect(askedCounts).toEqual(world.enteredCounts[index].map((entered) => entered.storedQty));
  },
};
