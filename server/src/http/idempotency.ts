import { hash } from "node:crypto";
import { idSchema } from "@dawnstand/contract";
import type { FastifyRequest } from "fastify";
import { RuleError } from "./errors.ts";

export interface Idempotency {
  readonly key: string;
  /** Identifies the method, URL and body, whatever the order of the body's keys. */
  readonly computeRequestHash: () => string;
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

function hashRequest({ method, url, body }: FastifyRequest): string {
  return hash("sha256", JSON.stringify([method, url, body ?? {}], sortObjectKeys));
}

export function readIdempotency(request: FastifyRequest): Idempotency | null {
  const header = request.headers["idempotency-key"];
  if (header === undefined || request.method === "GET") return null;
  const key = idSchema.safeParse(header);
  if (!key.success) throw new RuleError("invalid_input", { "Idempotency-Key": "invalid_id" });
  return { key: key.data, computeRequestHash: () => hashRequest(request) };
}
