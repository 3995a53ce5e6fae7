import { multiplyAmount, type Product } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useServices } from "@/src/context/ServicesContext";
import { useToday } from "@/src/hooks/use-clock";
import { usePhoneCall } from "@/src/hooks/use-phone-call";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useToast } from "@/src/hooks/use-toast";
import { useOrderMissingCopies } from "@/src/hooks/reservations/use-order-missing-copies";
import { useAppDispatch } from "@/src/store/hooks";
import { endHold, endReservation, type HoldTap } from "@/src/store/reservations/reservation-writes";
import { playHaptic } from "@/src/utils/play-haptic";
import type { Hold } from "@/src/utils/reservations/list-holds";
import { HoldStatusTag } from "./HoldStatusTag";

type Props = { hold: Hold; onTapSaved: (tap: HoldTap) => void; onClose: () => void };

export function HoldSheet({ hold, onTapSaved, onClose }: Props) {
  const { reservation, product, status } = hold;
  const { id, customer, phone, qty } = reservation;
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { canCall, startCall } = usePhoneCall(phone);
  const { copyCount, orderCopies } = useOrderMissingCopies([hold]);
  const today = useToday();
  // One id for the sheet, so that both taps of a double tap name the write that was queued.
  const [tapId] = useState(useServices().createUuid);
  const [isEnding, setIsEnding] = useState(false);
  const formatTotal = ({ price }: Product) => formatAmount(multiplyAmount(price, qty));

  async function saveTap(tapKind: HoldTap["tapKind"], product: Product) {
    onClose();
    const tap = { tapId, tapKind, date: today, reservation, product };
    if (!(await dispatch(endHold(tap)))) return;
    playHaptic("success");
    onTapSaved(tap);
  }

  async function stopReserving() {
    onClose();
    if (await dispatch(endReservation(id))) showToast({ message: t("reservations.end.done") });
  }

  return (
    <BottomSheet isOpen title={customer} onClose={onClose} testID="reservation-sheet">
      {product && (
        <Panel isCompact>
          <ProductLine
            product={product}
            detail={formatDate(product.edition_date)}
            trailing={<HoldStatusTag status={status} />}
          >
            <Typography variant="label">{t("common.copyCount", { count: qty })}</Typography>
          </ProductLine>
        </Panel>
      )}
      <Typography color="softInk">
        {product
          ? t(`reservations.advice.${status}`)
          : t("reservations.advice.noEdition", { title: reservation.product.title })}
      </Typography>
      {copyCount > 0 && (
        <PillButton
          label={t("reservations.order", { count: copyCount })}
          icon="cart-outline"
          onPress={() => {
            onClose();
            void orderCopies();
          }}
          testID="reservation-order"
        />
      )}
      {/* A copy can be on the stand before its delivery is recorded, so any status can be collected. */}
      {product && (
        <PillButton
          label={t("reservations.collect", { amount: formatTotal(product) })}
          icon="checkmark"
          variant={status === "ready" ? "primary" : "outline"}
          onPress={() => void saveTap("collection", product)}
          testID="reservation-collect"
        />
      )}
      <ButtonRow>
        <PillButton
          label={phone ? t("reservations.call", { phone }) : t("reservations.noPhone")}
          icon="call-outline"
          variant="outline"
          disabled={!canCall}
          onPress={startCall}
          testID="reservation-call"
        />
        {product && (
          <PillButton
            label={t("reservations.release")}
            variant="outline"
            onPress={() => void saveTap("release", product)}
            testID="reservation-release"
          />
        )}
      </ButtonRow>
      {isEnding && (
        <Notice
          tone="amber"
          text={t("reservations.end.question")}
          action={{
            label: t("reservations.end.confirm"),
            onPress: () => void stopReserving(),
          }}
          testID="reservation-end-question"
        />
      )}
      {reservation.every_edition && (
        <PillButton
          label={t(isEnding ? "common.cancel" : "reservations.end.action")}
          variant="text"
          onPress={() => setIsEnding(!isEnding)}
          testID="reservation-end"
        />
      )}
    </BottomSheet>
  );
}
