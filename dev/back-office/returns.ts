import { postMissingMovements } from "./account.ts";
import { queryFirstRow, type BackOfficeContext } from "./context.ts";

export async function publishReturnForm(
  { client, distributorId, today }: BackOfficeContext,
  { hours }: { hours: string },
): Promise<string> {
  const { productCount } = await queryFirstRow<{ productCount: number }>(
    client,
    `INSERT INTO return_forms (distributor_id, period_start, period_end, product_ids, deadline)
     SELECT $1, $2::date - 7, $2::date - 1, array_agg(id ORDER BY title, edition_date),
            now() + $3 * interval '1 hour'
     FROM products WHERE distributor_id = $1 AND edition_date BETWEEN $2::date - 7 AND $2::date - 1
     HAVING count(*) > 0
     RETURNING cardinality(product_ids) AS "productCount"`,
    [distributorId, today, hours],
    `No edition is dated in the 7 days before ${today}`,
  );
  return `Published a return form of ${productCount} editions, open for ${hours} hours`;
}

async function advanceLatestReturn(
  { client, vendorId }: BackOfficeContext,
  previousState: string,
  state: string,
): Promise<string> {
  const { id } = await queryFirstRow<{ id: string }>(
    client,
    `UPDATE returns SET state = $3
     WHERE id = (SELECT id FROM returns WHERE vendor_id = $1 AND state = $2
                 ORDER BY submitted_at DESC LIMIT 1)
     RETURNING id`,
    [vendorId, previousState, state],
    `The vendor has no ${previousState} return`,
  );
  return `Return ${id} is ${state}`;
}

export function checkReturn(context: BackOfficeContext): Promise<string> {
  return advanceLatestReturn(context, "submitted", "checked");
}

export async function creditReturn(context: BackOfficeContext): Promise<string> {
  const summary = await advanceLatestReturn(context, "checked", "credited");
  await postMissingMovements(context.client, context.vendorId);
  return summary;
}
