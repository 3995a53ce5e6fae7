import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateDeliveryMarks1799479863432 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- Otherwise a mark that commits after the copy below would be dropped with the old columns.
      LOCK TABLE route_stops;

      CREATE TABLE delivery_marks (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL,
        date date NOT NULL,
        subscriber_id uuid NOT NULL,
        -- The stop that shows the mark, or null once it is removed. Triggers keep it current.
        stop_id uuid,
        -- These three describe the stop as it was when tapped, to recognise it after an edit.
        tapped_stop_ids uuid[] NOT NULL,
        seq integer NOT NULL,
        listed_product_ids uuid[] NOT NULL,
        counted_pos_id uuid REFERENCES points_of_sale,
        counted_product_ids uuid[] NOT NULL DEFAULT '{}',
        counted_at timestamptz(3),
        earlier_times jsonb NOT NULL DEFAULT '{}',
        marked_at timestamptz(3),
        reason text
          CONSTRAINT reason_is_known CHECK (reason IN ('no_access', 'no_copy', 'away', 'other')),
        note text,
        reason_at timestamptz(3),
        reason_product_ids uuid[] NOT NULL DEFAULT '{}',
        CONSTRAINT subscriber_belongs_to_vendor FOREIGN KEY (vendor_id, subscriber_id)
          REFERENCES subscribers (vendor_id, id) ON DELETE CASCADE
      );

      CREATE FUNCTION subtract_copies(product_ids uuid[], subtracted_ids uuid[]) RETURNS uuid[]
      LANGUAGE sql IMMUTABLE
        AS $$ SELECT ARRAY(SELECT unnest(product_ids) EXCEPT ALL SELECT unnest(subtracted_ids)) $$;

      -- The old marks left out deleted products, which would now read as still owed.
      UPDATE route_stops SET counted_product_ids = counted_product_ids || ARRAY(
        SELECT listed_id FROM unnest(subtract_copies(product_ids, counted_product_ids)) AS listed_id
        WHERE NOT EXISTS (SELECT FROM products WHERE id = listed_id))
      WHERE counted_pos_id IS NOT NULL AND product_ids <> counted_product_ids;

      -- A marked subscriber's other stops of that date get an empty mark, as they do after a tap.
      INSERT INTO delivery_marks (vendor_id, date, subscriber_id, stop_id, tapped_stop_ids, seq,
        listed_product_ids, counted_pos_id, counted_product_ids, counted_at, marked_at)
      SELECT vendor_id, date, subscriber_id, id, ARRAY[id], seq,
        coalesce(nullif(counted_product_ids, '{}'), product_ids),
        counted_pos_id, counted_product_ids, marked_at, marked_at
      FROM (
        SELECT *, CASE WHEN counted_pos_id IS NOT NULL THEN delivered_at END AS marked_at,
          count(counted_pos_id) OVER (PARTITION BY subscriber_id, date) AS marked_count
        FROM route_stops
      ) AS stop
      WHERE marked_count > 0;

      UPDATE route_stops SET (delivered, delivered_at) = (
        SELECT is_complete, CASE WHEN is_complete THEN delivered_at END
        FROM (SELECT subtract_copies(product_ids, counted_product_ids) = '{}') AS stop (is_complete))
      WHERE counted_pos_id IS NOT NULL AND (product_ids <> counted_product_ids OR NOT delivered);

      ALTER TABLE route_stops DROP counted_pos_id, DROP counted_product_ids;
      CREATE INDEX delivery_marks_by_date ON delivery_marks (vendor_id, date, subscriber_id);
      CREATE INDEX route_stops_by_subscriber ON route_stops (subscriber_id, date);

      CREATE VIEW missed_stops AS
        SELECT mark.vendor_id, mark.date, stop.seq, mark.stop_id, mark.subscriber_id,
          subtract_copies(stop.product_ids, mark.counted_product_ids) AS owed_product_ids,
          mark.reason, mark.note, mark.reason_at AS reported_at
        FROM delivery_marks AS mark JOIN route_stops AS stop ON stop.id = mark.stop_id
        WHERE mark.reason IS NOT NULL AND NOT stop.delivered;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE route_stops ADD counted_pos_id uuid REFERENCES points_of_sale,
        ADD counted_product_ids uuid[] NOT NULL DEFAULT '{}';
      UPDATE route_stops
      SET counted_pos_id = mark.counted_pos_id, counted_product_ids = mark.counted_product_ids
      FROM delivery_marks AS mark WHERE mark.stop_id = route_stops.id;

      DROP VIEW missed_stops;
      DROP TABLE delivery_marks;
      DROP INDEX route_stops_by_subscriber;
      DROP FUNCTION subtract_copies;
    `);
  }
}
