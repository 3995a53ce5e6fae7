import { APP_VERSION_HEADER, errorBodySchema, UPDATE_REQUIRED_HEADER } from "@dawnstand/contract";
import axios, { isAxiosError } from "axios";
import { z } from "zod";
import type { Services } from "@/src/context/services";
import { parseJson } from "@/src/utils/parse-json";
import { createClientFailure, type RequestFailure } from "./request-failure";

const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUSES = [202, 204];

/** The body of a 202 or a 204. An empty 200 does not match it. */
export const noContentSchema = z.null();

export interface ApiRequest {
  url: string;
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  params?: object;
  body?: unknown;
  idempotencyKey?: string;
  responseType?: "json" | "arraybuffer";
  signal?: AbortSignal;
}

export interface TypedRequest<Data> extends ApiRequest {
  /** Parses the body of a success. A body that it rejects is the failure `invalid_response`. */
  schema: z.ZodType<Data>;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestFailure };

/** Sends `request` with `token` as its bearer token. Never rejects. */
export type HttpClient = <Data>(
  request: TypedRequest<Data>,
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
function convertToFailure(error: unknown, schema: z.ZodType): RequestFailure {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  const body = errorBodySchema.safeParse(decodeErrorBody(response?.data)).data;
  if (!response || !body) return createClientFailure("no_connection");
  const saved = schema.safeParse(body.saved).data;
  return { status: response.status, code: body.code, errors: body.errors, saved };
}

/** `onUpdateRequirement` receives, with each success, whether the server asks for a newer app. */
export function createHttpClient(
  { apiUrl, appVersion, logger }: Pick<Services, "apiUrl" | "appVersion" | "logger">,
  onUpdateRequirement?: (isRequired: boolean) => void,
): HttpClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Rejects a 200 whose body is not JSON, such as a captive portal's page.
    transitional: { silentJSONParsing: false },
  });

  return async (request, token) => {
    const { body, idempotencyKey, responseType = "json", schema, ...config } = request;
    try {
      const { status, headers, data } = await client.request<unknown>({
        ...config,
        responseType,
        data: body,
        headers: {
          Authorization: token === null ? undefined : `Bearer ${token}`,
          // axios would label an empty POST as a form, which the API refuses.
          "Content-Type": body === undefined ? false : "application/json",
          "Idempotency-Key": idempotencyKey,
          [APP_VERSION_HEADER]: appVersion,
        },
      });
      const parsed = schema.safeParse(NO_CONTENT_STATUSES.includes(status) ? null : data);
      const isUpdateRequired = headers[UPDATE_REQUIRED_HEADER] === "true";
      // An outdated app may fail to parse the body. Without the header, that may be a portal's.
      if (isUpdateRequired || parsed.success) onUpdateRequirement?.(isUpdateRequired);
      if (parsed.success) return { data: parsed.data };
      logger.logError("Failed to parse a response.", parsed.error);
      return { error: createClientFailure("invalid_response") };
    } catch (error) {
      return { error: convertToFailure(error, schema) };
    }
  };
}
