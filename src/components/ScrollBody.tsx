import { useContext, type ReactNode, type Ref } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useRefreshControl } from "@/src/hooks/use-refresh-control";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import { FooterHeightContext } from "./ScreenFrame";

type Props = {
  children: ReactNode;
  /** Enables pull-to-refresh. The spinner stays until a returned promise settles. */
  onRefresh?: () => unknown;
  scrollEnabled?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  testID?: string;
};

export function ScrollBody({ onRefresh, ...scrollViewProps }: Props) {
  const { space } = useTheme();
  const styles = useStyles();
  const footerHeight = useContext(FooterHeightContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      tabIndex={0}
      bottomOffset={footerHeight + space.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
}));
