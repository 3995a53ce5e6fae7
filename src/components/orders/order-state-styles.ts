import type { OrderState } from "@dawnstand/contract";
import type { IconName } from "@/src/components/ui/Icon";
import type { Tone } from "@/src/theme";

export const ORDER_STATE_STYLES: Record<OrderState, { tone: Tone; icon: IconName }> = {
  draft: { tone: "grey", icon: "create-outline" },
  submitted: { tone: "amber", icon: "paper-plane-outline" },
  accepted: { tone: "blue", icon: "thumbs-up-outline" },
  dispatched: { tone: "blue", icon: "car-outline" },
  delivered: { tone: "green", icon: "checkmark-done-outline" },
  cancelled: { tone: "red", icon: "close-outline" },
};
