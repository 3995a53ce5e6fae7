export * from "./adjustments.ts";
export * from "./levels.ts";
export * from "./schemas.ts";
