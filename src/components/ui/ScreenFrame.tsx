import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FooterHeightContext } from "@/src/context/FooterHeightContext";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { FooterBar } from "./FooterBar";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type Props = ScreenHeaderProps & { footer?: ReactNode; children?: ReactNode; testID?: string };

/** The body and the footer shrink above the keyboard. The tab bar covers the bottom inset. */
export function ScreenFrame({ footer, children, testID, ...headerProps }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      testID={testID}
    >
      <ScreenHeader {...headerProps} />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </FooterBar>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  screen: { flex: 1, backgroundColor: color.paper },
  body: { flex: 1 },
}));
