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
