import type { OrderState } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { ORDER_STATE_STYLES } from "./order-state-styles";

type Props = { state: OrderState; testID?: string };

export function OrderStateTag({ state, testID }: Props) {
  const { t } = useTranslation();
  return (
    <ToneTag
      tone={ORDER_STATE_STYLES[state].tone}
      label={t(`orders.states.${state}`)}
      testID={testID}
    />
  );
}
