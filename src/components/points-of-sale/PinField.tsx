import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/src/components/ui/FieldError";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useServices } from "@/src/context/ServicesContext";
import { usePhoneLocation } from "@/src/hooks/points-of-sale/use-phone-location";
import type { PointOfSaleFormApi } from "@/src/hooks/points-of-sale/use-point-of-sale-form";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { formatDegrees, type Coordinates } from "@/src/utils/maps/coordinates";

type Props = { form: PointOfSaleFormApi };

export function PinField({ form: { control } }: Props) {
  const { t } = useTranslation();
  const { PinMap, links } = useServices();
  const styles = useStyles();
  const { pointOfSale: nearbyPointOfSale } = useSelectedPointOfSale();
  const latitude = useController({ control, name: "lat" });
  const longitude = useController({ control, name: "lng" });
  const { status, requestLocation } = usePhoneLocation(setPin);

  const isPinSet = latitude.field.value !== undefined && longitude.field.value !== undefined;
  const pin = isPinSet ? { lat: latitude.field.value, lng: longitude.field.value } : null;
  const errorCode = (latitude.fieldState.error ?? longitude.fieldState.error)?.message;
  const errorMessage =
    errorCode && (pin ? translateErrorCode(t, errorCode) : t("pointsOfSale.pin.required"));
  const locationFailure =
    status === "idle" || status === "locating" ? null : t(`pointsOfSale.pin.location.${status}`);
  useAnnouncement(locationFailure);

  function setPin({ lat, lng }: Coordinates) {
    latitude.field.onChange(lat);
    longitude.field.onChange(lng);
  }

  const settingsAction = {
    label: t("common.openSettings"),
    onPress: () => void links.openAppSettings(),
  };

  return (
    <>
      <View style={[styles.map, errorMessage ? styles.invalid : null]}>
        <PinMap pin={pin} initialCenter={nearbyPointOfSale ?? null} onPinChange={setPin} />
      </View>
      <FieldError message={errorMessage} testID="pos-pin-error" />
      <Typography variant="caption" testID="pos-pin-caption">
        {pin
          ? t("pointsOfSale.pin.position", {
              latitude: formatDegrees(pin.lat),
              longitude: formatDegrees(pin.lng),
            })
          : t("pointsOfSale.pin.hint")}
      </Typography>
      {locationFailure && (
        <Notice
          tone="amber"
          icon="location-outline"
          text={locationFailure}
          action={status === "not_found" ? undefined : settingsAction}
          testID="pos-location-notice"
        />
      )}
      <PillButton
        label={t("pointsOfSale.pin.useLocation")}
        icon="locate-outline"
        variant="outline"
        isBusy={status === "locating"}
        onPress={() => void requestLocation()}
        testID="pos-use-location"
      />
    </>
  );
}

const useStyles = createThemedStyles(({ color, corner, size, tone }) => ({
  map: {
    height: size.map,
    overflow: "hidden",
    borderRadius: corner.md,
    borderWidth: size.thickBorder,
    borderColor: color.well,
  },
  invalid: { borderColor: tone.red.text },
}));
