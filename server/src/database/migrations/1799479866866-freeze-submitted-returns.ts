import type { MigrationInterface, QueryRunner } from "typeorm";

/** Keeps what the vendor submitted, at that moment's prices, apart from the back office's count. */
export class FreezeSubmittedReturns1799479866866 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE returns
        ADD counts jsonb NOT NULL DEFAULT '[]',
        ADD submitted_lines jsonb,
        ADD submitted_copy_count integer NOT NULL
          GENERATED ALWAYS AS (count_return_copies(submitted_lines)) STORED,
        ADD check_note text,
        ADD is_check_unread boolean NOT NULL DEFAULT false;
      UPDATE returns SET submitted_lines = lines WHERE state <> 'draft';
      CREATE INDEX returns_with_unread_check ON returns (vendor_id) WHERE is_check_unread;

      CREATE FUNCTION freeze_submitted_lines() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        NEW.submitted_lines := coalesce(OLD.submitted_lines, NEW.lines);
        IF NEW.state <> 'submitted' AND OLD.state IN ('draft', 'submitted')
          OR OLD.state <> 'draft' AND (NEW.lines, NEW.check_note) IS DISTINCT FROM (OLD.lines, OLD.check_note)
        THEN
          NEW.is_check_unread := true;
        END IF;
        RETURN NEW;
      END $$;

      CREATE TRIGGER freeze_submitted_lines BEFORE INSERT OR UPDATE ON returns
        FOR EACH ROW WHEN (NEW.state <> 'draft') EXECUTE FUNCTION freeze_submitted_lines();

      -- product_id has no foreign key, because returns.lines does not prevent a product's deletion.
      CREATE TABLE return_lines (
        return_id uuid NOT NULL REFERENCES returns ON DELETE CASCADE,
        product_id uuid NOT NULL,
        vendor_id uuid NOT NULL,
        submitted_qty integer NOT NULL,
        counted_qty integer NOT NULL,
        unit_price numeric(10, 2) NOT NULL,
        unit_cost numeric(10, 2),
        PRIMARY KEY (return_id, product_id)
      );
      CREATE INDEX return_lines_by_product ON return_lines (product_id, vendor_id);

      CREATE TABLE return_shares (
        return_id uuid NOT NULL REFERENCES returns ON DELETE CASCADE,
        product_id uuid NOT NULL,
        pos_id uuid NOT NULL,
        vendor_id uuid NOT NULL,
        submitted_qty integer NOT NULL,
        kept_qty integer NOT NULL DEFAULT 0,
        qty integer NOT NULL GENERATED ALWAYS AS (submitted_qty - kept_qty) STORED,
        PRIMARY KEY (return_id, product_id, pos_id)
      );
      CREATE INDEX return_shares_by_product ON return_shares (product_id, vendor_id);

      CREATE FUNCTION sum_return_lines(lines jsonb) RETURNS TABLE (product_id uuid, qty integer)
      LANGUAGE sql IMMUTABLE AS $$
        SELECT product_id, sum(qty)::integer
        FROM jsonb_to_recordset(lines) AS line (product_id uuid, qty integer) GROUP BY product_id
      $$;

      CREATE FUNCTION list_stand_holdings(for_vendor_id uuid, product_ids uuid[])
      RETURNS TABLE (pos_id uuid, product_id uuid, received_qty integer, held_qty integer)
      LANGUAGE sql STABLE AS $$
        SELECT pos.id, level.product_id, received, received - sold - delivered - (
          SELECT coalesce(sum(qty), 0)::integer FROM return_shares AS share
          WHERE share.product_id = level.product_id AND share.vendor_id = for_vendor_id
            AND share.pos_id = pos.id)
        FROM points_of_sale AS pos, get_stock_levels(for_vendor_id, pos.id, product_ids) AS level
        WHERE pos.vendor_id = for_vendor_id
      $$;

      -- Prices each product that is new in lines: from the deliveries up to priced_at, or else later ones.
      CREATE FUNCTION insert_return_lines(source returns, priced_at timestamptz) RETURNS void
      LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO return_lines
          (return_id, product_id, vendor_id, submitted_qty, counted_qty, unit_price, unit_cost)
        SELECT source.id, products.id, source.vendor_id, coalesce(submitted.qty, 0), counted.qty,
          coalesce(mean.price, products.price), mean.cost
        FROM sum_return_lines(source.lines) AS counted
        LEFT JOIN sum_return_lines(source.submitted_lines) AS submitted USING (product_id)
        JOIN products ON products.id = counted.product_id
        LEFT JOIN LATERAL (
          SELECT sum(unit_price * copy_count) / sum(copy_count) AS price,
            CASE WHEN every(unit_cost IS NOT NULL) THEN sum(unit_cost * copy_count) / sum(copy_count) END
              AS cost
          FROM order_lines AS line
          JOIN orders ON orders.id = line.order_id AND orders.state = 'delivered',
          coalesce(line.delivered_qty, line.qty) AS copy_count
          WHERE line.product_id = products.id AND line.order_vendor_id = source.vendor_id
            AND copy_count > 0
          GROUP BY delivered_at > priced_at ORDER BY delivered_at > priced_at LIMIT 1
        ) AS mean ON true
        ON CONFLICT (return_id, product_id) DO UPDATE SET counted_qty = excluded.counted_qty
        WHERE return_lines.counted_qty <> excluded.counted_qty;
      END $$;

      -- Copies leave the stand that counts names. The others leave the fullest stands first, and any
      -- excess leaves the stand that received most. Counts that do not add up to their line are stale.
      CREATE FUNCTION insert_return_shares(source returns) RETURNS void LANGUAGE plpgsql AS $$
      BEGIN
        WITH line AS (SELECT * FROM sum_return_lines(source.submitted_lines)),
        named AS (
          SELECT product_id, pos_id, sum(qty) AS qty
          FROM jsonb_to_recordset(source.counts) AS entry (product_id uuid, pos_id uuid, qty integer)
          WHERE product_id IN (
            SELECT product_id FROM line JOIN sum_return_lines(source.counts) USING (product_id, qty))
          GROUP BY product_id, pos_id
        ),
        stand AS (
          SELECT product_id, pos_id, received_qty, coalesce(named.qty, 0) AS named_qty,
            greatest(held_qty - coalesce(named.qty, 0), 0) AS spare_qty,
            line.qty - coalesce(sum(named.qty) OVER (PARTITION BY product_id), 0) AS unnamed_qty
          FROM list_stand_holdings(source.vendor_id, ARRAY(SELECT product_id FROM line))
          JOIN line USING (product_id) LEFT JOIN named USING (product_id, pos_id)
        ),
        share AS (
          SELECT product_id, pos_id, named_qty
            + least(spare_qty, greatest(unnamed_qty - (sum(spare_qty) OVER fullest_first - spare_qty), 0))
            + CASE WHEN row_number() OVER most_received_first = 1
                THEN greatest(unnamed_qty - sum(spare_qty) OVER product, 0) ELSE 0 END AS qty
          FROM stand
          WINDOW product AS (PARTITION BY product_id),
            fullest_first AS (product ORDER BY spare_qty DESC, pos_id),
            most_received_first AS (product ORDER BY received_qty DESC, pos_id)
        )
        INSERT INTO return_shares (return_id, product_id, pos_id, vendor_id, submitted_qty)
        SELECT source.id, product_id, pos_id, source.vendor_id, qty FROM share WHERE qty > 0;
      END $$;

      -- Puts copies back on their stands, the largest share first: at most those that were not counted.
      CREATE FUNCTION keep_returned_copies(for_return_id uuid, kept_lines jsonb) RETURNS void
      LANGUAGE sql AS $$
        UPDATE return_shares AS share SET kept_qty = target.kept_qty
        FROM (
          SELECT product_id, pos_id, least(share.submitted_qty, greatest(0,
            least(kept.qty, line.submitted_qty - line.counted_qty) + share.submitted_qty
              - sum(share.submitted_qty) OVER largest_first)) AS kept_qty
          FROM sum_return_lines(kept_lines) AS kept
          JOIN return_lines AS line USING (product_id)
          JOIN return_shares AS share USING (return_id, product_id)
          WHERE return_id = for_return_id
          WINDOW largest_first AS (PARTITION BY product_id ORDER BY share.submitted_qty DESC, pos_id)
        ) AS target
        WHERE (share.return_id, share.product_id, share.pos_id)
          = (for_return_id, target.product_id, target.pos_id)
      $$;

      CREATE FUNCTION record_return_lines() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp SET jit = off AS $$
      BEGIN
        PERFORM insert_return_lines(NEW, 'infinity');
        IF OLD.submitted_lines IS NULL THEN
          PERFORM insert_return_shares(NEW);
          RETURN NULL;
        END IF;
        UPDATE return_lines SET counted_qty = 0 WHERE return_id = NEW.id
          AND product_id NOT IN (SELECT product_id FROM sum_return_lines(NEW.lines));
        -- A recount may find copies that the vendor believed were on the stand.
        PERFORM keep_returned_copies(NEW.id,
          jsonb_agg(jsonb_build_object('product_id', product_id, 'qty', kept_qty)))
        FROM return_shares WHERE return_id = NEW.id AND kept_qty > 0;
        RETURN NULL;
      END $$;

      -- Triggers fire in name order, so check_return_lines has refused a malformed line by now.
      CREATE TRIGGER record_return_lines_on_insert AFTER INSERT ON returns
        FOR EACH ROW WHEN (NEW.state <> 'draft') EXECUTE FUNCTION record_return_lines();
      CREATE TRIGGER record_return_lines_on_update AFTER UPDATE ON returns
        FOR EACH ROW WHEN (NEW.state <> 'draft' AND (OLD.state = 'draft' OR OLD.lines <> NEW.lines))
        EXECUTE FUNCTION record_return_lines();

      DO $$
      DECLARE
        source returns;
      BEGIN
        FOR source IN SELECT * FROM returns WHERE state <> 'draft' ORDER BY submitted_at, id LOOP
          PERFORM insert_return_lines(source, source.submitted_at), insert_return_shares(source);
        END LOOP;
      END $$;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION record_return_lines, keep_returned_copies, insert_return_shares,
        insert_return_lines, list_stand_holdings, sum_return_lines, freeze_submitted_lines CASCADE;
      DROP TABLE return_shares, return_lines;
      ALTER TABLE returns DROP counts, DROP submitted_copy_count, DROP submitted_lines,
        DROP check_note, DROP is_check_unread;
    `);
  }
}
