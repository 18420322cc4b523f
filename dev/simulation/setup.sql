CREATE SCHEMA simulation;

-- What the simulation observes outside the server. It fills these tables after the run.
CREATE TABLE simulation.acknowledgements (id uuid, status text);
CREATE TABLE simulation.bank_transfers (target_id uuid, amount_jpy bigint);
CREATE TABLE simulation.delivered_mail (recipient text, subject text);
CREATE TABLE simulation.stored_files (key text);

-- The server deletes finished jobs, so a trigger keeps a copy.
CREATE TABLE simulation.queued_mail (recipient text, subject text);
CREATE FUNCTION simulation.copy_mail() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    mail jsonb := convert_from(NEW.job, 'UTF8')::jsonb -> 'send_mail';
BEGIN
    INSERT INTO simulation.queued_mail VALUES (mail ->> 'recipient', mail ->> 'subject');
    RETURN NEW;
END $$;
CREATE TRIGGER copy_mail AFTER INSERT ON apalis.jobs FOR EACH ROW EXECUTE FUNCTION simulation.copy_mail();

-- Stock, plus what orders hold, minus what operators have added. Nothing may change it.
CREATE VIEW simulation.stock_balances AS
SELECT id, sum(unit_count) AS unit_count FROM (
    SELECT id, stock AS unit_count FROM products
    UNION ALL
    SELECT (item ->> 'productId')::uuid, (item ->> 'quantity')::integer
    FROM shop_orders, jsonb_array_elements(items) item WHERE status <> 'cancelled'
    UNION ALL
    SELECT products.id, -(details ->> 'change')::integer
    FROM audit_entries JOIN products ON name ->> 'ja' = subject WHERE action = 'adjust_stock'
) units GROUP BY id;
CREATE TABLE simulation.initial_stock_balances AS TABLE simulation.stock_balances;

CREATE VIEW simulation.customers AS SELECT id, email FROM users WHERE email LIKE 'simulation-%';

CREATE VIEW simulation.targets AS
SELECT * FROM (
    SELECT id, user_id, 'car' AS kind, status::text, total_jpy FROM orders
    UNION ALL
    SELECT id, user_id, 'shop', status::text, total_jpy FROM shop_orders
) targets WHERE user_id IN (SELECT id FROM simulation.customers);

CREATE VIEW simulation.charges AS
SELECT payment_id, target_id, kind, charge.amount_jpy
FROM fake_card_charges charge JOIN payments ON payments.id = payment_id WHERE succeeds_at IS NOT NULL;

CREATE VIEW simulation.pending_work AS
(SELECT payment_id::text FROM provider_requests UNION ALL SELECT id FROM apalis.jobs WHERE status <> 'Done') LIMIT 1;

CREATE VIEW simulation.totals (name, row_count) AS
SELECT format('%s orders %s', kind, status), (SELECT count(*) FROM simulation.targets WHERE (kind, status) = (k.kind, s.status))
FROM (VALUES ('car'), ('shop')) k (kind), (VALUES ('delivered'), ('cancelled')) s (status)
UNION ALL SELECT 'card charges', count(*) FROM simulation.charges WHERE target_id IN (SELECT id FROM simulation.targets)
UNION ALL SELECT 'bank transfers', count(*) FROM simulation.bank_transfers
UNION ALL SELECT 'refunds', count(*) FROM refund_details WHERE target_id IN (SELECT id FROM simulation.targets)
UNION ALL SELECT 'referrals', count(*) FROM referrals WHERE order_id IN (SELECT id FROM simulation.targets)
UNION ALL SELECT 'bookings', count(*) FROM test_drive_bookings WHERE user_id IN (SELECT id FROM simulation.customers)
UNION ALL SELECT 'acknowledged writes', count(*) FROM simulation.acknowledgements
UNION ALL SELECT 'queued mails', count(*) FROM simulation.queued_mail
UNION ALL SELECT 'delivered mails', count(*) FROM simulation.delivered_mail;
