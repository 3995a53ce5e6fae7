import type { DailyLogKey } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { CountRow, type CountRowBinding } from "@/src/components/count-list/CountRow";
import type { ShelfItem } from "@/src/hooks/shelf-count/use-shelf-items";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { countDraft, countShelf, getExceededLimit } from "@/src/store/record-day/count-drafts";

type Props = CountRowBinding<ShelfItem> & { logKey: DailyLogKey; isReadOnly: boolean };

export const ShelfCountRow = memo(function ShelfCountRow({
  logKey,
  isReadOnly,
  ...binding
}: Props) {
  const { product, toSell: expectedToSell } = binding.item;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const edit = useAppSelector((state) => countDraft.selectEdit(state, logKey, product.id));
  const exceededLimit = edit && getExceededLimit(edit);

  function changeCount(countedCopies: number | null) {
    if (countedCopies === null) dispatch(countDraft.setEdit(logKey, product.id, null));
    else dispatch(countShelf(logKey, { product, expectedToSell, countedCopies }));
  }

  return (
    <CountRow
      {...binding}
      formId={countDraft.getFormId(logKey)}
      count={edit?.countedCopies ?? null}
      onChange={changeCount}
      countLabel={
        edit && exceededLimit === undefined
          ? t("shelfCount.sold", { figure: edit.counter_sold ?? 0 })
          : undefined
      }
      error={
        exceededLimit === undefined ? undefined : t("shelfCount.tooMany", { count: exceededLimit })
      }
      readOnly={isReadOnly}
      testID="shelf-row"
    />
  );
});
