import type { CalendarDate, Message } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { message: Message; today: CalendarDate };

export const MessageBubble = memo(function MessageBubble({ message, today }: Props) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const styles = useStyles();
  const isOwn = message.author === "vendor";
  const time = formatTimestamp(message.sent_at, today);

  return (
    <View
      accessible
      style={[styles.bubble, isOwn ? styles.own : styles.received]}
      testID="message-bubble"
    >
      <Typography variant="caption" color={isOwn ? "onAccent" : "softInk"}>
        {`${t(`messages.authors.${message.author}`)} · ${time}`}
      </Typography>
      <Typography color={isOwn ? "onAccent" : "ink"} selectable>
        {message.body}
      </Typography>
    </View>
  );
});

const useStyles = createThemedStyles(({ color, corner, space }) => ({
  bubble: {
    maxWidth: "85%",
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: space.xs, backgroundColor: color.accent },
  received: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: space.xs,
    backgroundColor: color.sheet,
  },
}));
