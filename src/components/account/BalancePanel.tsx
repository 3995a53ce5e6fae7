import { getAbsoluteAmount, getBalanceStatus, type Money } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { Panel } from "@/src/components/ui/Panel";
import { PulseBlock } from "@/src/components/ui/PulseBlock";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";

/** `balance` is undefined while it loads. */
type Props = { balance: Money | undefined };

export function BalancePanel({ balance }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { size } = useTheme();
  const styles = useStyles();

  return (
    <Panel variant="accent" style={styles.panel}>
      <Typography variant="overline" color="onAccent">
        {t("account.currentBalance")}
      </Typography>
      {balance === undefined ? (
        <PulseBlock height={size.toggle} width="50%" />
      ) : (
        <>
          <Typography variant="display" color="onAccent" testID="account-balance">
            {formatAmount(getAbsoluteAmount(balance))}
          </Typography>
          <Typography variant="label" color="onAccent" testID="account-balance-status">
            {t(`account.status.${getBalanceStatus(balance)}`)}
          </Typography>
        </>
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  panel: { gap: space.xxs, paddingHorizontal: space.xl },
}));
