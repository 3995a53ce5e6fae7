export * from "./banners.ts";
export * from "./schemas.ts";
