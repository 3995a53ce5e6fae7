import type { FigureChanges } from "@dawnstand/contract";
import { createSlice } from "@reduxjs/toolkit";
import { cursorAdvanced, selectPollCursor } from "../complaints/live-complaints";
import type { OutboxEntry } from "../outbox/entry";
import { routeStopsApi } from "../outbox/route-query";
import { entryAnswered } from "../outbox/slice";
import type { RootState } from "../types";

const initialState: OutboxEntry[] = [];

/** The outbox entries that were answered after the poll's cursor last advanced. It is not stored. */
export const answeredEntriesSlice = createSlice({
  name: "answeredEntries",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(entryAnswered, (entries, action) => void entries.push(action.payload))
      .addCase(cursorAdvanced, () => initialState);
  },
});

/**
 * Returns the figures of this phone's answered sales and marks, as a poll would report them.
 * Returns undefined unless they took every `figure_version` after the cursor's.
 */
export function selectOwnFigures(state: RootState): FigureChanges | undefined {
  const { answeredEntries } = state;
  const { figureVersion } = selectPollCursor(state);
  if (figureVersion === null || answeredEntries.length === 0) return undefined;

  const figures: FigureChanges = { version: figureVersion, daily_logs: [], route_stops: [] };
  for (const { write, outcome } of answeredEntries) {
    figures.version += 1;
    if (outcome.status !== "sent" || outcome.figureVersion !== figures.version) return undefined;
    figures.daily_logs.push(...outcome.rows);
    if (write.kind !== "delivery") continue;

    const route = routeStopsApi.endpoints.getRoute.select(write.date)(state).data;
    const stop = route?.items.find(
      ({ id, subscriber_id }) => id === write.stop.id && subscriber_id === write.subscriberId,
    );
    if (!stop) return undefined;
    figures.route_stops.push({ ...stop, ...outcome.delivery });
  }
  return figures;
}
