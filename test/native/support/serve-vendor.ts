// Runs in a child process, since Jest cannot load the server's ES modules. It starts the built
// server with one vendor who has a record of every kind, and stops when the parent disconnects.
import { startBackend } from "../../e2e/support/backend.ts";
import { addFullScenario } from "../../support/scenarios.ts";
import { buildServer } from "../../../dev/server-process.ts";

buildServer();
const backend = await startBackend();
process.once("disconnect", backend.stop);

const { vendor, ...records } = await addFullScenario(backend.backOffice);
const { token } = await backend.signIn(vendor);
process.send({ apiUrl: backend.apiUrl, token, records });
