import type { AlertKind } from "@dawnstand/contract";
import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectComplaintList } from "@/src/api/subscriber-complaints";
import { selectUnreadAlerts } from "@/src/store/alerts/unread-alerts";
import { useAppSelector } from "@/src/store/hooks";

const selectUnreadCounts = createSelector(
  [selectUnreadAlerts, selectComplaintList],
  (alerts, complaintList) => {
    const complaints = complaintList.data?.pages.flatMap((page) => page.items) ?? [];
    const newIds = complaints.filter(({ state }) => state === "new").map(({ id }) => id);
    const countSubjects = (...kinds: AlertKind[]) =>
      new Set(
        alerts
          .filter(({ kind, subject_id }) => kinds.includes(kind) && !newIds.includes(subject_id))
          .map((alert) => alert.subject_id),
      ).size;
    return {
      orders: countSubjects("dispatched_order"),
      orderComplaints: countSubjects("order_complaint"),
      subscriberComplaints: countSubjects("subscriber_complaint"),
      returns: countSubjects("checked_return", "return"),
      news: countSubjects("news"),
    };
  },
);

/** Counts the records with an unread alert, except new complaints, which have a badge already. */
export function useUnreadCounts() {
  return useAppSelector(selectUnreadCounts, shallowEqual);
}
