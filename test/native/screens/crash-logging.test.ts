import { launchApp } from "@/src/launch/launch-app";
import { createInMemoryLogger } from "../../doubles/in-memory-logger";
import { allowConsoleError, app, backOffice, network } from "../support/harness";

test("a render error reaches the entry's logger", async () => {
  // React itself reports an error that a boundary catches.
  allowConsoleError(/Invalid time value/);
  const logger = createInMemoryLogger();
  const body = JSON.stringify({ items: [{ id: "1", created_at: "not an instant" }], next: null });
  network.interceptApi("/sessions", () => ({ status: 200, headers: {}, body }));

  await app.signIn(await backOffice.addVendor(), "/settings/phones", (services) =>
    launchApp({ ...services, logger }),
  );

  expect(logger.entries).toMatchObject([
    { message: "Failed to render a screen.", error: { message: "Invalid time value" } },
  ]);
});
