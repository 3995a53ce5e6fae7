export * from "./copies.ts";
export * from "./delivery.ts";
export * from "./matching.ts";
export * from "./schemas.ts";
