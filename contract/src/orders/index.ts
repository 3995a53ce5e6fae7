export * from "./check-in.ts";
export * from "./lines.ts";
export * from "./schemas.ts";
export * from "./transitions.ts";
