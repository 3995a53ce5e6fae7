import type { AddressInfo } from "node:net";
import httpProxy from "@fastify/http-proxy";
import staticFiles from "@fastify/static";
import Fastify from "fastify";
import { drawCover } from "./sample-data/covers.ts";

interface GatewayOptions {
  port: number;
  apiUrl: string;
  /** The browser app: a running Metro server, or the output directory of `expo export`. */
  app: { metroUrl: string } | { exportDirectory: string };
}

export interface Gateway {
  url: string;
  stop(): Promise<void>;
}

/**
 * Serves the browser app, the sample covers and, under /api, the API from one origin.
 * The server therefore needs no CORS, which a phone never uses.
 */
export async function startGateway({ port, apiUrl, app }: GatewayOptions): Promise<Gateway> {
  const gateway = Fastify({ forceCloseConnections: true });
  await gateway.register(httpProxy, { upstream: apiUrl, prefix: "/api" });

  gateway.get<{ Params: { title: string; edition: string } }>(
    "/covers/:title/:edition",
    ({ params }, reply) =>
      reply
        .type("image/svg+xml")
        .header("cache-control", "max-age=3600")
        .send(drawCover(params.title, Number(params.edition))),
  );

  if ("metroUrl" in app) {
    await gateway.register(httpProxy, {
      upstream: app.metroUrl,
      websocket: true,
      // Metro builds its URLs from the Host header, so they must name the gateway.
      replyOptions: {
        rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.host }),
      },
    });
  } else {
    await gateway.register(staticFiles, { root: app.exportDirectory });
    gateway.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  }

  await gateway.listen({ port, host: "127.0.0.1" });
  // Passkeys need a host name: browsers refuse them on an IP address.
  const url = `http://localhost:${(gateway.server.address() as AddressInfo).port}`;
  return { url, stop: () => gateway.close() };
}
