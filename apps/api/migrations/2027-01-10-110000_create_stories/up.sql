CREATE DOMAIN story_failure_reason AS text CHECK (VALUE IN (
    'timeout', 'model_unavailable', 'model_refused', 'invalid_output', 'unsafe_content',
    'safety_unavailable', 'edit_conflict', 'internal'));

CREATE TABLE stories (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    mood text NOT NULL CHECK (mood IN ('happy', 'calm', 'sad', 'angry', 'excited', 'scared')),
    idea text NOT NULL CHECK (char_length(idea) <= 300),
    language text NOT NULL CHECK (language IN ('ko', 'en', 'zh', 'ja')),
    art_style text NOT NULL CHECK (art_style IN ('gouache', 'watercolor', 'crayon', 'paper_cut')),
    -- The date of the story's mood entry, in the device's time zone.
    local_date date NOT NULL,
    premise jsonb NOT NULL,
    characters jsonb NOT NULL,
    title text NOT NULL CHECK (char_length(title) <= 120),
    dedication text NOT NULL CHECK (char_length(dedication) <= 500),
    revision integer NOT NULL CHECK (revision >= 0),
    status text NOT NULL CHECK (status IN ('draft', 'generating', 'ready', 'failed', 'finished')),
    failure_reason story_failure_reason,
    deadline_at timestamptz,
    -- While true, pending illustrations have no job: they wait for the reference image.
    is_reference_pending boolean NOT NULL,
    photo_id uuid REFERENCES likeness_photos ON DELETE SET NULL,
    essay_id uuid REFERENCES essays ON DELETE SET NULL,
    pdf_key text,
    cover_thumbnail_key text,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
    CHECK ((status = 'generating') = (deadline_at IS NOT NULL)),
    CHECK (status = 'finished' OR pdf_key IS NULL)
);
CREATE INDEX ON stories (user_id, updated_at DESC, id DESC);
CREATE INDEX ON stories (child_id);
CREATE INDEX ON stories (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX ON stories (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX ON stories (essay_id) WHERE essay_id IS NOT NULL;
SELECT track_file_column('stories', 'pdf_key');
SELECT track_file_column('stories', 'cover_thumbnail_key');

ALTER TABLE mood_entries ADD FOREIGN KEY (story_id) REFERENCES stories ON DELETE SET NULL;

CREATE TABLE story_pages (
    id uuid PRIMARY KEY,
    story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
    page_index integer NOT NULL CHECK (page_index BETWEEN 0 AND 9),
    text text NOT NULL CHECK (char_length(text) <= 2000),
    revision integer NOT NULL CHECK (revision >= 0),
    scene text NOT NULL,
    -- The text that `scene` depicts. It differs from `text` after an edit.
    scene_source_text text NOT NULL,
    image_key text,
    image_status text NOT NULL CHECK (image_status IN ('pending', 'ready', 'failed')),
    -- True until the model's current text has had an illustration, which is not a regeneration.
    is_next_illustration_free boolean NOT NULL,
    regen_count integer NOT NULL CHECK (regen_count BETWEEN 0 AND 3),
    UNIQUE (story_id, page_index),
    CHECK (image_status <> 'ready' OR image_key IS NOT NULL)
);

CREATE TABLE story_illustrations (
    page_id uuid NOT NULL REFERENCES story_pages ON DELETE CASCADE,
    image_key text NOT NULL,
    thumbnail_key text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (page_id, image_key)
);
SELECT track_file_column('story_illustrations', 'image_key');
SELECT track_file_column('story_illustrations', 'thumbnail_key');

ALTER TABLE story_pages ADD FOREIGN KEY (id, image_key)
    REFERENCES story_illustrations DEFERRABLE INITIALLY DEFERRED;

-- AI changes. The applied ones form the undo stack.
CREATE TABLE story_changes (
    id uuid PRIMARY KEY,
    story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('continue', 'rewrite')),
    page_index integer NOT NULL CHECK (page_index BETWEEN 0 AND 9),
    instruction text NOT NULL CHECK (char_length(instruction) BETWEEN 1 AND 300),
    status text NOT NULL CHECK (status IN ('pending', 'applied', 'failed')),
    failure_reason story_failure_reason,
    deadline_at timestamptz NOT NULL,
    replaced_page jsonb,
    applied_texts jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
    CHECK ((status = 'applied' AND kind = 'rewrite') = (replaced_page IS NOT NULL))
);
CREATE INDEX ON story_changes (story_id, created_at);
CREATE UNIQUE INDEX story_changes_one_active ON story_changes (story_id) WHERE status <> 'applied';
CREATE INDEX ON story_changes (deadline_at) WHERE status = 'pending';

CREATE TABLE story_translations (
    story_id uuid PRIMARY KEY REFERENCES stories ON DELETE CASCADE,
    language text NOT NULL CHECK (language IN ('ko', 'en', 'zh', 'ja')),
    status text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    failure_reason story_failure_reason,
    deadline_at timestamptz NOT NULL,
    CHECK ((status = 'failed') = (failure_reason IS NOT NULL))
);
CREATE INDEX ON story_translations (deadline_at) WHERE status = 'pending';

-- The translation of one page, or of the title where `page_id` is null.
CREATE TABLE translated_passages (
    id uuid PRIMARY KEY,
    story_id uuid NOT NULL REFERENCES story_translations ON DELETE CASCADE,
    page_id uuid UNIQUE REFERENCES story_pages ON DELETE CASCADE,
    text text NOT NULL,
    -- The passage is outdated while this differs from the current text.
    source_text text NOT NULL,
    is_edited boolean NOT NULL,
    revision integer NOT NULL CHECK (revision >= 0)
);
CREATE INDEX ON translated_passages (story_id);
CREATE UNIQUE INDEX translated_passages_one_title ON translated_passages (story_id) WHERE page_id IS NULL;

CREATE TABLE reference_images (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    -- A hash of the child's description, the photo and the art style.
    cache_key text NOT NULL,
    photo_id uuid REFERENCES likeness_photos ON DELETE CASCADE,
    image_key text NOT NULL,
    PRIMARY KEY (child_id, cache_key)
);
CREATE INDEX ON reference_images (photo_id) WHERE photo_id IS NOT NULL;
SELECT track_file_column('reference_images', 'image_key');
