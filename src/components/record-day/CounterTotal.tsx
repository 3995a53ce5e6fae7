import type { Money } from "@dawnstand/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = {
  /** Undefined while it is unknown. */
  total: Money | undefined;
  /** The action beside the total. */
  children?: ReactNode;
  testID: string;
};

export function CounterTotal({ total, children, testID }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.total}>
        <Typography variant="overline">{t("dailyLogs.counterTotal")}</Typography>
        <Typography variant="title" testID={testID}>
          {total === undefined ? "–" : formatAmount(total)}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  row: {
    minHeight: size.control,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
  },
  total: { flexGrow: 1 },
}));
