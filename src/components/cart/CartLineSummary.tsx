import { useTranslation } from "react-i18next";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import type { CartLine } from "@/src/utils/cart/cart-lines";
import { describeEdition } from "@/src/utils/orders/describe-order";

type Props = { title: string; lines: CartLine[]; testID: string };

export function CartLineSummary({ title, lines, testID }: Props) {
  const { t } = useTranslation();
  return (
    <RowGroup title={title} testID={testID}>
      {lines.map(({ product, qty, note }) => (
        <MenuRow
          key={product.id}
          title={describeEdition(t, product)}
          subtitle={note ?? undefined}
          value={t("common.copyCount", { count: qty })}
        />
      ))}
    </RowGroup>
  );
}
