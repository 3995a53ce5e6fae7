import type { MigrationInterface, QueryRunner } from "typeorm";

export class SendRemindersByDefault1799481455899 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE vendor_preferences ALTER complaint_emails SET DEFAULT true;
      ALTER TABLE complaint_reminders ADD attempt_count integer NOT NULL DEFAULT 0;
      ALTER TABLE sessions ADD language text;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE sessions DROP language;
      ALTER TABLE complaint_reminders DROP attempt_count;
      ALTER TABLE vendor_preferences ALTER complaint_emails SET DEFAULT false;
    `);
  }
}
