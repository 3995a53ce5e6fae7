import type { dailyLogs as english } from "../en/daily-logs";

export const dailyLogs: typeof english = {
  errors: {},
};
