import { productSchema } from "@dawnstand/contract";
import { recordSale, saveDailyLog, setDelivered } from "@/src/store/outbox/writes";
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
  const product = productSchema.parse(round.courier);
  return {
    ...round,
    phone,
    client,
    sellCourier: (qty, date = getTestDate()) =>
      phone.dispatch(recordSale({ posId, date, product, qty })),
    saveCourier: (figures) =>
      phone.dispatch(saveDailyLog({ posId, date: getTestDate(), rows: [{ product, ...figures }] })),
    toggleStop: (index, delivered) =>
      phone.dispatch(setDelivered({ stop: phone.getRoute().stops[index], delivered, posId })),
    getCourierRow: () => phone.getLog(round.kiosk).rows.get(product.id),
    readStoredCourier: async () =>
      (await readFigures(server.backOffice, round.kiosk))["Morning Courier"],
  };
}
