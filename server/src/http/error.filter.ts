import { LIMITS } from "@dawnstand/contract";
import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { EntityNotFoundError } from "typeorm";
import { isDatabaseUnavailable } from "../database/database-errors.ts";
import { HttpError, NotFoundError, RuleError, UnavailableError } from "./errors.ts";

/** Maps what Nest and Fastify reject before a controller runs: unknown routes and bad bodies. */
function mapFrameworkError(status: HttpStatus): HttpError {
  if (status === HttpStatus.NOT_FOUND) return new NotFoundError();
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    const message = `The request body exceeds ${LIMITS.requestBodyBytes / 1024} KB.`;
    return new HttpError(status, "body_over_256_kb", message);
  }
  return new RuleError("invalid_input", { body: "invalid_value" });
}

function mapError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof EntityNotFoundError) return new NotFoundError();
  if (error instanceof HttpException && error.getStatus() < 500) {
    return mapFrameworkError(error.getStatus());
  }
  if (isDatabaseUnavailable(error)) return new UnavailableError("database", error);

  const message = "The server failed to handle the request.";
  const internalError = new HttpError(HttpStatus.INTERNAL_SERVER_ERROR, "internal_error", message);
  internalError.cause = error;
  return internalError;
}

export function sendError(reply: FastifyReply, error: HttpError): void {
  if (error.cause) reply.log.error({ reqId: reply.request.id, err: error.cause }, error.message);
  reply.status(error.status).headers(error.headers).type("application/json").send(error.body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), mapError(error));
  }
}
