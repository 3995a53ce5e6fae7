import { getMonth, getMonthRange } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Typography } from "@/src/components/ui/Typography";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { month: string; onChange: (month: string) => void };

export function MonthStepper({ month, onChange }: Props) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const styles = useStyles();
  const currentMonth = getMonth(useToday());
  const stepMonth = (monthOffset: number) =>
    onChange(getMonth(getMonthRange(month).from, monthOffset));
  useAnnouncement(formatMonth(month));

  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-back"
        variant="well"
        label={t("earnings.previousMonth")}
        onPress={() => stepMonth(-1)}
        testID="earnings-previous-month"
      />
      <Typography variant="heading" align="center" style={styles.month} testID="earnings-month">
        {formatMonth(month)}
      </Typography>
      <RoundButton
        icon="chevron-forward"
        variant="well"
        label={t("earnings.nextMonth")}
        disabled={month >= currentMonth}
        onPress={() => stepMonth(1)}
        testID="earnings-next-month"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  month: { flex: 1 },
}));
