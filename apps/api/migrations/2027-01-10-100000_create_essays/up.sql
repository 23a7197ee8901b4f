CREATE TABLE essays (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    storyteller_name text NOT NULL,
    topic text,
    language text NOT NULL CHECK (language IN ('ko', 'en', 'zh', 'ja')),
    status text NOT NULL DEFAULT 'recording'
        CHECK (status IN ('recording', 'generating', 'ready', 'failed', 'finished')),
    failure_reason text CHECK (failure_reason IN
        ('timeout', 'inference_unavailable', 'invalid_output', 'unsafe_content', 'safety_unavailable')),
    generation_deadline timestamptz,
    title text NOT NULL DEFAULT '',
    body text NOT NULL DEFAULT '',
    is_text_edited boolean NOT NULL DEFAULT false,
    -- Each refined sentence with its source, for the comparison.
    sentence_pairs jsonb NOT NULL DEFAULT '[]',
    -- Identifies the transcripts that the body was refined from. Null until there is a body.
    source_digest text,
    revision integer NOT NULL DEFAULT 0,
    pdf_key text,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((status = 'generating') = (generation_deadline IS NOT NULL)),
    CHECK (status = 'generating' OR (status IN ('ready', 'finished')) = (source_digest IS NOT NULL)),
    CHECK (status <> 'failed' OR failure_reason IS NOT NULL),
    CHECK (status = 'finished' OR pdf_key IS NULL)
);
CREATE INDEX ON essays (user_id, updated_at DESC, id DESC);
CREATE INDEX ON essays (generation_deadline) WHERE generation_deadline IS NOT NULL;
SELECT track_file_column('essays', 'pdf_key');

CREATE TABLE memory_clips (
    id uuid PRIMARY KEY,
    essay_id uuid NOT NULL REFERENCES essays ON DELETE CASCADE,
    position integer NOT NULL,
    -- Null for a typed clip.
    audio_key text,
    duration_sec integer NOT NULL CHECK (duration_sec >= 0),
    question text,
    transcript text NOT NULL,
    word_count integer NOT NULL CHECK (word_count >= 0),
    transcript_status text NOT NULL CHECK (transcript_status IN ('pending', 'ready', 'failed')),
    failure_reason text
        CHECK (failure_reason IN ('no_speech', 'timeout', 'inference_unavailable', 'audio_unreadable')),
    is_transcript_edited boolean NOT NULL,
    follow_up_questions jsonb NOT NULL DEFAULT '[]',
    revision integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (essay_id, position) DEFERRABLE INITIALLY DEFERRED,
    CHECK ((transcript_status = 'failed') = (failure_reason IS NOT NULL)),
    CHECK (transcript_status = 'ready' OR (audio_key IS NOT NULL AND NOT is_transcript_edited))
);
SELECT track_file_column('memory_clips', 'audio_key');

-- The sections of the current or failed run. A retry keeps those that are complete.
CREATE TABLE essay_sections (
    essay_id uuid NOT NULL REFERENCES essays ON DELETE CASCADE,
    position integer NOT NULL,
    sentences jsonb NOT NULL,
    -- Null until the section is refined and checked.
    sentence_pairs jsonb,
    PRIMARY KEY (essay_id, position)
);

-- Texts that a refinement or a restore has replaced.
CREATE TABLE essay_versions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    essay_id uuid NOT NULL REFERENCES essays ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL,
    is_text_edited boolean NOT NULL,
    sentence_pairs jsonb NOT NULL,
    source_digest text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON essay_versions (essay_id, created_at DESC);
