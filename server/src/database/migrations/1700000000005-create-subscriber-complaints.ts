import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateSubscriberComplaints1700000000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE subscriber_complaints (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        subscriber_id uuid NOT NULL,
        vendor_id uuid NOT NULL,
        product_id uuid NOT NULL REFERENCES products,
        issue_date date NOT NULL
          CONSTRAINT issue_date_is_in_range CHECK (issue_date BETWEEN '1900-01-01' AND '2999-12-31'),
        state text NOT NULL DEFAULT 'new'
          CONSTRAINT state_is_known CHECK (state IN ('new', 'answered', 'resolved')),
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        CONSTRAINT subscriber_belongs_to_vendor
          FOREIGN KEY (vendor_id, subscriber_id) REFERENCES subscribers (vendor_id, id)
      );
      CREATE INDEX subscriber_complaints_by_creation
        ON subscriber_complaints (vendor_id, created_at, id);

      -- The list's first sort key: 2 for new, 1 for answered, 0 for resolved.
      CREATE FUNCTION get_complaint_priority(state text) RETURNS integer LANGUAGE sql IMMUTABLE
        AS $$ SELECT CASE state WHEN 'new' THEN 2 WHEN 'answered' THEN 1 ELSE 0 END $$;
      CREATE INDEX subscriber_complaints_by_priority
        ON subscriber_complaints (vendor_id, get_complaint_priority(state), created_at, id);

      CREATE FUNCTION check_complaint_product() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM assert_products_in_catalog(
          ARRAY[NEW.product_id], (SELECT distributor_id FROM vendors WHERE id = NEW.vendor_id));
        RETURN NULL;
      END $$;

      CREATE TRIGGER check_complaint_product AFTER INSERT OR UPDATE OF vendor_id, product_id
        ON subscriber_complaints FOR EACH ROW EXECUTE FUNCTION check_complaint_product();

      CREATE TABLE messages (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        thread_type text NOT NULL CONSTRAINT thread_type_is_known
          CHECK (thread_type IN ('order_complaint', 'subscriber_complaint')),
        thread_id uuid NOT NULL,
        author text NOT NULL
          CONSTRAINT author_is_known CHECK (author IN ('vendor', 'distributor', 'subscriber')),
        body text NOT NULL,
        sent_at timestamptz(3) NOT NULL DEFAULT now(),
        seq bigint GENERATED ALWAYS AS IDENTITY
      );
      CREATE INDEX messages_by_thread ON messages (thread_id, sent_at, seq);

      -- thread_id points into one of two tables, which a foreign key cannot express.
      CREATE FUNCTION check_message_thread() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF NEW.thread_type = 'order_complaint' THEN
          PERFORM FROM order_complaints WHERE id = NEW.thread_id;
        ELSE
          PERFORM FROM subscriber_complaints WHERE id = NEW.thread_id;
        END IF;
        IF NOT FOUND THEN
          RAISE foreign_key_violation USING MESSAGE = format(
            'thread_id %s is not the id of any %s', NEW.thread_id, NEW.thread_type);
        END IF;
        RETURN NULL;
      END $$;

      CREATE TRIGGER check_message_thread AFTER INSERT OR UPDATE OF thread_type, thread_id
        ON messages FOR EACH ROW EXECUTE FUNCTION check_message_thread();

      -- An order complaint's text is the first message of its thread, and shares its id.
      CREATE FUNCTION insert_opening_message() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        INSERT INTO messages (id, thread_type, thread_id, author, body, sent_at)
        VALUES (NEW.id, 'order_complaint', NEW.id, 'vendor', NEW.text, NEW.created_at)
        ON CONFLICT (id) DO UPDATE SET body = excluded.body, sent_at = excluded.sent_at;
        RETURN NULL;
      END $$;
      CREATE TRIGGER insert_opening_message AFTER INSERT OR UPDATE OF text, created_at
        ON order_complaints FOR EACH ROW EXECUTE FUNCTION insert_opening_message();

      CREATE FUNCTION update_complaint_state() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        IF NEW.author = 'subscriber' THEN
          UPDATE subscriber_complaints SET state = 'new' WHERE id = NEW.thread_id AND state <> 'new';
        ELSIF NEW.author = 'vendor' THEN
          UPDATE subscriber_complaints SET state = 'answered' WHERE id = NEW.thread_id AND state = 'new';
        END IF;
        RETURN NULL;
      END $$;

      CREATE TRIGGER update_complaint_state AFTER INSERT ON messages FOR EACH ROW
        WHEN (NEW.thread_type = 'subscriber_complaint') EXECUTE FUNCTION update_complaint_state();

      -- A vendor's counter is the "since" marker. Both tables are written only at commit and under
      -- one lock, so versions follow commit order and an open transaction blocks no other writer.
      CREATE TABLE complaint_counters (
        vendor_id uuid PRIMARY KEY REFERENCES vendors ON DELETE CASCADE,
        version bigint NOT NULL,
        -- A transaction advances a counter once: an update per row makes a bulk load quadratic.
        -- The key includes the start time, since transaction ids repeat after a restore.
        transaction_key text NOT NULL DEFAULT concat_ws(' ', pg_current_xact_id(), now())
      );
      CREATE TABLE complaint_versions (
        complaint_id uuid PRIMARY KEY REFERENCES subscriber_complaints ON DELETE CASCADE,
        vendor_id uuid NOT NULL,
        version bigint NOT NULL,
        -- The latest start time among the transactions that changed the complaint.
        changed_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX complaint_versions_by_vendor ON complaint_versions (vendor_id, version);

      -- A version is at least the clock in microseconds. After a restore from an older backup, the
      -- next version therefore exceeds every marker that was issued before the restore.
      CREATE FUNCTION get_next_complaint_version(version bigint) RETURNS bigint LANGUAGE sql
        AS $$ SELECT greatest(version + 1, (extract(epoch FROM clock_timestamp()) * 1e6)::bigint) $$;

      -- The trigger argument names the column that holds the complaint's id.
      CREATE FUNCTION stamp_complaint_version() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      DECLARE
        changed_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
        owner_id uuid := (SELECT vendor_id FROM subscriber_complaints WHERE id = changed_id);
      BEGIN
        IF owner_id IS NULL THEN
          RETURN NULL;
        END IF;
        PERFORM pg_advisory_xact_lock(hashtext('complaint_counters'));

        INSERT INTO complaint_counters AS counter (vendor_id, version)
        VALUES (owner_id, get_next_complaint_version(0))
        ON CONFLICT (vendor_id) DO UPDATE SET
          version = get_next_complaint_version(counter.version),
          transaction_key = excluded.transaction_key
        WHERE counter.transaction_key <> excluded.transaction_key;

        INSERT INTO complaint_versions (complaint_id, vendor_id, version)
        SELECT changed_id, vendor_id, version FROM complaint_counters WHERE vendor_id = owner_id
        ON CONFLICT (complaint_id) DO UPDATE SET
          vendor_id = excluded.vendor_id,
          version = excluded.version,
          changed_at = greatest(complaint_versions.changed_at, excluded.changed_at);
        RETURN NULL;
      END $$;

      CREATE CONSTRAINT TRIGGER stamp_complaint_version AFTER INSERT OR UPDATE ON subscriber_complaints
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION stamp_complaint_version('id');

      CREATE CONSTRAINT TRIGGER stamp_complaint_version AFTER INSERT OR UPDATE ON messages
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.thread_type = 'subscriber_complaint')
        EXECUTE FUNCTION stamp_complaint_version('thread_id');

      -- A deleted or reassigned complaint leaves no row to report. The new marker alone makes the
      -- former vendor's app reload its list.
      CREATE FUNCTION stamp_complaint_removal() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        PERFORM pg_advisory_xact_lock(hashtext('complaint_counters'));
        UPDATE complaint_counters SET version = get_next_complaint_version(version)
        WHERE vendor_id = OLD.vendor_id;
        RETURN NULL;
      END $$;

      CREATE CONSTRAINT TRIGGER stamp_complaint_removal
        AFTER DELETE OR UPDATE OF vendor_id ON subscriber_complaints
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION stamp_complaint_removal();

      -- A vendor who answered or resolved while a subscriber's message was uncommitted has not read
      -- it. A locked row is skipped: its writer commits later, and waiting for it would deadlock.
      CREATE FUNCTION reopen_complaint_at_commit() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        PERFORM pg_advisory_xact_lock(hashtext('complaint_counters'));
        UPDATE subscriber_complaints SET state = 'new' WHERE id = (
          SELECT id FROM subscriber_complaints JOIN complaint_versions ON complaint_id = id
          WHERE id = NEW.thread_id AND state <> 'new' AND changed_at > now()
          FOR NO KEY UPDATE OF subscriber_complaints SKIP LOCKED);
        RETURN NULL;
      END $$;

      CREATE CONSTRAINT TRIGGER reopen_complaint_at_commit AFTER INSERT ON messages
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
        WHEN (NEW.thread_type = 'subscriber_complaint' AND NEW.author = 'subscriber')
        EXECUTE FUNCTION reopen_complaint_at_commit();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION insert_opening_message CASCADE;
      DROP TABLE complaint_versions, complaint_counters, messages, subscriber_complaints;
      DROP FUNCTION reopen_complaint_at_commit, stamp_complaint_removal, stamp_complaint_version,
        get_next_complaint_version, update_complaint_state, check_message_thread,
        check_complaint_product, get_complaint_priority;
    `);
  }
}
