import type { MigrationInterface, QueryRunner } from "typeorm";

/** Returns SQL that allows `threadTypes`. The table of a type is its plural. */
function allowThreadTypes(threadTypes: string[]): string {
  const lookups = threadTypes.map(
    (type) =>
      `WHEN '${type}' THEN PERFORM FROM ${type}s WHERE id = NEW.thread_id AND state <> 'draft';`,
  );
  return `
    ALTER TABLE messages DROP CONSTRAINT thread_type_is_known,
      ADD CONSTRAINT thread_type_is_known CHECK (thread_type IN ('${threadTypes.join("', '")}'));

    CREATE OR REPLACE FUNCTION check_message_thread() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      CASE NEW.thread_type ${lookups.join(" ")} END CASE;
      IF NOT FOUND THEN
        RAISE foreign_key_violation USING MESSAGE = format(
          'thread_id %s is not the id of any %s', NEW.thread_id, NEW.thread_type);
      END IF;
      RETURN NULL;
    END $$`;
}

export class AddReturnThreads1799480322708 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      allowThreadTypes(["order_complaint", "subscriber_complaint", "return"]),
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DELETE FROM messages WHERE thread_type = 'return'");
    await queryRunner.query(allowThreadTypes(["order_complaint", "subscriber_complaint"]));
  }
}
