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
import { usePhoneCall } from "@/src/hooks/use-phone-call";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useToast } from "@/src/hooks/use-toast";
import { useOrderMissingCopies } from "@/src/hooks/reservations/use-order-missing-copies";
import { useAppDispatch } from "@/src/store/hooks";
import { collectEdition, releaseEditions } from "@/src/store/reservations/reservation-writes";
import type { AppThunk } from "@/src/store/types";
import type { Hold } from "@/src/utils/reservations/list-holds";
import { HoldStatusTag } from "./HoldStatusTag";

type Props = { hold: Hold; onClose: () => void };

export function HoldSheet({ hold, onClose }: Props) {
  const { reservation, product, status } = hold;
  const { id, customer, phone, qty } = reservation;
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { canCall, startCall } = usePhoneCall(phone);
  const { copyCount, orderCopies } = useOrderMissingCopies([hold]);
  const [isEnding, setIsEnding] = useState(false);
  const formatTotal = ({ price }: Product) => formatAmount(multiplyAmount(price, qty));

  async function saveWrite(write: AppThunk<Promise<boolean>>, message: string) {
    onClose();
    if (await dispatch(write)) showToast({ message });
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
          onPress={() =>
            void saveWrite(
              collectEdition(id, product),
              t("reservations.collected", { amount: formatTotal(product) }),
            )
          }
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
            onPress={() => void saveWrite(releaseEditions(id, product), t("reservations.released"))}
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
            onPress: () => void saveWrite(releaseEditions(id), t("reservations.end.done")),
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
