export * from "./lines.ts";
export * from "./rules.ts";
export * from "./schemas.ts";
export * from "./unsold.ts";
