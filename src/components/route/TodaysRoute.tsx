import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { useRefetchOnReturn } from "@/src/hooks/requests/use-refetch-on-return";
import { useRoute } from "@/src/hooks/route/use-route";
import { useToday } from "@/src/hooks/use-clock";
import type { LiveRoute } from "@/src/store/outbox/route-overlay";
import type { QueryState } from "@/src/utils/requests/query-state";

export type RouteViewProps = { route: LiveRoute; query: QueryState };

type Props = { children: (props: RouteViewProps) => ReactNode };

/** Renders `children` once today's route has stops; until then the loading, error or empty state. */
export function TodaysRoute({ children }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { route, query } = useRoute(today);
  useRefetchOnReturn(query.refetch);

  if (route && route.stops.length > 0) {
    // The key resets the scroll position and the selection at midnight.
    return <Fragment key={today}>{children({ route, query })}</Fragment>;
  }
  return (
    <QueryDetail query={query}>
      {() => (
        <EmptyView
          icon="bicycle-outline"
          title={t("route.empty.title")}
          message={t("route.empty.message")}
          action={{ label: t("route.empty.action"), onPress: () => void query.refetch() }}
        />
      )}
    </QueryDetail>
  );
}
