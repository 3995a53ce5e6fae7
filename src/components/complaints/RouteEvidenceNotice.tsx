import { getCalendarDate, getToday, type SubscriberComplaint } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/src/components/ui/Icon";
import { Notice } from "@/src/components/ui/Notice";
import { useRoute } from "@/src/hooks/route/use-route";
import { useClock } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppDispatch } from "@/src/store/hooks";
import { appendToReply } from "@/src/store/messages/reply-draft";
import type { Tone } from "@/src/theme";
import { getRouteEvidence, type RouteEvidence } from "@/src/utils/complaints/get-route-evidence";

const APPEARANCE_BY_KIND: Record<RouteEvidence["kind"], { tone: Tone; icon?: IconName }> = {
  delivered: { tone: "green" },
  missed: { tone: "amber" },
  owed: { tone: "amber" },
  upcoming: { tone: "blue", icon: "bicycle-outline" },
  scheduled: { tone: "blue", icon: "calendar-outline" },
  not_marked: { tone: "amber" },
  not_on_route: { tone: "grey" },
};

type Props = { complaint: SubscriberComplaint };

/** What that day's route records, unsent deliveries included, with a reply drafted from it. */
export function RouteEvidenceNotice({ complaint }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const clock = useClock();
  const styles = useStyles();
  const { route, query } = useRoute(complaint.issue_date);

  /** Returns the key that the evidence and its reply share, and their interpolation values. */
  function getWording(evidence: RouteEvidence) {
    if (evidence.kind === "delivered" && evidence.deliveredAt) {
      const date = getCalendarDate(evidence.deliveredAt, clock.timeZone);
      const values = { date: formatDate(date, "medium"), time: formatTime(evidence.deliveredAt) };
      return {
        key: date === complaint.issue_date ? "deliveredAt" : "deliveredOn",
        values,
      } as const;
    }
    if (evidence.kind === "missed") {
      return { key: evidence.reason, values: { time: formatTime(evidence.reportedAt) } };
    }
    if (evidence.kind === "upcoming") {
      const count = evidence.precedingStopCount;
      return { key: count === 0 ? "next" : "upcoming", values: { count } } as const;
    }
    return { key: evidence.kind, values: { date: formatDate(complaint.issue_date, "medium") } };
  }

  if (!route) {
    const hasFailed = Boolean(query.error) && !query.isFetching;
    return (
      <Notice
        tone="grey"
        text={t(`subscriberComplaints.evidence.${hasFailed ? "unavailable" : "loading"}`)}
        action={
          hasFailed ? { label: t("common.retry"), onPress: () => void query.refetch() } : undefined
        }
        style={styles.placeholder}
      />
    );
  }

  const evidence = getRouteEvidence(complaint, route.stops, getToday(clock));
  const { key, values } = getWording(evidence);
  const reply = t(`subscriberComplaints.evidenceReplies.${key}`, values);
  return (
    <Notice
      {...APPEARANCE_BY_KIND[evidence.kind]}
      text={t(`subscriberComplaints.evidence.${key}`, values)}
      detail={(evidence.kind === "missed" && evidence.note) || undefined}
      action={{
        label: t("subscriberComplaints.draftReply"),
        onPress: () => dispatch(appendToReply(complaint.id, reply)),
      }}
      testID="complaint-evidence"
    />
  );
}

const useStyles = createThemedStyles(({ size }) => ({
  // As tall as the loaded notice, so that the buttons below it do not move.
  placeholder: { minHeight: size.touch },
}));
