import { setImmediate } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { FairQueue } from "../../../server/src/fair-queue.ts";

const OPTIONS = { taskName: "tasks", concurrency: 1, maxTasksPerCaller: 3, maxWaitMs: 60_000 };

/** Queues a task that runs until the returned function is called. */
function occupySlot(queue, callerId) {
  let finishTask;
  const completion = new Promise((resolve) => (finishTask = resolve));
  void queue.runTask(callerId, () => completion);
  return finishTask;
}

test("a caller's backlog does not precede another caller's task", async () => {
  const queue = new FairQueue(OPTIONS);
  const startOrder = [];

  await Promise.all(
    ["a", "a", "a", "b"].map((callerId) =>
      queue.runTask(callerId, () => setImmediate(startOrder.push(callerId))),
    ),
  );

  expect(startOrder).toEqual(["a", "b", "a", "a"]);
});

test("one caller cannot occupy a second slot", async () => {
  const queue = new FairQueue({ ...OPTIONS, concurrency: 2 });
  occupySlot(queue, "a");
  occupySlot(queue, "a");

  expect(await queue.runTask("b", async () => "result")).toBe("result");
});

test("a task past the caller's limit is refused with a 429", async () => {
  const queue = new FairQueue({ ...OPTIONS, maxTasksPerCaller: 1 });
  occupySlot(queue, "a");

  await expect(queue.runTask("a", vi.fn())).rejects.toMatchObject({ status: 429 });
});

test("a task whose signal aborts in the queue never runs", async () => {
  const queue = new FairQueue(OPTIONS);
  const finishTask = occupySlot(queue, "a");
  const controller = new AbortController();
  const task = vi.fn();
  const result = queue.runTask("b", task, controller.signal);

  controller.abort();
  finishTask();

  await expect(result).rejects.toBe(controller.signal.reason);
  expect(task).not.toHaveBeenCalled();
});

test("a task that has waited past maxWaitMs is refused with a 503", async () => {
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => void vi.useRealTimers());
  const queue = new FairQueue(OPTIONS);
  const finishTask = occupySlot(queue, "a");
  const result = queue.runTask("b", vi.fn());

  vi.advanceTimersByTime(OPTIONS.maxWaitMs + 1);
  finishTask();

  await expect(result).rejects.toMatchObject({ status: 503 });
});
