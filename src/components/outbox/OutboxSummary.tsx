import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import { isLockedOut } from "@/src/store/outbox/locked-days";
import { selectRefusedEntries, selectUnreadableIds } from "@/src/store/outbox/slice";
import { WaitingWritesNotice } from "./WaitingWritesNotice";

type Props = {
  onResend: (id: string) => void;
  onDiscard: (ids: string[]) => void;
};

/** The header of the "Not sent" list. A whole round can be refused, so it acts on all at once. */
export function OutboxSummary({ onResend, onDiscard }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadableIds = useAppSelector(selectUnreadableIds);
  const refusedIds = useAppSelector(selectRefusedEntries)
    .filter((entry) => !isLockedOut(entry))
    .map((entry) => entry.id);

  return (
    <View style={styles.summary}>
      <WaitingWritesNotice testID="not-sent-waiting" />
      {unreadableIds.length > 0 && (
        <Notice
          tone="red"
          text={t("outbox.unreadable", { count: unreadableIds.length })}
          detail={t("outbox.unreadableDetail")}
          action={{ label: t("outbox.discard.action"), onPress: () => onDiscard(unreadableIds) }}
          testID="not-sent-unreadable"
        />
      )}
      {refusedIds.length > 0 && (
        <Typography color="softInk">
          {t("outbox.explanation", { count: refusedIds.length })}
        </Typography>
      )}
      {refusedIds.length > 1 && (
        <ButtonRow>
          <PillButton
            label={t("outbox.discard.all")}
            variant="text"
            isCompact
            onPress={() => onDiscard(refusedIds)}
            testID="not-sent-discard-all"
          />
          <PillButton
            label={t("outbox.resendAll")}
            variant="outline"
            isCompact
            onPress={() => refusedIds.forEach((id) => onResend(id))}
            testID="not-sent-resend-all"
          />
        </ButtonRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  summary: { gap: space.md },
}));
