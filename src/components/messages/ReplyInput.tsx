import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemedInput } from "@/src/components/ui/ThemedInput";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";

const MAX_VISIBLE_LINES = 4;

type Props = { value: string; onChangeText: (text: string) => void };

/** Grows and shrinks with `value`, also when a quick reply or a send sets it instead of typing. */
export function ReplyInput({ value, onChangeText }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {/* This invisible copy sets the height. The space gives a trailing empty line its height. */}
      <Typography aria-hidden numberOfLines={MAX_VISIBLE_LINES} style={[styles.text, styles.sizer]}>
        {`${value}\u00A0`}
      </Typography>
      <ThemedInput
        multiline
        aria-label={t("messages.placeholder")}
        placeholder={t("messages.placeholder")}
        value={value}
        onChangeText={onChangeText}
        style={[styles.text, StyleSheet.absoluteFill]}
        testID="message-input"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, space, text }) => ({
  field: { flex: 1, borderRadius: corner.lg, backgroundColor: color.well },
  text: {
    ...text.body,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  sizer: { opacity: 0 },
}));
