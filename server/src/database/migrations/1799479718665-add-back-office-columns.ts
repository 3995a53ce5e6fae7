import type { MigrationInterface, QueryRunner } from "typeorm";

export class AddBackOfficeColumns1799479718665 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE FUNCTION generate_stand_code() RETURNS text
        LANGUAGE sql RETURN left(gen_random_uuid()::text, 8);

      ALTER TABLE points_of_sale ADD code text NOT NULL DEFAULT generate_stand_code(),
        ADD CONSTRAINT stand_code_is_unique UNIQUE (vendor_id, code);
      ALTER TABLE subscribers ADD external_id text, ADD UNIQUE (vendor_id, external_id);
      ALTER TABLE messages ADD external_id text, ADD UNIQUE (thread_id, external_id);
      ALTER TABLE account_movements ADD external_id text, ADD UNIQUE (vendor_id, external_id),
        ADD due_date date
          CONSTRAINT due_date_is_in_range CHECK (due_date BETWEEN '1900-01-01' AND '2999-12-31');

      -- An existing debit need not name its order, so a delivered order may have been billed.
      -- The two defaults avoid rewriting every delivered order.
      ALTER TABLE orders ADD external_id text, ADD UNIQUE (vendor_id, external_id),
        ADD delivery_date date CONSTRAINT delivery_date_is_in_range
          CHECK (delivery_date BETWEEN '1900-01-01' AND '2999-12-31'),
        ADD billable boolean NOT NULL DEFAULT false;
      ALTER TABLE orders ALTER billable SET DEFAULT true;
      UPDATE orders SET billable = true WHERE state <> 'delivered';

      ALTER TABLE order_complaints ADD closed_at timestamptz(3);

      CREATE FUNCTION stamp_complaint_closure() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        NEW.closed_at := now();
        RETURN NEW;
      END $$;

      CREATE TRIGGER stamp_complaint_closure BEFORE INSERT OR UPDATE ON order_complaints FOR EACH ROW
        WHEN (NEW.state IN ('resolved', 'rejected') AND NEW.closed_at IS NULL)
        EXECUTE FUNCTION stamp_complaint_closure();

      UPDATE order_complaints SET closed_at = now() WHERE state IN ('resolved', 'rejected');
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION stamp_complaint_closure CASCADE;
      ALTER TABLE order_complaints DROP closed_at;
      ALTER TABLE orders DROP external_id, DROP delivery_date, DROP billable;
      ALTER TABLE account_movements DROP external_id, DROP due_date;
      ALTER TABLE messages DROP external_id;
      ALTER TABLE subscribers DROP external_id;
      ALTER TABLE points_of_sale DROP code;
      DROP FUNCTION generate_stand_code;
    `);
  }
}
