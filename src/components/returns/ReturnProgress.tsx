import {
  getReturnTotals,
  type MovementRecord,
  type ProductQuantity,
  RETURN_STATES,
  type VendorReturn,
} from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MovementRow } from "@/src/components/account/MovementRow";
import { MovementSheet } from "@/src/components/account/MovementSheet";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { StepTimeline } from "@/src/components/ui/StepTimeline";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { ReturnTotalsLine } from "./ReturnTotalsLine";
import { UnsentCountsNotice } from "./UnsentCountsNotice";

const STEPS = [
  { state: "submitted", icon: "paper-plane-outline" },
  { state: "checked", icon: "checkmark-done-outline" },
  { state: "credited", icon: "wallet-outline" },
] as const;

type Props = { vendorReturn: VendorReturn; lines: ProductQuantity[] };

export function ReturnProgress({ vendorReturn, lines }: Props) {
  const { form, events, credits } = vendorReturn;
  const { t } = useTranslation();
  const { formatDateRange, formatInstantDate } = useFormatters();
  const styles = useStyles();
  const [openCredit, setOpenCredit] = useState<MovementRecord | null>(null);

  // The back office may skip a state, which then counts as reached but has no date.
  const steps = STEPS.map(({ state, icon }) => {
    const event = events.find((candidate) => candidate.state === state);
    return {
      key: state,
      icon,
      label: t(`returns.state.${state}`),
      caption: event && formatInstantDate(event.at),
      isReached: RETURN_STATES.indexOf(state) <= RETURN_STATES.indexOf(vendorReturn.state),
    };
  });

  return (
    <View style={styles.sections}>
      <UnsentCountsNotice vendorReturn={vendorReturn} />
      <Panel>
        <Typography variant="overline">
          {formatDateRange(form.period_start, form.period_end)}
        </Typography>
        <ReturnTotalsLine totals={getReturnTotals(lines)} testID="return-summary" />
        <StepTimeline steps={steps} testID="return-timeline" />
      </Panel>
      {credits.length === 0 ? (
        <Notice tone="blue" text={t(`returns.detail.nextStep.${vendorReturn.state}`)} />
      ) : (
        <SectionHeading title={t("returns.detail.credit")} />
      )}
      {credits.map((credit) => (
        <MovementRow key={credit.id} movement={credit} onPress={setOpenCredit} />
      ))}
      <SectionHeading title={t("returns.detail.lines")} />
      {openCredit && (
        <MovementSheet
          movement={openCredit}
          hasReturnLink={false}
          onClose={() => setOpenCredit(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({ sections: { gap: space.md } }));
