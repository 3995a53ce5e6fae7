import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { capitalizeText } from "@/src/i18n/formatters";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import type { OutboxEntry } from "@/src/store/outbox/entry";
import { isLockedOut } from "@/src/store/outbox/locked-days";
import { WriteFigures } from "./WriteFigures";

type Props = {
  entry: OutboxEntry;
  pointOfSaleName: string | undefined;
  onResend: (id: string) => void;
  onDiscard: (ids: string[]) => void;
};

export const RefusedEntryCard = memo(function RefusedEntryCard(props: Props) {
  const { entry, pointOfSaleName, onResend, onDiscard } = props;
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const styles = useStyles();
  const enteredAt = t("outbox.enteredAt", { time: formatDateTime(entry.createdAt) });

  return (
    <Panel testID="not-sent-entry">
      <View style={styles.heading}>
        <Typography variant="heading">
          {capitalizeText(formatDate(entry.write.date, "long"))}
        </Typography>
        <Typography variant="caption">
          {[pointOfSaleName, enteredAt].filter(Boolean).join(" · ")}
        </Typography>
      </View>
      <WriteFigures write={entry.write} />
      {entry.outcome.status === "not_sent" && (
        <Notice
          tone="red"
          text={translateErrorCode(t, entry.outcome.errorCode)}
          detail={isLockedOut(entry) ? t("outbox.lockedAdvice") : undefined}
          testID="not-sent-reason"
        />
      )}
      <ButtonRow>
        <PillButton
          label={t("outbox.discard.action")}
          variant="outline"
          isCompact
          onPress={() => onDiscard([entry.id])}
          testID="not-sent-discard"
        />
        {!isLockedOut(entry) && (
          <PillButton
            label={t("outbox.resend")}
            isCompact
            onPress={() => onResend(entry.id)}
            testID="not-sent-resend"
          />
        )}
      </ButtonRow>
    </Panel>
  );
});

const useStyles = createThemedStyles(({ space }) => ({
  heading: { gap: space.xxs },
}));
