import type { Money } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PillButton } from "@/src/components/ui/PillButton";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { listRoundAmounts } from "@/src/utils/till/cash";

type Props = { total: Money; disabled: boolean; onTender: (amount?: Money) => void };

/** The row stays while it is disabled: a footer that grew would move Undo under the next tap. */
export function TenderButtons({ total, disabled, onTender }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <PillButton
        label={t("dailyLogs.till.exact")}
        disabled={disabled}
        onPress={() => onTender()}
        style={styles.button}
        testID="till-exact"
      />
      {listRoundAmounts(total).map((amount, index) => (
        <PillButton
          key={index}
          label={formatAmount(amount)}
          aria-label={t("dailyLogs.till.paidWith", { amount: formatAmount(amount) })}
          variant="outline"
          onPress={() => onTender(amount)}
          style={styles.button}
          testID="till-tender"
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
}));
