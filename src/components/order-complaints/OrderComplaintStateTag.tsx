import type { OrderComplaintState } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { STATE_TONES } from "./complaint-styles";

type Props = { state: OrderComplaintState; testID?: string };

export function OrderComplaintStateTag({ state, testID }: Props) {
  const { t } = useTranslation();
  return (
    <ToneTag
      tone={STATE_TONES[state]}
      label={t(`orderComplaints.states.${state}`)}
      testID={testID}
    />
  );
}
