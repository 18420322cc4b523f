CREATE TYPE order_status AS ENUM (
    'awaiting_signature', 'awaiting_deposit', 'confirmed', 'balance_due',
    'paid_in_full', 'delivery_scheduled', 'delivered', 'cancelled'
);
CREATE TYPE actor_role AS ENUM ('customer', 'operator', 'system');

CREATE SEQUENCE order_numbers START 100001;

-- The buyer, car and lines are copies, which later edits of their sources never change.
CREATE TABLE orders (
    id uuid PRIMARY KEY,
    order_number text NOT NULL UNIQUE DEFAULT 'R' || nextval('order_numbers'),
    user_id uuid NOT NULL REFERENCES users,
    -- Not a foreign key: the customer may delete the quote.
    quote_id uuid NOT NULL,
    status order_status NOT NULL,
    buyer jsonb NOT NULL,
    car jsonb NOT NULL,
    lines jsonb NOT NULL,
    total_jpy bigint NOT NULL,
    deposit_jpy bigint NOT NULL,
    price_table_version integer NOT NULL,
    quoted_postcode text NOT NULL,
    quoted_prefecture text NOT NULL,
    referral_code_used text,
    chassis_number text,
    delivery jsonb,
    delivery_date date,
    cancelled_reason text,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    status_changed_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT orders_total_exceeds_deposit CHECK (total_jpy > deposit_jpy),
    CONSTRAINT orders_schedule_is_complete CHECK (
        status NOT IN ('delivery_scheduled', 'delivered') OR num_nulls(chassis_number, delivery, delivery_date) = 0
    )
);
CREATE UNIQUE INDEX orders_quote_id_key ON orders (quote_id) WHERE status <> 'cancelled';
CREATE UNIQUE INDEX orders_chassis_number_key ON orders (chassis_number) WHERE status <> 'cancelled';
CREATE INDEX ON orders (user_id, id);
CREATE INDEX ON orders (status, id);

CREATE TABLE order_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    order_id uuid NOT NULL REFERENCES orders,
    status order_status NOT NULL,
    actor actor_role NOT NULL,
    reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON order_events (order_id, id);

CREATE TABLE contracts (
    order_id uuid PRIMARY KEY REFERENCES orders,
    language language NOT NULL,
    text text NOT NULL,
    hash text NOT NULL,
    signature_key text,
    signed_name text,
    signed_at timestamptz,
    CONSTRAINT contracts_signature_is_complete_or_absent CHECK (num_nulls(signature_key, signed_name, signed_at) IN (0, 3))
);

-- Searched by prefix. A trigram index cannot serve a two-character name.
CREATE TABLE order_search_terms (
    term text COLLATE "C",
    order_id uuid REFERENCES orders,
    PRIMARY KEY (term, order_id)
);

-- Inserting a row claims its reminder, so that one instance sends it once.
CREATE TABLE order_reminders (
    order_id uuid REFERENCES orders,
    status_changed_at timestamptz,
    PRIMARY KEY (order_id, status_changed_at)
);
