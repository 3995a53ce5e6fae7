import { sendHttpRequest } from "./send-http-request.ts";

interface RequestOptions {
  idempotencyKey?: string;
  headers?: Record<string, string>;
  /** Sent as it is, in place of a JSON-encoded body. */
  rawBody?: string;
}

function parseBody({ headers, body: bytes }) {
  if (bytes.length === 0) return undefined;
  const isJson = headers["content-type"]?.startsWith("application/json");
  return isJson ? JSON.parse(bytes.toString()) : bytes;
}

/** Each method resolves to `{ status, headers, body }`, whatever the status. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function request(method: string, path: string, body?, options: RequestOptions = {}) {
    const payload = options.rawBody ?? JSON.stringify(body);
    const response = await sendHttpRequest(baseUrl + path, {
      method,
      body: payload,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload !== undefined && { "content-type": "application/json" }),
        ...(options.idempotencyKey && { "idempotency-key": options.idempotencyKey }),
        ...options.headers,
      },
    });
    return { ...response, headers: new Headers(response.headers), body: parseBody(response) };
  }

  return {
    token,
    request,
    get: (path: string, options?: RequestOptions) => request("GET", path, undefined, options),
    post: (path: string, body?, options?: RequestOptions) => request("POST", path, body, options),
    put: (path: string, body?, options?: RequestOptions) => request("PUT", path, body, options),
    delete: (path: string, options?: RequestOptions) => request("DELETE", path, undefined, options),
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
export type HttpResponse = Awaited<ReturnType<HttpClient["request"]>>;

export function countByStatus(responses: HttpResponse[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const MAX_PARALLEL_REQUESTS = 100;

export async function sendInParallel(
  requestCount: number,
  sendRequest: (index: number) => Promise<HttpResponse>,
) {
  const responses: HttpResponse[] = [];
  while (responses.length < requestCount) {
    const length = Math.min(requestCount - responses.length, MAX_PARALLEL_REQUESTS);
    const batch = Array.from({ length }, (_, offset) => sendRequest(responses.length + offset));
    responses.push(...(await Promise.all(batch)));
  }
  return responses;
}
