CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    language text NOT NULL CHECK (language IN ('ko', 'en', 'zh', 'ja')),
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    unlocked_until timestamptz,
    last_used_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (last_used_at);

CREATE TABLE one_time_codes (
    email text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('sign_in', 'guardian')),
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE identities (
    provider text NOT NULL CHECK (provider IN ('google', 'apple')),
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Kept for Apple only, which requires its revocation when the account is deleted.
    refresh_token text,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- A sign-in that is waiting for the provider's callback.
CREATE TABLE oidc_requests (
    state_hash text PRIMARY KEY,
    provider text NOT NULL CHECK (provider IN ('google', 'apple')),
    nonce text NOT NULL,
    provider_code_verifier text NOT NULL,
    app_redirect_uri text NOT NULL,
    app_state text NOT NULL,
    app_code_challenge text NOT NULL,
    language text NOT NULL CHECK (language IN ('ko', 'en', 'zh', 'ja')),
    expires_at timestamptz NOT NULL
);

-- A completed sign-in that is waiting for the app to exchange its code.
CREATE TABLE oidc_grants (
    code_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    app_code_challenge text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    name text NOT NULL,
    subject_hash text NOT NULL,
    used_count integer NOT NULL,
    resets_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject_hash)
);
CREATE INDEX ON rate_limits (resets_at);
