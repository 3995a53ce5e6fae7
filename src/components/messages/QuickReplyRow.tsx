import { ScrollView } from "react-native";
import { ChoicePill } from "@/src/components/ui/ChoicePill";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useDraftSelector } from "@/src/hooks/use-draft";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppDispatch } from "@/src/store/hooks";
import { appendToReply, replyDraft } from "@/src/store/messages/reply-draft";

export type QuickReply = { label: string; body: string };

type Props = { threadId: string; replies: readonly QuickReply[] };

/** A quick reply fills the reply box instead of sending, so a stray tap never reaches a subscriber. */
export function QuickReplyRow({ threadId, replies }: Props) {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasDraft = useDraftSelector(replyDraft, threadId, (text) => text !== "");
  if (hasDraft || !isOnline) return null;

  return (
    <FixedRegion>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {replies.map(({ label, body }) => (
          <ChoicePill
            key={label}
            label={label}
            onPress={() => dispatch(appendToReply(threadId, body))}
            testID="message-quick-reply"
          />
        ))}
      </ScrollView>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
