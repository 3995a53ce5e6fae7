export * from "./cutoff.ts";
export * from "./figures.ts";
export * from "./schemas.ts";
