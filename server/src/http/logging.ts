import type { LoggerService } from "@nestjs/common";
import type { FastifyBaseLogger, FastifyReply, FastifyRequest, LogLevel } from "fastify";

/** Omits an error's other properties: a failed query carries its parameters and row values. */
function serializeError(error: Error & { code?: string }) {
  const { name, code, message, stack = "", cause } = error;
  return {
    type: name,
    code,
    message,
    stack,
    cause: cause instanceof Error ? cause.message : undefined,
  };
}

export function createLoggerOptions(level: string) {
  return { level, serializers: { err: serializeError } };
}

/** Logs the route's pattern, never the URL, headers or body. */
export function logResponse(request: FastifyRequest, reply: FastifyReply): void {
  const isRead = request.method === "GET" || request.method === "HEAD";
  // Every open app polls every 3 seconds, so successful reads would flood the info level.
  const level = isRead && reply.statusCode < 400 ? "debug" : "info";
  if (level === "debug" && request.log.level !== "debug") return;
  request.log[level](
    {
      reqId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      vendorId: request.scope?.vendorId,
    },
    "request completed",
  );
}

/** Sends the output of Nest's `Logger` to Fastify's JSON logger. */
export function createNestLogger(logger: FastifyBaseLogger): LoggerService {
  const createWriter = (level: LogLevel) => (message: unknown) => logger[level](message);
  return {
    // At this level Nest lists every module and route that it loads.
    log: createWriter("debug"),
    warn: createWriter("warn"),
    error: createWriter("error"),
    fatal: createWriter("fatal"),
  };
}
