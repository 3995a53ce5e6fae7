import type { Clock } from "@dawnstand/contract";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useGetReturnFormsInfiniteQuery } from "@/src/api/return-forms";
import { useGetTasksQuery } from "@/src/api/sales";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useUnsavedLogs } from "@/src/hooks/record-day/use-unsaved-logs";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useHolds } from "@/src/hooks/reservations/use-holds";
import { useLiveReturnForms } from "@/src/hooks/stock/use-live-return-forms";
import { useToday } from "@/src/hooks/use-clock";
import { selectUnreadAnswers } from "@/src/store/alerts/unread-alerts";
import { selectDeliveryTasks } from "@/src/store/check-in/delivery-tasks";
import { useAppSelector } from "@/src/store/hooks";
import { selectQuestionCount } from "@/src/store/outbox/questions";
import { selectRoute } from "@/src/store/outbox/route-overlay";
import { selectRefusedCount } from "@/src/store/outbox/slice";
import { countDraft } from "@/src/store/record-day/count-drafts";
import { logDraft } from "@/src/store/record-day/log-drafts";
import { removeFormOverlap } from "@/src/utils/returns/remove-form-overlap";
import {
  listOpenShortfalls,
  listTodayTasks,
  type TodayTask,
} from "@/src/utils/today/list-today-tasks";

// Memoised, because a selector runs on every action, such as a keystroke on another screen.
const getMemoisedShortfalls = weakMapMemoize(listOpenShortfalls);

/** Today stays mounted during a round, so this selects nothing that changes with every toggle. */
export function useTodayTasks(clock: Clock): TodayTask[] {
  const today = useToday();
  const refusedCount = useAppSelector(selectRefusedCount);
  const questionCount = useAppSelector(selectQuestionCount);
  const unsavedLogs = useUnsavedLogs(logDraft);
  const unsavedCounts = useUnsavedLogs(countDraft);
  const fetchedForms = usePageItems(useGetReturnFormsInfiniteQuery().currentData);
  const returnForms = useLiveReturnForms(
    useMemo(() => fetchedForms.map(removeFormOverlap), [fetchedForms]),
  );
  const { currentData: vendorTasks } = useGetTasksQuery();
  const deliveryTasks = useAppSelector(
    (state) => vendorTasks && selectDeliveryTasks(state, vendorTasks),
  );
  const selectedPosId = useSelectedPointOfSale().pointOfSale?.id;
  const answers = useAppSelector(selectUnreadAnswers);
  const { holds } = useHolds();
  const routeShortfalls = useAppSelector(
    (state) =>
      vendorTasks &&
      getMemoisedShortfalls(vendorTasks.route_shortfalls, selectRoute(state, today)?.stops),
    shallowEqual,
  );

  return listTodayTasks(
    {
      refusedCount,
      questionCount,
      unsavedLogs,
      unsavedCounts,
      returnForms,
      checkedReturns: vendorTasks?.checked_returns ?? [],
      deliveries: deliveryTasks?.deliveries ?? [],
      selectedPosId,
      shortages: deliveryTasks?.shortages ?? [],
      answers,
      holds,
      routeShortfalls: routeShortfalls ?? [],
    },
    clock,
  );
}
