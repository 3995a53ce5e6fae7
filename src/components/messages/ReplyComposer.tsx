import { messageTextSchema, type ThreadKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { FieldError } from "@/src/components/ui/FieldError";
import { FooterBar } from "@/src/components/ui/FooterBar";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Typography } from "@/src/components/ui/Typography";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useDraft } from "@/src/hooks/use-draft";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { useAppStore } from "@/src/store/hooks";
import { replyDraft } from "@/src/store/messages/reply-draft";
import { replyWrite } from "@/src/store/messages/reply-write";
import { ReplyInput } from "./ReplyInput";

type Props = { thread: ThreadKey };

export function ReplyComposer({ thread }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles();
  const [text, setText] = useDraft(replyDraft, thread.thread_id);
  const write = useOnlineWrite(replyWrite, thread.thread_id);
  const errorCode = messageTextSchema.safeParse(text).error?.issues[0]?.message;

  function buildReply() {
    const body = replyDraft.select(store.getState(), thread.thread_id).trim();
    return body ? { ...thread, body } : null;
  }
  const sendReply = () => void write.submit(buildReply);

  function renderStatus() {
    // An empty reply only disables the button.
    if (errorCode && errorCode !== "required") {
      return <FieldError message={translateErrorCode(t, errorCode)} testID="message-error" />;
    }
    if (write.failure && !errorCode) {
      return <SaveFailureNotice error={write.failure} onRetry={sendReply} />;
    }
    if (!write.isOffline) return null;
    return (
      <Typography variant="caption" testID="message-send-reason">
        {t("messages.needsConnection")}
      </Typography>
    );
  }

  return (
    <FooterBar>
      {renderStatus()}
      <View style={styles.row}>
        <ReplyInput value={text} onChangeText={setText} />
        <RoundButton
          icon="send"
          label={t("messages.send")}
          variant="accent"
          isBusy={write.isSaving}
          disabled={write.isOffline || errorCode !== undefined}
          onPress={sendReply}
          testID="message-send"
        />
      </View>
    </FooterBar>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
}));
