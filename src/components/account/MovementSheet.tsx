import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { createReceiptRequest } from "@/src/api/pdf-requests";
import { PdfButton } from "@/src/components/pdf/PdfButton";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import { useBalanceFormat } from "@/src/hooks/account/use-balance-format";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { ListedMovement } from "./MovementRow";

type Props = {
  movement: ListedMovement;
  /** False on the return's own screen. */
  hasReturnLink?: boolean;
  onClose: () => void;
};

export function MovementSheet({ movement, hasReturnLink = true, onClose }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const formatBalance = useBalanceFormat();
  const { order_id, return_id, running_balance } = movement;

  function openLink(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <BottomSheet
      isOpen
      title={t("account.movement.title")}
      onClose={onClose}
      testID="movement-sheet"
    >
      <Typography variant="strong">{movement.concept}</Typography>
      <RowGroup>
        <MenuRow title={t("account.movement.date")} value={formatDate(movement.date, "compact")} />
        <MenuRow title={t("account.movement.debit")} value={formatAmount(movement.debit)} />
        <MenuRow title={t("account.movement.credit")} value={formatAmount(movement.credit)} />
        {running_balance !== undefined && (
          <MenuRow
            title={t("account.movement.balanceAfter")}
            value={formatBalance(running_balance)}
          />
        )}
      </RowGroup>
      {order_id !== null && (
        <PillButton
          label={t("account.movement.viewOrder")}
          variant="outline"
          icon="cube-outline"
          onPress={() => openLink(`/order/${order_id}`)}
          testID="movement-order"
        />
      )}
      {return_id !== null && hasReturnLink && (
        <PillButton
          label={t("account.movement.viewReturn")}
          variant="outline"
          icon="return-up-back-outline"
          onPress={() => openLink(`/return/${return_id}`)}
          testID="movement-return"
        />
      )}
      <PdfButton
        label={t("account.receipt.download")}
        request={createReceiptRequest(t, movement)}
        testID="movement-sheet-receipt"
      />
    </BottomSheet>
  );
}
