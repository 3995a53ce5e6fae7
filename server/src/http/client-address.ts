import { isIP } from "node:net";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyRequest } from "fastify";

const UNKNOWN_ADDRESS = "0.0.0.0";

/** Drops an IPv4-mapped prefix, a zone id, and the port that some proxies append. */
function normalizeAddress(address: string): string {
  const bareAddress = address
    .replace(/^\[(.+)\](:\d+)?$/, "$1")
    .replace(/^(?:::ffff:)?(\d+\.[\d.]+)(:\d+)?$/i, "$1")
    .replace(/%.*/, "");
  return isIP(bareAddress) ? bareAddress : UNKNOWN_ADDRESS;
}

/** Injects the client's IP address. Fastify reads `X-Forwarded-For` only as `TRUST_PROXY` allows. */
export const ClientAddress = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  normalizeAddress(context.switchToHttp().getRequest<FastifyRequest>().ip ?? UNKNOWN_ADDRESS),
);
