CREATE TABLE children (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 30),
    age integer NOT NULL CHECK (age BETWEEN 2 AND 12),
    gender text NOT NULL CHECK (gender IN ('girl', 'boy', 'unspecified')),
    interests text[] NOT NULL CHECK (cardinality(interests) BETWEEN 1 AND 5),
    appearance jsonb,
    companions jsonb NOT NULL CHECK (jsonb_array_length(companions) <= 5),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON children (user_id);

CREATE TABLE mood_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    mood text NOT NULL CHECK (mood IN ('happy', 'calm', 'sad', 'angry', 'excited', 'scared')),
    story_id uuid UNIQUE,
    date date NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON mood_entries (child_id, date);
