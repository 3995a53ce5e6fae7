import type { Clock } from "@dawnstand/contract";
import { shallowEqual } from "react-redux";
import { useGetReturnFormsInfiniteQuery } from "@/src/api/return-forms";
import { useGetTasksQuery } from "@/src/api/sales";
import { useAppSelector } from "@/src/store/hooks";
import { selectRoute } from "@/src/store/outbox/route-overlay";
import { selectRefusedCount } from "@/src/store/outbox/slice";
import { listOpenShortfalls, listTodayTasks, type TodayTask } from "@/src/utils/list-today-tasks";
import { useToday } from "./use-clock";
import { usePageItems } from "./use-page-items";
import { useUnsavedLogs } from "./use-unsaved-logs";

/** Today stays mounted during a round, so this selects nothing that changes with every toggle. */
export function useTodayTasks(clock: Clock): TodayTask[] {
  const today = useToday();
  const refusedCount = useAppSelector(selectRefusedCount);
  const unsavedLogs = useUnsavedLogs();
  const returnForms = usePageItems(useGetReturnFormsInfiniteQuery().currentData);
  const { currentData: vendorTasks } = useGetTasksQuery();
  const routeShortfalls = useAppSelector(
    (state) =>
      listOpenShortfalls(vendorTasks?.route_shortfalls ?? [], selectRoute(state, today)?.stops),
    shallowEqual,
  );

  return listTodayTasks(
    {
      refusedCount,
      unsavedLogs,
      returnForms,
      shortages: vendorTasks?.shortages ?? [],
      reservations: vendorTasks?.reservations ?? [],
      routeShortfalls,
    },
    clock,
  );
}
