import type { Product } from "@dawnstand/contract";
import { memo, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/src/components/ui/Icon";
import { Panel } from "@/src/components/ui/Panel";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { NextStopIdContext } from "@/src/context/NextStopIdContext";
import type { StopHandler } from "@/src/hooks/route/use-stop-toggle";
import { usePhoneCall } from "@/src/hooks/use-phone-call";
import { createThemedStyles, useTheme } from "@/src/hooks/use-theme";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { DeliveryToggle } from "./DeliveryToggle";
import { StopDetails } from "./StopDetails";

type Props = {
  stop: LiveStop;
  products: readonly Product[];
  onToggle: StopHandler;
  onOpen: StopHandler;
};

function NextStopOutline({ stopId }: { stopId: string }) {
  const styles = useStyles();
  return use(NextStopIdContext) === stopId ? (
    <View style={styles.outline} testID="stop-next" />
  ) : null;
}

const CallButton = memo(function CallButton({ subscriber }: Pick<LiveStop, "subscriber">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { canCall, startCall } = usePhoneCall(subscriber.phone);
  return (
    <Touchable
      aria-label={t("subscriberComplaints.callSubscriber", { name: subscriber.name })}
      disabled={!canCall}
      onPress={startCall}
      style={[styles.call, !canCall && styles.disabled]}
      testID="stop-call"
    >
      <Icon name="call-outline" color="softInk" />
    </Touchable>
  );
});

export const StopCard = memo(function StopCard({ stop, products, onToggle, onOpen }: Props) {
  const { maxFixedFontScale } = useTheme();
  const styles = useStyles();

  return (
    <Panel isCompact style={styles.card} testID="stop-row">
      <NextStopOutline stopId={stop.id} />
      {/* The call button is on the side opposite the toggle, so a missed tap never dials. */}
      <View style={styles.leading}>
        <View style={styles.sequence}>
          <Typography
            variant="label"
            color={stop.delivered ? "softInk" : "accent"}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFixedFontScale}
          >
            {stop.seq}
          </Typography>
        </View>
        <CallButton subscriber={stop.subscriber} />
      </View>
      <StopDetails stop={stop} products={products} onOpen={onOpen} />
      <DeliveryToggle stop={stop} onToggle={onToggle} />
    </Panel>
  );
});

const useStyles = createThemedStyles(({ color, corner, opacity, size, space }) => ({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  outline: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderRadius: corner.md,
    borderWidth: size.thickBorder,
    borderColor: color.accent,
  },
  leading: {
    width: size.toggle,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: space.sm,
  },
  sequence: {
    minWidth: size.disc,
    height: size.disc,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    backgroundColor: color.well,
  },
  call: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: opacity.disabled },
}));
