import type { Clock } from "@dawnstand/contract";
import { useGetReturnFormsInfiniteQuery } from "@/src/api/return-forms";
import { useGetTasksQuery } from "@/src/api/sales";
import { listTodayTasks, type TodayTask } from "@/src/utils/list-today-tasks";
import { useToday } from "./use-clock";
import { useOutboxCounts } from "./use-outbox";
import { usePageItems } from "./use-page-items";
import { useRoute } from "./use-route";
import { useUnsavedLogs } from "./use-unsaved-logs";

export function useTodayTasks(clock: Clock): TodayTask[] {
  const { refusedCount } = useOutboxCounts();
  const unsavedLogs = useUnsavedLogs();
  const returnForms = usePageItems(useGetReturnFormsInfiniteQuery().currentData);
  const { currentData: vendorTasks } = useGetTasksQuery();
  const { route } = useRoute(useToday());

  return listTodayTasks(
    {
      refusedCount,
      unsavedLogs,
      returnForms,
      shortages: vendorTasks?.shortages ?? [],
      reservations: vendorTasks?.reservations ?? [],
      routeShortfalls: vendorTasks?.route_shortfalls ?? [],
      stops: route?.stops,
    },
    clock,
  );
}
