import { checkReturnEditable } from "@dawnstand/contract";
import { useEffect } from "react";
import { returnFormsApi, useGetReturnFormsInfiniteQuery } from "@/src/api/return-forms";
import { usePageItems } from "@/src/hooks/requests/use-page-items";

const MAX_FORM_COUNT = 3;
const MAX_AGE_SECONDS = 6 * 60 * 60;

/** Caches the most urgent forms ahead of use, so that a bundle can be counted offline. */
export function ReturnFormPrefetcher() {
  const { currentData } = useGetReturnFormsInfiniteQuery();
  const forms = usePageItems(currentData);
  const prefetchForm = returnFormsApi.usePrefetch("getReturnForm", {
    ifOlderThan: MAX_AGE_SECONDS,
  });

  useEffect(() => {
    forms
      .filter((form) => form.unsold_count > 0 && checkReturnEditable(form.return_state) === null)
      .slice(0, MAX_FORM_COUNT)
      .forEach((form) => void prefetchForm(form.id));
  }, [forms, prefetchForm]);
  return null;
}
