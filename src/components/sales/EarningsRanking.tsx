import { isMarginUnknown, type PublicationEarnings } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { RankingRow } from "./RankingRow";

const RANKING_LENGTH = 5;

type Props = { publications: readonly PublicationEarnings[] };

export function EarningsRanking({ publications }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <RowGroup title={t("earnings.best")} testID="earnings-best">
      {publications.slice(0, RANKING_LENGTH).map((publication) => (
        <RankingRow
          key={publication.publication_id}
          publication={publication}
          caption={t("earnings.soldFor", {
            count: publication.sold_count,
            amount: formatAmount(publication.takings),
          })}
          trailing={
            isMarginUnknown(publication) ? (
              <ToneTag tone="grey" label={t("earnings.costUnknown")} />
            ) : (
              <Typography variant="strong">{formatAmount(publication.margin)}</Typography>
            )
          }
        />
      ))}
    </RowGroup>
  );
}
