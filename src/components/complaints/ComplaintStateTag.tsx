import type { SubscriberComplaintState } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ToneTag } from "@/src/components/ui/ToneTag";
import type { Tone } from "@/src/theme";

const TONES_BY_STATE: Record<SubscriberComplaintState, Tone> = {
  new: "amber",
  answered: "blue",
  resolved: "green",
};

type Props = { state: SubscriberComplaintState; testID?: string };

export function ComplaintStateTag({ state, testID }: Props) {
  const { t } = useTranslation();
  const label = t(`subscriberComplaints.states.${state}`);
  return <ToneTag tone={TONES_BY_STATE[state]} label={label} testID={testID} />;
}
