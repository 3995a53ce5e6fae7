import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";

type Props = { header?: ReactNode; children: ReactNode; testID?: string };

/** The frame of a screen outside the tabs, where no tab bar covers the bottom inset. */
export function StandaloneScreen({ header, children, testID }: Props) {
  const { size, space } = useTheme();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen} testID={testID}>
      {header}
      <KeyboardAwareScrollView
        // Leaves room for the field's error and the button below it.
        bottomOffset={2 * size.control + space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ color, space }) => ({
  screen: { flex: 1, backgroundColor: color.paper },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
}));
