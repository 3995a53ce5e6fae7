export * from "./schemas.ts";
export * from "./window.ts";
