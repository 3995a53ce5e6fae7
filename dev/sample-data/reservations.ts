import { addDays } from "@dawnstand/contract";
import { listEditions, type Edition } from "./editions.ts";
import type { Frequency } from "./publications.ts";
import { getSeededId } from "./seeded-random.ts";
import type { KioskTrade } from "./trade.ts";

/** Adds two reservations to put aside, one that needs an order and one that did not arrive. */
export async function loadReservations({
  context,
  vendor,
  kiosk,
  editions,
}: KioskTrade): Promise<void> {
  const { today } = context;
  const catalog = listEditions(context);
  const findLatestStocked = (frequency: Frequency) =>
    editions
      .filter(({ publication, date }) => publication.frequency === frequency && date < today)
      .sort((left, right) => left.date.localeCompare(right.date))
      .at(-1);
  const findFirstFrom = (title: string, dayOffset: number) =>
    catalog.find(
      ({ publication, date }) => publication.title === title && date >= addDays(today, dayOffset),
    );

  const claims: [customer: string, phone: string | null, edition: Edition | undefined][] = [
    ["Mrs Alonso", "+12025550171", findLatestStocked("weekly")],
    ["Daniel Osei", "+12025550172", findLatestStocked("monthly")],
    ["Captain Reyes", null, findFirstFrom("Mainsail", 1)],
    ["Pilar Montes", "+12025550173", findFirstFrom("Racing Wire", -1)],
  ];
  const rows = claims.flatMap(([customer, phone, edition]) =>
    edition
      ? {
          id: getSeededId(kiosk.id, "reservation", customer),
          vendor_id: vendor.id,
          pos_id: kiosk.id,
          product_id: edition.id,
          customer,
          phone,
          every_edition: edition.publication.frequency === "weekly",
          start_date: addDays(today, -3),
        }
      : [],
  );
  await context.insertNewRows("reservations", rows);
}
