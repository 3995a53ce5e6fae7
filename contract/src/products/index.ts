export * from "./barcode.ts";
export * from "./kind.ts";
export * from "./ordering.ts";
export * from "./schemas.ts";
export * from "./text-search.ts";
