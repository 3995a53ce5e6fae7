import type { Language } from "@dawnstand/contract";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { UnauthorizedError } from "./errors.ts";

/** Enough of a vendor's change counters to tell that a poll marker is current. */
export interface ChangeSummary {
  /** The vendor's row in `complaint_counters`; 0 without a row. */
  complaintVersion: number;
  /** Differs after a restore, a failover or a restart of PostgreSQL, which can all lose commits. */
  epoch: number;
  /** The `published_at` of the latest news that is due. */
  newsTimeMs: number;
  /** The sum of the vendor's and the distributor's `change_counters`, without `marks`. */
  changeCount: number;
}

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
    changes: ChangeSummary;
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
