import {
  getNetAmount,
  getReturnReference,
  type ReturnSummary,
  sumAmounts,
} from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useGetReturnsInfiniteQuery } from "@/src/api/returns";
import { UnreadTag } from "@/src/components/alerts/UnreadTag";
import { QueryList } from "@/src/components/requests/QueryList";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useFormatters } from "@/src/hooks/use-formatters";
import { ReturnPeriodRow } from "./ReturnPeriodRow";
import { ReturnStateTag } from "./ReturnStateTag";

type Props = { onShowForms: () => void };

const renderReturn = ({ item }: { item: ReturnSummary }) => <ReturnRow summary={item} />;

export function ReturnList({ onShowForms }: Props) {
  const { t } = useTranslation();
  const query = useGetReturnsInfiniteQuery();
  const returns = usePageItems(query.currentData);
  return (
    <QueryList
      query={query}
      items={returns}
      renderItem={renderReturn}
      empty={{
        icon: "return-up-back-outline",
        title: t("returns.emptyReturns.title"),
        message: t("returns.emptyReturns.message"),
        action: { label: t("returns.emptyReturns.action"), onPress: onShowForms },
      }}
    />
  );
}

function ReturnRow({ summary }: { summary: ReturnSummary }) {
  const { id, form_id, form, copy_count, submitted_copy_count, state, credits } = summary;
  const { t } = useTranslation();
  const { formatSignedAmount } = useFormatters();
  const submitted = submitted_copy_count ?? copy_count;
  const copyCount =
    submitted === copy_count
      ? t("common.copyCount", { count: copy_count })
      : t("returns.check.comparison", { submitted, counted: copy_count });
  const reference = t("returns.detail.reference", { reference: getReturnReference(id) });
  return (
    <ReturnPeriodRow
      period={form}
      icon="return-up-back-outline"
      captions={[`${copyCount} · ${reference}`]}
      href={state === "draft" ? `/return-form/${form_id}` : `/return/${id}`}
      testID="return-row"
    >
      <ReturnStateTag state={state} deadline={form.deadline} />
      {credits.length > 0 && (
        <ToneTag tone="grey" label={formatSignedAmount(sumAmounts(credits.map(getNetAmount)))} />
      )}
      <UnreadTag subjectId={id} />
    </ReturnPeriodRow>
  );
}
