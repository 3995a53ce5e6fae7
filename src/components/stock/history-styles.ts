import type { AdjustmentReason, StockEvent } from "@dawnstand/contract";
import type { IconName } from "@/src/components/ui/Icon";

export const HISTORY_ICONS: Record<StockEvent["kind"] | AdjustmentReason, IconName> = {
  received: "cube-outline",
  sold: "cash-outline",
  delivered: "bicycle-outline",
  returned: "return-up-back-outline",
  moved: "swap-horizontal-outline",
  damaged: "rainy-outline",
  lost: "help-circle-outline",
};
