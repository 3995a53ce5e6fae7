import type { FigureChanges } from "@dawnstand/contract";
import { routeStopsApi } from "../outbox/route-query";
import type { RootState } from "../types";

/**
 * Returns the figures of this phone's answered sales and marks, as a poll would report them.
 * Returns undefined unless they took every `figure_version` after the cursor's.
 */
export function selectOwnFigures(state: RootState): FigureChanges | undefined {
  const { figureVersion, answeredEntries } = state.liveComplaints;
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
