import { addDays, type CalendarDate } from "@dawnstand/contract";
import { en, base, Faker } from "@faker-js/faker";
import { insertRows, type SqlClient } from "../postgres.ts";
import { createPeriodicalBarcode } from "../sample-data/editions.ts";
import { getSeededId } from "../sample-data/seeded-random.ts";
import { DISTRIBUTOR_ID } from "./sizes.ts";

// 100,000 editions in all.
const SCHEDULES = [
  {
    titleCount: 60,
    editionCount: 400,
    futureCount: 7,
    intervalDays: 1,
    suffixes: ["Courier", "Post", "Gazette"],
  },
  {
    titleCount: 500,
    editionCount: 80,
    futureCount: 3,
    intervalDays: 7,
    suffixes: ["Weekly", "News", "Digest"],
  },
  {
    titleCount: 1500,
    editionCount: 24,
    futureCount: 2,
    intervalDays: 30,
    suffixes: ["Life", "World", "Review", "Guide"],
  },
];

function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export async function generateCatalog(client: SqlClient, today: CalendarDate): Promise<void> {
  const faker = new Faker({ locale: [en, base], seed: 1 });
  let issn = 1_000_000;
  for (const { titleCount, editionCount, futureCount, intervalDays, suffixes } of SCHEDULES) {
    for (let titleIndex = 0; titleIndex < titleCount; titleIndex += 1) {
      issn += 1;
      const words = [
        faker.word.adjective(),
        faker.word.noun(),
        faker.helpers.arrayElement(suffixes),
      ];
      const summary = `${faker.commerce.department()}: ${faker.word.words(5)}`;
      // A third of the publications describe each edition by its cover story.
      const hasCoverStories = titleIndex % 3 === 0;
      const price = faker.commerce.price({ min: 1, max: 9 });
      // Ten titles share each release day, so that every tenth title is a fair sample of any day.
      const releaseOffsetDays = Math.floor(titleIndex / 10) % intervalDays;
      const editions = Array.from({ length: editionCount }, (_, index) => {
        const ageInEditions = editionCount - futureCount - 1 - index;
        const releasedKind = ageInEditions === 0 ? "current" : "replacement";
        return {
          id: getSeededId("large product", issn, index),
          distributor_id: DISTRIBUTOR_ID,
          barcode: createPeriodicalBarcode(issn),
          title: words.map(capitalize).join(" "),
          description: hasCoverStories ? `${summary}. ${faker.word.words(3)}` : summary,
          edition: index + 1,
          edition_date: addDays(today, -ageInEditions * intervalDays - releaseOffsetDays),
          price,
          kind: ageInEditions < 0 ? "future" : releasedKind,
        };
      });
      await insertRows(client, "products", editions);
    }
  }
}
