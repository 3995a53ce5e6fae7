import { HttpStatus, Injectable, type CanActivate, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import { AccessLevel } from "../http/access.ts";
import { createDisconnectSignal } from "../http/disconnect-signal.ts";
import { HttpError, UnauthorizedError } from "../http/errors.ts";
import { readIdempotency } from "../http/idempotency.ts";
import type { Identity } from "../http/identity.ts";
import { resolveLanguage } from "../http/language.ts";
import { PolledRoute } from "../http/polled-route.ts";
import type { VendorScope } from "../http/vendor-scope.ts";
import { IdentityLoader } from "../sessions/identity-loader.service.ts";
import { RequestLimiter } from "./request-limiter.ts";

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

interface RouteMetadata {
  accessLevel: Parameters<typeof AccessLevel>[0];
  isPoll: boolean;
}

function createScope(
  { sessionId, email, vendor }: Identity,
  request: FastifyRequest,
  reply: FastifyReply,
): VendorScope {
  if (!vendor?.active) {
    const message = "The token's e-mail address belongs to no active vendor.";
    throw new HttpError(HttpStatus.FORBIDDEN, "not_a_vendor", message);
  }
  return {
    vendorId: vendor.id,
    distributorId: vendor.distributorId,
    timeZone: vendor.timeZone,
    currency: vendor.currency,
    language: resolveLanguage(vendor.language, request.headers["accept-language"]),
    changes: vendor.changes,
    now: new Date(),
    sessionId,
    email,
    idempotency: readIdempotency(request),
    createDisconnectSignal: () => createDisconnectSignal(reply),
  };
}

/** Guards every route, and denies by default. */
@Injectable()
export class AuthGuard implements CanActivate {
  private readonly metadataByHandler = new Map<unknown, RouteMetadata>();

  constructor(
    private readonly reflector: Reflector,
    private readonly identityLoader: IdentityLoader,
    private readonly requestLimiter: RequestLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { accessLevel, isPoll } = this.getRouteMetadata(context);
    if (accessLevel === "anonymous") return true;

    const request = context.getArgByIndex<FastifyRequest>(0);
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? "")?.[1];
    const identity = token ? await this.identityLoader.loadIdentity(token, isPoll) : undefined;
    if (!identity) throw new UnauthorizedError();

    await this.requestLimiter.countRequest(identity.sessionId);
    if (accessLevel === "any-token") request.identity = identity;
    else request.scope = createScope(identity, request, context.getArgByIndex<FastifyReply>(1));
    return true;
  }

  /** Memoized, because every poll needs it and reflection is slow. */
  private getRouteMetadata(context: ExecutionContext): RouteMetadata {
    const handler = context.getHandler();
    const metadata = this.metadataByHandler.get(handler) ?? {
      accessLevel: this.reflector.get(AccessLevel, handler),
      isPoll: this.reflector.get(PolledRoute, handler) !== undefined,
    };
    this.metadataByHandler.set(handler, metadata);
    return metadata;
  }
}
