import { isIP } from "node:net";
import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

const UNKNOWN_NETWORK = "0.0.0.0/32";

/** Returns an IPv4 address's /32, or an IPv6 address's /64, all of which one client controls. */
function getNetwork(clientAddress = ""): string {
  // Drops the port that some proxies append, and a zone id.
  const bareAddress = clientAddress
    .replace(/^\[(.+)\](:\d+)?$/, "$1")
    .replace(/(\.\d+):\d+$/, "$1")
    .replace(/%.*/, "");
  if (!isIP(bareAddress)) return UNKNOWN_NETWORK;
  const address = ipaddr.process(bareAddress);
  if (address.kind() === "ipv4") return `${address.toString()}/32`;
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${bareAddress}/64`).toString()}/64`;
}

/** Injects the client's CIDR range. Fastify reads `X-Forwarded-For` only as `TRUST_PROXY` allows. */
export const ClientNetwork = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  getNetwork(context.switchToHttp().getRequest<FastifyRequest>().ip),
);
