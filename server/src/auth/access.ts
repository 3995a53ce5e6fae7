import { applyDecorators, createParamDecorator, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ApiOperation } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import { UnauthorizedError } from "../http/errors.ts";
import type { Identity } from "../sessions/identity-loader.ts";

/** Relaxes the guard for a route. Without it, a route requires an active vendor's token. */
export const AccessLevel = Reflector.createDecorator<"anonymous" | "any-token">();

export function AllowAnonymous() {
  return applyDecorators(AccessLevel("anonymous"), ApiOperation({ security: [] }));
}

/** Also admits a token whose address has no vendor, or an inactive one. */
export function AllowAnyToken() {
  return AccessLevel("any-token");
}

declare module "fastify" {
  interface FastifyRequest {
    identity?: Identity;
  }
}

export const CurrentIdentity = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const { identity } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!identity) throw new UnauthorizedError();
  return identity;
});
