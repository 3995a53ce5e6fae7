import { useTranslation } from "react-i18next";
import { ToneTag } from "@/src/components/ui/ToneTag";
import type { HoldStatus } from "@/src/utils/reservations/list-holds";

const TONES = { ready: "green", not_arrived: "red", uncovered: "amber", awaited: "blue" } as const;

export function HoldStatusTag({ status }: { status: HoldStatus }) {
  const { t } = useTranslation();
  return <ToneTag tone={TONES[status]} label={t(`reservations.status.${status}`)} />;
}
