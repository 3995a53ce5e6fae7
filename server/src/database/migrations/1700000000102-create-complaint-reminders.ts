import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateComplaintReminders1700000000102 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- A queue with one row for each time that a complaint becomes new. The trigger only
      -- inserts, so an open back-office transaction holds no lock that the sender needs.
      CREATE TABLE complaint_reminders (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        complaint_id uuid NOT NULL,
        due_at timestamptz NOT NULL
      );
      CREATE INDEX complaint_reminders_by_due_time ON complaint_reminders (due_at);
      CREATE INDEX complaint_reminders_by_complaint ON complaint_reminders (complaint_id);

      CREATE FUNCTION enqueue_complaint_reminder() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      DECLARE
        new_since timestamptz := CASE TG_OP WHEN 'INSERT' THEN least(NEW.created_at, now()) ELSE now() END;
      BEGIN
        IF OLD.state IS DISTINCT FROM 'new' THEN
          INSERT INTO complaint_reminders (complaint_id, due_at)
          VALUES (NEW.id, new_since + interval '2 minutes');
        END IF;
        RETURN NULL;
      END $$;

      CREATE TRIGGER enqueue_complaint_reminder AFTER INSERT OR UPDATE OF state ON subscriber_complaints
        FOR EACH ROW WHEN (NEW.state = 'new') EXECUTE FUNCTION enqueue_complaint_reminder();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TRIGGER enqueue_complaint_reminder ON subscriber_complaints;
      DROP FUNCTION enqueue_complaint_reminder;
      DROP TABLE complaint_reminders;
    `);
  }
}
