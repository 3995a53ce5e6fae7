import type { MigrationInterface, QueryRunner } from "typeorm";
import { CHANGE_QUERIES as PREVIOUS_CHANGE_QUERIES } from "./1799481757230-track-changes.ts";

const RESOURCES_BY_TABLE = [
  ["daily_logs", "daily-logs"],
  ["rounds", "route-stops"],
  ["route_stops", "route-stops"],
] as const;

const UNLESS_FIGURE_WRITE = "WHEN (NOT is_figure_write())";

const replaceStopUpdateTriggers = (condition: string) => `
  CREATE OR REPLACE TRIGGER attach_marks_after_update AFTER UPDATE ON route_stops
    REFERENCING OLD TABLE AS old_stops NEW TABLE AS new_stops
    FOR EACH STATEMENT ${condition} EXECUTE FUNCTION attach_delivery_marks();
  CREATE OR REPLACE TRIGGER check_products_after_update AFTER UPDATE ON route_stops
    REFERENCING OLD TABLE AS old_stops NEW TABLE AS new_stops
    FOR EACH STATEMENT ${condition} EXECUTE FUNCTION check_route_stop_products()`;

const replaceClaimFunction = (incrementSql: string) => `
  CREATE OR REPLACE FUNCTION claim_figure_version(vendor_id uuid, is_mark boolean) RETURNS integer
  LANGUAGE plpgsql AS $$
  BEGIN
    ${incrementSql}
    PERFORM set_config('dawnstand.is_figure_write', 'on', true);
    RETURN (
      SELECT sum(change_count) FROM change_counters
      WHERE owner_id = vendor_id AND resource = 'figures');
  END $$`;

/**
 * A sale, a save or a mark counts its own change, and changes only whether a stop is delivered.
 * The triggers for the back office's edits have nothing to do for it.
 */
export class SkipTriggersOfFigureWrites1799512900000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    for (const [table, resource] of RESOURCES_BY_TABLE) {
      await queryRunner.query(`
        CALL track_changes('${table}', $$SELECT vendor_id, '${resource}' FROM changed_rows$$);
        CREATE OR REPLACE TRIGGER count_inserts AFTER INSERT ON ${table}
          REFERENCING NEW TABLE AS new_rows
          FOR EACH STATEMENT ${UNLESS_FIGURE_WRITE} EXECUTE FUNCTION count_${table}_changes();
        CREATE OR REPLACE TRIGGER count_updates AFTER UPDATE ON ${table}
          REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
          FOR EACH STATEMENT ${UNLESS_FIGURE_WRITE} EXECUTE FUNCTION count_${table}_changes()`);
    }
    await queryRunner.query(replaceStopUpdateTriggers(UNLESS_FIGURE_WRITE));
    await queryRunner.query(
      replaceClaimFunction(`
        IF is_mark THEN
          PERFORM increment_change_counters(ARRAY[vendor_id, vendor_id], ARRAY['figures', 'marks']);
        ELSIF NOT is_figure_write() THEN
          PERFORM increment_change_counters(ARRAY[vendor_id], ARRAY['figures']);
        END IF;`),
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    for (const [table] of RESOURCES_BY_TABLE) {
      await queryRunner.query("CALL track_changes($1, $2)", [
        table,
        PREVIOUS_CHANGE_QUERIES[table],
      ]);
    }
    await queryRunner.query(replaceStopUpdateTriggers(""));
    await queryRunner.query(
      replaceClaimFunction(`
        PERFORM increment_change_counters(ARRAY[vendor_id], ARRAY['figures']);
        IF is_mark THEN
          PERFORM increment_change_counters(ARRAY[vendor_id], ARRAY['marks']);
        END IF;`),
    );
  }
}
