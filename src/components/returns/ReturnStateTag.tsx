import { checkReturnDeadline, type ReturnState } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { useClock } from "@/src/hooks/use-clock";
import type { Tone } from "@/src/theme";

const TONES: Record<ReturnState, Tone> = {
  draft: "grey",
  submitted: "amber",
  checked: "blue",
  credited: "green",
};

type Props = { state: ReturnState; deadline: string; testID?: string };

export function ReturnStateTag({ state, deadline, testID }: Props) {
  const { t } = useTranslation();
  const clock = useClock();
  if (state === "draft" && checkReturnDeadline(deadline, clock)) {
    return <ToneTag tone="red" label={t("returns.missed")} testID={testID} />;
  }
  return <ToneTag tone={TONES[state]} label={t(`returns.state.${state}`)} testID={testID} />;
}
