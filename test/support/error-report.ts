export const ERROR_REPORT = {
  app_version: "1.1.0",
  platform: "android",
  occurred_at: "2027-01-09T04:30:00.000Z",
  fatal: true,
  summary: "An error was not caught.",
  error_name: "TypeError",
  error_code: "ERR_KEY_CHAIN",
  frames: ["saveToken@1:2345"],
};
