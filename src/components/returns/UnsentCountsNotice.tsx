import type { VendorReturn } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { useDraft } from "@/src/hooks/use-draft";
import { useAppDispatch } from "@/src/store/hooks";
import { clearReturnDraft, returnDraft } from "@/src/store/returns/return-drafts";
import { listUnsentEdits } from "@/src/utils/returns/return-draft";

type Props = { vendorReturn: VendorReturn };

/** Reports this phone's counts that a submitted return lacks, as when another phone submitted it. */
export function UnsentCountsNotice({ vendorReturn: { form_id, state, counts } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [draft] = useDraft(returnDraft, form_id);
  const count = state === "draft" ? 0 : listUnsentEdits(draft, counts).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="amber"
      text={t("returns.detail.unsent", { count })}
      action={{ label: t("common.dismiss"), onPress: () => dispatch(clearReturnDraft(form_id)) }}
      testID="return-unsent"
    />
  );
}
