import { addDays } from "@dawnstand/contract";
import { queryFirstRow } from "../back-office/context.ts";
import { runRecipe } from "../back-office/run-recipe.ts";
import type { KioskTrade } from "./trade.ts";

// The subscriber writes first; the vendor and the subscriber then alternate.
const THREADS = [
  { dayOffset: 0, stopIndex: 9, state: "new", bodies: ["No paper this morning."] },
  {
    dayOffset: -1,
    stopIndex: 4,
    state: "answered",
    bodies: [
      "Nothing in the letterbox today.",
      "I left it in the porch. I will bring another copy.",
    ],
  },
  {
    dayOffset: -3,
    stopIndex: 31,
    state: "resolved",
    bodies: [
      "My paper has not come, and my neighbour has two.",
      "Sorry, wrong door. On my way with a copy.",
    ],
  },
  {
    dayOffset: -12,
    stopIndex: 20,
    state: "resolved",
    bodies: [
      "The paper was soaked through.",
      "I will bag it from now on.",
      "Thank you, much better.",
      "You are welcome.",
    ],
  },
  {
    dayOffset: -30,
    stopIndex: 2,
    state: "resolved",
    bodies: ["We did not get today's paper.", "The gate was locked. It is waiting at the kiosk."],
  },
];

const COMPLAINTS_OF_DATE =
  "SELECT id FROM subscriber_complaints WHERE vendor_id = $1 AND issue_date = $2";

async function loadThread(
  { context, vendor, subscribers }: KioskTrade,
  { dayOffset, stopIndex, state, bodies }: (typeof THREADS)[number],
): Promise<void> {
  const { client, today } = context;
  const date = addDays(today, dayOffset);
  const subscriber = subscribers[stopIndex];
  const { rows: loaded } = await client.query(COMPLAINTS_OF_DATE, [vendor.id, date]);
  if (!subscriber || loaded.length > 0) return;

  const subject = {
    vendor: vendor.email,
    subscriber: subscriber.row.subscriber,
    date,
    publication: subscriber.titles[0],
    edition_date: date,
  };
  const messages = bodies.map((body, index) => ({
    body,
    author: index % 2 === 0 ? "subscriber" : "vendor",
    sent_at: context.getPastInstant(date, 7.25 + index / 12),
  }));
  const calls = messages
    .filter(({ author }) => author === "subscriber")
    .map(({ body }, index) => ({ ...subject, reference: `call-${index + 1}`, body }));
  await runRecipe(client, "Pass on subscribers' messages", calls);

  const { id } = await queryFirstRow<{ id: string }>(
    client,
    COMPLAINTS_OF_DATE,
    [vendor.id, date],
    `No complaint with issue_date ${date} was opened`,
  );
  const replies = messages
    .filter(({ author }) => author === "vendor")
    .map((message) => ({ ...message, thread_type: "subscriber_complaint", thread_id: id }));
  await context.insertNewRows("messages", replies);
  await client.query(
    `UPDATE messages SET sent_at = sample.sent_at FROM jsonb_populate_recordset(NULL::messages, $2) sample
     WHERE messages.thread_id = $1 AND messages.body = sample.body`,
    [id, JSON.stringify(messages)],
  );
  await client.query("UPDATE subscriber_complaints SET state = $2, created_at = $3 WHERE id = $1", [
    id,
    state,
    messages[0]?.sent_at,
  ]);
}

export async function loadSubscriberComplaints(trade: KioskTrade): Promise<void> {
  const { client, today } = trade.context;
  await client.query(
    `UPDATE subscriber_complaints SET state = 'resolved'
     WHERE vendor_id = $1 AND issue_date < $2 AND state <> 'resolved'`,
    [trade.vendor.id, addDays(today, -2)],
  );
  for (const thread of THREADS) await loadThread(trade, thread);
}
