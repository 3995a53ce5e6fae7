import { addDays, type CalendarDate } from "@dawnstand/contract";
import { en, base, Faker } from "@faker-js/faker";
import { createPeriodicalBarcode } from "../sample-data/editions.ts";
import { getSeededId } from "../sample-data/seeded-random.ts";
import { DISTRIBUTOR_ID, THREE_YEAR_VENDOR, type DetailedVendor } from "./sizes.ts";

// 3,000 titles with about 100,000 editions.
const SCHEDULES = [
  { titleCount: 100, futureCount: 7, intervalDays: 1, suffixes: ["Courier", "Post", "Gazette"] },
  { titleCount: 900, futureCount: 3, intervalDays: 7, suffixes: ["Weekly", "News", "Digest"] },
  {
    titleCount: 2000,
    futureCount: 2,
    intervalDays: 30,
    suffixes: ["Life", "World", "Review", "Guide"],
  },
];
const FIRST_ISSN = 1_000_000;
/** A vendor of scale 1 carries every tenth title. Only those titles go back three years. */
const CARRIED_TITLE_STEP = 10;
const OTHER_TITLE_DAY_COUNT = 220;

function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Returns the SQL condition on `products` for the titles that a vendor of `scale` carries. */
export function buildCarriedCondition(scale: DetailedVendor["scale"]): string {
  return `substr(barcode, 4, 7)::integer % ${CARRIED_TITLE_STEP / scale} = 0`;
}

export function listEditions(today: CalendarDate) {
  const faker = new Faker({ locale: [en, base], seed: 1 });
  const titles = SCHEDULES.flatMap((schedule) =>
    Array.from({ length: schedule.titleCount }, () => schedule),
  );
  return titles.flatMap(({ futureCount, intervalDays, suffixes }, titleIndex) => {
    const words = [faker.word.adjective(), faker.word.noun(), faker.helpers.arrayElement(suffixes)];
    const summary = `${faker.commerce.department()}: ${faker.word.words(5)}`;
    // A third of the publications describe each edition by its cover story.
    const hasCoverStories = titleIndex % 3 === 0;
    const price = faker.commerce.price({ min: 1, max: 9 });
    // Ten titles share each release day, so that the carried ones are a fair sample of any day.
    const releaseOffsetDays = Math.floor(titleIndex / CARRIED_TITLE_STEP) % intervalDays;
    const dayCount =
      titleIndex % CARRIED_TITLE_STEP === 0 ? THREE_YEAR_VENDOR.dayCount : OTHER_TITLE_DAY_COUNT;
    const releasedCount = Math.ceil(dayCount / intervalDays);

    return Array.from({ length: releasedCount + futureCount }, (_, index) => {
      const ageInEditions = releasedCount - 1 - index;
      const releasedKind = ageInEditions === 0 ? "current" : "replacement";
      return {
        id: getSeededId("large product", titleIndex, index),
        distributor_id: DISTRIBUTOR_ID,
        barcode: createPeriodicalBarcode(FIRST_ISSN + titleIndex),
        title: words.map(capitalize).join(" "),
        description: hasCoverStories ? `${summary}. ${faker.word.words(3)}` : summary,
        edition: index + 1,
        edition_date: addDays(today, -ageInEditions * intervalDays - releaseOffsetDays),
        price,
        kind: ageInEditions < 0 ? "future" : releasedKind,
      };
    });
  });
}

/** A news item a day, and a return form a week that lists the whole catalog. The latest form is open. */
export const INSERT_NEWS_AND_FORMS = `
  INSERT INTO news (id, distributor_id, topic, title, body, published_at)
  SELECT md5('news' || age)::uuid, '${DISTRIBUTOR_ID}', (ARRAY['product', 'delivery'])[1 + age % 2],
    'Notice ' || age, repeat('Vans leave the depot at four. ', 8), now() - age * interval '1 day'
  FROM generate_series(0, ${THREE_YEAR_VENDOR.dayCount}) AS age;

  INSERT INTO return_forms (id, distributor_id, period_start, period_end, product_ids, deadline)
  SELECT md5('form' || week)::uuid, '${DISTRIBUTOR_ID}', min(edition_date), max(edition_date),
    array_agg(id ORDER BY barcode, edition), max(edition_date) + 10
  FROM products, LATERAL (SELECT (current_date - edition_date) / 7 AS week) AS age
  WHERE week > 0 GROUP BY week`;
