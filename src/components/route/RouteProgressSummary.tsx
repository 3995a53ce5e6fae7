import type { RouteStop } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Typography } from "@/src/components/ui/Typography";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { getRouteProgress } from "@/src/utils/route/route-progress";

type Props = { stops: readonly RouteStop[] };

export function RouteProgressSummary({ stops }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deliveredCount, stopCount, remainingCopyCount } = getRouteProgress(stops);
  const progressText = t("route.progress", { deliveredCount, stopCount });
  useAnnouncement(progressText);

  return (
    <View style={styles.summary}>
      <View style={styles.labels}>
        <Typography variant="strong" testID="route-progress">
          {progressText}
        </Typography>
        {deliveredCount === stopCount ? (
          <Typography variant="label" color="green" testID="route-finished">
            {t("route.finished")}
          </Typography>
        ) : (
          <Typography variant="caption" testID="route-copies">
            {t("route.copiesInBag", { count: remainingCopyCount })}
          </Typography>
        )}
      </View>
      <ProgressBar value={deliveredCount} max={stopCount} label={progressText} />
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  summary: { gap: space.xs },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
}));
