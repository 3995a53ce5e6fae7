import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import { Typography } from "./Typography";

type Props = { tone: Tone; label: string; testID?: string };

export const ToneTag = memo(function ToneTag({ tone, label, testID }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: theme.tone[tone].fill }]}>
        <Typography variant="micro" color={tone} testID={testID}>
          {label}
        </Typography>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ corner, space }) => ({
  // Keeps the tag at its content's width in a column, without overriding a row's alignment.
  container: { flexDirection: "row", maxWidth: "100%" },
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: corner.md,
  },
}));
