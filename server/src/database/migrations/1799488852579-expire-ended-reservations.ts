import type { MigrationInterface, QueryRunner } from "typeorm";

export class ExpireEndedReservations1799488852579 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX reservations_to_erase ON reservations (ended_at) WHERE customer <> '—';

      CREATE FUNCTION delete_ended_reservations() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        DELETE FROM reservations WHERE product_id = OLD.id AND ended_at IS NOT NULL;
        RETURN OLD;
      END $$;

      CREATE TRIGGER delete_ended_reservations BEFORE DELETE ON products
        FOR EACH ROW EXECUTE FUNCTION delete_ended_reservations();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION delete_ended_reservations CASCADE;
      DROP INDEX reservations_to_erase;
    `);
  }
}
