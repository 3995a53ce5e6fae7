import { WEEKDAYS } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import type { Formatters } from "@/src/i18n/formatters";
import { formatDegrees } from "../maps/coordinates";
import { describeDayHours } from "./describe-weekly-hours";
import { TEXT_FIELDS, type PointOfSaleValues } from "./point-of-sale-fields";

/** Returns the label and the value of the field `key` of `getPointOfSaleFields`. */
export function describePointOfSaleField(
  t: TFunction,
  { formatWeekday }: Formatters,
  values: PointOfSaleValues,
  key: string,
): { label: string; text: string } {
  const field = TEXT_FIELDS.find((name) => name === key);
  if (field) {
    return {
      label: t(`pointsOfSale.fields.${field}`),
      text: values[field] || t("writes.conflict.blank"),
    };
  }
  const day = WEEKDAYS.find((name) => name === key);
  if (day)
    return { label: formatWeekday(day), text: describeDayHours(t, values.hours[day] ?? null) };
  return {
    label: t("pointsOfSale.pin.title"),
    text: [values.lat, values.lng].map(formatDegrees).join(", "),
  };
}
