// The data that tests start from, shared by Vitest, Jest and Playwright.
export * from "./scenarios/full.ts";
export * from "./scenarios/orders.ts";
export * from "./scenarios/returns.ts";
export * from "./scenarios/route.ts";
export * from "./scenarios/stand.ts";
