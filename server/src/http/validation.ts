import type { FieldErrors } from "@dawnstand/contract";
import type { ArgumentMetadata, PipeTransform } from "@nestjs/common";
import { z } from "zod";
import { findCostlyArrayIssues, type Issue } from "./array-issues.ts";
import { RuleError } from "./errors.ts";

function createInputError(issues: readonly Issue[]): RuleError {
  const errors: FieldErrors = {};
  for (const { path, message } of issues) errors[path.join(".") || "body"] ??= message;
  return new RuleError("invalid_input", errors);
}

/** Validates each parameter that declares a schema, and keeps the first error code of a field. */
export class SchemaValidationPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    if (!schema) return value;
    const arrayIssues = findCostlyArrayIssues(schema, value);
    if (arrayIssues) throw createInputError(arrayIssues);
    const result = z.safeParse(schema as z.ZodType, value);
    if (!result.success) throw createInputError(result.error.issues);
    return result.data;
  }
}
