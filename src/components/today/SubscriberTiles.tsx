import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IconName } from "@/src/components/ui/Icon";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useComplaintCounts } from "@/src/hooks/complaints/use-complaint-counts";
import { useSubscribersNavigation } from "@/src/hooks/complaints/use-subscribers-navigation";
import { useRoundDate } from "@/src/hooks/route/use-round-date";
import { useRoute } from "@/src/hooks/route/use-route";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { getRouteProgress } from "@/src/utils/route/route-progress";

const NO_FIGURE = "–";

export function SubscriberTiles() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const openSection = useSubscribersNavigation();
  const styles = useStyles();
  const { openCount } = useComplaintCounts();

  return (
    <View style={styles.row}>
      <FigureTile
        icon="chatbubbles-outline"
        figure={formatCount(openCount)}
        label={t("today.openComplaints", { count: openCount })}
        onPress={() => openSection("complaints")}
        testID="today-complaints"
      />
      <StopsTile />
    </View>
  );
}

function StopsTile() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const openSection = useSubscribersNavigation();
  const { route } = useRoute(useRoundDate());
  const { stopCount, deliveredCount } = getRouteProgress(route?.stops ?? []);

  return (
    <FigureTile
      icon="bicycle-outline"
      figure={
        stopCount > 0 ? `${formatCount(deliveredCount)} / ${formatCount(stopCount)}` : NO_FIGURE
      }
      label={t(route && stopCount === 0 ? "today.noRoute" : "today.stopsDelivered")}
      onPress={() => openSection("route")}
      testID="today-stops"
    />
  );
}

type TileProps = {
  icon: IconName;
  figure: string;
  label: string;
  onPress: () => void;
  testID: string;
};

function FigureTile({ icon, figure, label, onPress, testID }: TileProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Panel onPress={onPress} style={[styles.tile, isLargeText && styles.fullWidth]}>
      <IconDisc icon={icon} />
      <View>
        <Typography variant="title" testID={testID}>
          {figure}
        </Typography>
        <Typography variant="overline">{label}</Typography>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: { flex: 1, gap: space.xs, paddingRight: space.sm },
  fullWidth: { minWidth: "100%" },
}));
