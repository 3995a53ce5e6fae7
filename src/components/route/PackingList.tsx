import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductLine } from "@/src/components/products/ProductLine";
import { QueryOfflinePill } from "@/src/components/requests/QueryOfflinePill";
import { Panel } from "@/src/components/ui/Panel";
import { RowList } from "@/src/components/ui/RowList";
import { Typography } from "@/src/components/ui/Typography";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { buildPackingList, type PackingListLine } from "@/src/utils/route/packing-list";
import { getRouteProgress } from "@/src/utils/route/route-progress";
import type { RouteViewProps } from "./CurrentRoute";

export function PackingList({ route: { stops, products }, query }: RouteViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const { stopCount, deliveredCount, remainingCopyCount } = getRouteProgress(stops);
  const remainingStopCount = stopCount - deliveredCount;

  return (
    <>
      <QueryOfflinePill query={query} />
      <RowList
        items={buildPackingList(stops, products)}
        keyExtractor={(line) => line.product.id}
        renderItem={({ item }) => <PackingRow line={item} />}
        header={
          <Panel variant="accent" style={styles.total}>
            <Typography variant="overline" color="onAccent">
              {t("route.packingList.remaining")}
            </Typography>
            <Typography variant="display" color="onAccent" testID="packing-total">
              {t("common.copyCount", { count: remainingCopyCount })}
            </Typography>
            <Typography variant="caption" color="onAccent">
              {remainingStopCount > 0
                ? t("route.packingList.stopCount", { count: remainingStopCount })
                : t("route.finished")}
            </Typography>
          </Panel>
        }
        refreshControl={refreshControl}
      />
    </>
  );
}

function PackingRow({ line }: { line: PackingListLine }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const styles = useStyles();
  return (
    <Panel isCompact testID="packing-row">
      <ProductLine
        product={line.product}
        trailing={
          <View accessible style={styles.counts}>
            <Typography
              variant="title"
              color={line.remainingCopyCount > 0 ? "ink" : "green"}
              testID="packing-remaining"
            >
              {formatCount(line.remainingCopyCount)}
            </Typography>
            <Typography variant="caption">
              {t("route.packingList.ofTotal", { count: line.totalCopyCount })}
            </Typography>
          </View>
        }
      />
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  total: { gap: space.xxs },
  counts: { alignItems: "flex-end" },
}));
