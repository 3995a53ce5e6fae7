import { forwardRef, useContext } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { FooterHeightContext } from "@/src/context/FooterHeightContext";
import { useTheme } from "@/src/hooks/use-theme";

/** Keeps the focused field, and the error below it, above the keyboard and the screen's footer. */
export const FieldAwareScrollView = forwardRef<KeyboardAwareScrollViewRef, ScrollViewProps>(
  function FieldAwareScrollView(props, ref) {
    const { space } = useTheme();
    const footerHeight = useContext(FooterHeightContext);
    return (
      <KeyboardAwareScrollView {...props} ref={ref} bottomOffset={footerHeight + space.xxxl} />
    );
  },
);
