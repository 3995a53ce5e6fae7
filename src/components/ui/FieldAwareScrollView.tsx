import { forwardRef, useContext } from "react";
import { useWindowDimensions, type ScrollViewProps } from "react-native";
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
    const { height: windowHeight } = useWindowDimensions();
    return (
      <KeyboardAwareScrollView
        {...props}
        ref={ref}
        bottomOffset={footerHeight + space.xxxl}
        // ScreenFrame already shrinks by the keyboard's height, so this cancels the padding that
        // would add it again. A layout padding stops at zero, where an inset would turn negative.
        mode="layout"
        extraKeyboardSpace={-windowHeight}
      />
    );
  },
);
