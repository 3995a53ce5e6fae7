import { isMainThread } from "node:worker_threads";

// Vitest compiles the server's TypeScript only in the thread that runs the test. The server's own
// worker threads inherit this `--import` and load their TypeScript through tsx.
if (!isMainThread) {
  const { register } = await import("tsx/esm/api");
  register();
}
