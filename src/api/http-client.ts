import { errorBodySchema } from "@dawnstand/contract";
import axios, { isAxiosError } from "axios";
import { parseJson } from "@/src/utils/parse-json";
import { createClientFailure, type RequestFailure } from "./request-failure";

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  params?: object;
  body?: unknown;
  idempotencyKey?: string;
  responseType?: "json" | "arraybuffer";
  signal?: AbortSignal;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestFailure };

/** Sends `request` with `token` as its bearer token. Never rejects. */
export type HttpClient = <Data>(
  request: ApiRequest,
  token: string | null,
) => Promise<ApiResult<Data>>;

function decodeErrorBody(body: unknown): unknown {
  const isBinary = body instanceof ArrayBuffer || body instanceof Uint8Array;
  return isBinary ? parseJson(new TextDecoder().decode(body)) : body;
}

/**
 * A response without the API's error body comes from a proxy or a captive portal. It counts as no
 * response, so that its status can neither end the session nor refuse a queued write.
 */
function convertToFailure(error: unknown): RequestFailure {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  const body = errorBodySchema.safeParse(decodeErrorBody(response?.data)).data;
  if (!response || !body) return createClientFailure("no_connection");
  return { status: response.status, code: body.code, errors: body.errors, saved: body.saved };
}

export function createHttpClient(apiUrl: string): HttpClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Rejects a 200 whose body is not JSON, such as a captive portal's page.
    transitional: { silentJSONParsing: false },
  });

  return async <Data>(request: ApiRequest, token: string | null): Promise<ApiResult<Data>> => {
    const { body, idempotencyKey, responseType = "json", ...config } = request;
    try {
      const response = await client.request<Data>({
        ...config,
        responseType,
        data: body,
        headers: {
          Authorization: token === null ? undefined : `Bearer ${token}`,
          // axios would label an empty POST as a form, which the API refuses.
          "Content-Type": body === undefined ? false : "application/json",
          "Idempotency-Key": idempotencyKey,
        },
      });
      return { data: response.data };
    } catch (error) {
      return { error: convertToFailure(error) };
    }
  };
}
