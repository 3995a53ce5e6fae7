import { WEEKDAYS } from "@dawnstand/contract";
import { runRecipe } from "../back-office/run-recipe.ts";
import { insertRows, type SqlClient } from "../postgres.ts";
import { getSeededId } from "./seeded-random.ts";

export const MAIN_DISTRIBUTOR = {
  id: getSeededId("distributor", 1),
  name: "Harbour Press Distribution",
  time_zone: "Europe/Madrid",
  currency: "EUR",
};

export const SECOND_DISTRIBUTOR = {
  id: getSeededId("distributor", 2),
  name: "Prensa del Pacífico",
  time_zone: "America/Guayaquil",
  currency: "USD",
};

export type SampleDistributor = typeof MAIN_DISTRIBUTOR;

export interface SampleKiosk {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  /** Multiplies each publication's `demand`. */
  demandFactor: number;
}

export interface SampleVendor {
  id: string;
  email: string;
  name: string;
  summary: string;
  distributor: SampleDistributor;
  active: boolean;
  discountPercent: number;
  /** The first one supplies the delivery route. */
  kiosks: SampleKiosk[];
  subscriberCount: number;
}

function createKiosk(kiosk: Omit<SampleKiosk, "id">): SampleKiosk {
  return { id: getSeededId("kiosk", kiosk.name), ...kiosk };
}

function createVendor(
  vendor: Pick<SampleVendor, "email" | "name" | "summary"> & Partial<SampleVendor>,
): SampleVendor {
  const defaults = {
    distributor: MAIN_DISTRIBUTOR,
    active: true,
    discountPercent: 25,
    kiosks: [],
    subscriberCount: 0,
  };
  return { id: getSeededId("vendor", vendor.email), ...defaults, ...vendor };
}

export const MAIN_VENDOR = createVendor({
  email: "kiosk@example.com",
  name: "Marta Ibarra",
  summary: "two kiosks and eight weeks of history",
  subscriberCount: 48,
  kiosks: [
    createKiosk({
      name: "Station Square",
      address: "1 Station Square",
      lat: 43.4592,
      lng: -3.8105,
      demandFactor: 1,
    }),
    createKiosk({
      name: "West Pier",
      address: "40 Pier Promenade",
      lat: 43.4618,
      lng: -3.7952,
      demandFactor: 0.55,
    }),
  ],
});

export const SAMPLE_VENDORS = [
  MAIN_VENDOR,
  createVendor({
    email: "new@example.com",
    name: "Tomás Whitfield",
    summary: "no points of sale yet",
  }),
  createVendor({
    email: "inactive@example.com",
    name: "Irene Kovač",
    summary: "inactive, so refused at sign-in",
    active: false,
  }),
  createVendor({
    email: "pacifico@example.com",
    name: "Lucía Andrade",
    summary: "a second distributor, in another time zone and currency",
    distributor: SECOND_DISTRIBUTOR,
    discountPercent: 22.5,
    subscriberCount: 12,
    kiosks: [
      createKiosk({
        name: "Quiosco Malecón",
        address: "Malecón 210",
        lat: -2.1946,
        lng: -79.8843,
        demandFactor: 0.4,
      }),
    ],
  }),
];

const CLOSED_KIOSK = {
  id: getSeededId("kiosk", "Winter Fair"),
  vendor_id: MAIN_VENDOR.id,
  name: "Winter Fair",
  phone: "+12025550119",
  address: "Stall 12, Market Square",
  lat: 43.4623,
  lng: -3.8099,
  closed_at: "2026-01-07T19:00:00Z",
};

/** Accounts are inserted under seeded ids, from which the rest of the sample data is derived. */
export async function loadAccounts(client: SqlClient): Promise<void> {
  const hours = Object.fromEntries(
    WEEKDAYS.map((day) => [day, { open: "05:30", close: day === "sun" ? "14:00" : "20:00" }]),
  );
  const vendors = SAMPLE_VENDORS.map(({ id, email, name, distributor }) => ({
    id,
    name,
    auth_subject: email,
    distributor_id: distributor.id,
  }));
  const vendorTerms = SAMPLE_VENDORS.map((vendor, index) => ({
    distributor: vendor.distributor.name,
    vendor: vendor.email,
    name: vendor.name,
    phone: `+1202555010${index}`,
    discount_percent: vendor.discountPercent,
    active: vendor.active,
  }));
  const pointsOfSale = SAMPLE_VENDORS.flatMap((vendor) =>
    vendor.kiosks.map(({ id, name, address, lat, lng }, index) => ({
      id,
      name,
      address,
      lat,
      lng,
      hours,
      vendor_id: vendor.id,
      email: vendor.email,
      phone: `+1202555011${index}`,
    })),
  );
  await insertRows(client, "distributors", [MAIN_DISTRIBUTOR, SECOND_DISTRIBUTOR], {
    skipExisting: true,
  });
  await insertRows(client, "vendors", vendors, { skipExisting: true });
  await insertRows(client, "points_of_sale", pointsOfSale, { skipExisting: true });
  await insertRows(client, "points_of_sale", [CLOSED_KIOSK], { skipExisting: true });
  await runRecipe(client, "Add or update vendors", vendorTerms);
}
