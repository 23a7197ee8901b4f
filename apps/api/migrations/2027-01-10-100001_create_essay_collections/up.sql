CREATE TABLE essay_collections (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    dedication text NOT NULL,
    storyteller_name text NOT NULL,
    language text NOT NULL CHECK (language IN ('ko', 'en', 'zh', 'ja')),
    revision integer NOT NULL DEFAULT 0,
    pdf_key text,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON essay_collections (user_id, updated_at DESC, id DESC);
SELECT track_file_column('essay_collections', 'pdf_key');

CREATE TABLE essay_collection_chapters (
    collection_id uuid NOT NULL REFERENCES essay_collections ON DELETE CASCADE,
    essay_id uuid NOT NULL REFERENCES essays ON DELETE CASCADE,
    position integer NOT NULL,
    PRIMARY KEY (collection_id, essay_id),
    UNIQUE (collection_id, position)
);
CREATE INDEX ON essay_collection_chapters (essay_id);
