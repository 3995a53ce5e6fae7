import { readFileSync } from "node:fs";

const MANUAL_URL = new URL("../../docs/back-office.md", import.meta.url);

interface Recipe {
  /** A script for psql. */
  sql: string;
  /** The example of the file that the script reads. */
  csv: string | undefined;
}

function findCodeBlock(markdown: string, language: string): string | undefined {
  return new RegExp(`\`\`\`${language}\n([^]*?)\`\`\``).exec(markdown)?.[1];
}

/** Reads the sections of a Markdown page that have an SQL block. */
export function readManual(path: string | URL = MANUAL_URL) {
  const recipesByHeading = new Map<string, Recipe>();
  for (const section of readFileSync(path, "utf8").split(/^#+ /m)) {
    const heading = section.slice(0, section.indexOf("\n"));
    const sql = findCodeBlock(section, "sql");
    if (sql) recipesByHeading.set(heading, { sql, csv: findCodeBlock(section, "csv") });
  }

  function getRecipe(heading: string): Recipe {
    const recipe = recipesByHeading.get(heading);
    if (!recipe) throw new Error(`${String(path)} has no SQL under the heading "${heading}"`);
    return recipe;
  }

  return { headings: [...recipesByHeading.keys()], getRecipe };
}
