import { finished } from "node:stream";
import { HttpStatus } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { HttpError } from "./errors.ts";

/** Returns a signal that aborts once `reply` can no longer be sent, also if that is already so. */
export function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  finished(reply.raw, () => {
    const message = "The client closed the connection.";
    controller.abort(new HttpError(HttpStatus.REQUEST_TIMEOUT, "service_unavailable", message));
  });
  return controller.signal;
}
