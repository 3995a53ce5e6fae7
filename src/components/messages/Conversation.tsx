import type { ThreadKey } from "@dawnstand/contract";
import { useMemo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import type { KnownMessages } from "@/src/hooks/messages/use-thread-messages";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { MessageList } from "./MessageList";
import { QuickReplyRow, type QuickReply } from "./QuickReplyRow";
import { ReplyComposer } from "./ReplyComposer";

type Props = KnownMessages & {
  threadType: ThreadKey["thread_type"];
  threadId: string;
  /** Pinned above the messages, and hidden while the keyboard is open. */
  summary?: ReactNode;
  quickReplies?: readonly QuickReply[];
};

/** A live thread with its reply box. It fills the body of a `ScreenFrame`. */
export function Conversation({
  threadType,
  threadId,
  summary,
  quickReplies,
  ...knownMessages
}: Props) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const styles = useStyles();
  const thread = useMemo(
    () => ({ thread_type: threadType, thread_id: threadId }),
    [threadId, threadType],
  );

  return (
    <View key={threadId} style={styles.container}>
      {summary ? (
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.summary, isKeyboardVisible && styles.hidden]}
          contentContainerStyle={styles.summaryContent}
        >
          <FixedRegion>{summary}</FixedRegion>
        </ScrollView>
      ) : null}
      <MessageList thread={thread} {...knownMessages} />
      {quickReplies && <QuickReplyRow threadId={threadId} replies={quickReplies} />}
      <ReplyComposer thread={thread} />
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  container: { flex: 1 },
  // With large text or a small screen, the summary scrolls instead of displacing the messages.
  summary: { flexGrow: 0, flexShrink: 1, marginBottom: space.xs },
  summaryContent: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  hidden: { display: "none" },
}));
