export * from "./barcode.ts";
export * from "./publication.ts";
export * from "./schemas.ts";
export * from "./search-query.ts";
export * from "./text-search.ts";
