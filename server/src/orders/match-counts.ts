import type { LineCount } from "@dawnstand/contract";
import { NotFoundError, RuleError } from "../http/index.ts";
import type { CountedLine } from "./count-queries.ts";

const getLineKey = (line: Pick<CountedLine, "product_id" | "line_index">) =>
  `${line.product_id}/${line.line_index}`;

/**
 * Pairs each of `counts` with its line. One whose line was deleted, or now has another product, takes
 * the first line of its `product_id` that no other count has; a new one if there is none.
 */
export function matchCounts(
  counts: readonly LineCount[],
  lines: readonly CountedLine[],
): { count: LineCount; line: CountedLine }[] {
  const linesById = new Map(lines.map((line) => [line.line_id, line]));
  const linesByKey = new Map(lines.map((line) => [getLineKey(line), line]));

  function findNamedLine({ line_id, product_id }: LineCount): CountedLine | undefined {
    const line = linesById.get(line_id);
    return !product_id || product_id === line?.product_id ? line : undefined;
  }
  const matchedKeys = new Set(
    counts.flatMap((count) => findNamedLine(count) ?? []).map(getLineKey),
  );

  function claimLine(line_id: string, product_id: string): CountedLine {
    const line = { line_id, product_id, line_index: 0, counted_qty: null };
    while (matchedKeys.has(getLineKey(line))) line.line_index += 1;
    matchedKeys.add(getLineKey(line));
    return linesByKey.get(getLineKey(line)) ?? line;
  }

  const seenIds = new Set<string>();
  return counts.map((count, index) => {
    const { line_id, product_id } = count;
    if (seenIds.has(line_id))
      throw new RuleError("duplicate_product", { [`lines.${index}.line_id`]: "duplicate_product" });
    seenIds.add(line_id);
    const line = findNamedLine(count) ?? (product_id && claimLine(line_id, product_id));
    if (!line) throw new NotFoundError();
    return { count, line };
  });
}
