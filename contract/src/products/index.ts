export * from "./kind.ts";
export * from "./schemas.ts";
