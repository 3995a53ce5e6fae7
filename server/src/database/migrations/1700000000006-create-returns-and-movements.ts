import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateReturnsAndMovements1700000000006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE return_forms (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        distributor_id uuid NOT NULL REFERENCES distributors,
        period_start date NOT NULL,
        period_end date NOT NULL,
        product_ids uuid[] NOT NULL,
        deadline timestamptz(3) NOT NULL CONSTRAINT deadline_is_finite CHECK (isfinite(deadline)),
        CONSTRAINT period_is_in_range CHECK (period_start >= '1900-01-01' AND period_end <= '2999-12-31'),
        CONSTRAINT period_end_is_not_before_start CHECK (period_end >= period_start)
      );
      CREATE INDEX return_forms_by_deadline ON return_forms (distributor_id, deadline, id);

      CREATE FUNCTION check_return_form_products() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM assert_products_in_catalog(NEW.product_ids, NEW.distributor_id);
        RETURN NULL;
      END $$;

      CREATE TRIGGER check_return_form_products AFTER INSERT OR UPDATE OF distributor_id, product_ids
        ON return_forms FOR EACH ROW EXECUTE FUNCTION check_return_form_products();

      CREATE TABLE returns (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        form_id uuid NOT NULL REFERENCES return_forms,
        vendor_id uuid NOT NULL REFERENCES vendors,
        lines jsonb NOT NULL DEFAULT '[]'
          CONSTRAINT lines_is_json_array CHECK (jsonb_typeof(lines) = 'array'),
        state text NOT NULL DEFAULT 'draft'
          CONSTRAINT state_is_known CHECK (state IN ('draft', 'submitted', 'checked', 'credited')),
        submitted_at timestamptz(3),
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        UNIQUE (id, vendor_id),
        CONSTRAINT one_return_per_vendor_and_form UNIQUE (vendor_id, form_id)
      );
      CREATE INDEX returns_by_creation ON returns (vendor_id, created_at, id);

      CREATE TRIGGER check_state_moves_forward BEFORE UPDATE OF state ON returns
        FOR EACH ROW WHEN (OLD.state <> NEW.state)
        EXECUTE FUNCTION check_state_moves_forward('draft', 'submitted', 'checked', 'credited');

      CREATE FUNCTION check_return_lines() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        owner_id uuid := (SELECT distributor_id FROM vendors WHERE id = NEW.vendor_id);
        line jsonb;
      BEGIN
        IF owner_id <> (SELECT distributor_id FROM return_forms WHERE id = NEW.form_id) THEN
          RAISE foreign_key_violation USING MESSAGE = format(
            'form_id %s is not a return form of distributor %s', NEW.form_id, owner_id);
        END IF;
        FOR line IN SELECT jsonb_array_elements(NEW.lines) LOOP
          IF ((line -> 'qty')::text ~ '^[0-9]{1,5}$'
            AND line ->> 'product_id' ~ '^[0-9a-f-]{36}$') IS NOT TRUE THEN
            RAISE check_violation USING MESSAGE = format(
              'return line %s needs a lower-case product_id and a whole qty from 0 to 99999', line);
          END IF;
          PERFORM assert_products_in_catalog(ARRAY[(line ->> 'product_id')::uuid], owner_id);
        END LOOP;
        RETURN NULL;
      END $$;

      CREATE TRIGGER check_return_lines AFTER INSERT OR UPDATE OF form_id, vendor_id, lines
        ON returns FOR EACH ROW EXECUTE FUNCTION check_return_lines();

      CREATE FUNCTION stamp_return_submission() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        NEW.submitted_at := now();
        RETURN NEW;
      END $$;

      CREATE TRIGGER stamp_return_submission BEFORE INSERT OR UPDATE ON returns FOR EACH ROW
        WHEN (NEW.state <> 'draft' AND NEW.submitted_at IS NULL)
        EXECUTE FUNCTION stamp_return_submission();

      CREATE TABLE return_events (
        return_id uuid NOT NULL REFERENCES returns ON DELETE CASCADE,
        state text NOT NULL,
        at timestamptz(3) NOT NULL,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        PRIMARY KEY (return_id, state)
      );

      CREATE FUNCTION record_return_event() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        INSERT INTO return_events (return_id, state, at)
        VALUES (NEW.id, NEW.state, CASE NEW.state WHEN 'submitted' THEN NEW.submitted_at ELSE now() END)
        ON CONFLICT DO NOTHING;
        RETURN NULL;
      END $$;

      CREATE TRIGGER record_return_event AFTER INSERT OR UPDATE OF state ON returns
        FOR EACH ROW EXECUTE FUNCTION record_return_event();

      CREATE TABLE account_movements (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL REFERENCES vendors,
        date date NOT NULL
          CONSTRAINT date_is_in_range CHECK (date BETWEEN '1900-01-01' AND '2999-12-31'),
        concept text NOT NULL,
        debit numeric(18, 2) NOT NULL DEFAULT 0
          CONSTRAINT debit_is_not_negative CHECK (debit >= 0 AND debit <> 'NaN'),
        credit numeric(18, 2) NOT NULL DEFAULT 0
          CONSTRAINT credit_is_not_negative CHECK (credit >= 0 AND credit <> 'NaN'),
        receipt_path text,
        order_id uuid,
        return_id uuid,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        CONSTRAINT order_belongs_to_vendor
          FOREIGN KEY (order_id, vendor_id) REFERENCES orders (id, vendor_id)
          ON DELETE SET NULL (order_id),
        CONSTRAINT return_belongs_to_vendor
          FOREIGN KEY (return_id, vendor_id) REFERENCES returns (id, vendor_id)
      );
      CREATE INDEX account_movements_by_date ON account_movements (vendor_id, date, seq);
      CREATE INDEX account_movements_by_order ON account_movements (order_id)
        WHERE order_id IS NOT NULL;
      CREATE INDEX account_movements_by_return ON account_movements (return_id)
        WHERE return_id IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE account_movements, return_events, returns, return_forms;
      DROP FUNCTION record_return_event, stamp_return_submission, check_return_lines,
        check_return_form_products;
    `);
  }
}
