CREATE TYPE document_kind AS ENUM ('quote', 'contract', 'receipt', 'invoice');

-- A document is rendered from its order, contract and ledger entry, whose content never changes.
-- This row copies the rest. target_id is an order or a shop order, as in payments.
CREATE TABLE documents (
    id uuid PRIMARY KEY,
    target_id uuid NOT NULL,
    kind document_kind NOT NULL,
    number text NOT NULL UNIQUE,
    ledger_entry_id uuid UNIQUE REFERENCES ledger_entries,
    seller jsonb NOT NULL,
    tax_percent bigint NOT NULL,
    issued_at timestamptz NOT NULL,
    CHECK ((ledger_entry_id IS NOT NULL) = (kind = 'receipt'))
);
CREATE UNIQUE INDEX ON documents (target_id, kind) WHERE kind <> 'receipt';
CREATE INDEX ON documents (target_id);

CREATE VIEW document_targets AS
SELECT id, user_id, order_number, buyer ->> 'nameKanji' AS buyer_name, total_jpy FROM orders
UNION ALL
SELECT id, user_id, order_number, buyer ->> 'nameKanji', total_jpy FROM shop_orders;

CREATE VIEW document_details AS
SELECT documents.*, coalesce(entry.amount_jpy, orders.total_jpy, shop_orders.total_jpy) AS amount_jpy, payments.kind AS payment_kind,
    EXISTS (SELECT FROM ledger_entries reversal WHERE reversal.reversed_entry_id = entry.id) AS is_void
FROM documents
LEFT JOIN orders ON orders.id = documents.target_id
LEFT JOIN shop_orders ON shop_orders.id = documents.target_id
LEFT JOIN ledger_entries entry ON entry.id = documents.ledger_entry_id
LEFT JOIN payments ON payments.id = entry.payment_id;
