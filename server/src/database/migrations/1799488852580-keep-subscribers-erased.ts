import type { MigrationInterface, QueryRunner } from "typeorm";

export class KeepSubscribersErased1799488852580 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE FUNCTION is_erased(subscriber subscribers) RETURNS boolean LANGUAGE sql IMMUTABLE
        RETURN (subscriber).name = '—' AND (subscriber).address = '—';

      -- The lock makes a concurrent erasure either commit first or see the message.
      CREATE FUNCTION skip_erased_message() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        IF (SELECT is_erased(subscribers) FROM subscribers
            WHERE id = (SELECT subscriber_id FROM subscriber_complaints WHERE id = NEW.thread_id)
            FOR SHARE) THEN
          RETURN NULL;
        END IF;
        RETURN NEW;
      END $$;

      CREATE TRIGGER skip_erased_message BEFORE INSERT ON messages FOR EACH ROW
        WHEN (NEW.thread_type = 'subscriber_complaint') EXECUTE FUNCTION skip_erased_message();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DROP FUNCTION skip_erased_message, is_erased CASCADE");
  }
}
