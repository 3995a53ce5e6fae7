import { productSchema } from "@dawnstand/contract";
import { recordSale, setDelivered } from "@/src/store/outbox/writes";
import { logDraft, typeLogTotal } from "@/src/store/record-day/log-drafts";
import { getTestDate } from "./back-office.ts";
import { addRound, readFigures } from "./scenarios.ts";
import { launchPhone } from "./test-phone.ts";

/** Returns a signed-in phone that has stored today's route and the kiosk's log. */
export async function setUpPhoneOnRound(server) {
  const round = await addRound(server.backOffice);
  const phone = await launchPhone(server);
  const client = await phone.signIn(round.vendor);
  await Promise.all([phone.fetchLog(round.kiosk), phone.fetchRoute()]);
  await phone.flushStorage();

  const posId = round.kiosk.id;
  const logKey = { pos_id: posId, date: getTestDate() };
  const product = productSchema.parse(round.courier);
  return {
    ...round,
    phone,
    client,
    sellCourier: (qty, date = getTestDate()) =>
      phone.dispatch(recordSale({ posId, date, product, qty })),
    sellCourierElsewhere: (qty) =>
      client.post("/daily-logs/sales", { ...logKey, product_id: product.id, qty }),
    saveCourier(totals) {
      for (const [field, total] of Object.entries(totals)) {
        phone.dispatch(typeLogTotal(logKey, product, field, total));
      }
      return phone.dispatch(logDraft.saveEdits(logKey));
    },
    toggleStop: (index, delivered) =>
      phone.dispatch(setDelivered({ stop: phone.getRoute().stops[index], delivered, posId })),
    getCourierRow: () => phone.getLog(round.kiosk).rows.get(product.id),
    readStoredCourier: async () =>
      (await readFigures(server.backOffice, round.kiosk))["Morning Courier"],
  };
}
