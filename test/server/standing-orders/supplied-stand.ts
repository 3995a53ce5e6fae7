import { getTestDate } from "../../support/back-office.ts";
import {
  addDailySupply,
  answerRequests,
  createQuantities,
} from "../../support/scenarios/regular-supply.ts";

/** Signs in a new vendor whose stand has `addDailySupply`'s history. */
export async function setUpSuppliedStand(server, soldByWeekday = {}) {
  const { backOffice } = server;
  const { vendor, client } = await server.signInNewVendor();
  const kiosk = await backOffice.addPointOfSale(vendor);
  const getEdition = await addDailySupply(backOffice, vendor, kiosk, soldByWeekday);

  const sendRequest = (quantities, fields = {}) =>
    client.put("/standing-orders", {
      pos_id: kiosk.id,
      product_id: getEdition().id,
      from_date: getTestDate(1),
      quantities: createQuantities(quantities),
      ...fields,
    });
  const answerRequest = (state, note?) => answerRequests(backOffice, vendor, state, note);

  return {
    vendor,
    client,
    kiosk,
    getEdition,
    sendRequest,
    answerRequest,
    async addConfirmedOrder(quantities, fields = {}) {
      await sendRequest(quantities, fields);
      await answerRequest("confirmed");
    },
    listOrders: async (query = "") => (await client.get(`/standing-orders?${query}`)).body.items,
    getSuggestions: async () => (await client.get(`/suggestions?pos_id=${kiosk.id}`)).body,
  };
}
