import { z } from "zod";
import { parseJson } from "@/src/utils/parse-json";

/** Every stored value is the JSON of `{version, value}`. */
export interface StoredFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

export function serializeValue<Value>({ version }: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version, value });
}

/** Returns undefined when `text` is missing, corrupt or of another version. */
export function deserializeValue<Value>(
  { version, schema }: StoredFormat<Value>,
  text: string | null,
): Value | undefined {
  if (text === null) return undefined;
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  return envelope?.version === version ? schema.safeParse(envelope.value).data : undefined;
}
