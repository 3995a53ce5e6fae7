import { messageTextSchema, type ThreadKey } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { appendCachedMessage, useCreateMessageMutation } from "@/src/api/messages";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { FieldError } from "@/src/components/ui/FieldError";
import { FooterBar } from "@/src/components/ui/FooterBar";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { Typography } from "@/src/components/ui/Typography";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useDraft } from "@/src/hooks/use-draft";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useToast } from "@/src/hooks/use-toast";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { useAppDispatch } from "@/src/store/hooks";
import { removeSentText, replyDraft } from "@/src/store/messages/reply-draft";
import { ReplyInput } from "./ReplyInput";

type Props = { thread: ThreadKey };

export function ReplyComposer({ thread }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const styles = useStyles();
  const [text, setText] = useDraft(replyDraft, thread.thread_id);
  const [createMessage] = useCreateMessageMutation();
  const write = useOnlineWrite(createMessage, `reply:${thread.thread_id}`);
  const errorCode = messageTextSchema.safeParse(text).error?.issues[0]?.message;

  async function sendReply() {
    const outcome = await write.submit({ ...thread, body: text.trim() });
    if (outcome.status === "failed" || outcome.status === "ignored") return;
    dispatch(appendCachedMessage(thread, outcome.record));
    if (outcome.status === "saved") dispatch(removeSentText(thread.thread_id, text));
    else showToast({ tone: "amber", message: t("messages.earlierVersionSent") });
  }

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
          onPress={() => void sendReply()}
          testID="message-send"
        />
      </View>
    </FooterBar>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
}));
