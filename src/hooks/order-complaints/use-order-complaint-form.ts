import {
  orderComplaintInputSchema,
  type Order,
  type OrderComplaint,
  type OrderComplaintInput,
} from "@dawnstand/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, useNavigation } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch } from "@/src/store/hooks";
import { replyDraft } from "@/src/store/messages/reply-draft";
import { orderComplaintWrite } from "@/src/store/order-complaints/order-complaint-write";
import { buildShortageClaim } from "@/src/utils/order-complaints/build-shortage-claim";
import { playHaptic } from "@/src/utils/play-haptic";

export function useOrderComplaintForm(order: Order, isShortage: boolean) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  const claim = isShortage ? buildShortageClaim(t, order) : null;
  const { control, formState, getValues, handleSubmit } = useForm<OrderComplaintInput>({
    resolver: zodResolver(orderComplaintInputSchema),
    // A cached order may predate its delivery, so untouched fields follow the refreshed order.
    values: claim ?? { order_id: order.id, reason: "missing", line_ids: [], text: "" },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { leavePrompt, allowLeave } = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  function openThread(complaint: OrderComplaint) {
    const text = getValues("text").trim();
    if (formState.dirtyFields.text && text !== complaint.text) {
      // A complaint cannot be edited, so the corrected text moves to its reply box.
      dispatch(replyDraft.set(text, complaint.id));
      showToast({ tone: "amber", message: t("orderComplaints.form.sentEarlier") });
    }
    allowLeave();
    if (navigation.isFocused()) router.replace(`/order-complaints/${complaint.id}`);
  }

  const write = useOnlineWrite(orderComplaintWrite, order.id, ({ record }) => openThread(record));
  const submitForm = () => void handleSubmit(write.submitOnce, () => playHaptic("error"))();
  return { control, submitForm, write, leavePrompt };
}
