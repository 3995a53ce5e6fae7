import { expect, test } from "vitest";
import {
  chooseCollapsedTasks,
  listOpenShortfalls,
  listTodayTasks,
} from "@/src/utils/today/list-today-tasks";

const clock = { now: new Date("2027-01-07T06:00:00Z"), timeZone: "Europe/Madrid" };

const createForm = (id, deadline, fields = {}) => ({
  id,
  deadline,
  unsold_count: 4,
  return_state: null,
  ...fields,
});
const createShortage = (id, deliveredAt) => ({ order_id: id, delivered_at: deliveredAt });
const createShortfall = (id, fields = {}) => ({
  date: "2027-01-07",
  product: { id },
  covering_order_id: null,
  ...fields,
});

function listTaskIds(sources) {
  const noSources = {
    refusedCount: 0,
    questionCount: 0,
    unsavedLogs: [],
    unsavedCounts: [],
    returnForms: [],
    checkedReturns: [],
    deliveries: [],
    shortages: [],
    answers: [],
    holds: [],
    routeShortfalls: [],
  };
  return listTodayTasks({ ...noSources, ...sources }, clock).map((task) => task.id);
}

test("unsent figures come first, then the route, then deadlines, then what is on order", () => {
  const taskIds = listTaskIds({
    refusedCount: 2,
    returnForms: [
      createForm("next-week", "2027-01-14T12:00:00Z"),
      createForm("noon", "2027-01-07T11:00:00Z"),
    ],
    shortages: [createShortage("tonight", "2026-12-31T05:00:00Z")],
    routeShortfalls: [
      createShortfall("on-order", { covering_order_id: "order" }),
      createShortfall("route"),
    ],
  });

  expect(taskIds).toEqual(["not-sent", "route", "noon", "tonight", "next-week", "on-order"]);
});

test.each([
  ["past its deadline", { deadline: "2027-01-07T05:59:00Z" }],
  ["already submitted", { return_state: "submitted" }],
  ["without unsold copies", { unsold_count: 0 }],
])("a return form %s is no task", (_description, fields) => {
  expect(
    listTaskIds({ returnForms: [createForm("form", "2027-01-14T12:00:00Z", fields)] }),
  ).toEqual([]);
});

test("an unread answer is a task, after the deadlines", () => {
  const taskIds = listTaskIds({
    answers: [{ id: "message" }],
    returnForms: [createForm("form", "2027-01-14T12:00:00Z")],
  });

  expect(taskIds).toEqual(["form", "answer/message"]);
});

test("a cached shortage goes when its complaint window closes", () => {
  expect(listTaskIds({ shortages: [createShortage("order", "2026-12-30T22:59:00Z")] })).toEqual([]);
});

test("a cached shortfall of yesterday's route is no task", () => {
  expect(
    listTaskIds({ routeShortfalls: [createShortfall("courier", { date: "2027-01-06" })] }),
  ).toEqual([]);
});

test("a shortfall goes once every stop with that edition is delivered", () => {
  const shortfalls = [createShortfall("courier"), createShortfall("sports")];
  const stops = [
    { delivered: true, product_ids: ["courier", "sports"] },
    { delivered: false, product_ids: ["sports"], counted_product_ids: [] },
  ];

  expect(listOpenShortfalls(shortfalls, stops)).toEqual([createShortfall("sports")]);
});

test("today's deliveries come first, the selected stand's before others, and tomorrow's wait", () => {
  const taskIds = listTaskIds({
    selectedPosId: "kiosk",
    routeShortfalls: [createShortfall("route")],
    deliveries: [
      { order_id: "old", pos_id: "kiosk", date: "2027-01-06" },
      { order_id: "stall", pos_id: "stall", date: "2027-01-07" },
      { order_id: "kiosk", pos_id: "kiosk", date: "2027-01-07" },
      { order_id: "next", pos_id: "kiosk", date: "2027-01-08" },
    ],
  });

  expect(taskIds).toEqual(["check-in-kiosk", "check-in-stall", "route", "check-in-old"]);
});

test.each([
  [
    ["route", "route", "route", "return"],
    [0, 1, 3],
  ],
  [
    ["not-sent", "check-in", "route", "return", "shortage"],
    [0, 1, 2],
  ],
])("of the tasks %j, three show: %j", (kinds, expectedIds) => {
  const tasks = kinds.map((kind, id) => ({ kind, id }));

  expect(chooseCollapsedTasks(tasks).map(({ id }) => id)).toEqual(expectedIds);
});
