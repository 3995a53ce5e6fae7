import { memo } from "react";
import { useTranslation } from "react-i18next";
import { createAccountExportRequest } from "@/src/api/file-requests";
import { DownloadButton } from "@/src/components/files/DownloadButton";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { Typography } from "@/src/components/ui/Typography";
import { useEarnings } from "@/src/hooks/sales/use-earnings";
import { EarningsBreakdown } from "./EarningsBreakdown";
import { EarningsRanking } from "./EarningsRanking";

type Props = { posId: string | undefined; month: string };

export const EarningsReport = memo(function EarningsReport({ posId, month }: Props) {
  const { t } = useTranslation();
  const query = useEarnings(posId, month);

  return (
    <QueryDetail query={query}>
      {({ figures, publications }) => (
        <>
          {figures.sold_count + figures.lost_count === 0 ? (
            <EmptyView
              icon="cash-outline"
              title={t("earnings.emptyTitle")}
              message={t("sales.empty.message")}
            />
          ) : (
            <>
              <EarningsBreakdown figures={figures} />
              {publications.length > 0 && <EarningsRanking publications={publications} />}
              <Typography variant="caption" align="center">
                {t("earnings.note")}
              </Typography>
            </>
          )}
          <DownloadButton
            key={month}
            label={t("account.export.title")}
            request={createAccountExportRequest(t, month)}
            testID="earnings-export"
          />
        </>
      )}
    </QueryDetail>
  );
});
