import { View } from "react-native";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useVendor } from "@/src/hooks/use-vendor";
import { getTitleInitials } from "@/src/utils/ui/cover-fallback";

export function VendorPanel() {
  const vendor = useVendor();
  const styles = useStyles();
  return (
    <Panel style={styles.panel} testID="more-vendor">
      <View aria-hidden style={styles.avatar}>
        <Typography variant="heading" color="onAccent" allowFontScaling={false}>
          {getTitleInitials(vendor.name)}
        </Typography>
      </View>
      <View style={styles.texts}>
        <Typography variant="heading" numberOfLines={3}>
          {vendor.name}
        </Typography>
        <Typography variant="caption">{vendor.auth_subject}</Typography>
        <Typography variant="caption">{vendor.distributor.name}</Typography>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ color, corner, size }) => ({
  panel: { flexDirection: "row", alignItems: "center" },
  avatar: {
    width: size.toggle,
    height: size.toggle,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: color.accent,
  },
  texts: { flex: 1 },
}));
