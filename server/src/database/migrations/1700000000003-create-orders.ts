import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateOrders1700000000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE SEQUENCE order_numbers AS integer START 1001;

      -- Skips the numbers that the back office assigned itself.
      CREATE FUNCTION generate_order_number() RETURNS integer
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      DECLARE
        candidate integer;
      BEGIN
        LOOP
          candidate := nextval('order_numbers');
          EXIT WHEN NOT EXISTS (SELECT FROM orders WHERE number = candidate);
        END LOOP;
        RETURN candidate;
      END $$;

      CREATE TABLE orders (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        number integer NOT NULL DEFAULT generate_order_number(),
        vendor_id uuid NOT NULL REFERENCES vendors,
        pos_id uuid NOT NULL,
        type text NOT NULL DEFAULT 'store'
          CONSTRAINT type_is_known CHECK (type IN ('store', 'replacement', 'future')),
        state text NOT NULL DEFAULT 'draft' CONSTRAINT state_is_known CHECK (
          state IN ('draft', 'submitted', 'accepted', 'dispatched', 'delivered', 'cancelled')),
        origin text NOT NULL DEFAULT 'vendor'
          CONSTRAINT origin_is_known CHECK (origin IN ('vendor', 'allocation')),
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        submitted_at timestamptz(3),
        delivered_at timestamptz(3),
        UNIQUE (id, vendor_id),
        CONSTRAINT order_number_is_unique UNIQUE (number, vendor_id),
        CONSTRAINT point_of_sale_belongs_to_vendor
          FOREIGN KEY (vendor_id, pos_id) REFERENCES points_of_sale (vendor_id, id)
      );
      CREATE INDEX orders_by_creation ON orders (vendor_id, created_at, number);
      CREATE INDEX orders_by_state ON orders (vendor_id, state, created_at, number);
      CREATE INDEX orders_by_type ON orders (vendor_id, type, created_at, number);
      CREATE INDEX orders_by_delivery ON orders (vendor_id, delivered_at) WHERE state = 'delivered';

      CREATE TRIGGER check_state_moves_forward BEFORE UPDATE OF state ON orders
        FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION check_state_moves_forward(
          'draft', 'submitted', 'accepted', 'dispatched', 'delivered|cancelled');

      CREATE FUNCTION stamp_order_times() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF NEW.state = 'submitted' THEN NEW.submitted_at := coalesce(NEW.submitted_at, now()); END IF;
        IF NEW.state = 'delivered' THEN NEW.delivered_at := coalesce(NEW.delivered_at, now()); END IF;
        RETURN NEW;
      END $$;

      CREATE TRIGGER stamp_order_times BEFORE INSERT OR UPDATE ON orders
        FOR EACH ROW EXECUTE FUNCTION stamp_order_times();

      CREATE TABLE order_events (
        order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
        state text NOT NULL,
        at timestamptz(3) NOT NULL,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        PRIMARY KEY (order_id, state)
      );

      -- The conflict clause carries a corrected delivered_at into the timeline.
      CREATE FUNCTION record_order_event() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        INSERT INTO order_events (order_id, state, at)
        VALUES (NEW.id, NEW.state, CASE NEW.state
          WHEN 'draft' THEN NEW.created_at
          WHEN 'submitted' THEN NEW.submitted_at
          WHEN 'delivered' THEN NEW.delivered_at
          ELSE now() END)
        ON CONFLICT (order_id, state) DO UPDATE SET at = excluded.at WHERE excluded.state = 'delivered';
        RETURN NULL;
      END $$;

      CREATE TRIGGER record_order_event AFTER INSERT OR UPDATE OF state, delivered_at ON orders
        FOR EACH ROW EXECUTE FUNCTION record_order_event();

      CREATE TABLE order_lines (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
        product_id uuid NOT NULL REFERENCES products,
        qty integer NOT NULL CONSTRAINT qty_is_positive CHECK (qty > 0),
        delivered_qty integer CONSTRAINT delivered_qty_is_not_negative CHECK (delivered_qty >= 0),
        note text,
        seq bigint GENERATED ALWAYS AS IDENTITY
      );
      CREATE INDEX order_lines_by_order ON order_lines (order_id, product_id);
      CREATE INDEX order_lines_by_seq ON order_lines (order_id, seq);

      CREATE FUNCTION check_order_line_product() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM assert_products_in_catalog(ARRAY[NEW.product_id], (
          SELECT vendors.distributor_id FROM orders JOIN vendors ON vendors.id = orders.vendor_id
          WHERE orders.id = NEW.order_id));
        RETURN NULL;
      END $$;

      CREATE TRIGGER check_order_line_product AFTER INSERT OR UPDATE OF order_id, product_id
        ON order_lines FOR EACH ROW EXECUTE FUNCTION check_order_line_product();

      CREATE TABLE order_complaints (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        order_id uuid NOT NULL REFERENCES orders,
        reason text NOT NULL
          CONSTRAINT reason_is_known CHECK (reason IN ('missing', 'damaged', 'wrong', 'other')),
        line_ids uuid[] NOT NULL DEFAULT '{}',
        text text NOT NULL,
        state text NOT NULL DEFAULT 'open'
          CONSTRAINT state_is_known CHECK (state IN ('open', 'in_review', 'resolved', 'rejected')),
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        -- Copied from the order by a trigger, so that a vendor's list is one index range.
        vendor_id uuid,
        FOREIGN KEY (order_id, vendor_id) REFERENCES orders (id, vendor_id) ON UPDATE CASCADE
      );
      CREATE INDEX order_complaints_by_order ON order_complaints (order_id);
      CREATE INDEX order_complaints_by_creation ON order_complaints (vendor_id, created_at, id);
      CREATE UNIQUE INDEX one_open_complaint_per_order ON order_complaints (order_id)
        WHERE state IN ('open', 'in_review');

      CREATE FUNCTION stamp_order_complaint_vendor() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        NEW.vendor_id := (SELECT vendor_id FROM orders WHERE id = NEW.order_id);
        RETURN NEW;
      END $$;

      CREATE TRIGGER stamp_order_complaint_vendor BEFORE INSERT OR UPDATE OF order_id, vendor_id
        ON order_complaints FOR EACH ROW EXECUTE FUNCTION stamp_order_complaint_vendor();

      CREATE TRIGGER check_state_moves_forward BEFORE UPDATE OF state ON order_complaints
        FOR EACH ROW WHEN (OLD.state <> NEW.state)
        EXECUTE FUNCTION check_state_moves_forward('open', 'in_review', 'resolved|rejected');
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE order_complaints, order_lines, order_events, orders;
      DROP FUNCTION check_order_line_product, record_order_event, stamp_order_times,
        generate_order_number, stamp_order_complaint_vendor;
      DROP SEQUENCE order_numbers;
    `);
  }
}
