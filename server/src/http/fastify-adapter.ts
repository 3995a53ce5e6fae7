import { parse as parseQueryString } from "node:querystring";
import { LIMITS } from "@dawnstand/contract";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from "fastify";
import type { Settings } from "../settings.ts";
import { registerAppVersionCheck } from "./app-version.ts";
import { sendError } from "./error.filter.ts";
import { NotFoundError } from "./errors.ts";
import { checkJsonBounds } from "./json-bounds.ts";
import { createLoggerOptions, logResponse } from "./logging.ts";

const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 8000;

// The server returns only JSON and PDFs, which nothing may cache, frame or run.
const SECURITY_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "strict-transport-security": "max-age=31536000",
  "x-content-type-options": "nosniff",
  "x-frame-options": "DENY",
};

/** Parses every body as JSON. HTTP clients label an empty POST with various content types. */
function registerBodyParser(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser("error", "error");
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>("*", { parseAs: "string" }, (request, body, done) => {
    const boundsError = checkJsonBounds(body);
    if (boundsError) done(boundsError);
    else if (body === "") done(null, undefined);
    else void parseJson(request, body, done);
  });
}

/** Treats an empty parameter, as in `?type=&state=`, as an omitted one. */
function parseQuery(queryString: string): Record<string, unknown> {
  const parameters = parseQueryString(queryString);
  for (const name of Object.keys(parameters)) {
    if (parameters[name] === "") Reflect.deleteProperty(parameters, name);
  }
  return parameters;
}

/** Trusts only the directly connected proxy: a client can forge the earlier forwarded addresses. */
function isNearestHop(_address: string, hopIndex: number): boolean {
  return hopIndex === 0;
}

export function createFastifyAdapter(settings: Settings): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.requestBodyBytes,
    // An oversized query parameter should reach validation, whose 422 names its limit.
    http: { maxHeaderSize: LIMITS.requestBodyBytes },
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { querystringParser: parseQuery },
    trustProxy: settings.trustProxy === true ? isNearestHop : settings.trustProxy,
    logger: createLoggerOptions(settings.logLevel),
    // Most requests log nothing, so they get no logger of their own. Each entry names its `reqId`.
    childLoggerFactory: (logger: FastifyBaseLogger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    // The router reports here a path that is malformed or too long.
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, new NotFoundError()),
    skipMiddie: true,
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  registerBodyParser(fastify);
  if (settings.minAppVersion) registerAppVersionCheck(fastify, settings.minAppVersion);
  fastify.addHook("onRequest", (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  fastify.addHook("onResponse", (request, reply, done) => {
    logResponse(request, reply);
    done();
  });
  // A client that stalls in the middle of a request would otherwise block the shutdown forever.
  fastify.addHook("preClose", (done) => {
    setTimeout(() => fastify.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    done();
  });
  return adapter;
}
