import type { VendorReturn } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useTranslation } from "react-i18next";
import { useGetReturnFormQuery } from "@/src/api/return-forms";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { Notice } from "@/src/components/ui/Notice";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { usePointOfSaleNames } from "@/src/hooks/points-of-sale/use-point-of-sale-names";
import { useDraft } from "@/src/hooks/use-draft";
import { useAppDispatch } from "@/src/store/hooks";
import { clearReturnDraft, returnDraft } from "@/src/store/returns/return-drafts";
import { describeReturnRow } from "@/src/utils/returns/describe-return-row";
import { listUnsentEdits } from "@/src/utils/returns/return-draft";

type Props = { vendorReturn: VendorReturn };

/** Reports this phone's counts that a submitted return lacks, as when another phone submitted it. */
export function UnsentCountsNotice({ vendorReturn: { form_id, state, counts, products } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [draft] = useDraft(returnDraft, form_id);
  const getStandName = usePointOfSaleNames();
  const edits = state === "draft" ? [] : listUnsentEdits(draft, counts);
  const { currentData: form } = useGetReturnFormQuery(edits.length > 0 ? form_id : skipToken);
  if (edits.length === 0) return null;

  const formProducts = form?.items.map((item) => item.product) ?? [];
  const productsById = new Map(
    [...products, ...formProducts].map((product) => [product.id, product]),
  );
  return (
    <>
      <Notice
        tone="amber"
        text={t("returns.detail.unsent", { count: edits.length })}
        action={{ label: t("common.dismiss"), onPress: () => dispatch(clearReturnDraft(form_id)) }}
        testID="return-unsent"
      />
      <RowGroup>
        {edits.map(({ productId, posId, qty, submittedQty }) => (
          <MenuRow
            key={`${productId}/${posId}`}
            title={describeReturnRow(t, productsById.get(productId), getStandName(posId))}
            subtitle={t("returns.detail.unsentFigures", { qty, submittedQty })}
            testID="return-unsent-row"
          />
        ))}
      </RowGroup>
    </>
  );
}
