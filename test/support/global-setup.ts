import type { TestProject } from "vitest/node";
import { runMigrations } from "../../server/src/database/run-migrations.ts";
import { createTestDatabase } from "./test-database.ts";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database for the run. Each test file works on a copy of it. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase();
  try {
    await runMigrations(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide("templateDatabaseName", template.name);
  return template.drop;
}
