import type { ReturnState } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ToneTag } from "@/src/components/ui/ToneTag";
import type { Tone } from "@/src/theme";

const TONES: Record<ReturnState, Tone> = {
  draft: "grey",
  submitted: "amber",
  checked: "blue",
  credited: "green",
};

type Props = { state: ReturnState; testID?: string };

export function ReturnStateTag({ state, testID }: Props) {
  const { t } = useTranslation();
  return <ToneTag tone={TONES[state]} label={t(`returns.state.${state}`)} testID={testID} />;
}
