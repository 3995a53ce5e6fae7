import type { DailyLogKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountProgress } from "@/src/components/count-list/CountProgress";
import { SaveEditsButton } from "@/src/components/record-day/SaveEditsButton";
import { FieldError } from "@/src/components/ui/FieldError";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import { countDraft, selectCountedSalesChange } from "@/src/store/record-day/count-drafts";

type Props = { logKey: DailyLogKey; totalCount: number; onShowRow: (productId: string) => void };

export function ShelfCountFooter({ logKey, totalCount, onShowRow }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const checkedCount = useAppSelector((state) => countDraft.selectEdits(state, logKey).length);
  const salesChange = useAppSelector((state) => selectCountedSalesChange(state, logKey));
  const invalidId = useAppSelector((state) => countDraft.selectInvalidProductId(state, logKey));
  const changeKey = salesChange > 0 ? "shelfCount.addsSales" : "shelfCount.removesSales";

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <CountProgress checkedCount={checkedCount} totalCount={totalCount} />
        {invalidId && <FieldError message={t("dailyLogs.recordDay.invalidField")} />}
        {!invalidId && salesChange !== 0 && (
          <Typography variant="caption" testID="shelf-change">
            {t(changeKey, { count: Math.abs(salesChange) })}
          </Typography>
        )}
      </View>
      <SaveEditsButton
        draft={countDraft}
        logKey={logKey}
        onShowRow={onShowRow}
        testID="shelf-save"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  texts: { flex: 1 },
}));
