import type { StockItem } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { GroupTitle } from "@/src/components/ui/GroupTitle";
import { LoadingPlaceholder } from "@/src/components/ui/LoadingPlaceholder";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { useStockHistory } from "@/src/hooks/stock/use-stock-history";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useAppDispatch } from "@/src/store/hooks";
import { undoAdjustment } from "@/src/store/stock/adjustments";
import { AdjustmentRow, EventRow } from "./HistoryRows";

const INITIAL_ROW_COUNT = 20;

type Props = { item: StockItem; posId: string | undefined };

export function EditionHistory({ item, posId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { rows, query } = useStockHistory(item, posId);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const isUnavailable = !isOnline || query.isError;
  const retryAction = { label: t("common.retry"), onPress: () => void query.refetch() };

  return (
    <>
      <GroupTitle title={t("adjustments.history")} />
      {rows.length > 0 && (
        <Panel isCompact>
          {rows
            .slice(0, visibleCount)
            .map((row) =>
              "event" in row ? (
                <EventRow key={row.id} event={row.event} posId={posId} />
              ) : (
                <AdjustmentRow
                  key={row.id}
                  adjustment={row.adjustment}
                  isWaiting={row.isWaiting}
                  posId={posId}
                  onUndo={() => void dispatch(undoAdjustment(item.product, row.adjustment))}
                />
              ),
            )}
        </Panel>
      )}
      {!query.currentData && !isUnavailable && rows.length === 0 && <LoadingPlaceholder />}
      {rows.length > visibleCount && (
        <PillButton
          label={t("common.showMore")}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
      {isUnavailable && (
        <Notice
          tone="grey"
          text={t("adjustments.partialHistory")}
          action={isOnline ? retryAction : undefined}
          testID="history-partial"
        />
      )}
    </>
  );
}
