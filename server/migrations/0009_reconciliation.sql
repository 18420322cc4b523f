CREATE TYPE statement_encoding AS ENUM ('shift_jis', 'utf8');
CREATE TYPE statement_row_status AS ENUM ('unmatched', 'matched', 'linked', 'ignored');

CREATE TABLE statement_format (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    encoding statement_encoding NOT NULL,
    date_column text NOT NULL,
    amount_column text NOT NULL,
    description_column text NOT NULL,
    balance_column text NOT NULL,
    version integer NOT NULL DEFAULT 1
);
INSERT INTO statement_format (encoding, date_column, amount_column, description_column, balance_column)
VALUES ('shift_jis', '日付', '入金金額', '摘要', '残高');

-- Incoming transfers only. A statement has no transaction id, so a row's contents identify it.
CREATE TABLE statement_rows (
    id uuid PRIMARY KEY,
    booked_date date NOT NULL,
    amount_jpy bigint NOT NULL CHECK (amount_jpy > 0),
    description text NOT NULL,
    balance_jpy bigint,
    -- The count of earlier rows with the same contents in the same file.
    repeat_index integer NOT NULL,
    ledger_entry_id uuid UNIQUE REFERENCES ledger_entries,
    ignored_reason text,
    imported_at timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (booked_date, amount_jpy, description, balance_jpy, repeat_index),
    CHECK (num_nonnulls(ledger_entry_id, ignored_reason) <= 1)
);

CREATE VIEW unreversed_receipts AS
SELECT entry.id, entry.payment_id, entry.amount_jpy, entry.booked_date, entry.source,
    payments.target_id, payments.target_number, payments.kind AS payment_kind, payments.payer_name_kana
FROM ledger_entries entry JOIN payments ON payments.id = entry.payment_id
WHERE entry.kind = 'receipt'
    AND NOT EXISTS (SELECT FROM ledger_entries reversal WHERE reversal.reversed_entry_id = entry.id);

-- Transfers that an operator recorded by hand, and that no statement has shown yet.
CREATE VIEW unlinked_receipts AS
SELECT * FROM unreversed_receipts receipt
WHERE source = 'operator' AND NOT EXISTS (SELECT FROM statement_rows WHERE ledger_entry_id = receipt.id);

-- The status is derived, so reversing a receipt makes its row unmatched again.
CREATE VIEW statement_row_details AS
SELECT statement_rows.id, statement_rows.booked_date, statement_rows.amount_jpy, description, ignored_reason,
    receipt.id AS ledger_entry_id, receipt.target_id, receipt.target_number, receipt.payment_kind,
    CASE
        WHEN ignored_reason IS NOT NULL THEN 'ignored'
        WHEN receipt.id IS NULL THEN 'unmatched'
        WHEN receipt.source = 'operator' THEN 'linked'
        ELSE 'matched'
    END::statement_row_status AS status
FROM statement_rows LEFT JOIN unreversed_receipts receipt ON receipt.id = statement_rows.ledger_entry_id;

-- The unmatched and ignored rows, found by index. A filter on the derived status alone reads every row.
CREATE VIEW uncredited_statement_rows AS
SELECT id FROM statement_rows
WHERE ledger_entry_id IS NULL
    OR ledger_entry_id = ANY(ARRAY(SELECT reversed_entry_id FROM ledger_entries WHERE reversed_entry_id IS NOT NULL));
