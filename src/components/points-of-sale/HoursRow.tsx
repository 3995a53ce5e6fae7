import type { DayHours } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/src/components/ui/FieldError";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { translateErrorCode } from "@/src/i18n/translate-error-code";
import { TimeButton } from "./TimeButton";

type Props = {
  /** Names the day or days that the row applies to. */
  label: string;
  /** Null when closed. */
  hours: DayHours | null;
  errorCode: string | undefined;
  onChange: (hours: DayHours) => void;
  /** Adds a checkbox that opens and closes the day. */
  onToggle?: () => void;
  testID: string;
};

export function HoursRow({ label, hours, errorCode, onChange, onToggle, testID }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.controls}>
        {onToggle ? (
          <Touchable
            role="checkbox"
            aria-checked={hours !== null}
            aria-label={t("pointsOfSale.hours.openOn", { day: label })}
            haptic="selection"
            onPress={onToggle}
            style={[styles.cell, styles.day]}
            testID={`${testID}-toggle`}
          >
            <Icon name={hours ? "checkbox" : "square-outline"} color="accent" size="large" />
            <Typography variant="strong">{label}</Typography>
          </Touchable>
        ) : (
          <Typography variant="strong" style={styles.day}>
            {label}
          </Typography>
        )}
        {hours ? (
          <View style={styles.cell}>
            <TimeButton
              label={t("pointsOfSale.hours.openingTime", { days: label })}
              value={hours.open}
              onChange={(open) => onChange({ ...hours, open })}
              testID={`${testID}-open`}
            />
            <Typography aria-hidden color="softInk">
              –
            </Typography>
            <TimeButton
              label={t("pointsOfSale.hours.closingTime", { days: label })}
              value={hours.close}
              isInvalid={errorCode !== undefined}
              onChange={(close) => onChange({ ...hours, close })}
              testID={`${testID}-close`}
            />
          </View>
        ) : (
          <Typography color="softInk" style={styles.closed}>
            {t("pointsOfSale.hours.closed")}
          </Typography>
        )}
      </View>
      <FieldError
        message={errorCode && translateErrorCode(t, errorCode)}
        testID={`${testID}-error`}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ size, space }) => ({
  row: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  cell: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.sm },
  day: { flexGrow: 1 },
  closed: { paddingHorizontal: space.md },
}));
