import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { expectedHeading?: string };

export function CountColumnHeadings({ expectedHeading }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FixedRegion>
      <View aria-hidden style={styles.row}>
        <Typography variant="micro" color="softInk" style={styles.title}>
          {t("countList.columns.title")}
        </Typography>
        <Typography variant="micro" color="softInk">
          {expectedHeading ?? t("countList.columns.expected")}
        </Typography>
        <Typography variant="micro" color="softInk" align="center" style={styles.counted}>
          {t("countList.columns.counted")}
        </Typography>
      </View>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  row: {
    flexDirection: "row",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: size.countRow,
    paddingVertical: space.xxs,
  },
  title: { flex: 1 },
  counted: { width: size.countField },
}));
