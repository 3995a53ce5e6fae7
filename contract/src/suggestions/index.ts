export * from "./forecast.ts";
export * from "./repeat-order.ts";
export * from "./schemas.ts";
