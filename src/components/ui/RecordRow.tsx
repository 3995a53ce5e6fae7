import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Panel } from "./Panel";
import { Typography } from "./Typography";

type Props = {
  icon: IconName;
  title: string;
  /** Shown at the end of the title's line, such as a state tag. It replaces the chevron. */
  accessory?: ReactNode;
  children: ReactNode;
  onPress: () => void;
  testID?: string;
};

/** A card that summarises a record and opens it. */
export function RecordRow({ icon, title, accessory, children, onPress, testID }: Props) {
  const styles = useStyles();
  return (
    <Panel isCompact onPress={onPress} style={styles.row} testID={testID}>
      <IconDisc icon={icon} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Typography variant="strong">{title}</Typography>
          {accessory}
        </View>
        {children}
      </View>
      {!accessory && <Icon name="chevron-forward" color="softInk" />}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
