import { checkReturnEditable } from "@dawnstand/contract";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { isNotFound } from "@/src/api/request-failure";
import { useGetReturnFormQuery } from "@/src/api/return-forms";
import { QueryFallback } from "@/src/components/requests/QueryFallback";
import { ReturnEditor } from "@/src/components/returns/ReturnEditor";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useImmediateRefetch } from "@/src/hooks/requests/use-immediate-refetch";
import { useLiveReturnForm } from "@/src/hooks/stock/use-live-return-forms";

export default function ReturnFormScreen() {
  const { t } = useTranslation();
  const { id, prefill } = useLocalSearchParams<{ id: string; prefill?: string }>();
  const query = useGetReturnFormQuery(id);
  useImmediateRefetch(query);
  const form = useLiveReturnForm(query.currentData);

  if (!form || isNotFound(query.error)) {
    return (
      <ScreenFrame title={t("returns.form.title")}>
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      </ScreenFrame>
    );
  }
  // Reached after this phone's submit, and after another phone's.
  if (checkReturnEditable(form.return_state) === "return_locked") {
    return <Redirect href={`/return/${form.return_id}`} />;
  }
  return <ReturnEditor form={form} query={query} shouldPrefill={prefill === "1"} />;
}
