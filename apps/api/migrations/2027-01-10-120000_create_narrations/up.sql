-- Cached speech. A row of a story or an essay belongs to its account; the others are shared.
CREATE TABLE narrations (
    -- A hash of the record, language, voice, model and text.
    cache_key text PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    story_id uuid REFERENCES stories ON DELETE CASCADE,
    essay_id uuid REFERENCES essays ON DELETE CASCADE,
    audio_key text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    last_used_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(story_id, essay_id) = num_nonnulls(user_id))
);
CREATE INDEX ON narrations (user_id, last_used_at DESC);
CREATE INDEX ON narrations (story_id) WHERE story_id IS NOT NULL;
CREATE INDEX ON narrations (essay_id) WHERE essay_id IS NOT NULL;
SELECT track_file_column('narrations', 'audio_key');
