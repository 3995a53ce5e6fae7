export * from "./earnings.ts";
export * from "./schemas.ts";
export * from "./sell-through.ts";
