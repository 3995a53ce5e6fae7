import { LIMITS, type LogFigures } from "@dawnstand/contract";

export function checkLogFigures(figures: LogFigures): "max_99999_copies" | null {
  const largestFigure = Math.max(figures.counter_sold, figures.subscription_delivered);
  return largestFigure > LIMITS.copyCount ? "max_99999_copies" : null;
}
