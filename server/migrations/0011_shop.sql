CREATE TYPE product_category AS ENUM ('car_goods', 'lifestyle', 'apparel', 'collectibles');
CREATE TYPE shop_order_status AS ENUM ('awaiting_payment', 'paid', 'shipped', 'delivered', 'cancelled');

-- stock excludes what orders have reserved. Orders do not change version, so a sale never
-- conflicts with an operator's edit.
CREATE TABLE products (
    id uuid PRIMARY KEY,
    name jsonb NOT NULL,
    description jsonb NOT NULL,
    category product_category NOT NULL,
    image_keys text[] NOT NULL CHECK (cardinality(image_keys) > 0),
    price_jpy bigint NOT NULL CHECK (price_jpy > 0),
    stock integer NOT NULL DEFAULT 0 CHECK (stock >= 0),
    is_active boolean NOT NULL,
    has_orders boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1
);

CREATE SEQUENCE shop_order_numbers START 100001;

-- The buyer, destination and items are copies, which later edits of their sources never change.
CREATE TABLE shop_orders (
    id uuid PRIMARY KEY,
    order_number text NOT NULL UNIQUE DEFAULT 'S' || nextval('shop_order_numbers'),
    user_id uuid NOT NULL REFERENCES users,
    idempotency_key text NOT NULL,
    status shop_order_status NOT NULL DEFAULT 'awaiting_payment',
    buyer jsonb NOT NULL,
    destination jsonb NOT NULL,
    items jsonb NOT NULL,
    shipping_jpy bigint NOT NULL,
    total_jpy bigint NOT NULL,
    shipment jsonb,
    cancelled_by actor_role,
    cancelled_reason text,
    search_terms text[] NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    paid_at timestamptz,
    shipped_at timestamptz,
    delivered_at timestamptz,
    cancelled_at timestamptz,
    UNIQUE (user_id, idempotency_key),
    CHECK (status = 'cancelled' OR (paid_at IS NULL) = (status = 'awaiting_payment')),
    CHECK (num_nonnulls(shipment, shipped_at) = CASE WHEN status IN ('shipped', 'delivered') THEN 2 ELSE 0 END),
    CHECK ((delivered_at IS NOT NULL) = (status = 'delivered')),
    CHECK (num_nonnulls(cancelled_by, cancelled_at) = CASE status WHEN 'cancelled' THEN 2 ELSE 0 END)
);
CREATE INDEX ON shop_orders (user_id, id);
CREATE INDEX ON shop_orders (status, id);
CREATE INDEX ON shop_orders USING gin (search_terms);

ALTER TABLE payments ADD COLUMN shop_order_id uuid
    GENERATED ALWAYS AS (CASE WHEN kind = 'shop' THEN target_id END) STORED REFERENCES shop_orders;

CREATE VIEW shop_order_aggregates AS
SELECT shop_orders.id, shop_orders.user_id, json_build_object(
    'order', shop_orders,
    'payments', ARRAY(SELECT payment FROM payment_details payment WHERE payment.target_id = shop_orders.id ORDER BY payment.id),
    'refunds', ARRAY(SELECT refund FROM refund_details refund WHERE refund.target_id = shop_orders.id ORDER BY refund.id),
    'payout_account', (SELECT payout_account FROM users WHERE users.id = shop_orders.user_id)
) AS aggregate
FROM shop_orders;
