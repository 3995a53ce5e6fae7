import type { CalendarDate } from "@dawnstand/contract";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { Notice } from "@/src/components/ui/Notice";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { useRoundDate } from "@/src/hooks/route/use-round-date";
import { useRoute } from "@/src/hooks/route/use-route";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useAppDispatch } from "@/src/store/hooks";
import type { LiveRoute } from "@/src/store/outbox/route-overlay";
import { activateRound } from "@/src/store/route/round-drafts";
import type { QueryState } from "@/src/utils/requests/query-state";
import { RouteEditsNotice } from "./RouteEditsNotice";

export type RouteViewProps = { date: CalendarDate; route: LiveRoute; query: QueryState };

type Props = { children: (props: RouteViewProps) => ReactNode };

/** Renders `children` once the round's route has stops; until then its loading, error or empty state. */
export function CurrentRoute({ children }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const today = useToday();
  const date = useRoundDate();
  const { route, query } = useRoute(date);

  return (
    <>
      {date !== today && (
        <ScreenControls>
          <Notice
            tone="blue"
            icon="calendar-outline"
            text={t("route.yesterday.notice", { date: formatDate(date, "short") })}
            action={{
              label: t("route.yesterday.leave"),
              onPress: () => dispatch(activateRound(today)),
            }}
            testID="route-yesterday"
          />
        </ScreenControls>
      )}
      {route && <RouteEditsNotice date={date} products={route.products} />}
      {route && route.stops.length > 0 ? (
        // The key resets the scroll position and the selection for another round.
        <Fragment key={date}>{children({ date, route, query })}</Fragment>
      ) : (
        <QueryDetail query={query}>
          {() => (
            <EmptyView
              icon="bicycle-outline"
              title={t(date === today ? "route.empty.title" : "route.yesterday.empty")}
              message={t("route.empty.message")}
              action={{ label: t("route.empty.action"), onPress: () => void query.refetch() }}
            />
          )}
        </QueryDetail>
      )}
    </>
  );
}
