import { createShownStop } from "@dawnstand/contract";
import { addRound, readFigures, republishRoute } from "../../support/scenarios.ts";

/** Adds a round and returns the calls of its signed-in vendor. */
export async function setUpRoute(server) {
  const { backOffice } = server;
  const round = await addRound(backOffice);
  const client = await server.signIn(round.vendor);
  const readRoute = async (search = "") => (await client.get(`/route-stops${search}`)).body;
  const setDelivery = (stop, body, options?) =>
    client.put(`/route-stops/${stop.id}/delivery`, { pos_id: round.kiosk.id, ...body }, options);
  const markStop = (stop, body?, options?) =>
    setDelivery(stop, { delivered: true, ...body }, options);
  return {
    ...round,
    client,
    readRoute,
    readStops: async () => (await readRoute()).items,
    /** Names the stop by its id alone. */
    markStop,
    unmarkStop: (stop, body?) => setDelivery(stop, { delivered: false, ...body }),
    /** Also sends what the stop's card showed. */
    markCard: ({ id, date, subscriber_id, product_ids }, body?) =>
      markStop({ id }, { date, subscriber_id, product_ids, ...body }),
    republish: (connection = backOffice) => republishRoute(connection, round.vendor),
    deleteStop: ({ id }) => backOffice.query("DELETE FROM route_stops WHERE id = $1", [id]),
    readKiosk: () => readFigures(backOffice, round.kiosk),
    readRows: () =>
      backOffice.query("SELECT * FROM route_stops WHERE vendor_id = $1 ORDER BY seq", [
        round.vendor.id,
      ]),
  };
}

export const listTicks = (stops) => stops.map((stop) => stop.delivered);

export const listShownStops = (...rows) =>
  rows.map((row) => createShownStop({ ...row, counted_product_ids: [] }));
