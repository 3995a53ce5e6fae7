import { checkOrderComplaint, getCoverValue, type Order, sumQuantities } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountProgress } from "@/src/components/count-list/CountProgress";
import { FieldError } from "@/src/components/ui/FieldError";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useInvalidFieldIds } from "@/src/hooks/quantities/use-typed-text";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useClock } from "@/src/hooks/use-clock";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useDraft } from "@/src/hooks/use-draft";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useToast } from "@/src/hooks/use-toast";
import { checkInDraft, finishCheckIn, getCheckInFormId } from "@/src/store/check-in/check-in-draft";
import { useAppDispatch } from "@/src/store/hooks";
import type { CheckInItem } from "./CheckInRow";

type Props = {
  fetchedOrder: Order;
  items: readonly CheckInItem[];
  /** Called instead of finishing while that row is invalid. */
  onShowRow: (rowId: string) => void;
};

export function CheckInFooter({ fetchedOrder, items, onShowRow }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const clock = useClock();
  const isOnline = useIsOnline();
  const [edits] = useDraft(checkInDraft, fetchedOrder.id);
  const [invalidId] = useInvalidFieldIds(getCheckInFormId(fetchedOrder.id));

  let checkedCount = 0;
  const shortLines = [];
  for (const { id, line, expected } of items) {
    const { count = line.counted_qty } = edits[id] ?? {};
    if (count === null) continue;
    checkedCount += 1;
    if (count < expected) shortLines.push({ ...line, qty: expected - count });
  }
  const isShort = shortLines.length > 0;

  const finish = useAsyncAction(async () => {
    const order = await dispatch(finishCheckIn(fetchedOrder));
    if (!order) return null;
    const canClaim = isShort && checkOrderComplaint(order, clock) === null;
    if (canClaim && isOnline) {
      router.replace(`/order-complaints/new?order_id=${order.id}&shortage=1`);
    } else {
      showToast({
        message: t(canClaim ? "checkIn.claimLater" : "checkIn.done", { number: order.number }),
      });
      router.back();
    }
    return null;
  });
  const restKey = checkedCount === 0 ? "checkIn.allRight" : "checkIn.restIsRight";

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <CountProgress checkedCount={checkedCount} totalCount={items.length} />
        {invalidId && <FieldError message={t("dailyLogs.recordDay.invalidField")} />}
        {!invalidId && isShort && (
          <Typography variant="caption" color="red" testID="check-in-shortage">
            {`${t("orders.short", { count: sumQuantities(shortLines) })} · ${formatAmount(getCoverValue(shortLines))}`}
          </Typography>
        )}
      </View>
      <PillButton
        label={t(checkedCount === items.length ? "checkIn.finish" : restKey)}
        onPress={() => (invalidId ? onShowRow(invalidId) : finish.start())}
        testID="check-in-finish"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
  },
  texts: { flexGrow: 1, flexBasis: "30%" },
}));
