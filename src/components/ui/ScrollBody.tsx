import type { ReactNode, Ref } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useRefreshControl } from "@/src/hooks/ui/use-refresh-control";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FieldAwareScrollView } from "./FieldAwareScrollView";

type Props = {
  children: ReactNode;
  /** Enables pull-to-refresh. The spinner stays until a returned promise settles. */
  onRefresh?: () => unknown;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  testID?: string;
};

export function ScrollBody({ onRefresh, ...scrollViewProps }: Props) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FieldAwareScrollView
      {...scrollViewProps}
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
    // The scroll view's keyboard spacer adds one more gap.
    paddingBottom: space.md,
  },
}));
