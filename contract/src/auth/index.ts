export * from "./passkey-schemas.ts";
export * from "./schemas.ts";
