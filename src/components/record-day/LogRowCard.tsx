import type { DailyLogKey, LogFigures, Product, StockLevel } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SyncStatusTag } from "@/src/components/outbox/SyncStatusTag";
import { ProductLine } from "@/src/components/products/ProductLine";
import { QuantityField } from "@/src/components/quantities/QuantityField";
import { CardEdge } from "@/src/components/ui/CardEdge";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useDisplayedSyncStatus } from "@/src/hooks/outbox/use-displayed-sync-status";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import type { LogRow } from "@/src/store/outbox/log-overlay";
import { selectQuestions } from "@/src/store/outbox/questions";
import { isSameLog } from "@/src/store/record-day/edit-draft";
import {
  getEditedFigure,
  getLogFieldId,
  logDraft,
  sumTaps,
  tapLogFigure,
  typeLogTotal,
} from "@/src/store/record-day/log-drafts";
import { describeCopiesLeft } from "@/src/utils/stock/describe-copies-left";
import { addLoggedCopies, getCopiesLeft } from "@/src/utils/stock/live-stock";
import { FigureLabel } from "./FigureLabel";

const FIELDS = [
  { name: "counter_sold", scheme: "counter" },
  { name: "subscription_delivered", scheme: "subscription" },
] as const;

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
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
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
        {FIELDS.map(({ name, scheme }) => (
          <View key={name} style={[styles.field, isLargeText && styles.fullWidth]}>
            <FigureLabel
              label={t(`sales.${scheme}`)}
              replacedCount={edit?.[name] === undefined ? 0 : savedFigures[name]}
              addedCount={sumTaps(edit, name)}
            />
            <QuantityField
              formId={logDraft.getFormId(logKey)}
              fieldId={getLogFieldId(product.id, name)}
              label={t(`dailyLogs.recordDay.${scheme}Label`, { title: product.title })}
              value={figures[name]}
              onChange={(total) => dispatch(typeLogTotal(logKey, product, name, total))}
              onStep={(qty) => dispatch(tapLogFigure(logKey, product, name, qty))}
              disabled={isReadOnly}
              testID={`record-${scheme}`}
            />
          </View>
        ))}
      </View>
    </Panel>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  field: { flex: 1, gap: space.xxs },
  fullWidth: { minWidth: "100%" },
  // The margins fit the line beside the cover, so that it appears without moving the steppers.
  mismatch: { marginTop: -space.xxs, marginBottom: -space.xs },
}));
