import type { DailyLogKey, LogField, Product } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QuantityField } from "@/src/components/quantities/QuantityField";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppDispatch } from "@/src/store/hooks";
import {
  getLogFieldId,
  logDraft,
  tapLogFigure,
  typeLogTotal,
} from "@/src/store/record-day/log-drafts";
import { FigureLabel, type FigureChange } from "./FigureLabel";

const SCHEMES = { counter_sold: "counter", subscription_delivered: "subscription" } as const;

type Props = FigureChange & {
  logKey: DailyLogKey;
  product: Product;
  field: LogField;
  value: number;
  isReadOnly: boolean;
};

export const LogFigureField = memo(function LogFigureField(props: Props) {
  const { logKey, product, field, value, isReadOnly, ...change } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const scheme = SCHEMES[field];

  return (
    <View style={[styles.field, isLargeText && styles.fullWidth]}>
      <FigureLabel label={t(`sales.${scheme}`)} {...change} />
      <QuantityField
        formId={logDraft.getFormId(logKey)}
        fieldId={getLogFieldId(product.id, field)}
        label={t(`dailyLogs.recordDay.${scheme}Label`, { title: product.title })}
        value={value}
        onChange={(total) => dispatch(typeLogTotal(logKey, product, field, total))}
        onStep={(qty) => dispatch(tapLogFigure(logKey, product, field, qty))}
        disabled={isReadOnly}
        testID={`record-${scheme}`}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  field: { flex: 1, gap: space.xxs },
  fullWidth: { minWidth: "100%" },
}));
