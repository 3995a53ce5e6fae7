import { register } from "tsx/esm/api";

/** Starts the run's one server. Jest's workers inherit its addresses through the environment. */
export default async function setUpBackend() {
  const unregisterTypeScript = register();
  const { buildServer } = await import("../../../dev/server-process.ts");
  buildServer();
  // Imported after the build, since it loads the built contract.
  const { startBackend } = await import("./start-backend.ts");
  await unregisterTypeScript();

  globalThis.backend = await startBackend();
  process.env.TEST_BACKEND_ADDRESSES = JSON.stringify(globalThis.backend.addresses);
  // Keeps Node's fetch for the tests' API clients. Expo's needs a native module.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
}
