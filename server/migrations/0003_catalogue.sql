-- Every catalogue change locks this row and replaces its value, which keys the cache and the ETag.
CREATE TABLE catalogue_revision (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision uuid NOT NULL
);
INSERT INTO catalogue_revision (revision) VALUES (gen_random_uuid());

-- The catalogue is only ever read whole, so a record's content is one document.
CREATE TABLE models (
    id uuid PRIMARY KEY,
    version integer NOT NULL DEFAULT 1,
    details jsonb NOT NULL
);

CREATE TABLE grades (
    id uuid PRIMARY KEY,
    version integer NOT NULL DEFAULT 1,
    details jsonb NOT NULL,
    model_id uuid NOT NULL GENERATED ALWAYS AS ((details ->> 'modelId')::uuid) STORED REFERENCES models
);

CREATE TABLE colours (
    id uuid PRIMARY KEY,
    version integer NOT NULL DEFAULT 1,
    details jsonb NOT NULL,
    model_id uuid NOT NULL GENERATED ALWAYS AS ((details ->> 'modelId')::uuid) STORED REFERENCES models
);

-- An accessory without a model fits every model.
CREATE TABLE accessories (
    id uuid PRIMARY KEY,
    version integer NOT NULL DEFAULT 1,
    details jsonb NOT NULL,
    model_id uuid GENERATED ALWAYS AS ((details ->> 'modelId')::uuid) STORED REFERENCES models
);

CREATE TABLE videos (
    id uuid PRIMARY KEY,
    version integer NOT NULL DEFAULT 1,
    title jsonb NOT NULL,
    duration_sec integer NOT NULL CHECK (duration_sec > 0),
    thumb_key text NOT NULL,
    stream_key text NOT NULL
);

CREATE TABLE price_tables (
    id uuid PRIMARY KEY,
    version integer NOT NULL UNIQUE,
    prices jsonb NOT NULL,
    published_by uuid NOT NULL REFERENCES operators,
    published_at timestamptz NOT NULL
);

CREATE FUNCTION reject_price_table_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'price table version % is published and immutable', OLD.version;
END
$$;
CREATE TRIGGER price_tables_are_immutable BEFORE UPDATE OR DELETE ON price_tables
    FOR EACH ROW EXECUTE FUNCTION reject_price_table_change();

-- The draft stays after publication, as the starting point of the next version.
CREATE TABLE price_table_draft (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version integer NOT NULL DEFAULT 1,
    prices jsonb NOT NULL
);
INSERT INTO price_table_draft (prices)
VALUES ('{"grades": {}, "colours": {}, "accessories": {}, "fees": [], "bands": [], "annualRateBasisPoints": 0}');
