import type { Clock, Language } from "@dawnstand/contract";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { UnauthorizedError } from "./errors.ts";
import type { Idempotency } from "./idempotency.ts";
import type { ChangeSummary } from "./identity.ts";

/** The read-only context of a request by an active vendor. */
export interface VendorScope extends Clock {
  readonly vendorId: string;
  readonly distributorId: string;
  readonly currency: string;
  readonly language: Language;
  /** As of the start of the request. */
  readonly changes: ChangeSummary;
  readonly sessionId: string;
  /** The normalized address that signed in. */
  readonly email: string;
  /** Null for a read, and for a write without an `Idempotency-Key` header. */
  readonly idempotency: Idempotency | null;
  /** For costly work that should stop when the client disconnects. */
  readonly createDisconnectSignal: () => AbortSignal;
}

declare module "fastify" {
  interface FastifyRequest {
    scope?: VendorScope;
  }
}

/** Injects the request's `VendorScope` into a controller method. */
export const Scope = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const { scope } = context.getArgByIndex<FastifyRequest>(0);
  if (!scope) throw new UnauthorizedError();
  return scope;
});
