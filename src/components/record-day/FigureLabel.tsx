import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

export type FigureChange = {
  /** The stored figure that a typed total differs from, or 0 for none. */
  replacedCount: number;
  /** The sum of the unsaved taps. */
  addedCount: number;
};

type Props = FigureChange & { label: string };

/** Shows what a save will do to the stored figure: replace it or add to it. */
export const FigureLabel = memo(function FigureLabel({ label, replacedCount, addedCount }: Props) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Typography aria-hidden variant="overline" numberOfLines={1} style={styles.label}>
        {label}
      </Typography>
      {replacedCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={t("dailyLogs.recordDay.replaces", { figure: formatCount(replacedCount) })}
        >
          <Typography variant="micro" color="accent" style={styles.replaced}>
            {formatCount(replacedCount)}
          </Typography>
        </View>
      )}
      {addedCount !== 0 && (
        <Typography variant="micro" color="accent" testID="record-added">
          {(addedCount > 0 ? "+" : "−") + formatCount(Math.abs(addedCount))}
        </Typography>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", gap: space.sm },
  label: { flexShrink: 1 },
  replaced: { textDecorationLine: "line-through" },
}));
