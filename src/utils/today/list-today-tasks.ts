import {
  addDays,
  checkReturnDeadline,
  checkReturnEditable,
  countComplaintDaysLeft,
  getComplaintLastDay,
  getStartOfDay,
  getToday,
  listOwedCopies,
  type Alert,
  type CheckedReturn,
  type Clock,
  type DailyLogKey,
  type DeliveryShortage,
  type ReturnForm,
  type RouteShortfall,
  type RouteStop,
  type UncheckedDelivery,
} from "@dawnstand/contract";
import type { Hold, HoldStatus } from "../reservations/list-holds";

const COLLAPSED_TASK_COUNT = 3;

export type TodayTask = { id: string } & (
  | { kind: "not-sent"; count: number }
  | { kind: "figure-questions" }
  | { kind: "unsaved-log" | "unsaved-count"; logKey: DailyLogKey }
  | { kind: "check-in"; delivery: UncheckedDelivery }
  | { kind: "route"; shortfall: RouteShortfall }
  | { kind: "answer"; alert: Alert }
  | { kind: "reservation"; status: Exclude<HoldStatus, "awaited">; holds: Hold[] }
  | { kind: "return"; form: ReturnForm }
  | { kind: "checked-return"; check: CheckedReturn }
  | { kind: "shortage"; shortage: DeliveryShortage }
);

interface TaskSources {
  refusedCount: number;
  questionCount: number;
  unsavedLogs: readonly DailyLogKey[];
  unsavedCounts: readonly DailyLogKey[];
  returnForms: readonly ReturnForm[];
  checkedReturns: readonly CheckedReturn[];
  deliveries: readonly UncheckedDelivery[];
  selectedPosId: string | undefined;
  shortages: readonly DeliveryShortage[];
  answers: readonly Alert[];
  holds: readonly Hold[];
  routeShortfalls: readonly RouteShortfall[];
}

function listDeadlineTasks({ returnForms, shortages }: TaskSources, clock: Clock): TodayTask[] {
  const tasks: (TodayTask & { deadline: Date })[] = [];
  for (const form of returnForms) {
    const refusal =
      checkReturnEditable(form.return_state) ?? checkReturnDeadline(form.deadline, clock);
    if (refusal || form.unsold_count === 0) continue;
    tasks.push({ kind: "return", id: form.id, form, deadline: new Date(form.deadline) });
  }
  for (const shortage of shortages) {
    if (countComplaintDaysLeft(shortage.delivered_at, clock) < 0) continue;
    const lastDay = getComplaintLastDay(shortage.delivered_at, clock.timeZone);
    const deadline = getStartOfDay(addDays(lastDay, 1), clock.timeZone);
    tasks.push({ kind: "shortage", id: shortage.order_id, shortage, deadline });
  }
  return tasks.sort((left, right) => left.deadline.getTime() - right.deadline.getTime());
}

/**
 * A shortfall stops mattering once no stop is owed that edition.
 * `stops` is undefined while the route is not loaded.
 */
export function listOpenShortfalls(
  shortfalls: readonly RouteShortfall[],
  stops: readonly RouteStop[] | undefined,
): RouteShortfall[] {
  return shortfalls.filter(
    ({ product }) => stops?.some((stop) => listOwedCopies(stop).includes(product.id)) ?? true,
  );
}

function createUnsavedTask(kind: "unsaved-log" | "unsaved-count", logKey: DailyLogKey): TodayTask {
  return { kind, id: `${kind}/${logKey.pos_id}/${logKey.date}`, logKey };
}

function createRouteTask(shortfall: RouteShortfall): TodayTask {
  return { kind: "route", id: shortfall.product.id, shortfall };
}

function createAnswerTask(alert: Alert): TodayTask {
  return { kind: "answer", id: `answer/${alert.id}`, alert };
}

function listReservationTasks(allHolds: readonly Hold[]): TodayTask[] {
  return (["ready", "uncovered", "not_arrived"] as const).flatMap((status): TodayTask[] => {
    const holds = allHolds.filter((hold) => hold.status === status);
    return holds.length > 0
      ? [{ kind: "reservation", id: `reservations/${status}`, status, holds }]
      : [];
  });
}

function createCheckedReturnTask(check: CheckedReturn): TodayTask {
  return { kind: "checked-return", id: check.return_id, check };
}

/** The selected point of sale's come first. */
function listCheckInTasks(
  { deliveries, selectedPosId }: TaskSources,
  isListed: (date: string) => boolean,
): TodayTask[] {
  const getRank = (delivery: UncheckedDelivery) => (delivery.pos_id === selectedPosId ? 0 : 1);
  return deliveries
    .filter(({ date }) => isListed(date))
    .sort((a, b) => getRank(a) - getRank(b))
    .map((delivery) => ({ kind: "check-in", id: `check-in-${delivery.order_id}`, delivery }));
}

/** Returns the tasks, most urgent first. The sources may be cached, so expired ones are dropped. */
export function listTodayTasks(sources: TaskSources, clock: Clock): TodayTask[] {
  const unsentTasks: TodayTask[] = [];
  if (sources.refusedCount > 0) {
    unsentTasks.push({ kind: "not-sent", id: "not-sent", count: sources.refusedCount });
  }
  if (sources.questionCount > 0) unsentTasks.push({ kind: "figure-questions", id: "questions" });

  const today = getToday(clock);
  const shortfalls = sources.routeShortfalls.filter(({ date }) => date === today);
  return [
    ...unsentTasks,
    ...sources.unsavedLogs.map((logKey) => createUnsavedTask("unsaved-log", logKey)),
    ...sources.unsavedCounts.map((logKey) => createUnsavedTask("unsaved-count", logKey)),
    ...listCheckInTasks(sources, (date) => date === today),
    ...shortfalls.filter((shortfall) => !shortfall.covering_order_id).map(createRouteTask),
    ...listDeadlineTasks(sources, clock),
    ...sources.answers.map(createAnswerTask),
    ...listReservationTasks(sources.holds),
    ...sources.checkedReturns.map(createCheckedReturnTask),
    ...shortfalls.filter((shortfall) => shortfall.covering_order_id).map(createRouteTask),
    ...listCheckInTasks(sources, (date) => date < today),
  ];
}

/** Prefers the first task of each kind, so that many of one kind cannot hide a deadline. */
export function chooseCollapsedTasks(tasks: readonly TodayTask[]): TodayTask[] {
  const firstTasks = tasks.filter((task) => task === tasks.find(({ kind }) => kind === task.kind));
  const chosenTasks = [...new Set([...firstTasks, ...tasks])].slice(0, COLLAPSED_TASK_COUNT);
  return tasks.filter((task) => chosenTasks.includes(task));
}
