CREATE TYPE referral_status AS ENUM ('pending', 'earned', 'void');
CREATE TYPE referral_role AS ENUM ('referrer', 'referee');

CREATE TABLE referrals (
    id uuid PRIMARY KEY,
    referrer_id uuid NOT NULL REFERENCES users,
    referee_id uuid NOT NULL REFERENCES users,
    order_id uuid NOT NULL UNIQUE REFERENCES orders,
    status referral_status NOT NULL DEFAULT 'pending',
    reward_jpy bigint NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (referrer_id <> referee_id)
);
CREATE UNIQUE INDEX referrals_referee_key ON referrals (referee_id) WHERE status <> 'void';

-- Each party's reward is paid out separately.
CREATE TABLE rewards (
    id uuid PRIMARY KEY,
    referral_id uuid NOT NULL REFERENCES referrals,
    user_id uuid NOT NULL REFERENCES users,
    role referral_role NOT NULL,
    paid_date date,
    UNIQUE (referral_id, role)
);
CREATE INDEX ON rewards (user_id, id);
CREATE INDEX ON rewards (id) WHERE paid_date IS NULL;

CREATE VIEW reward_details AS
SELECT rewards.*, referrals.order_id, referrals.status, referrals.reward_jpy, referrals.created_at
FROM rewards JOIN referrals ON referrals.id = rewards.referral_id;

-- Everything that an order's screen shows, as one JSON value, so that it costs one query.
CREATE VIEW order_aggregates AS
SELECT orders.id, orders.user_id, json_build_object(
    'order', orders,
    'events', ARRAY(SELECT event FROM order_events event WHERE event.order_id = orders.id ORDER BY event.id),
    'payments', ARRAY(SELECT payment FROM payment_details payment WHERE payment.target_id = orders.id ORDER BY payment.id),
    'refunds', ARRAY(SELECT refund FROM refund_details refund WHERE refund.target_id = orders.id ORDER BY refund.id),
    'referral_status', (SELECT status FROM referrals WHERE referrals.order_id = orders.id),
    'payout_account', (SELECT payout_account FROM users WHERE users.id = orders.user_id)
) AS aggregate
FROM orders;
