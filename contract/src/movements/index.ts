export * from "./amount-format.ts";
export * from "./balance.ts";
export * from "./bill.ts";
export * from "./date-format.ts";
export * from "./schemas.ts";
