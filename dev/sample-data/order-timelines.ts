import type { SqlClient } from "../postgres.ts";

export interface OrderTimeline {
  id: string;
  events: { state: string; at: Date }[];
}

/** The recipes stamp the time of this transaction. This replaces it with the time of each event. */
export async function backdateOrders(client: SqlClient, timelines: OrderTimeline[]): Promise<void> {
  const events = timelines.flatMap(({ id, events }) =>
    events.map((event) => ({ order_id: id, ...event })),
  );
  await client.query(
    `WITH backdated AS (
       UPDATE order_events AS event SET at = sample.at
       FROM jsonb_populate_recordset(NULL::order_events, $1) sample
       WHERE (event.order_id, event.state, event.at) = (sample.order_id, sample.state, now()::timestamptz(3))
       RETURNING event.*
     )
     UPDATE orders SET created_at = least(created_at, first_at),
       delivered_at = coalesce(delivery_at, delivered_at)
     FROM (
       SELECT order_id, min(at) AS first_at, min(at) FILTER (WHERE state = 'delivered') AS delivery_at
       FROM backdated GROUP BY order_id
     ) AS times
     WHERE id = order_id`,
    [JSON.stringify(events)],
  );
}
