-- lines, total_jpy and price_table_version are the prices that the customer last saved.
CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    grade_id uuid NOT NULL REFERENCES grades,
    body_colour_id uuid NOT NULL REFERENCES colours,
    interior_colour_id uuid NOT NULL REFERENCES colours,
    accessory_ids uuid[] NOT NULL,
    delivery_postcode text COLLATE "C" NOT NULL,
    delivery_prefecture text NOT NULL,
    lines jsonb NOT NULL,
    total_jpy bigint NOT NULL,
    price_table_version integer NOT NULL REFERENCES price_tables (version),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    reminded_at timestamptz
);
CREATE INDEX ON quotes (user_id, id);
CREATE INDEX ON quotes (expires_at) WHERE reminded_at IS NULL;
-- Deleting a grade or a colour would otherwise scan every quote to check these foreign keys.
CREATE INDEX ON quotes (grade_id);
CREATE INDEX ON quotes (body_colour_id);
CREATE INDEX ON quotes (interior_colour_id);
