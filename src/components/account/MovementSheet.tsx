import { getAbsoluteAmount, getBalanceStatus, type Money } from "@dawnstand/contract";
import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { createReceiptRequest } from "@/src/api/file-requests";
import { DownloadButton } from "@/src/components/files/DownloadButton";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { ListedMovement } from "./MovementRow";
import { OverbilledNotice } from "./OverbilledNotice";

type Props = {
  movement: ListedMovement;
  overbilledAmount?: Money;
  /** False on the order's own screen. */
  hasOrderLink?: boolean;
  /** False on the return's own screen. */
  hasReturnLink?: boolean;
  onClose: () => void;
};

export function MovementSheet(props: Props) {
  const { movement, overbilledAmount, hasOrderLink = true, hasReturnLink = true, onClose } = props;
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { due_date, order_id, return_id, running_balance } = movement;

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
      {overbilledAmount !== undefined && <OverbilledNotice amount={overbilledAmount} />}
      <RowGroup>
        <MenuRow title={t("account.movement.date")} value={formatDate(movement.date, "compact")} />
        <MenuRow title={t("account.movement.debit")} value={formatAmount(movement.debit)} />
        <MenuRow title={t("account.movement.credit")} value={formatAmount(movement.credit)} />
        {due_date !== null && (
          <MenuRow title={t("account.movement.dueDate")} value={formatDate(due_date, "compact")} />
        )}
        {running_balance !== undefined && (
          <MenuRow
            title={t(`account.movement.balanceAfter.${getBalanceStatus(running_balance)}`)}
            value={formatAmount(getAbsoluteAmount(running_balance))}
          />
        )}
      </RowGroup>
      {order_id !== null && hasOrderLink && (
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
      <DownloadButton
        label={t("account.receipt.download")}
        request={createReceiptRequest(t, movement)}
        testID="movement-sheet-receipt"
      />
    </BottomSheet>
  );
}
