export * from "./dialing.ts";
export * from "./evidence.ts";
export * from "./schemas.ts";
