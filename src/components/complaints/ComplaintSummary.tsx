import type { SubscriberComplaint } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { capitalizeText } from "@/src/i18n/formatters";
import { describeEdition } from "@/src/utils/route/describe-copies";
import { ComplaintActions } from "./ComplaintActions";
import { RouteEvidenceNotice } from "./RouteEvidenceNotice";

type Props = { complaint: SubscriberComplaint };

export function ComplaintSummary({ complaint }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const { product, subscriber } = complaint;

  return (
    <Panel style={styles.panel} testID="complaint-summary">
      <View style={styles.row}>
        <CoverTile title={product.title} coverUrl={product.cover_url} />
        <View style={styles.texts}>
          <Typography variant="strong">
            {t("subscriberComplaints.notReceived", { title: describeEdition(t, product) })}
          </Typography>
          <Typography variant="caption" selectable>
            {`${capitalizeText(formatDate(complaint.issue_date, "long"))} · ${subscriber.address}`}
          </Typography>
          {subscriber.phone ? (
            <Typography variant="caption" selectable testID="complaint-phone">
              {subscriber.phone}
            </Typography>
          ) : null}
        </View>
      </View>
      <RouteEvidenceNotice complaint={complaint} />
      <ComplaintActions complaint={complaint} />
    </Panel>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  panel: { gap: space.sm, padding: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
}));
