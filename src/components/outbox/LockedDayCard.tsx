import { capitalizeText } from "@/src/i18n/formatters";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useServices } from "@/src/context/ServicesContext";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useVendor } from "@/src/hooks/use-vendor";
import type { LockedDay } from "@/src/store/outbox/locked-days";
import { describeEdition } from "@/src/utils/route/describe-copies";
import { describeFigures } from "./describe-save-row";

type Props = {
  day: LockedDay;
  pointOfSaleName: string | undefined;
  onDiscard: (ids: string[]) => void;
};

/** A locked day accepts no write, so its figures can only be passed on to the distributor. */
export function LockedDayCard({ day, pointOfSaleName, onDiscard }: Props) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatDate } = useFormatters();
  const vendor = useVendor();
  const title = capitalizeText(formatDate(day.date, "long"));
  const entryCount = t("outbox.locked.entryCount", { count: day.entryIds.length });
  const lines = [
    ...day.rows.map((row) => ({
      id: row.product.id,
      label: describeEdition(t, row.product),
      value: describeFigures(t, (field) => row[field]),
    })),
    ...day.stops.flatMap(({ id, delivered, note, reason, subscriber }) => {
      if (delivered || !reason) return [];
      const value = [t(`route.reasons.${reason}`), note].filter(Boolean).join(" · ");
      return { id, label: subscriber.address, value };
    }),
  ];

  const share = useAsyncAction(async () => {
    const paragraphs = [
      [t("outbox.locked.shareTitle"), vendor?.name, pointOfSaleName, title].filter(Boolean),
      lines.map(({ label, value }) => `${label}: ${value}`),
      [t("outbox.locked.legend")],
    ];
    await links.shareText(paragraphs.map((paragraph) => paragraph.join("\n")).join("\n\n"));
    return null;
  });

  return (
    <Panel testID="locked-day">
      <View>
        <Typography variant="heading">{title}</Typography>
        <Typography variant="caption">
          {[pointOfSaleName, entryCount].filter(Boolean).join(" · ")}
        </Typography>
      </View>
      <Notice tone="red" text={t("outbox.errors.day_locked")} detail={t("outbox.lockedAdvice")} />
      {lines.map(({ id, label, value }) => (
        <View key={id} testID="locked-day-line">
          <Typography variant="strong">{label}</Typography>
          <Typography variant="label" color="accent">
            {value}
          </Typography>
        </View>
      ))}
      <Typography variant="caption">{t("outbox.locked.legend")}</Typography>
      {share.errorCode !== null && <Notice tone="red" text={t("outbox.locked.shareFailed")} />}
      <ButtonRow>
        <PillButton
          label={t("outbox.discard.action")}
          variant="outline"
          isCompact
          onPress={() => onDiscard(day.entryIds)}
          testID="not-sent-discard"
        />
        <PillButton
          label={t("outbox.locked.share")}
          icon="share-outline"
          isCompact
          onPress={() => share.start()}
          testID="locked-day-share"
        />
      </ButtonRow>
    </Panel>
  );
}
