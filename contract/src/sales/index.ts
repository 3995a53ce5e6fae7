export * from "./schemas.ts";
export * from "./sell-through.ts";
export * from "./series.ts";
