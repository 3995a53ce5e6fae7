import { getSellThroughRate, type SellThrough, type SellThroughItem } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { Typography } from "@/src/components/ui/Typography";
import { useSellThroughRanking } from "@/src/hooks/sales/use-sell-through-ranking";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { Tone } from "@/src/theme";
import type { QueryState } from "@/src/utils/requests/query-state";
import { RankingRow } from "./RankingRow";

const GROUPS = [
  { name: "best", tone: "green" },
  { name: "worst", tone: "amber" },
] as const;

type Props = { query: QueryState<SellThrough>; posId: string | undefined };

export function SellThroughRanking({ query, posId }: Props) {
  const { t } = useTranslation();
  const ranking = useSellThroughRanking(query.currentData, posId);
  if (!ranking) return <QueryFallback query={query} />;

  const groups = GROUPS.filter(({ name }) => ranking[name].length > 0);
  return (
    <>
      {groups.map(({ name, tone }) => (
        <RowGroup key={name} title={t(`sales.sellThrough.${name}`)} testID={`sales-${name}`}>
          {ranking[name].map((item) => (
            <SellThroughRow key={item.publication_id} item={item} tone={tone} />
          ))}
        </RowGroup>
      ))}
      <Typography variant="caption" align="center">
        {t(groups.length > 0 ? "sales.sellThrough.note" : "sales.sellThrough.empty")}
      </Typography>
    </>
  );
}

function SellThroughRow({ item, tone }: { item: SellThroughItem; tone: Tone }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <RankingRow
      publication={item}
      caption={t("sales.sellThrough.soldOfReceived", { sold: item.sold, count: item.received })}
      trailing={<ToneTag tone={tone} label={formatPercent(getSellThroughRate(item))} />}
    />
  );
}
