import { addDays, countDaysBetween } from "@dawnstand/contract";
import { formatLocalTime } from "../back-office/local-time.ts";
import { runRecipe } from "../back-office/run-recipe.ts";
import { listDates, type LoadContext } from "./load-context.ts";

// Topics alternate, so the last three days always hold a banner for the route.
const NEWS_ITEMS = [
  {
    topic: "delivery",
    title: "Mill Road closed until 08:00",
    body: "Resurfacing closes Mill Road to vehicles until 08:00. The pavement stays open.\n\nPark on Chapel Row and walk the first stops.",
  },
  {
    topic: "product",
    title: "Weekend supplement moves to Friday",
    body: "The Morning Courier's weekend supplement now comes inside Friday's paper. The cover price does not change.\n\nReturn unsold papers with the supplement still inside.",
  },
  {
    topic: "product",
    title: "Little Otters comes with a toy",
    body: "This month's edition is bagged with a toy. Copies are credited only when the bag is unopened.",
  },
  {
    topic: "delivery",
    title: "Harbour Lane is one-way this week",
    body: "Works at the fish market make Harbour Lane one-way toward the pier. Enter from Linden Street.",
  },
  {
    topic: "product",
    title: "Sports Daily prints a cup special",
    body: "The day after the cup final has 16 more pages and a poster. Order extra copies as a future edition by 18:00 the day before.",
  },
  {
    topic: "product",
    title: "History Told starts a map collection",
    body: "Each of the next twelve editions carries a fold-out map. Note customers' reservations on your order lines.",
  },
  {
    topic: "delivery",
    title: "Vans run 20 minutes late",
    body: "A late finish at the print works delays the first vans by about 20 minutes. Subscribers have been told.",
  },
  {
    topic: "product",
    title: "Puzzle Week gets larger print",
    body: "The grids are bigger from the next edition. Ask your driver for a free counter display.",
  },
  {
    topic: "product",
    title: "Slow Kitchen's baking special",
    body: "The baking special sold out in a week last year. Reorder early: there is no second printing.",
  },
];

export async function loadNews(context: LoadContext): Promise<void> {
  const { distributor, today } = context;
  const rows = listDates(addDays(today, 1 - NEWS_ITEMS.length), today).map((date) => ({
    distributor: distributor.name,
    published_at: formatLocalTime(context.getPastInstant(date, 4), distributor.time_zone),
    ...NEWS_ITEMS[countDaysBetween("2020-01-01", date) % NEWS_ITEMS.length],
  }));
  await runRecipe(context.client, "Publish news", rows);
}
