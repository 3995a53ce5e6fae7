export * from "./delivery.ts";
export * from "./schemas.ts";
