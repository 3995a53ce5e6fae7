import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Typography } from "@/src/components/ui/Typography";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { capitalizeText } from "@/src/i18n/formatters";
import { describeSalesCounts } from "@/src/utils/sales/describe-sales-counts";
import type { SalesPoint } from "@/src/utils/sales/sales-series";

type Props = {
  point: SalesPoint;
  isFirst: boolean;
  isLast: boolean;
  onStep: (dayOffset: number) => void;
};

/** The chart's selected day, with buttons for bars that are too narrow to touch. */
export function SelectedDay({ point, isFirst, isLast, onStep }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const styles = useStyles();
  const summary = `${capitalizeText(formatDate(point.date, "compact"))} · ${formatAmount(point.counter_total)}`;
  useAnnouncement(summary);

  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-back"
        variant="well"
        label={t("sales.previousDay")}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <View style={styles.texts}>
        <Typography variant="strong" align="center" testID="sales-selected-day">
          {summary}
        </Typography>
        <Typography variant="caption" align="center">
          {describeSalesCounts(t, point)}
        </Typography>
      </View>
      <RoundButton
        icon="chevron-forward"
        variant="well"
        label={t("sales.nextDay")}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  texts: { flex: 1 },
}));
