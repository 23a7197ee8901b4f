-- One row per file in the storage directory. The row is written before the file and deleted after it.
CREATE TABLE files (
    key text PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    is_shared boolean NOT NULL,
    kind text NOT NULL
        CHECK (kind IN ('photo', 'reference_image', 'illustration', 'recording', 'narration', 'pdf')),
    media_type text NOT NULL CHECK (media_type IN ('jpeg', 'aac', 'm4a', 'wav', 'mp3', 'pdf')),
    size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
    reference_count integer NOT NULL DEFAULT 0 CHECK (reference_count >= 0),
    delete_after timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((reference_count = 0) = (delete_after IS NOT NULL))
);
CREATE INDEX ON files (user_id) INCLUDE (size_bytes);
CREATE INDEX ON files (delete_after) WHERE delete_after IS NOT NULL;

-- Counting in a trigger covers cascading deletes, which application code never sees.
-- The trigger's argument is the name of the key column.
CREATE FUNCTION count_file_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_key text := to_jsonb(OLD) ->> TG_ARGV[0];
    new_key text := to_jsonb(NEW) ->> TG_ARGV[0];
    remaining_count integer;
BEGIN
    IF new_key IS NOT NULL THEN
        UPDATE files SET reference_count = reference_count + 1, delete_after = NULL WHERE key = new_key;
    END IF;

    IF old_key IS NOT NULL THEN
        UPDATE files
        SET reference_count = reference_count - 1,
            delete_after = CASE WHEN reference_count = 1 THEN now() END
        WHERE key = old_key
        RETURNING reference_count INTO remaining_count;
    END IF;

    IF remaining_count = 0 THEN
        -- The payload is the JSON form of `Notification::FileReleased`.
        PERFORM pg_notify('dotori', '"file_released"');
    END IF;
    RETURN NULL;
END;
$$;

-- Declares that a text column holds media keys: a file is kept for as long as such a column names it.
CREATE FUNCTION track_file_column(table_name text, column_name text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('ALTER TABLE %I ADD FOREIGN KEY (%I) REFERENCES files', table_name, column_name);
    EXECUTE format('CREATE INDEX ON %1$I (%2$I) WHERE %2$I IS NOT NULL', table_name, column_name);
    EXECUTE format(
        'CREATE TRIGGER %3$I AFTER INSERT OR DELETE ON %1$I
         FOR EACH ROW EXECUTE FUNCTION count_file_references(%2$L)',
        table_name, column_name, 'count_' || column_name || '_references');
    EXECUTE format(
        'CREATE TRIGGER %3$I AFTER UPDATE OF %2$I ON %1$I
         FOR EACH ROW WHEN (OLD.%2$I IS DISTINCT FROM NEW.%2$I)
         EXECUTE FUNCTION count_file_references(%2$L)',
        table_name, column_name, 'count_' || column_name || '_references_on_update');
END;
$$;
