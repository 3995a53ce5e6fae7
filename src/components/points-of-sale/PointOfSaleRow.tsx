import type { PointOfSale } from "@dawnstand/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/ui/Icon";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Panel } from "@/src/components/ui/Panel";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { describeWeeklyHours } from "@/src/utils/points-of-sale/describe-weekly-hours";

type Props = { pointOfSale: PointOfSale; isSelected: boolean };

export const PointOfSaleRow = memo(function PointOfSaleRow({ pointOfSale, isSelected }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();

  return (
    <Panel onPress={() => router.navigate(`/points-of-sale/${pointOfSale.id}`)} testID="pos-row">
      <View style={styles.line}>
        <IconDisc icon="storefront-outline" />
        <View style={styles.details}>
          <View style={styles.nameLine}>
            <Typography variant="heading" style={styles.name}>
              {pointOfSale.name}
            </Typography>
            {isSelected && <ToneTag tone="green" label={t("pointsOfSale.selected")} />}
            {pointOfSale.closed_at && (
              <ToneTag
                tone="grey"
                label={t("pointsOfSale.closedOn", {
                  date: formatters.formatInstantDate(pointOfSale.closed_at),
                })}
              />
            )}
          </View>
          <Typography variant="caption">{pointOfSale.address}</Typography>
          <Typography variant="caption">{pointOfSale.phone}</Typography>
        </View>
        <Icon name="chevron-forward" color="softInk" />
      </View>
      {!pointOfSale.closed_at && (
        <View style={styles.hours}>
          {describeWeeklyHours(t, formatters, pointOfSale.hours).map(({ days, times }) => (
            <View key={days} style={styles.line}>
              <Typography variant="caption">{days}</Typography>
              <Typography variant="label">{times}</Typography>
            </View>
          ))}
        </View>
      )}
    </Panel>
  );
});

const useStyles = createThemedStyles(({ color, size, space }) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
  },
  details: { flex: 1, gap: space.xxs },
  nameLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  name: { flexShrink: 1 },
  hours: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderTopColor: color.well,
  },
}));
