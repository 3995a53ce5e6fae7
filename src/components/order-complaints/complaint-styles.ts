import type { OrderComplaintReason, OrderComplaintState } from "@dawnstand/contract";
import type { IconName } from "@/src/components/ui/Icon";
import type { Tone } from "@/src/theme";

export const REASON_ICONS: Record<OrderComplaintReason, IconName> = {
  missing: "remove-circle-outline",
  damaged: "bandage-outline",
  wrong: "swap-horizontal-outline",
  other: "help-circle-outline",
};

export const STATE_TONES: Record<OrderComplaintState, Tone> = {
  open: "amber",
  in_review: "blue",
  resolved: "green",
  rejected: "red",
};
