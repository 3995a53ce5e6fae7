import type { CalendarDate, DueAmount } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { FigureRow } from "@/src/components/ui/FigureRow";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { capitalizeText } from "@/src/i18n/formatters";
import { groupDues } from "@/src/utils/account/group-dues";

type Props = { dues: readonly DueAmount[] };

/** Names the most urgent amounts, and opens the whole schedule. Absent if no debt has a due date. */
export function DuesNotice({ dues }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { overdueAmount, upcoming, undatedAmount } = groupDues(dues, today);

  const [next] = upcoming;
  const [text, detail] = [
    overdueAmount && t("account.dues.overdueAmount", { amount: formatAmount(overdueAmount) }),
    next &&
      t(next.date === today ? "account.dues.dueToday" : "account.dues.dueOn", {
        amount: formatAmount(next.amount),
        date: formatDate(next.date, "compact"),
      }),
  ].filter((line) => typeof line === "string");
  if (!text) return null;

  const describeDate = (date: CalendarDate) =>
    date === today ? t("account.dues.today") : capitalizeText(formatDate(date, "compact"));

  return (
    <>
      <Notice
        tone={overdueAmount ? "amber" : "blue"}
        icon="calendar-outline"
        text={text}
        detail={detail}
        onPress={() => setIsOpen(true)}
        testID="account-dues"
      />
      {isOpen && (
        <BottomSheet isOpen title={t("account.dues.title")} onClose={() => setIsOpen(false)}>
          <Panel>
            {overdueAmount !== null && (
              <FigureRow
                label={t("account.dues.overdue")}
                value={formatAmount(overdueAmount)}
                isTotal
                testID="due-row"
              />
            )}
            {upcoming.map(({ date, amount }) => (
              <FigureRow
                key={date}
                label={describeDate(date)}
                value={formatAmount(amount)}
                testID="due-row"
              />
            ))}
            {undatedAmount !== null && (
              <FigureRow
                label={t("account.dues.undated")}
                value={formatAmount(undatedAmount)}
                testID="due-row"
              />
            )}
          </Panel>
          <Typography variant="caption">{t("account.dues.note")}</Typography>
        </BottomSheet>
      )}
    </>
  );
}
