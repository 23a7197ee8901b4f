CREATE TABLE jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL,
    payload jsonb NOT NULL,
    -- No foreign key: a job may have to run after its account is deleted.
    user_id uuid NOT NULL,
    subject_ids uuid[] NOT NULL,
    is_generation boolean NOT NULL,
    priority_at timestamptz NOT NULL,
    -- While the job is leased, the time at which the lease expires.
    available_at timestamptz NOT NULL DEFAULT now(),
    lease_id uuid,
    attempt_count integer NOT NULL DEFAULT 0 CHECK (attempt_count >= 0),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON jobs (kind, priority_at);
CREATE INDEX ON jobs (user_id);
