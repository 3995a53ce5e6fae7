import type { Alert, AlertKind } from "@dawnstand/contract";
import { createSelector } from "@reduxjs/toolkit";
import { z } from "zod";
import { alertsApi } from "@/src/api/alerts";
import { defineDraft } from "../drafts";
import type { AppThunk, RootState } from "../types";

export const ANSWER_KINDS: AlertKind[] = ["order_complaint", "subscriber_complaint", "return"];

const NO_ALERTS: Alert[] = [];

/** The alerts opened on this phone, which hides their badges at once and offline too. */
const openedIdsDraft = defineDraft("opened-alerts", z.array(z.string()), []);

const selectAlertsQuery = alertsApi.endpoints.getAlerts.select();
const selectAlerts = (state: RootState) => selectAlertsQuery(state).data?.items ?? NO_ALERTS;
const selectOpenedIds = (state: RootState) => openedIdsDraft.select(state);

export const selectUnreadAlerts = createSelector([selectAlerts, selectOpenedIds], (alerts, ids) =>
  alerts.filter(({ id }) => !ids.includes(id)),
);

/** The latest unread alert of each record. */
export const selectUnreadSubjects = createSelector([selectUnreadAlerts], (alerts) =>
  alerts.filter(
    (alert) =>
      alert ===
      alerts.find(({ kind, subject_id }) => kind === alert.kind && subject_id === alert.subject_id),
  ),
);

export const selectUnreadAnswers = createSelector([selectUnreadSubjects], (alerts) =>
  alerts.filter(({ kind }) => ANSWER_KINDS.includes(kind)),
);

/** The opened alerts that the server still lists as unread. */
export const selectUnreportedIds = createSelector([selectAlerts, selectOpenedIds], (alerts, ids) =>
  ids.filter((id) => alerts.some((alert) => alert.id === id)),
);

export function markAlertsOpened(ids: string[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(openedIdsDraft.set([...new Set([...selectUnreportedIds(getState()), ...ids])]));
  };
}
