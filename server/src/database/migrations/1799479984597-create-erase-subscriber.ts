import type { MigrationInterface, QueryRunner } from "typeorm";

const JSON_STRING = String.raw`"(?:[^"\\]|\\.)*"`;

export class CreateEraseSubscriber1799479984597 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(String.raw`
      CREATE FUNCTION redact_response(response json) RETURNS text LANGUAGE sql IMMUTABLE
        RETURN regexp_replace(
          regexp_replace(response::text, '"(name|address|body)": ?${JSON_STRING}', '"\1":"—"', 'g'),
          '"(phone|note|lat|lng)": ?(?:${JSON_STRING}|[-+.e0-9]+)', '"\1":null', 'g');

      CREATE FUNCTION erase_subscriber(id uuid) RETURNS void
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      #variable_conflict use_column
      DECLARE
        erased_id ALIAS FOR $1;
        owner_id uuid := get_only_id(
          ARRAY(SELECT vendor_id FROM subscribers WHERE id = erased_id), 'subscriber id', erased_id::text);
        thread_ids uuid[] := ARRAY(
          SELECT id FROM subscriber_complaints WHERE vendor_id = owner_id AND subscriber_id = erased_id);
      BEGIN
        UPDATE subscribers SET name = '—', address = '—', phone = NULL, lat = NULL, lng = NULL,
          note = NULL, external_id = NULL
        WHERE id = erased_id
          AND ((name, address) <> ('—', '—') OR num_nonnulls(phone, lat, lng, note, external_id) > 0);

        -- Updating a complaint that is already resolved still makes the phones fetch it again.
        UPDATE subscriber_complaints SET state = 'resolved'
        WHERE id = ANY (thread_ids) AND (FOUND OR state <> 'resolved');
        DELETE FROM messages WHERE thread_id = ANY (thread_ids);
        UPDATE delivery_marks SET note = NULL
        WHERE vendor_id = owner_id AND subscriber_id = erased_id AND note IS NOT NULL;

        -- The keys stay, because a write whose key was deleted would be applied again on a retry.
        UPDATE idempotency_keys SET response = redact_response(response)::json
        WHERE vendor_id = owner_id AND response::text ~ array_to_string(thread_ids || erased_id, '|');
      END $$;

      REVOKE EXECUTE ON FUNCTION erase_subscriber FROM PUBLIC;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DROP FUNCTION erase_subscriber, redact_response");
  }
}
