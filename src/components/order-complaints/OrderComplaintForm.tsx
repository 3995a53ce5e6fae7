import { checkOrderComplaint, type Order } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { LeaveSheet } from "@/src/components/ui/LeaveSheet";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useOrderComplaintForm } from "@/src/hooks/order-complaints/use-order-complaint-form";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useClock } from "@/src/hooks/use-clock";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { countShortCopies } from "@/src/utils/orders/delivered-quantities";
import { AffectedLinesField } from "./AffectedLinesField";
import { ReasonField } from "./ReasonField";

type Props = {
  order: Order;
  /** Prefills the form from the order's short lines. */
  isShortage: boolean;
};

export function OrderComplaintForm({ order, isShortage }: Props) {
  const { t } = useTranslation();
  const { control, submitForm, write, leavePrompt } = useOrderComplaintForm(order, isShortage);
  const pointOfSale = useSelectedPointOfSale().pointsOfSale.find(({ id }) => id === order.pos_id);
  const errorCode = checkOrderComplaint(order, useClock());
  const shortCount = countShortCopies(order);
  const openComplaintId = order.open_complaint_id;
  const orderName = t("orders.numbered", { number: order.number });

  return (
    <ScreenFrame
      title={t("orderComplaints.file")}
      subtitle={[orderName, pointOfSale?.name].filter(Boolean).join(" · ")}
      footer={
        <>
          {write.failure?.code !== errorCode && (
            <SaveFailureNotice error={write.failure} onRetry={submitForm} />
          )}
          {errorCode && (
            <Notice
              tone="amber"
              text={translateErrorCode(t, errorCode)}
              onPress={
                openComplaintId
                  ? () => router.navigate(`/order-complaints/${openComplaintId}`)
                  : undefined
              }
              testID="order-complaint-refusal"
            />
          )}
          <PillButton
            label={t("orderComplaints.form.send")}
            icon="paper-plane-outline"
            isBusy={write.isSaving}
            disabled={errorCode !== null}
            disabledReason={write.isOffline ? t("common.needsConnection") : null}
            onPress={submitForm}
            testID="order-complaint-submit"
          />
        </>
      }
      testID="order-complaint-form"
    >
      <ScrollBody>
        {isShortage && shortCount > 0 && (
          <Notice tone="blue" text={t("orderComplaints.form.prefilled", { count: shortCount })} />
        )}
        <ReasonField control={control} />
        <AffectedLinesField control={control} order={order} />
        <FormTextField
          control={control}
          name="text"
          label={t("orderComplaints.form.text")}
          placeholder={t("orderComplaints.form.textPlaceholder")}
          multiline
          testID="order-complaint-text"
        />
      </ScrollBody>
      <LeaveSheet {...leavePrompt} />
    </ScreenFrame>
  );
}
