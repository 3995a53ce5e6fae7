import { useTranslation } from "react-i18next";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { PillButton } from "@/src/components/ui/PillButton";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = { seq: number; onPress: () => void };

export function NextStopButton({ seq, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FixedRegion>
      <PillButton
        label={t("route.goToNextStop", { seq })}
        icon="navigate"
        isCompact
        onPress={onPress}
        style={styles.button}
        testID="route-next-stop"
      />
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ corner, shadow, space }) => ({
  button: {
    alignSelf: "center",
    marginBottom: space.sm,
    borderRadius: corner.lg,
    boxShadow: shadow.raised,
  },
}));
