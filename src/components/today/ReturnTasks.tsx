import type { CheckedReturn, Clock, ReturnForm } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/src/hooks/use-formatters";
import { TaskCard } from "./TaskCard";

export function ReturnTask({ form, clock }: { form: ReturnForm; clock: Clock }) {
  const { t } = useTranslation();
  const { formatAmount, formatDateRange, formatTimeLeft } = useFormatters();
  const value = t("today.tasks.returnValue", { amount: formatAmount(form.unsold_value) });
  // Filling would include the copies that this card leaves to an earlier form.
  const prefill = form.overlap ? 0 : 1;
  return (
    <TaskCard
      icon="return-up-back-outline"
      title={t("today.tasks.return", { count: form.unsold_count })}
      subtitle={`${formatDateRange(form.period_start, form.period_end)} · ${value}`}
      tag={{ tone: "amber", label: formatTimeLeft(form.deadline, clock.now) }}
      onPress={() => router.navigate(`/return-form/${form.id}?prefill=${prefill}`)}
      testID="task-return"
    />
  );
}

export function CheckedReturnTask({ check }: { check: CheckedReturn }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const counts = { submitted: check.submitted_copy_count, counted: check.copy_count };
  return (
    <TaskCard
      icon="checkmark-done-outline"
      iconTone={check.has_differences ? "amber" : "green"}
      title={t("returns.check.task", {
        period: formatDateRange(check.period_start, check.period_end),
      })}
      subtitle={t("returns.check.comparison", counts)}
      onPress={() => router.navigate(`/return/${check.return_id}`)}
      testID="task-checked-return"
    />
  );
}
