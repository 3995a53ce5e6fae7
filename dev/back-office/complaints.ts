import { randomUUID } from "node:crypto";
import { queryFirstRow, type BackOfficeContext } from "./context.ts";
import { runRecipe } from "./run-recipe.ts";

interface ComplaintSubject {
  name: string;
  subscriber: string;
  date: string;
  publication: string;
  edition_date: string;
}

/** Writes in the latest open order complaint and moves it to `state`. */
export async function answerOrderComplaint(
  { client, vendorId }: BackOfficeContext,
  { text, state }: { text: string; state: "in_review" | "resolved" | "rejected" },
): Promise<string> {
  const { id, number } = await queryFirstRow<{ id: string; number: number }>(
    client,
    `SELECT complaint.id, number FROM order_complaints complaint JOIN orders ON orders.id = order_id
     WHERE orders.vendor_id = $1 AND complaint.state IN ('open', 'in_review')
     ORDER BY complaint.created_at DESC`,
    [vendorId],
    "The vendor has no open order complaint",
  );
  await runRecipe(client, "Answer", [
    { thread_type: "order_complaint", thread_id: id, reference: randomUUID(), body: text, state },
  ]);
  return `The complaint about order ${number} is ${state}`;
}

async function passOnMessage(
  { client, vendorEmail }: BackOfficeContext,
  { name, ...subject }: ComplaintSubject,
  body: string,
): Promise<string> {
  await runRecipe(client, "Pass on subscribers' messages", [
    { ...subject, vendor: vendorEmail, reference: randomUUID(), body },
  ]);
  return `${name} wrote: ${body}`;
}

/** Writes as the subscriber in the latest subscriber complaint, which reopens it. */
export async function addSubscriberMessage(
  context: BackOfficeContext,
  { text }: { text: string },
): Promise<string> {
  const subject = await queryFirstRow<ComplaintSubject>(
    context.client,
    `SELECT name, external_id AS subscriber, issue_date AS date, product_id AS publication, edition_date
     FROM subscriber_complaints complaint
     JOIN subscribers ON subscribers.id = subscriber_id JOIN products ON products.id = product_id
     WHERE complaint.vendor_id = $1 ORDER BY created_at DESC LIMIT 1`,
    [context.vendorId],
    "The vendor has no subscriber complaint",
  );
  return passOnMessage(context, subject, text);
}

export async function addSubscriberComplaint(
  context: BackOfficeContext,
  { text }: { text: string },
): Promise<string> {
  const subject = await queryFirstRow<ComplaintSubject>(
    context.client,
    `SELECT name, external_id AS subscriber, date, products.id AS publication, edition_date
     FROM route_stops stop
     JOIN subscribers ON subscribers.id = subscriber_id JOIN products ON products.id = product_ids[1]
     WHERE stop.vendor_id = $1 AND date = $2 ORDER BY random() LIMIT 1`,
    [context.vendorId, context.today],
    `The vendor has no route stop on ${context.today}`,
  );
  return passOnMessage(context, subject, text);
}
