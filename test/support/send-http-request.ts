import { request, type IncomingMessage, type OutgoingHttpHeaders } from "node:http";
import { gunzipSync } from "node:zlib";

interface HttpRequest {
  method: string;
  headers: OutgoingHttpHeaders;
  body?: string | Buffer;
}

/** Accepts gzip, as a phone does. Node's `fetch` takes more CPU time than most of the handlers. */
export async function sendHttpRequest(url: string, { method, headers, body }: HttpRequest) {
  const options = { method, headers: { "accept-encoding": "gzip", ...headers } };
  if (body?.length) options.headers["content-length"] = Buffer.byteLength(body);
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request(url, options, resolve).on("error", reject).end(body),
  );
  const bytes = Buffer.concat(await response.toArray());
  return {
    status: response.statusCode,
    headers: response.headers,
    body: response.headers["content-encoding"] === "gzip" ? gunzipSync(bytes) : bytes,
  };
}
