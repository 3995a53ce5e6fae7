import { applyDecorators } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ApiOperation } from "@nestjs/swagger";

/** Relaxes the guard for a route. Without it, a route requires an active vendor's token. */
export const AccessLevel = Reflector.createDecorator<"anonymous" | "any-token">();

export function AllowAnonymous() {
  return applyDecorators(AccessLevel("anonymous"), ApiOperation({ security: [] }));
}

/** Also admits a token whose address has no vendor, or an inactive one. */
export function AllowAnyToken() {
  return AccessLevel("any-token");
}
