import { memo } from "react";
import { useTranslation } from "react-i18next";
import { RecordRow } from "@/src/components/ui/RecordRow";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { Hold } from "@/src/utils/reservations/list-holds";
import { HoldStatusTag } from "./HoldStatusTag";

type Props = {
  hold: Hold;
  /** Given when the vendor has several points of sale. */
  pointOfSaleName: string | undefined;
  onOpen: (holdId: string) => void;
};

export const HoldRow = memo(function HoldRow({ hold, pointOfSaleName, onOpen }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { reservation, product } = hold;
  const details = [
    product && t("common.edition", { edition: product.edition }),
    product && formatDate(product.edition_date),
    reservation.every_edition && t("reservations.everyEdition"),
    pointOfSaleName,
  ];

  return (
    <RecordRow
      icon={reservation.every_edition ? "repeat-outline" : "bookmark-outline"}
      title={reservation.customer}
      accessory={<HoldStatusTag status={hold.status} />}
      onPress={() => onOpen(hold.id)}
      testID="reservation-row"
    >
      <Typography variant="label" numberOfLines={2}>
        {t("reservations.copiesOf", {
          qty: reservation.qty,
          title: (product ?? reservation.product).title,
        })}
      </Typography>
      <Typography variant="caption">{details.filter(Boolean).join(" · ")}</Typography>
    </RecordRow>
  );
});
