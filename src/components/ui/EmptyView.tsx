import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { PillButton } from "./PillButton";
import { Typography } from "./Typography";

export type EmptyViewProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  testID?: string;
};

export function EmptyView(props: EmptyViewProps) {
  const { icon, title, message, tone, action, testID = "empty-view" } = props;
  const styles = useStyles();
  return (
    <View style={styles.container} testID={testID}>
      <IconDisc icon={icon} tone={tone} isLarge />
      <View style={styles.texts}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        <Typography color="softInk" align="center">
          {message}
        </Typography>
      </View>
      {action && <PillButton {...action} style={styles.action} testID={`${testID}-action`} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  action: { minWidth: "60%" },
  texts: { alignSelf: "stretch", gap: space.xs },
}));
