import { addDays, type CalendarDate } from "@dawnstand/contract";
import { fakerEN_GB, fakerES } from "@faker-js/faker";
import type { SampleKiosk, SampleVendor } from "./accounts.ts";
import { MISSED_STOP_SEQ } from "./delivery-marks.ts";
import type { Edition } from "./editions.ts";
import { getSeededFraction, getSeededId, getSeededInteger, pickSeeded } from "./seeded-random.ts";

const STREETS = [
  "Mill Road",
  "Chapel Row",
  "Orchard Way",
  "Ropemakers Walk",
  "Beacon Hill",
  "Linden Street",
  "Harbour Lane",
  "Saltings Close",
];
const DOOR_NOTES = [
  "Gate code 4471",
  "Under the mat if it rains",
  "Dog in the yard: use the side door",
  "Leave with the concierge",
  "Do not ring before 7",
];
const FIRST_TITLES = [
  "Morning Courier",
  "Morning Courier",
  "Morning Courier",
  "El Faro del Día",
  "Harbour Gazette",
];
const SECOND_TITLES = [
  "Sports Daily",
  "Sports Daily",
  "The Ledger Post",
  "Puzzle Week",
  "Garden Life",
];
const STOPS_PER_STREET = 6;
const NEW_SUBSCRIBER_INDEX = 33;
const DROPPED_SUBSCRIBER_INDEX = 47;

export type SampleSubscriber = ReturnType<typeof listSubscribers>[number];

/** Returns the subscribers in route order, on parallel streets that start at `kiosk`. */
export function listSubscribers(vendor: SampleVendor, kiosk: SampleKiosk) {
  return Array.from({ length: vendor.subscriberCount }, (_, index) => {
    const id = getSeededId(vendor.id, "subscriber", index);
    const faker = index % 2 === 0 ? fakerES : fakerEN_GB;
    faker.seed(getSeededInteger(0, 1_000_000, id));
    const streetIndex = Math.floor(index / STOPS_PER_STREET);
    const stepIndex = index % STOPS_PER_STREET;
    const doorIndex = streetIndex % 2 === 0 ? stepIndex : STOPS_PER_STREET - 1 - stepIndex;
    const hasCoordinates = index % 23 !== 22;
    const titles = [pickSeeded(FIRST_TITLES, id, "first")];
    if (getSeededFraction(id, "second") < 0.4) titles.push(pickSeeded(SECOND_TITLES, id));
    const row = {
      vendor: vendor.email,
      subscriber: `C-${1001 + index}`,
      name: `${faker.person.firstName()} ${faker.person.lastName().split(" ")[0]}`,
      phone: index % 7 === 4 ? null : `(202) 555-01${20 + index}`,
      address: `${doorIndex * 6 + getSeededInteger(1, 5, id, "door")} ${STREETS[streetIndex]}`,
      lat: hasCoordinates
        ? kiosk.lat + 0.0012 * (streetIndex + 1 + getSeededFraction(id) / 3)
        : null,
      lng: hasCoordinates ? kiosk.lng - 0.0018 * doorIndex : null,
      note: index % 5 === 1 ? pickSeeded(DOOR_NOTES, id, "note") : null,
    };
    return { row, titles };
  });
}

/** One subscription began three days ago, and another ended then. */
export function isSubscribed(index: number, date: CalendarDate, today: CalendarDate): boolean {
  return index !== (date < addDays(today, -3) ? NEW_SUBSCRIBER_INDEX : DROPPED_SUBSCRIBER_INDEX);
}

/** Returns the subscribers already served on `date`. Today's round is under way. */
export function listServedSubscribers(
  subscribers: SampleSubscriber[],
  date: CalendarDate,
  today: CalendarDate,
): SampleSubscriber[] {
  if (date > today) return [];
  const visitedCount = Math.round(subscribers.length * 0.65);
  const isServedToday = (seq: number) => seq <= visitedCount && seq !== MISSED_STOP_SEQ;
  return subscribers.filter(
    (_, index) => isSubscribed(index, date, today) && (date < today || isServedToday(index + 1)),
  );
}

export function countSubscriptions(subscribers: SampleSubscriber[], edition: Edition): number {
  return subscribers.filter(({ titles }) => titles.includes(edition.publication.title)).length;
}
