import { listOwedCopies, type Product } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import type { StopHandler } from "@/src/hooks/route/use-stop-toggle";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { describeCopies } from "@/src/utils/route/describe-copies";
import { isStillOwed, listDeliveredCopies } from "@/src/utils/route/stop-status";
import { StopTags } from "./StopTags";

type Props = { stop: LiveStop; products: readonly Product[]; onOpen: StopHandler };

export function StopDetails({ stop, products, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { delivered, subscriber, reason } = stop;
  const textColor = delivered ? "softInk" : "ink";
  const noteColor = delivered ? "softInk" : "amber";

  function describeOwedCopies(): string {
    const titles = describeCopies(t, listOwedCopies(stop), products);
    const parts = [
      t("route.stop.owed", { titles }),
      reason && t(`route.reasons.${reason}`),
      stop.note,
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return (
    <Touchable
      accessibilityHint={t("route.stop.openHint")}
      onPress={() => onOpen(stop)}
      style={styles.details}
      testID="stop-open"
    >
      <Typography variant="strong" color={textColor}>
        {subscriber.address}
      </Typography>
      <Typography variant="caption" numberOfLines={2}>
        {subscriber.name}
      </Typography>
      {isStillOwed(stop) ? (
        <Typography variant="caption" color="amber" testID="stop-copies">
          {describeOwedCopies()}
        </Typography>
      ) : (
        <Typography variant="caption" color={textColor} testID="stop-copies">
          {describeCopies(t, delivered ? listDeliveredCopies(stop) : stop.product_ids, products)}
        </Typography>
      )}
      {subscriber.note ? (
        <View style={styles.noteLine}>
          <Icon name="information-circle-outline" size="small" color={noteColor} />
          <Typography variant="label" color={noteColor} style={styles.note}>
            {subscriber.note}
          </Typography>
        </View>
      ) : null}
      <StopTags
        date={stop.date}
        change={stop.is_removed ? "dropped" : stop.change}
        complaintDate={stop.recent_complaint_date}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  details: { flex: 1, justifyContent: "center", gap: space.xxs, paddingVertical: space.lg },
  noteLine: { flexDirection: "row", gap: space.xs },
  note: { flex: 1 },
}));
