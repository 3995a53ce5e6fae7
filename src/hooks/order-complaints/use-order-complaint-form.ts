import {
  orderComplaintInputSchema,
  type Order,
  type OrderComplaint,
  type OrderComplaintInput,
} from "@dawnstand/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { useToast } from "@/src/hooks/use-toast";
import { useAppStore } from "@/src/store/hooks";
import { replyDraft } from "@/src/store/messages/reply-draft";
import { orderComplaintWrite } from "@/src/store/order-complaints/order-complaint-write";
import { buildShortageClaim } from "@/src/utils/order-complaints/build-shortage-claim";
import { playHaptic } from "@/src/utils/play-haptic";
import { useComplaintDraft } from "./use-complaint-draft";

export function useOrderComplaintForm(order: Order, isShortage: boolean) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const store = useAppStore();
  const navigation = useNavigation();
  const showToast = useToast();

  const claim = isShortage ? buildShortageClaim(t, formatAmount, order) : null;
  const draft = useComplaintDraft(order, claim ?? { reason: "missing", line_ids: [], text: "" });
  const { control, handleSubmit, subscribe } = useForm<OrderComplaintInput>({
    resolver: zodResolver(orderComplaintInputSchema),
    // A cached order may predate its delivery, so untouched fields follow the refreshed order.
    values: { ...draft.initialValues, order_id: order.id },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { leavePrompt, allowLeave } = useLeaveGuard(draft.hasDraft, draft.clearDraft);

  const storeValues = useEffectEvent(draft.storeValues);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === "change") storeValues(values);
        },
      }),
    [subscribe],
  );

  function openThread(complaint: OrderComplaint) {
    if (replyDraft.select(store.getState(), complaint.id)) {
      showToast({ tone: "amber", message: t("orderComplaints.form.sentEarlier") });
    }
    allowLeave();
    if (navigation.isFocused()) router.replace(`/order-complaints/${complaint.id}`);
  }

  const write = useOnlineWrite(orderComplaintWrite, order.id, ({ record }) => openThread(record));
  const submitForm = () => void handleSubmit(write.submitOnce, () => playHaptic("error"))();
  return { control, submitForm, write, leavePrompt };
}
