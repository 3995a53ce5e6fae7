import { addDays } from "@dawnstand/contract";
import type { LoadContext } from "./load-context.ts";
import { getSeededId } from "./seeded-random.ts";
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

export async function loadSubscriberComplaints(
  context: LoadContext,
  trade: KioskTrade,
): Promise<void> {
  const { client, today } = context;
  await client.query(
    `UPDATE subscriber_complaints SET state = 'resolved'
     WHERE vendor_id = $1 AND issue_date < $2 AND state <> 'resolved'`,
    [trade.vendor.id, addDays(today, -2)],
  );
  for (const { dayOffset, stopIndex, state, bodies } of THREADS) {
    const date = addDays(today, dayOffset);
    const subscriber = trade.subscribers[stopIndex];
    const edition = trade.editions.find(
      (candidate) =>
        candidate.date === date && candidate.publication.title === subscriber?.titles[0],
    );
    if (!subscriber || !edition) continue;

    const [complaint] = await context.insertNewRows("subscriber_complaints", [
      {
        id: getSeededId(trade.vendor.id, "complaint", date),
        vendor_id: trade.vendor.id,
        subscriber_id: subscriber.row.id,
        product_id: edition.id,
        issue_date: date,
        created_at: context.getPastInstant(date, 7.25),
      },
    ]);
    if (!complaint) continue;

    const messages = bodies.map((body, index) => ({
      thread_type: "subscriber_complaint",
      thread_id: complaint.id,
      author: index % 2 === 0 ? "subscriber" : "vendor",
      body,
      sent_at: context.getPastInstant(date, 7.25 + index / 12),
    }));
    await context.insertNewRows("messages", messages);
    await client.query("UPDATE subscriber_complaints SET state = $2 WHERE id = $1", [
      complaint.id,
      state,
    ]);
  }
}
