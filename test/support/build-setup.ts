// The global setup of tests that run the built server.
export { buildServer as default } from "../../dev/server-process.ts";
