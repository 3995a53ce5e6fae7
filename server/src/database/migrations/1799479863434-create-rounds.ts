import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateRounds1799479863434 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE rounds (
        vendor_id uuid PRIMARY KEY,
        pos_id uuid NOT NULL,
        CONSTRAINT point_of_sale_belongs_to_vendor FOREIGN KEY (vendor_id, pos_id)
          REFERENCES points_of_sale (vendor_id, id) ON DELETE CASCADE
      );

      INSERT INTO rounds (vendor_id, pos_id)
      SELECT vendors.id, counted_pos_id FROM vendors, LATERAL (
        SELECT counted_pos_id FROM delivery_marks
        WHERE vendor_id = vendors.id AND counted_pos_id IS NOT NULL
        ORDER BY date DESC, counted_at DESC NULLS LAST LIMIT 1
      ) AS latest_mark;

      -- Until the vendor chooses a point of sale or marks a stop, or while that one is closed, it is
      -- the first open one in their list.
      CREATE FUNCTION get_round_pos_id(vendor_id uuid) RETURNS uuid
      LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        RETURN (
          SELECT id FROM points_of_sale AS pos WHERE pos.vendor_id = $1 AND closed_at IS NULL
          ORDER BY id IN (SELECT pos_id FROM rounds WHERE rounds.vendor_id = $1) DESC, name, id LIMIT 1);
      END $$;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DROP FUNCTION get_round_pos_id; DROP TABLE rounds;");
  }
}
