export * from "./amount-format.ts";
export * from "./balance.ts";
export * from "./schemas.ts";
