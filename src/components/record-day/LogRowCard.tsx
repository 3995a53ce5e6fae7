import {
  LOG_FIELDS,
  type DailyLogKey,
  type LogFigures,
  type Product,
  type StockLevel,
} from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SyncStatusTag } from "@/src/components/outbox/SyncStatusTag";
import { ProductLine } from "@/src/components/products/ProductLine";
import { CardEdge } from "@/src/components/ui/CardEdge";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useDisplayedSyncStatus } from "@/src/hooks/outbox/use-displayed-sync-status";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import type { LogRow } from "@/src/store/outbox/log-overlay";
import { selectQuestions } from "@/src/store/outbox/questions";
import { isSameLog } from "@/src/store/record-day/edit-draft";
import { getEditedFigure, logDraft, sumTaps } from "@/src/store/record-day/log-drafts";
import { describeCopiesLeft } from "@/src/utils/stock/describe-copies-left";
import { addLoggedCopies, getCopiesLeft } from "@/src/utils/stock/live-stock";
import { LogFigureField } from "./LogFigureField";

const NO_FIGURES: LogFigures = { counter_sold: 0, subscription_delivered: 0 };

type Props = {
  logKey: DailyLogKey;
  product: Product;
  row: LogRow | undefined;
  /** The stock without this row's unsaved figures, or undefined when it is unknown. */
  level: StockLevel | undefined;
  isDaily: boolean;
  isReadOnly: boolean;
};

export const LogRowCard = memo(function LogRowCard(props: Props) {
  const { logKey, product, row, level, isDaily, isReadOnly } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const edit = useAppSelector((state) => logDraft.selectEdit(state, logKey, product.id));
  const hasQuestion = useAppSelector((state) =>
    selectQuestions(state).some(
      (question) => isSameLog(question.logKey, logKey) && question.row.product.id === product.id,
    ),
  );

  const recordKey = `${logKey.date}/${product.id}`;
  const syncStatus = useDisplayedSyncStatus(row?.syncStatus ?? null, recordKey);

  const savedFigures = row ?? NO_FIGURES;
  const figures = {
    counter_sold: getEditedFigure(row, edit, "counter_sold"),
    subscription_delivered: getEditedFigure(row, edit, "subscription_delivered"),
  };
  const soldChange = figures.counter_sold - savedFigures.counter_sold;
  const deliveredChange = figures.subscription_delivered - savedFigures.subscription_delivered;
  const copiesLeft = level ? getCopiesLeft(addLoggedCopies(level, soldChange, deliveredChange)) : 0;
  const savedStatus = hasQuestion ? "question" : syncStatus;
  const status = edit ? "unsaved" : savedStatus;
  const details = [
    isDaily && product.edition_date !== logKey.date && formatDate(product.edition_date),
    level && level.received > 0 && copiesLeft >= 0 && describeCopiesLeft(t, copiesLeft),
  ];

  return (
    <Panel isCompact testID="record-row">
      <ProductLine
        product={{ ...product, price: row?.price ?? product.price }}
        detail={details.filter(Boolean).join(" · ")}
      >
        {copiesLeft < 0 && (
          <Typography variant="micro" color="amber" style={styles.mismatch}>
            {describeCopiesLeft(t, copiesLeft)}
          </Typography>
        )}
      </ProductLine>
      {status && (
        <CardEdge side="right">
          <SyncStatusTag status={status} testID="record-status" />
        </CardEdge>
      )}
      <View style={styles.fields}>
        {LOG_FIELDS.map((field) => (
          <LogFigureField
            key={field}
            logKey={logKey}
            product={product}
            field={field}
            value={figures[field]}
            replacedCount={edit?.[field] === undefined ? 0 : savedFigures[field]}
            addedCount={sumTaps(edit, field)}
            isReadOnly={isReadOnly}
          />
        ))}
      </View>
    </Panel>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  // The margins fit the line beside the cover, so that it appears without moving the steppers.
  mismatch: { marginTop: -space.xxs, marginBottom: -space.xs },
}));
