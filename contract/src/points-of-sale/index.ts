export * from "./hours.ts";
export * from "./schemas.ts";
