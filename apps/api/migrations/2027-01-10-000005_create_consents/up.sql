CREATE TABLE consents (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    birth_year integer NOT NULL,
    pin_hash text NOT NULL,
    failed_pin_count integer NOT NULL DEFAULT 0,
    pin_locked_until timestamptz,
    photo_consent boolean NOT NULL DEFAULT false,
    -- The version of the consent text that the guardian last agreed to, and when.
    consent_version integer,
    consented_at timestamptz,
    verified_at timestamptz NOT NULL DEFAULT now(),
    revoked_at timestamptz,
    CHECK (NOT photo_consent OR (consent_version IS NOT NULL AND revoked_at IS NULL))
);

CREATE TABLE guardian_challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    multiplicand integer NOT NULL,
    multiplier integer NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON guardian_challenges (user_id);

CREATE TABLE likeness_photos (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject text NOT NULL CHECK (subject IN ('child', 'parent')),
    child_id uuid REFERENCES children ON DELETE CASCADE,
    storage_key text NOT NULL,
    face_count integer NOT NULL CHECK (face_count = 1),
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((subject = 'child') = (child_id IS NOT NULL))
);
CREATE INDEX ON likeness_photos (user_id);
CREATE INDEX ON likeness_photos (child_id);
SELECT track_file_column('likeness_photos', 'storage_key');
