import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import { sendHttpRequest } from "./send-http-request.ts";

interface ProxyResponse {
  status: number;
  body: string | Buffer;
}

export interface ProxiedRequest {
  method: string;
  path: string;
  headers: IncomingMessage["headers"];
  /** Sends the request to the server. */
  forward: () => Promise<ProxyResponse>;
}

/** Returns the response for the client, or undefined to reset the connection. */
type RequestHandler = (
  request: ProxiedRequest,
) => ProxyResponse | undefined | Promise<ProxyResponse | undefined>;

export const forwardRequest: RequestHandler = (request) => request.forward();
export const dropRequest: RequestHandler = () => undefined;
export const dropResponse: RequestHandler = async (request) => void (await request.forward());

export const respondWithError = (status: number, code: string): RequestHandler => {
  return () => ({ status, body: JSON.stringify({ code, message: code, errors: {} }) });
};

/** Applies `handler` to writes and forwards reads. */
export const handleWrites = (handler: RequestHandler): RequestHandler => {
  return (request) => (request.method === "GET" ? request.forward() : handler(request));
};

const FORWARDED_HEADERS = ["authorization", "content-type", "idempotency-key"];

/** An HTTP proxy on loopback, in which `handleRequest` forwards, answers or drops each request. */
export async function startFaultProxy(serverUrl: string, handleRequest: RequestHandler) {
  async function readRequest(incoming: IncomingMessage): Promise<ProxiedRequest> {
    const { method, url: path, headers } = incoming;
    const body = Buffer.concat(await incoming.toArray());
    const forwardedHeaders = Object.fromEntries(
      Object.entries(headers).filter(([name]) => FORWARDED_HEADERS.includes(name)),
    );
    const forward = () =>
      sendHttpRequest(serverUrl + path, { method, headers: forwardedHeaders, body });
    return { method, path, headers, forward };
  }

  const proxy = createServer(async (incoming, outgoing) => {
    // Reading fails when the client aborts, and forwarding when the server has stopped.
    const response = await readRequest(incoming).then(handleRequest).catch(dropRequest);
    if (response) outgoing.writeHead(response.status).end(response.body);
    else outgoing.destroy();
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
