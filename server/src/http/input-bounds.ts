import { LIMITS } from "@dawnstand/contract";
import { z } from "zod";
import { RuleError } from "./errors.ts";

const MAX_DEPTH = 32;

interface InputNode {
  /** The zod schema that will parse `value`. Undefined under a key that the schema ignores. */
  schema: unknown;
  value: unknown;
}

/** Skips the wrappers around an object or array schema, and splits a list that arrives as text. */
function unwrapNode({ schema, value }: InputNode): InputNode {
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  ) {
    return unwrapNode({ schema: schema.unwrap(), value });
  }
  if (!(schema instanceof z.ZodPipe)) return { schema, value };
  if (typeof value === "string" && schema.out instanceof z.ZodArray) {
    return { schema: schema.out, value: z.safeParse(schema.in, value).data };
  }
  return unwrapNode({ schema: schema.in, value });
}

/** Returns the error code of the `max()` of `schema` if `items` exceeds it. Parses no item. */
function checkMaxLength(schema: z.ZodArray, items: unknown[]): string | undefined {
  const maxCheck = schema.def.checks?.find((check) => check instanceof z.core.$ZodCheckMaxLength);
  if (!maxCheck || items.length <= maxCheck._zod.def.maximum) return undefined;
  return z.custom<unknown[]>().check(maxCheck).safeParse(items).error?.issues[0]?.message;
}

/**
 * Throws a 422 for an array that is longer than its schema allows. zod checks a length only after
 * it has parsed every item. The limits on depth and on all items together hold for any schema.
 */
export function assertInputBounds(input: unknown, inputSchema?: unknown): void {
  let itemCount = 0;

  function visitNode(node: InputNode, path: (string | number)[]): void {
    if (path.length > MAX_DEPTH) throw new RuleError("invalid_input", { body: "invalid_value" });
    const { schema, value } = unwrapNode(node);
    if (typeof value !== "object" || value === null) return;

    if (Array.isArray(value)) {
      const arraySchema = schema instanceof z.ZodArray ? schema : undefined;
      const errorCode = arraySchema && checkMaxLength(arraySchema, value);
      if (errorCode)
        throw new RuleError("invalid_input", { [path.join(".") || "body"]: errorCode });
      itemCount += value.length;
      if (itemCount > LIMITS.itemsPerRequest) {
        throw new RuleError("invalid_input", { body: "max_8000_items" });
      }
      value.forEach((item: unknown, index) => {
        visitNode({ schema: arraySchema?.element, value: item }, [...path, index]);
      });
      return;
    }

    const shape: Record<string, unknown> = schema instanceof z.ZodObject ? schema.shape : {};
    for (const [key, field] of Object.entries(value)) {
      visitNode({ schema: shape[key], value: field }, [...path, key]);
    }
  }

  visitNode({ schema: inputSchema, value: input }, []);
}
