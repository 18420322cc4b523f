CREATE TYPE language AS ENUM ('ja', 'en');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL CONSTRAINT users_email_key UNIQUE,
    name_kanji text,
    name_kana text,
    phone text,
    language language NOT NULL,
    referral_code text NOT NULL CONSTRAINT users_referral_code_key UNIQUE,
    created_at timestamptz NOT NULL,
    CONSTRAINT users_profile_is_complete_or_absent CHECK (num_nulls(name_kanji, name_kana, phone) IN (0, 3))
);

CREATE TABLE operators (
    id uuid PRIMARY KEY,
    email text NOT NULL CONSTRAINT operators_email_key UNIQUE,
    name text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    operator_id uuid REFERENCES operators ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    CONSTRAINT sessions_have_one_owner CHECK (num_nonnulls(user_id, operator_id) = 1)
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    operator_id uuid NOT NULL REFERENCES operators,
    action text NOT NULL,
    subject text NOT NULL,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
