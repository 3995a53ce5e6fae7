import { runCommand } from "./run-command.ts";
import { Settings } from "./settings.ts";
import { startServer } from "./start-server.ts";

await runCommand("start the server", async () => {
  const app = await startServer(new Settings(process.env));
  app.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
});
