import { getMonth } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { createMonthlySummaryRequest } from "@/src/api/pdf-requests";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Icon } from "@/src/components/ui/Icon";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import { usePdfDownload } from "@/src/hooks/pdf/use-pdf-download";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useTheme } from "@/src/hooks/use-theme";

const INITIAL_MONTH_COUNT = 6;
const MONTHS_PER_YEAR = 12;

type Props = { onClose: () => void };

export function MonthlySummarySheet({ onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
  const months = Array.from({ length: monthCount }, (_, index) => getMonth(today, -index));

  return (
    <BottomSheet isOpen title={t("account.summary.title")} onClose={onClose}>
      <Typography color="softInk">{t("account.summary.hint")}</Typography>
      <RowGroup>
        {months.map((month, index) => (
          <MonthRow key={month} month={month} isCurrent={index === 0} />
        ))}
      </RowGroup>
      <PillButton
        label={t("account.summary.earlierMonths")}
        variant="text"
        onPress={() => setMonthCount(monthCount + MONTHS_PER_YEAR)}
        testID="summary-earlier-months"
      />
    </BottomSheet>
  );
}

function MonthRow({ month, isCurrent }: { month: string; isCurrent: boolean }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { color } = useTheme();
  const download = usePdfDownload(createMonthlySummaryRequest(t, month));
  return (
    <>
      <MenuRow
        title={formatMonth(month)}
        value={isCurrent ? t("account.summary.currentMonth") : undefined}
        trailing={
          download.isRunning ? (
            <ActivityIndicator aria-label={t("common.loading")} color={color.accent} />
          ) : (
            <Icon name="download-outline" color="accent" />
          )
        }
        onPress={download.start}
        testID={`summary-month-${month}`}
      />
      <ErrorCodeNotice code={download.errorCode} testID="summary-error" />
    </>
  );
}
