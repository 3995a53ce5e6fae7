import { afterAll, expect, inject } from "vitest";
import type { MailCatcher } from "../../dev/mail-catcher.ts";
import { Settings, type Environment } from "../../server/src/settings.ts";
import { startServer } from "../../server/src/start-server.ts";
import type { HttpResponse } from "./http-client.ts";
import { launchServer } from "./launch-server.ts";
import { getTableChecksums } from "./table-checksums.ts";

async function startInProcess(environment: Environment) {
  const app = await startServer(new Settings(environment));
  return { app, url: await app.getUrl(), stop: () => app.close() };
}

/** `launchServer` for Vitest. The server runs in this process, so `app.get` reaches its jobs. */
export async function startTestServer(settings: Environment = {}, mailCatcher?: MailCatcher) {
  const server = await launchServer({
    settings: { PORT: "0", ...settings },
    mailCatcher,
    templateName: inject("templateDatabaseName"),
    startApi: startInProcess,
  });

  async function expectNoChange(sendRequest: () => Promise<HttpResponse>) {
    const checksumsBefore = await getTableChecksums(server.backOffice);
    const response = await sendRequest();
    expect(await getTableChecksums(server.backOffice)).toEqual(checksumsBefore);
    return response;
  }

  /** Asserts the response's status (422 by default) and body fields, and that no table changed. */
  async function expectRefusal(
    sendRequest: () => Promise<HttpResponse>,
    { status = 422, ...body }: { status?: number; code?: string; errors?: object },
  ) {
    return expectNoChange(async () => {
      const response = await sendRequest();
      expect({ status: response.status, body: response.body }).toMatchObject({ status, body });
      return response;
    });
  }

  return { ...server, expectNoChange, expectRefusal };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a server that stops after the file's last test. Await it at the top level of the file. */
export async function setUpTestServer(...parameters: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...parameters);
  afterAll(server.stop);
  return server;
}
