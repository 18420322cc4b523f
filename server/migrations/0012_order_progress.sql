-- Append-only: an order's last row is its current estimate.
CREATE TABLE delivery_windows (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    order_id uuid NOT NULL REFERENCES orders,
    from_date date NOT NULL,
    to_date date NOT NULL,
    reason text,
    created_at timestamptz NOT NULL,
    CONSTRAINT delivery_windows_dates_are_ordered CHECK (from_date <= to_date)
);
CREATE INDEX ON delivery_windows (order_id, id);

CREATE TYPE registration_document_kind AS ENUM ('seal_certificate', 'power_of_attorney', 'parking_certificate');
CREATE TYPE registration_document_status AS ENUM ('to_send', 'sent', 'received', 'returned');

CREATE TABLE registration_documents (
    order_id uuid REFERENCES orders,
    kind registration_document_kind,
    status registration_document_status NOT NULL DEFAULT 'to_send',
    return_reason text,
    due_date date NOT NULL,
    -- The date of the next reminder; NULL after the last.
    reminder_date date,
    status_changed_at timestamptz NOT NULL,
    PRIMARY KEY (order_id, kind),
    CONSTRAINT registration_documents_return_has_reason CHECK (status <> 'returned' OR return_reason IS NOT NULL)
);
CREATE INDEX ON registration_documents (order_id) WHERE status = 'sent';

CREATE TYPE inspection_item AS ENUM ('paint', 'glass', 'wheels', 'interior', 'accessories', 'keys', 'documents');

-- One inspection is the rows of one delivery date, so a redelivered car is inspected again.
CREATE TABLE inspection_results (
    id uuid PRIMARY KEY,
    order_id uuid NOT NULL REFERENCES orders,
    delivery_date date NOT NULL,
    item inspection_item NOT NULL,
    has_defect boolean NOT NULL,
    note text,
    resolution text,
    resolved_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (order_id, delivery_date, item),
    CONSTRAINT inspection_results_defect_has_note CHECK (NOT has_defect OR note IS NOT NULL),
    CONSTRAINT inspection_results_resolution_is_complete_or_absent CHECK (num_nulls(resolution, resolved_at) IN (0, 2))
);
CREATE INDEX ON inspection_results (order_id) WHERE has_defect AND resolved_at IS NULL;

-- The orders that wait for an operator for a reason that their status does not show.
CREATE VIEW order_tasks (order_id, task, pending_at) AS
SELECT order_id, 'documents_to_check', min(document.status_changed_at)
FROM registration_documents document JOIN orders ON orders.id = order_id
WHERE document.status = 'sent' AND orders.status = 'confirmed' GROUP BY order_id
UNION ALL
SELECT order_id, 'defects_to_resolve', min(created_at)
FROM inspection_results WHERE has_defect AND resolved_at IS NULL GROUP BY order_id;

-- Everything that an order's screen shows, as one JSON value, so that it costs one query.
CREATE VIEW order_aggregates AS
SELECT orders.id, orders.user_id, json_build_object(
    'order', orders,
    'events', ARRAY(SELECT event FROM order_events event WHERE event.order_id = orders.id ORDER BY event.id),
    'payments', ARRAY(SELECT payment FROM payment_details payment WHERE payment.target_id = orders.id ORDER BY payment.id),
    'refunds', ARRAY(SELECT refund FROM refund_details refund WHERE refund.target_id = orders.id ORDER BY refund.id),
    'delivery_windows', ARRAY(SELECT estimate FROM delivery_windows estimate WHERE estimate.order_id = orders.id ORDER BY estimate.id),
    'registration_documents', ARRAY(SELECT document FROM registration_documents document WHERE document.order_id = orders.id ORDER BY document.kind),
    'inspection_results', ARRAY(SELECT result FROM inspection_results result WHERE result.order_id = orders.id ORDER BY result.delivery_date, result.item),
    'referral_status', (SELECT status FROM referrals WHERE referrals.order_id = orders.id),
    'payout_account', (SELECT payout_account FROM users WHERE users.id = orders.user_id)
) AS aggregate
FROM orders;
