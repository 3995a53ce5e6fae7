import { LIMITS } from "@dawnstand/contract";
import { z } from "zod";

export interface Issue {
  path: PropertyKey[];
  message: string;
}

interface InputNode {
  /** The zod schema that will parse `value`. */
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

const nestedFieldsBySchema = new Map<z.ZodObject, [key: string, schema: unknown][]>();

/** Lists the fields that are objects or arrays. Memoized, because zod's `instanceof` is slow. */
function listNestedFields(objectSchema: z.ZodObject) {
  const fields =
    nestedFieldsBySchema.get(objectSchema) ??
    Object.entries<unknown>(objectSchema.shape).filter(([, fieldSchema]) => {
      const { schema } = unwrapNode({ schema: fieldSchema, value: "" });
      return schema instanceof z.ZodObject || schema instanceof z.ZodArray;
    });
  nestedFieldsBySchema.set(objectSchema, fields);
  return fields;
}

/** Returns the error code for more `items` than `schema` allows. Parses no item. */
function checkMaxLength(schema: z.ZodArray, items: unknown[]): string | undefined {
  const maxCheck = schema.def.checks?.find((check) => check instanceof z.core.$ZodCheckMaxLength);
  if (!maxCheck) return items.length > LIMITS.itemsPerRequest ? "max_8000_items" : undefined;
  if (items.length <= maxCheck._zod.def.maximum) return undefined;
  return z.custom<unknown[]>().check(maxCheck).safeParse(items).error?.issues[0]?.message;
}

/**
 * Returns the issues of `input` if parsing it whole would be costly, and otherwise null. zod checks
 * an array's length only after its items, and never stops at a number of invalid ones.
 */
export function findCostlyArrayIssues(inputSchema: unknown, input: unknown): Issue[] | null {
  const issues: Issue[] = [];

  function exceedsBounds(node: InputNode, path: PropertyKey[]): boolean {
    if (node.value === undefined) return false;
    const { schema, value } = unwrapNode(node);
    if (schema instanceof z.ZodObject && typeof value === "object" && value !== null) {
      return listNestedFields(schema).some(([key, fieldSchema]) =>
        exceedsBounds({ schema: fieldSchema, value: Reflect.get(value, key) }, [...path, key]),
      );
    }
    if (!(schema instanceof z.ZodArray) || !Array.isArray(value)) return false;

    const lengthError = checkMaxLength(schema, value);
    if (lengthError) {
      issues.push({ path, message: lengthError });
      return true;
    }
    for (const [index, item] of (value as unknown[]).entries()) {
      if (exceedsBounds({ schema: schema.element, value: item }, [...path, index])) return true;
      for (const issue of z.safeParse(schema.element, item).error?.issues ?? []) {
        issues.push({ path: [...path, index, ...issue.path], message: issue.message });
      }
      if (issues.length >= LIMITS.errorsPerResponse) return true;
    }
    return false;
  }

  return exceedsBounds({ schema: inputSchema, value: input }, []) ? issues : null;
}
