import type { Message, ThreadKey } from "@dawnstand/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { PulseBlock } from "@/src/components/ui/PulseBlock";
import { Typography } from "@/src/components/ui/Typography";
import { useThreadMessages, type KnownMessages } from "@/src/hooks/messages/use-thread-messages";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { useToday } from "@/src/hooks/use-clock";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { MessageBubble } from "./MessageBubble";

type Props = KnownMessages & { thread: ThreadKey };

export function MessageList({ thread, ...knownMessages }: Props) {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const isOnline = useIsOnline();
  const { messages, query } = useThreadMessages(thread, knownMessages);
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Message>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  const latest = messages.at(-1);
  useAnnouncement(latest && `${t(`messages.authors.${latest.author}`)}: ${latest.body}`);

  // Follows a new message, the first load and the keyboard, but not a page of earlier messages.
  const isLoaded = query.currentData !== undefined;
  useEffect(() => {
    listRef.current?.scrollToEnd({ animated: false });
  }, [latest?.id, isLoaded, viewportHeight]);

  function renderEmptyThread() {
    if (query.error) return null;
    if (!isLoaded) return <PulseBlock height={size.toggle} width="60%" />;
    return (
      <Typography variant="caption" align="center" style={styles.empty}>
        {t("messages.empty")}
      </Typography>
    );
  }

  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <MessageBubble message={item} today={today} />}
        ListHeaderComponent={
          query.hasNextPage ? (
            <PillButton
              label={t("messages.showEarlier")}
              variant="text"
              isCompact
              isBusy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
              testID="message-earlier"
            />
          ) : null
        }
        ListEmptyComponent={renderEmptyThread()}
        ListFooterComponent={
          // Offline, the screen's pill already dates a loaded thread.
          query.isError && (isOnline || !isLoaded) ? (
            <Notice
              tone="amber"
              text={t("messages.loadFailed")}
              action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
            />
          ) : null
        }
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        testID="message-list"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  viewport: { flex: 1, minHeight: 2 * size.touch },
  content: { paddingHorizontal: space.lg },
  empty: { paddingVertical: space.xl },
}));
