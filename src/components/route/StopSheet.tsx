import { LIMITS, missReasonSchema, type Product } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { GroupTitle } from "@/src/components/ui/GroupTitle";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { PillGroup } from "@/src/components/ui/PillGroup";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { TextField } from "@/src/components/ui/TextField";
import { Typography } from "@/src/components/ui/Typography";
import { useStopReport, type TitleTick } from "@/src/hooks/route/use-stop-report";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { describeCopyCount } from "@/src/utils/route/describe-copies";

type Props = {
  /** The stop as its card showed it. A route edit does not change an open sheet. */
  stop: LiveStop;
  products: readonly Product[];
  onClose: () => void;
};

export function StopSheet({ stop, onClose, ...props }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [products] = useState(props.products);
  const [hasFailed, setHasFailed] = useState(false);
  const report = useStopReport(stop);
  const { address, name, phone } = stop.subscriber;

  async function saveAndClose() {
    if (await report.saveReport()) onClose();
    else setHasFailed(true);
  }

  function renderTick(tick: TitleTick, index: number) {
    const product = products.find(({ id }) => id === tick.productId);
    return (
      <ChoiceRow
        key={index}
        role="checkbox"
        title={describeCopyCount(
          t,
          product?.title ?? t("route.sheet.unknownTitle"),
          tick.copyCount,
        )}
        subtitle={product && t("common.edition", { edition: product.edition })}
        isSelected={tick.isTicked}
        onPress={() => report.toggleTick(tick)}
        testID="stop-tick"
      />
    );
  }

  return (
    <BottomSheet isOpen title={address} onClose={onClose} testID="stop-sheet">
      <Typography color="softInk" selectable>
        {[name, phone].filter(Boolean).join(" · ")}
      </Typography>
      <RowGroup title={t("route.sheet.ticks")}>{report.ticks.map(renderTick)}</RowGroup>
      {report.hasOwedCopies && (
        <>
          <GroupTitle title={t("route.sheet.reason")} />
          <PillGroup
            label={t("route.sheet.reason")}
            options={missReasonSchema.options.map((value) => ({
              value,
              label: t(`route.reasons.${value}`),
            }))}
            value={report.reason}
            onChange={(reason) => report.setReason(reason === report.reason ? null : reason)}
            style={styles.reasons}
            pillStyle={styles.reason}
            testID="stop-reason"
          />
          <TextField
            label={t("route.sheet.note")}
            value={report.note}
            onChangeText={report.setNote}
            maxLength={LIMITS.stopNoteLength}
            enterKeyHint="done"
            testID="stop-note"
          />
        </>
      )}
      {hasFailed && <Notice tone="red" text={t("route.sheet.notSaved")} />}
      <PillButton label={t("common.save")} onPress={() => void saveAndClose()} testID="stop-save" />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  reasons: { flexWrap: "wrap", marginTop: -space.xs },
  reason: { flexGrow: 1, flexBasis: "40%" },
}));
