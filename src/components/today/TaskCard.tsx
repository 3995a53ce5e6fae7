import { View } from "react-native";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Panel } from "@/src/components/ui/Panel";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useIsLargeText } from "@/src/hooks/ui/use-font-scale";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";

type Props = {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle: string;
  /** Replaces the chevron, or with large text follows the subtitle. */
  tag?: { tone: Tone; label: string };
  onPress: () => void;
  testID: string;
};

export function TaskCard({ icon, iconTone, title, subtitle, tag, onPress, testID }: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Panel isCompact onPress={onPress} style={styles.card} testID={testID}>
      <IconDisc icon={icon} tone={iconTone} />
      <View style={styles.texts}>
        <Typography variant="strong" numberOfLines={3}>
          {title}
        </Typography>
        <Typography variant="caption">{subtitle}</Typography>
        {tag && isLargeText && <ToneTag {...tag} />}
      </View>
      <View style={styles.trailing}>
        {tag && !isLargeText ? (
          <ToneTag {...tag} />
        ) : (
          <Icon name="chevron-forward" color="softInk" />
        )}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  card: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, marginLeft: space.xs },
  trailing: { maxWidth: "35%" },
}));
