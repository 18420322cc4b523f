CREATE TYPE language AS ENUM ('ja', 'en');

-- A deleted account keeps its row, without personal data, because retained orders refer to it.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text CONSTRAINT users_email_key UNIQUE,
    name_kanji text,
    name_kana text,
    phone text,
    language language NOT NULL,
    referral_code text NOT NULL CONSTRAINT users_referral_code_key UNIQUE,
    payout_account jsonb,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CONSTRAINT users_profile_is_complete_or_absent CHECK (num_nulls(name_kanji, name_kana, phone) IN (0, 3)),
    CONSTRAINT users_have_email_until_deleted CHECK (num_nulls(email, deleted_at) = 1),
    CONSTRAINT users_have_no_data_after_deletion CHECK (deleted_at IS NULL OR num_nonnulls(name_kanji, payout_account) = 0)
);

CREATE TABLE addresses (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    postcode text NOT NULL,
    prefecture text NOT NULL,
    city text NOT NULL,
    street text NOT NULL,
    building text,
    lat double precision,
    lng double precision,
    CONSTRAINT addresses_point_is_complete_or_absent CHECK (num_nulls(lat, lng) IN (0, 2)),
    CONSTRAINT addresses_are_distinct UNIQUE NULLS NOT DISTINCT (user_id, postcode, city, street, building)
);

CREATE TABLE operators (
    id uuid PRIMARY KEY,
    email text NOT NULL CONSTRAINT operators_email_key UNIQUE,
    name text NOT NULL,
    is_active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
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
CREATE INDEX ON sessions (operator_id) WHERE operator_id IS NOT NULL;
CREATE INDEX ON sessions (expires_at);

CREATE TYPE account_role AS ENUM ('customer', 'operator');

-- The mail job sets token_hash and code_hash.
CREATE TABLE sign_in_requests (
    id uuid PRIMARY KEY,
    role account_role NOT NULL,
    email text NOT NULL,
    language language NOT NULL,
    client_address text NOT NULL,
    token_hash bytea UNIQUE,
    code_hash bytea,
    code_attempt_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at timestamptz
);
CREATE INDEX ON sign_in_requests (email, created_at);
CREATE INDEX ON sign_in_requests (client_address, created_at);
CREATE INDEX ON sign_in_requests (expires_at);

CREATE TYPE identity_provider AS ENUM ('apple', 'google');

CREATE TABLE identities (
    provider identity_provider NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    apple_refresh_token text,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- Holds a deleted account's token until Apple has revoked it, which keeps it out of job payloads.
CREATE TABLE apple_revocations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    refresh_token text NOT NULL
);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    operator_id uuid NOT NULL REFERENCES operators,
    action text NOT NULL,
    subject text NOT NULL,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (operator_id, id);
