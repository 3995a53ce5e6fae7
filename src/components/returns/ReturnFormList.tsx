import { checkReturnEditable, type ReturnForm } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useGetReturnFormsInfiniteQuery } from "@/src/api/return-forms";
import { QueryList } from "@/src/components/requests/QueryList";
import { ToneTag } from "@/src/components/ui/ToneTag";
import { useImmediateRefetch } from "@/src/hooks/requests/use-immediate-refetch";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useReturnDeadline } from "@/src/hooks/returns/use-return-deadline";
import { useLiveReturnForms } from "@/src/hooks/stock/use-live-return-forms";
import { useFormatters } from "@/src/hooks/use-formatters";
import { ReturnPeriodRow } from "./ReturnPeriodRow";
import { ReturnStateTag } from "./ReturnStateTag";

type Props = { onShowReturns: () => void };

const renderForm = ({ item }: { item: ReturnForm }) => <ReturnFormRow form={item} />;

export function ReturnFormList({ onShowReturns }: Props) {
  const { t } = useTranslation();
  const query = useGetReturnFormsInfiniteQuery();
  useImmediateRefetch(query);
  const forms = useLiveReturnForms(usePageItems(query.currentData));
  return (
    <QueryList
      query={query}
      items={forms.filter((form) => checkReturnEditable(form.return_state) === null)}
      renderItem={renderForm}
      empty={{
        icon: "clipboard-outline",
        title: t("returns.emptyForms.title"),
        message: t("returns.emptyForms.message"),
        action: { label: t("returns.emptyForms.action"), onPress: onShowReturns },
      }}
    />
  );
}

function ReturnFormRow({ form }: { form: ReturnForm }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { tone, description, timeLeft } = useReturnDeadline(form.deadline);
  const unsoldCount = t("returns.unsoldCount", { count: form.unsold_count });
  const unsoldValue = formatAmount(form.unsold_value);
  return (
    <ReturnPeriodRow
      period={form}
      icon="clipboard-outline"
      captions={[
        form.unsold_count > 0 ? `${unsoldCount} · ${unsoldValue}` : unsoldCount,
        description,
      ]}
      href={`/return-form/${form.id}`}
      testID="return-form-row"
    >
      <ToneTag tone={tone} label={timeLeft ?? t("returns.missed")} />
      {timeLeft !== null && form.return_state && (
        <ReturnStateTag state={form.return_state} deadline={form.deadline} />
      )}
    </ReturnPeriodRow>
  );
}
