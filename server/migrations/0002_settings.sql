-- A setting that no operator has saved has no row, and version 0 in the API.
CREATE TABLE settings (
    key text PRIMARY KEY,
    value jsonb NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL
);
