import {
  orderComplaintInputSchema,
  type Order,
  type OrderComplaintInput,
} from "@dawnstand/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, useNavigation } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { cacheOrderComplaint, useCreateOrderComplaintMutation } from "@/src/api/order-complaints";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch } from "@/src/store/hooks";
import { replyDraft } from "@/src/store/messages/reply-draft";
import { buildShortageClaim } from "@/src/utils/order-complaints/build-shortage-claim";
import { playHaptic } from "@/src/utils/play-haptic";

export function useOrderComplaintForm(order: Order, isShortage: boolean) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [createComplaint] = useCreateOrderComplaintMutation();
  const write = useOnlineWrite(createComplaint);

  const claim = isShortage ? buildShortageClaim(t, order) : null;
  const { control, formState, handleSubmit } = useForm<OrderComplaintInput>({
    resolver: zodResolver(orderComplaintInputSchema),
    // A cached order may predate its delivery, so untouched fields follow the refreshed order.
    values: claim ?? { order_id: order.id, reason: "missing", line_ids: [], text: "" },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { leavePrompt, allowLeave } = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  async function sendComplaint(input: OrderComplaintInput) {
    const outcome = await write.submit(input);
    if (outcome.status === "failed" || outcome.status === "ignored") return;

    const complaint = outcome.record;
    dispatch(cacheOrderComplaint(complaint));
    if (outcome.status === "already_saved") {
      // A complaint cannot be edited, so the corrected text moves to its reply box.
      dispatch(replyDraft.set(input.text, complaint.id));
      showToast({ tone: "amber", message: t("orderComplaints.form.sentEarlier") });
    } else {
      showToast({ message: t("orderComplaints.form.sent") });
    }
    allowLeave();
    if (navigation.isFocused()) router.replace(`/order-complaints/${complaint.id}`);
  }

  const submitForm = () => void handleSubmit(sendComplaint, () => playHaptic("error"))();
  return { control, submitForm, write, leavePrompt };
}
