export const dailyLogs = {
  errors: {},
};
