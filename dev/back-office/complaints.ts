import { insertRows } from "../postgres.ts";
import { queryFirstRow, type BackOfficeContext } from "./context.ts";

function findOpenOrderComplaint({ client, vendorId }: BackOfficeContext) {
  return queryFirstRow<{ id: string; number: number }>(
    client,
    `SELECT complaint.id, number FROM order_complaints complaint JOIN orders ON orders.id = order_id
     WHERE orders.vendor_id = $1 AND complaint.state IN ('open', 'in_review')
     ORDER BY complaint.created_at DESC`,
    [vendorId],
    "The vendor has no open order complaint",
  );
}

/** Writes in the latest open order complaint and moves it to `state`. */
export async function answerOrderComplaint(
  context: BackOfficeContext,
  answer: { text: string; state: "in_review" | "resolved" | "rejected" },
): Promise<string> {
  const { id, number } = await findOpenOrderComplaint(context);
  await insertRows(context.client, "messages", [
    { thread_type: "order_complaint", thread_id: id, author: "distributor", body: answer.text },
  ]);
  await context.client.query("UPDATE order_complaints SET state = $2 WHERE id = $1", [
    id,
    answer.state,
  ]);
  return `The complaint about order ${number} is ${answer.state}`;
}

/** Writes as the subscriber in the latest subscriber complaint, which reopens it. */
export async function addSubscriberMessage(
  { client, vendorId }: BackOfficeContext,
  { text }: { text: string },
): Promise<string> {
  const { id, name } = await queryFirstRow<{ id: string; name: string }>(
    client,
    `SELECT complaint.id, name FROM subscriber_complaints complaint
     JOIN subscribers ON subscribers.id = subscriber_id
     WHERE complaint.vendor_id = $1 ORDER BY created_at DESC LIMIT 1`,
    [vendorId],
    "The vendor has no subscriber complaint",
  );
  await insertRows(client, "messages", [
    { thread_type: "subscriber_complaint", thread_id: id, author: "subscriber", body: text },
  ]);
  return `${name} wrote: ${text}`;
}

export async function addSubscriberComplaint(
  context: BackOfficeContext,
  message: { text: string },
): Promise<string> {
  await queryFirstRow(
    context.client,
    `INSERT INTO subscriber_complaints (vendor_id, subscriber_id, product_id, issue_date)
     SELECT vendor_id, subscriber_id, product_ids[1], date FROM route_stops
     WHERE vendor_id = $1 AND date = $2 ORDER BY random() LIMIT 1
     RETURNING id`,
    [context.vendorId, context.today],
    `The vendor has no route stop on ${context.today}`,
  );
  return addSubscriberMessage(context, message);
}
