import { checkLogDate, type PointOfSale } from "@dawnstand/contract";
import { router } from "expo-router";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { CountList } from "@/src/components/count-list/CountList";
import type { CountRowBinding } from "@/src/components/count-list/CountRow";
import { LogNotices } from "@/src/components/record-day/LogNotices";
import { UnsavedFiguresSheet } from "@/src/components/till/UnsavedFiguresSheet";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { Typography } from "@/src/components/ui/Typography";
import { useCountList } from "@/src/hooks/count-list/use-count-list";
import { useLogDate } from "@/src/hooks/record-day/use-log-date";
import { useShelfItems, type ShelfItem } from "@/src/hooks/shelf-count/use-shelf-items";
import { useClock, useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { countDraft } from "@/src/store/record-day/count-drafts";
import { ShelfCountFooter } from "./ShelfCountFooter";
import { ShelfCountRow } from "./ShelfCountRow";

type Props = { pointOfSale: PointOfSale };

export function ShelfCountView({ pointOfSale }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { date, setDate } = useLogDate(countDraft, pointOfSale.id);
  const logKey = useMemo(() => ({ pos_id: pointOfSale.id, date }), [pointOfSale.id, date]);
  const dateError = checkLogDate(date, useClock());
  const isReadOnly = dateError !== null;
  const { items, query, refetch } = useShelfItems(logKey);
  const list = useCountList(items);

  const renderRow = useCallback(
    (binding: CountRowBinding<ShelfItem>) => (
      <ShelfCountRow {...binding} logKey={logKey} isReadOnly={isReadOnly} />
    ),
    [isReadOnly, logKey],
  );

  return (
    <ScreenFrame
      title={t("shelfCount.title")}
      subtitle={
        date === today ? pointOfSale.name : `${formatDate(date, "compact")} · ${pointOfSale.name}`
      }
      actions={
        <RoundButton
          icon="cash-outline"
          label={t("dailyLogs.till.title")}
          onPress={() => router.navigate("/till")}
          testID="shelf-till"
        />
      }
      footer={
        !isReadOnly &&
        items.length > 0 && (
          <ShelfCountFooter logKey={logKey} totalCount={items.length} onShowRow={list.revealRow} />
        )
      }
    >
      <CountList
        list={list}
        query={query}
        renderRow={renderRow}
        header={
          <>
            <LogNotices
              draft={countDraft}
              logKey={logKey}
              dateError={dateError}

              onDateChange={setDate}
            />
            {items.length > 0 && (
              <Typography variant="caption" style={styles.hint}>
                {t("shelfCount.hint")}
              </Typography>
            )}
          </>
        }
        expectedHeading={t("shelfCount.toSell")}
        empty={{
          icon: "albums-outline",
          title: t("shelfCount.empty.title"),
          message: t("shelfCount.empty.message"),
        }}
        onRefresh={refetch}
        testID="shelf"
      />
      <UnsavedFiguresSheet logKey={logKey} purpose="count" />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ space }) => ({ hint: { marginBottom: space.sm } }));
