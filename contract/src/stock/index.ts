export * from "./live-stock.ts";
export * from "./schemas.ts";
