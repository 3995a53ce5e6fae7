import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useStopToggle, type SecondTrip } from "@/src/hooks/route/use-stop-toggle";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { searchStops } from "@/src/utils/route/search-stops";
import { getStopKey, isStillOwed } from "@/src/utils/route/stop-status";
import type { RouteViewProps } from "./CurrentRoute";
import { RouteToolbar } from "./RouteToolbar";
import { StopFilters } from "./StopFilters";
import { StopList } from "./StopList";
import { StopSheet } from "./StopSheet";

export function RoundView({ date, route, query }: RouteViewProps) {
  const { t } = useTranslation();
  const { stops, products } = route;
  const [searchText, setSearchText] = useState<string | null>(null);
  const [secondTrip, setSecondTrip] = useState<SecondTrip | null>(null);
  const [openedStop, setOpenedStop] = useState<LiveStop | null>(null);
  const toggleStop = useStopToggle(date, setOpenedStop, secondTrip);
  const filterText = searchText?.trim() ?? "";

  const visibleStops = useMemo(() => {
    // A stop stays in the second trip once delivered, so that no row moves under the thumb.
    const tripStops = secondTrip
      ? stops.filter((stop) => isStillOwed(stop) || secondTrip.has(getStopKey(stop)))
      : stops;
    return searchStops(tripStops, products, filterText);
  }, [filterText, products, secondTrip, stops]);

  function showOwedOnly(isOwedOnly: boolean) {
    const entries = stops.filter(isStillOwed).map((stop) => [getStopKey(stop), stop] as const);
    setSecondTrip(isOwedOnly ? new Map(entries) : null);
  }

  const emptyKey = filterText ? "route.search.empty" : "route.filters.empty";
  return (
    <>
      <RouteToolbar stops={stops} searchText={searchText} onSearchTextChange={setSearchText} />
      <StopFilters
        date={date}
        route={route}
        isOwedOnly={secondTrip !== null}
        onChange={showOwedOnly}
      />
      {visibleStops.length > 0 ? (
        <StopList
          // Each filter starts at its own scroll position.
          key={`${secondTrip !== null}/${filterText}`}
          date={date}
          route={route}
          stops={visibleStops}
          query={query}
          onToggle={toggleStop}
          onOpen={setOpenedStop}
        />
      ) : (
        <ScrollBody>
          <EmptyView
            icon={filterText ? "search-outline" : "checkmark-done-outline"}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        </ScrollBody>
      )}
      {openedStop && (
        <StopSheet stop={openedStop} products={products} onClose={() => setOpenedStop(null)} />
      )}
    </>
  );
}
