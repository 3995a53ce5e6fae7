export * from "./packing-list.ts";
export * from "./progress.ts";
