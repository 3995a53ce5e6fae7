import type { MigrationInterface, QueryRunner } from "typeorm";

export class LimitSignInByNetwork1799481455898 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE wrong_guesses (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        email text NOT NULL,
        client_network cidr NOT NULL,
        code_id bigint NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX wrong_guesses_by_email ON wrong_guesses (email);

      INSERT INTO wrong_guesses (email, client_network, code_id, created_at)
      SELECT email, client_network, id, created_at
      FROM sign_in_codes, generate_series(1, wrong_attempt_count);

      ALTER TABLE sign_in_codes DROP wrong_attempt_count, ADD request_id uuid, ADD session_id uuid;

      ALTER TABLE passkey_challenges ADD client_network cidr;
      CREATE INDEX passkey_challenges_by_client ON passkey_challenges (client_network);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE passkey_challenges DROP client_network;
      ALTER TABLE sign_in_codes
        DROP request_id, DROP session_id, ADD wrong_attempt_count integer NOT NULL DEFAULT 0;
      UPDATE sign_in_codes AS code SET wrong_attempt_count =
        (SELECT count(*) FROM wrong_guesses WHERE email = code.email AND code_id = code.id);
      DROP TABLE wrong_guesses;
    `);
  }
}
