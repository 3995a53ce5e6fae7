import { getMonth } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { createAccountExportRequest, createMonthlySummaryRequest } from "@/src/api/file-requests";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Icon } from "@/src/components/ui/Icon";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { Typography } from "@/src/components/ui/Typography";
import type { FileFormat } from "@/src/context/services";
import { useFileDownload } from "@/src/hooks/files/use-file-download";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useTheme } from "@/src/hooks/use-theme";

const INITIAL_MONTH_COUNT = 6;
const MONTHS_PER_YEAR = 12;
const FORMATS = ["pdf", "csv"] as const;
const REQUEST_CREATORS = { pdf: createMonthlySummaryRequest, csv: createAccountExportRequest };

type Props = { onClose: () => void };

export function MonthlySummarySheet({ onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
  const [format, setFormat] = useState<FileFormat>("pdf");
  const months = Array.from({ length: monthCount }, (_, index) => getMonth(today, -index));

  return (
    <BottomSheet isOpen title={t("account.summary.title")} onClose={onClose}>
      <SegmentPills
        label={t("account.summary.format")}
        options={FORMATS.map((value) => ({ value, label: t(`account.summary.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
        testID="summary-format"
      />
      <Typography color="softInk">{t(`account.summary.hints.${format}`)}</Typography>
      <RowGroup>
        {months.map((month, index) => (
          <MonthRow
            key={month}
            month={month}
            format={format}
            endsToday={index === 0 && format === "pdf"}
          />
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

type MonthRowProps = { month: string; format: FileFormat; endsToday: boolean };

function MonthRow({ month, format, endsToday }: MonthRowProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { color } = useTheme();
  const download = useFileDownload(REQUEST_CREATORS[format](t, month));
  return (
    <>
      <MenuRow
        title={formatMonth(month)}
        value={endsToday ? t("account.summary.currentMonth") : undefined}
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
