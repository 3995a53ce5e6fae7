import { multiplyAmount } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useAppDispatch } from "@/src/store/hooks";
import { undoHoldTap, type HoldTap } from "@/src/store/reservations/reservation-writes";

type Props = { tap: HoldTap; canUndo: boolean; onUndone: () => void };

export function UndoHoldNotice({ tap, canUndo, onUndone }: Props) {
  const { tapKind, product, reservation } = tap;
  const { customer, qty } = reservation;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const dispatch = useAppDispatch();
  const text =
    tapKind === "collection"
      ? t("reservations.collected", { amount: formatAmount(multiplyAmount(product.price, qty)) })
      : t("reservations.released");
  const detail = `${customer} · ${t("reservations.copiesOf", { qty, title: product.title })}`;
  useAnnouncement(`${text}, ${detail}`);

  async function undoTap() {
    if (canUndo && (await dispatch(undoHoldTap(tap)))) onUndone();
  }

  return (
    <Notice
      tone="green"
      text={text}
      detail={detail}
      action={{ label: t("reservations.undo"), onPress: () => void undoTap() }}
      testID="reservation-saved"
    />
  );
}
