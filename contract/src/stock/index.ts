export * from "./levels.ts";
export * from "./schemas.ts";
