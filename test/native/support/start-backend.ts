import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { launchServer } from "../../support/launch-server.ts";
import { readPdfText } from "../../support/read-pdf.ts";

/** Starts the server, and an RPC endpoint for what Jest's workers cannot do: read mail and PDFs. */
export async function startBackend() {
  const server = await launchServer({ settings: { TRUST_PROXY: "true" } });
  const procedures = {
    readMailText: async (address) => (await server.mailCatcher.takeMail(String(address))).text,
    readSignInCode: (address) => server.readSignInCode(String(address)),
    readPdfText,
  };

  const rpcServer = createServer(async (request, response) => {
    try {
      response.end(await procedures[request.url.slice(1)](await buffer(request)));
    } catch (error) {
      response.writeHead(500).end(error.message);
    }
  });
  await once(rpcServer.listen(0, "127.0.0.1"), "listening");

  const rpcUrl = `http://127.0.0.1:${rpcServer.address().port}`;
  return {
    addresses: { url: server.url, databaseUrl: server.databaseUrl, rpcUrl },
    stop() {
      rpcServer.close();
      return server.stop();
    },
  };
}
