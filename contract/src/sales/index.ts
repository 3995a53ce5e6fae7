export * from "./schemas.ts";
export * from "./sell-through.ts";
