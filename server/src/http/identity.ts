import type { Language } from "@dawnstand/contract";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { UnauthorizedError } from "./errors.ts";

/** The holder of a valid token. */
export interface Identity {
  sessionId: string;
  email: string;
  vendor: {
    id: string;
    active: boolean;
    distributorId: string;
    timeZone: string;
    currency: string;
    language: Language | null;
    complaintVersion: number;
  } | null;
}

declare module "fastify" {
  interface FastifyRequest {
    identity?: Identity;
  }
}

/** Injects the `Identity` into a controller method that has `@AllowAnyToken()`. */
export const CurrentIdentity = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const { identity } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!identity) throw new UnauthorizedError();
  return identity;
});
