import type { TFunction } from "i18next";
import type { FigureQuestion } from "@/src/store/outbox/questions";

/** Returns a sentence with both figures. */
export function describeQuestion(
  t: TFunction,
  { row, conflict }: FigureQuestion,
  recorded: number,
): string {
  if (!conflict) return t("figureQuestions.deleted");
  const figures = { recorded, entered: row[conflict.field] ?? 0 };
  return row.countedCopies === undefined
    ? t(`figureQuestions.typed.${conflict.field}`, figures)
    : t("figureQuestions.counted", { ...figures, left: row.countedCopies });
}
