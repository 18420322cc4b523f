CREATE TYPE payment_kind AS ENUM ('deposit', 'balance', 'shop');
CREATE TYPE payment_method AS ENUM ('card', 'bank_transfer');
CREATE TYPE payment_status AS ENUM ('pending', 'succeeded', 'failed', 'refunded');
CREATE TYPE payment_failure_reason AS ENUM ('declined', 'abandoned', 'cancelled_by_operator', 'order_cancelled');
CREATE TYPE ledger_entry_kind AS ENUM ('receipt', 'reversal', 'refund');
CREATE TYPE ledger_source AS ENUM ('provider', 'operator', 'statement');
CREATE TYPE refund_status AS ENUM ('to_decide', 'approved', 'declined', 'paid');

CREATE SEQUENCE payment_references MINVALUE 1000001 MAXVALUE 9999999;

-- The target is what a payment pays for. Its row lock guards every table in this file.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind payment_kind NOT NULL,
    target_id uuid NOT NULL,
    order_id uuid GENERATED ALWAYS AS (CASE WHEN kind <> 'shop' THEN target_id END) STORED REFERENCES orders,
    target_number text NOT NULL,
    payer_name_kana text NOT NULL,
    amount_jpy bigint NOT NULL CHECK (amount_jpy > 0),
    status payment_status NOT NULL DEFAULT 'pending',
    idempotency_key text,
    -- NULL until the customer confirms the payment.
    method payment_method,
    provider_ref text,
    reference_number text UNIQUE,
    due_at timestamptz,
    failure_reason payment_failure_reason,
    failed_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT payments_idempotency_key UNIQUE (user_id, idempotency_key),
    CONSTRAINT payments_failure_is_complete CHECK (
        num_nonnulls(failure_reason, failed_at) = CASE status WHEN 'failed' THEN 2 ELSE 0 END
    )
);
CREATE UNIQUE INDEX payments_active_key ON payments (target_id, kind) WHERE status IN ('pending', 'succeeded');
CREATE INDEX ON payments (target_id);
CREATE INDEX ON payments (id) WHERE status = 'pending';

-- A row is committed before the provider is called, and deleted with the recording of its result.
CREATE TABLE provider_requests (
    payment_id uuid PRIMARY KEY REFERENCES payments,
    payment_token text
);

CREATE TABLE refunds (
    id uuid PRIMARY KEY,
    payment_id uuid NOT NULL REFERENCES payments,
    status refund_status NOT NULL DEFAULT 'to_decide',
    amount_jpy bigint NOT NULL CHECK (amount_jpy > 0),
    approved_jpy bigint,
    reason text,
    decided_at timestamptz,
    paid_date date,
    created_at timestamptz NOT NULL,
    CHECK (approved_jpy BETWEEN 1 AND amount_jpy),
    CHECK ((approved_jpy IS NOT NULL) = (status IN ('approved', 'paid'))),
    CHECK ((paid_date IS NOT NULL) = (status = 'paid'))
);
CREATE UNIQUE INDEX ON refunds (payment_id) WHERE status = 'to_decide';
CREATE INDEX ON refunds (payment_id);
CREATE INDEX ON refunds (status, id);

CREATE TABLE ledger_entries (
    id uuid PRIMARY KEY,
    payment_id uuid NOT NULL REFERENCES payments,
    kind ledger_entry_kind NOT NULL,
    amount_jpy bigint NOT NULL,
    booked_date date NOT NULL,
    source ledger_source NOT NULL,
    note text,
    reversed_entry_id uuid CONSTRAINT ledger_entries_reversed_entry_key UNIQUE REFERENCES ledger_entries,
    created_at timestamptz NOT NULL,
    CHECK (CASE kind WHEN 'receipt' THEN amount_jpy > 0 ELSE amount_jpy < 0 END),
    CHECK ((reversed_entry_id IS NOT NULL) = (kind = 'reversal'))
);
CREATE UNIQUE INDEX ON ledger_entries (payment_id) WHERE source = 'provider';
CREATE INDEX ON ledger_entries (payment_id);
CREATE INDEX ON ledger_entries (booked_date, id);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE 'ledger_entries is append-only; % is not allowed', TG_OP;
END
$$;
CREATE TRIGGER ledger_entries_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
EXECUTE FUNCTION reject_ledger_change();

CREATE VIEW payment_details AS
SELECT payments.*, ledger.received_jpy, ledger.refunded_jpy,
    CASE status WHEN 'pending' THEN greatest(amount_jpy - ledger.received_jpy, 0) ELSE 0 END AS remaining_jpy
FROM payments, LATERAL (
    SELECT coalesce(sum(entry.amount_jpy) FILTER (WHERE entry.kind <> 'refund'), 0)::bigint AS received_jpy,
        coalesce(-sum(entry.amount_jpy) FILTER (WHERE entry.kind = 'refund'), 0)::bigint AS refunded_jpy
    FROM ledger_entries entry WHERE entry.payment_id = payments.id
) ledger;

CREATE VIEW refund_details AS
SELECT refunds.*, payments.user_id, payments.target_id, payments.target_number, payments.payer_name_kana,
    payments.kind AS payment_kind
FROM refunds JOIN payments ON payments.id = refunds.payment_id;
