export * from "./calendar.ts";
export * from "./errors.ts";
export * from "./fields.ts";
export * from "./limits.ts";
export * from "./line-totals.ts";
export * from "./money.ts";
export * from "./pagination.ts";
export * from "./text.ts";
