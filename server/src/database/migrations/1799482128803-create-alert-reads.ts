import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateAlertReads1799482128803 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE alert_reads (
        vendor_id uuid NOT NULL REFERENCES vendors ON DELETE CASCADE,
        alert_id uuid NOT NULL,
        read_at timestamptz NOT NULL DEFAULT now(),
        PRIMARY KEY (vendor_id, alert_id)
      );
      CREATE INDEX alert_reads_by_age ON alert_reads (read_at);
      CALL track_changes('alert_reads',
        $$SELECT vendor_id, 'alerts' FROM changed_rows WHERE TG_OP = 'INSERT'$$);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DROP TABLE alert_reads; DROP FUNCTION count_alert_reads_changes");
  }
}
