import type { StockAdjustment, StockEvent } from "@dawnstand/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { usePointOfSaleNames } from "@/src/hooks/points-of-sale/use-point-of-sale-names";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { HISTORY_ICONS } from "./history-styles";

/** `posId` is undefined in the history of all points of sale, where each row names its own. */
type EventProps = { event: StockEvent; posId: string | undefined };

export function EventRow({ event, posId }: EventProps) {
  const { kind, qty, order } = event;
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const getName = usePointOfSaleNames();
  return (
    <RowLayout
      icon={HISTORY_ICONS[kind]}
      title={t(`stock.figures.${kind}`)}
      details={[
        formatDate(event.date, "compact"),
        !posId && getName(event.pos_id),
        order && t("orders.numbered", { number: order.number }),
        order && order.listed_qty !== qty && t("checkIn.listed", { figure: order.listed_qty }),
      ]}
      change={`${kind === "received" ? "+" : "−"}${formatCount(qty)}`}
    />
  );
}

type AdjustmentProps = {
  adjustment: StockAdjustment;
  isWaiting: boolean;
  posId: string | undefined;
  onUndo: () => void;
};

export function AdjustmentRow({ adjustment, isWaiting, posId, onUndo }: AdjustmentProps) {
  const { reason, pos_id, to_pos_id, qty } = adjustment;
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const getName = usePointOfSaleNames();
  const isUndone = adjustment.undone_at !== null;
  const isIncoming = to_pos_id === posId;
  const outgoingSign = reason === "moved" && !posId ? "" : "−";
  const title = isIncoming
    ? t("adjustments.movedFrom", { name: getName(pos_id) })
    : t(`adjustments.titles.${reason}`, { name: getName(to_pos_id) });

  return (
    <RowLayout
      icon={HISTORY_ICONS[reason]}
      title={title}
      details={[
        formatDate(adjustment.date, "compact"),
        !posId && getName(pos_id),
        isUndone && t("adjustments.undone"),
        isWaiting && t("dailyLogs.status.waiting"),
      ]}
      change={`${isIncoming ? "+" : outgoingSign}${formatCount(qty)}`}
      isUndone={isUndone}
    >
      {!isUndone && (
        <PillButton
          label={t("adjustments.undo")}
          aria-label={t("adjustments.undoLabel", { title, figure: qty })}
          variant="text"
          isCompact
          onPress={onUndo}
          testID="history-undo"
        />
      )}
    </RowLayout>
  );
}

type LayoutProps = {
  icon: IconName;
  title: string;
  details: (string | false | null | undefined)[];
  change: string;
  isUndone?: boolean;
  children?: ReactNode;
};

function RowLayout({ icon, title, details, change, isUndone, children }: LayoutProps) {
  const styles = useStyles();
  return (
    <View style={styles.row} testID="history-row">
      <Icon name={icon} color="softInk" />
      <View style={styles.texts}>
        <Typography variant="strong" style={isUndone && styles.undone}>
          {title}
        </Typography>
        <Typography variant="caption">{details.filter(Boolean).join(" · ")}</Typography>
      </View>
      {children}
      <Typography variant="strong" style={isUndone && styles.undone}>
        {change}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ color, size, space }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.sm,
  },
  texts: { flexGrow: 1, flexBasis: "35%" },
  undone: { color: color.softInk, textDecorationLine: "line-through" },
}));
