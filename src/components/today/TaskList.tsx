import type { Clock } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AnswerTask } from "@/src/components/alerts/AnswerTask";
import { CheckInTask } from "@/src/components/check-in/CheckInTask";
import { QuestionTask } from "@/src/components/figure-questions/QuestionTask";
import { ReservationTask } from "@/src/components/reservations/ReservationTask";
import { useTodayTasks } from "@/src/hooks/today/use-today-tasks";
import { useClock } from "@/src/hooks/use-clock";
import { chooseCollapsedTasks, type TodayTask } from "@/src/utils/today/list-today-tasks";
import { CheckedReturnTask, ReturnTask } from "./ReturnTasks";
import { NotSentTask, RouteTask, ShortageTask, UnsavedLogTask } from "./TaskCards";
import { TodaySection } from "./TodaySection";

function renderTask(task: TodayTask, clock: Clock) {
  switch (task.kind) {
    case "not-sent":
      return <NotSentTask key={task.id} count={task.count} />;
    case "figure-questions":
      return <QuestionTask key={task.id} />;
    case "unsaved-log":
    case "unsaved-count":
      return (
        <UnsavedLogTask
          key={task.id}
          logKey={task.logKey}
          isCount={task.kind === "unsaved-count"}
        />
      );
    case "check-in":
      return <CheckInTask key={task.id} delivery={task.delivery} />;
    case "route":
      return <RouteTask key={task.id} shortfall={task.shortfall} />;
    case "answer":
      return <AnswerTask key={task.id} alert={task.alert} />;
    case "reservation":
      return <ReservationTask key={task.id} status={task.status} holds={task.holds} />;
    case "return":
      return <ReturnTask key={task.id} form={task.form} clock={clock} />;
    case "checked-return":
      return <CheckedReturnTask key={task.id} check={task.check} />;
    case "shortage":
      return <ShortageTask key={task.id} shortage={task.shortage} clock={clock} />;
  }
}

export function TaskList() {
  const { t } = useTranslation();
  const clock = useClock();
  const tasks = useTodayTasks(clock);
  const [isExpanded, setIsExpanded] = useState(false);
  if (tasks.length === 0) return null;

  const visibleTasks = isExpanded ? tasks : chooseCollapsedTasks(tasks);
  const expandAction = {
    label: t("today.tasks.showAll", { count: tasks.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <TodaySection
      title={t("today.tasks.title")}
      action={visibleTasks.length < tasks.length ? expandAction : undefined}
      testID="today-tasks"
    >
      {visibleTasks.map((task) => renderTask(task, clock))}
    </TodaySection>
  );
}
