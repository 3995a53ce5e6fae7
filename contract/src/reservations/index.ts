export * from "./holds.ts";
export * from "./schemas.ts";
