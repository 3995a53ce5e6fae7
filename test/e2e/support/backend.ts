import { findFreePort } from "../../../dev/free-port.ts";
import { startGateway } from "../../../dev/gateway.ts";
import { launchServer } from "../../support/launch-server.ts";
import { EXPORT_DIRECTORY } from "./global-setup.ts";

/** Launches a server behind a gateway that also serves the exported app. */
export async function startBackend() {
  const PORT = String(await findFreePort());
  const apiUrl = `http://127.0.0.1:${PORT}`;
  const gateway = await startGateway({
    port: 0,
    apiUrl,
    app: { exportDirectory: EXPORT_DIRECTORY },
  });
  const server = await launchServer({ settings: { PORT, PUBLIC_URL: gateway.url } });
  return {
    ...server,
    apiUrl,
    appUrl: gateway.url,
    signIn: (vendor, deviceName = "Browser") => server.signIn(vendor, deviceName),
    stop: () => gateway.stop().then(server.stop),
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
