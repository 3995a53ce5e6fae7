import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateSignInTables1700000000101 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // These tables have no foreign key to vendors: checking one would make a vendor's request
    // wait for any open back-office transaction that has locked the vendor's row.
    await queryRunner.query(`
      CREATE TABLE sign_in_codes (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        email text NOT NULL,
        client_network cidr NOT NULL,
        salt bytea NOT NULL,
        code_hash bytea NOT NULL,
        wrong_attempt_count integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL DEFAULT now(),
        used_at timestamptz
      );
      CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email, id);
      CREATE INDEX sign_in_codes_by_client ON sign_in_codes (client_network, created_at);

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        token_hash text COLLATE "C" NOT NULL UNIQUE,
        email text NOT NULL,
        vendor_id uuid,
        device_name text,
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        last_used_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX sessions_by_email ON sessions (email, created_at, id);

      CREATE UNLOGGED TABLE request_counts (
        session_id uuid PRIMARY KEY,
        request_count integer NOT NULL,
        window_ends_at timestamptz NOT NULL
      );

      CREATE TABLE passkeys (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL,
        email text NOT NULL,
        credential_id text COLLATE "C" NOT NULL CONSTRAINT passkeys_unique_credential UNIQUE,
        public_key bytea NOT NULL,
        signature_count bigint NOT NULL,
        device_name text,
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        last_used_at timestamptz
      );
      CREATE INDEX passkeys_by_vendor ON passkeys (vendor_id, created_at, id);

      -- A token stops matching its vendor when the address changes. This keeps old tokens and
      -- passkeys from working again if the vendor later gets that address back.
      CREATE FUNCTION delete_stale_credentials() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        DELETE FROM passkeys WHERE vendor_id = NEW.id;
        DELETE FROM sessions WHERE vendor_id = NEW.id AND email = normalize_email(NEW.auth_subject);
        RETURN NULL;
      END $$;

      CREATE CONSTRAINT TRIGGER delete_stale_credentials AFTER UPDATE OF auth_subject ON vendors
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
        WHEN (normalize_email(OLD.auth_subject) <> normalize_email(NEW.auth_subject))
        EXECUTE FUNCTION delete_stale_credentials();

      CREATE TABLE passkey_challenges (
        challenge text COLLATE "C" PRIMARY KEY,
        session_id uuid,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE idempotency_keys (
        vendor_id uuid NOT NULL,
        key uuid NOT NULL,
        request_hash text NOT NULL,
        response json,
        created_at timestamptz NOT NULL DEFAULT now(),
        PRIMARY KEY (vendor_id, key)
      );
      CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);

      CREATE TABLE vendor_preferences (
        vendor_id uuid PRIMARY KEY,
        language text NOT NULL,
        complaint_emails boolean NOT NULL DEFAULT false
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TRIGGER delete_stale_credentials ON vendors;
      DROP FUNCTION delete_stale_credentials;
      DROP TABLE vendor_preferences, idempotency_keys, passkey_challenges, passkeys,
        request_counts, sessions, sign_in_codes;
    `);
  }
}
