import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateVendors1700000000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE distributors (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        time_zone text NOT NULL,
        currency text NOT NULL CONSTRAINT currency_is_iso_4217_code CHECK (currency ~ '^[A-Z]{3}$')
      );

      -- PostgreSQL also lists files of the zone directory that are not IANA names.
      CREATE FUNCTION check_time_zone() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF NEW.time_zone ~ '^(posix|right/|localtime$|Factory$)'
          OR NOT EXISTS (SELECT FROM pg_timezone_names WHERE name = NEW.time_zone) THEN
          RAISE check_violation USING MESSAGE = format(
            'unknown time zone: time_zone %L is not an IANA name such as Europe/Madrid',
            NEW.time_zone);
        END IF;
        RETURN NEW;
      END $$;

      CREATE TRIGGER check_time_zone BEFORE INSERT OR UPDATE OF time_zone ON distributors
        FOR EACH ROW EXECUTE FUNCTION check_time_zone();

      -- The ICU collation makes lower() independent of the database's locale.
      CREATE FUNCTION normalize_email(address text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(btrim(address, ' ' || chr(9) || chr(10) || chr(13) || chr(160)) COLLATE "und-x-icu");

      CREATE TABLE vendors (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        auth_subject text NOT NULL
          CONSTRAINT auth_subject_is_email_address CHECK (auth_subject LIKE '%_@_%'),
        name text NOT NULL,
        distributor_id uuid NOT NULL REFERENCES distributors,
        phone text NOT NULL DEFAULT '',
        active boolean NOT NULL DEFAULT true
      );
      CREATE UNIQUE INDEX auth_subject_is_unique ON vendors (normalize_email(auth_subject));

      CREATE TABLE points_of_sale (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL REFERENCES vendors,
        name text NOT NULL,
        phone text NOT NULL,
        email text,
        address text NOT NULL,
        lat double precision NOT NULL CONSTRAINT lat_is_in_range CHECK (lat BETWEEN -90 AND 90),
        lng double precision NOT NULL CONSTRAINT lng_is_in_range CHECK (lng BETWEEN -180 AND 180),
        hours jsonb NOT NULL DEFAULT '{}'
          CONSTRAINT hours_is_json_object CHECK (jsonb_typeof(hours) = 'object'),
        updated_at timestamptz(3) NOT NULL DEFAULT now(),
        UNIQUE (vendor_id, id)
      );

      -- Each trigger argument is one stage, in order; "a|b" are alternative states of one stage.
      CREATE FUNCTION check_state_moves_forward() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        stage text;
      BEGIN
        FOREACH stage IN ARRAY TG_ARGV LOOP
          IF NEW.state = ANY (string_to_array(stage, '|')) THEN
            RAISE check_violation USING MESSAGE = format(
              '%s.state of %s cannot move from %s to %s: a state never moves backward',
              TG_TABLE_NAME, OLD.id, OLD.state, NEW.state);
          END IF;
          EXIT WHEN OLD.state = ANY (string_to_array(stage, '|'));
        END LOOP;
        RETURN NEW;
      END $$;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE points_of_sale, vendors, distributors;
      DROP FUNCTION check_state_moves_forward, normalize_email, check_time_zone;
    `);
  }
}
