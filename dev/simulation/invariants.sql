-- Each query returns the name of an invariant and the values that violate it.
ANALYZE;

SELECT 'the run covers every kind of record', name FROM simulation.totals WHERE row_count = 0;

-- The statuses that the database shows each record to have had.
WITH history (id, status) AS (
    SELECT order_id, status::text FROM order_events
    UNION SELECT id, unnest(ARRAY['valid', 'ordered']) FROM quotes
    UNION SELECT id, unnest(ARRAY['pending', status::text]) FROM payments
    UNION SELECT payment_id, 'succeeded' FROM ledger_entries WHERE kind = 'receipt'
    UNION SELECT id, '' FROM ledger_entries
    UNION SELECT id, unnest(ARRAY[status::text, CASE status WHEN 'paid' THEN 'approved' END]) FROM refunds
    UNION SELECT id, '' FROM rewards WHERE paid_date IS NOT NULL
    UNION SELECT id, '' FROM products
    UNION SELECT id, unnest(ARRAY['awaiting_payment', status::text, CASE status WHEN 'delivered' THEN 'shipped' END]) FROM shop_orders
    UNION SELECT target_id, 'paid' FROM payments JOIN ledger_entries ON payment_id = payments.id
    UNION SELECT id, unnest(ARRAY['booked', status::text]) FROM test_drive_bookings
)
SELECT 'every acknowledged write exists', * FROM (TABLE simulation.acknowledgements EXCEPT TABLE history) missing;

SELECT 'every signature is in S3', order_id FROM contracts
WHERE signature_key IS NOT NULL AND NOT EXISTS (SELECT FROM simulation.stored_files WHERE key = signature_key);

WITH movements (target_id, recorded_jpy, actual_jpy) AS (
    SELECT target_id, entry.amount_jpy, 0 FROM ledger_entries entry JOIN payments ON payments.id = payment_id
    UNION ALL SELECT target_id, 0, amount_jpy FROM simulation.charges
    UNION ALL SELECT target_id, 0, amount_jpy FROM simulation.bank_transfers
    UNION ALL SELECT target_id, 0, -approved_jpy FROM refund_details WHERE status = 'paid'
)
SELECT 'the paid amount equals charges and transfers, less refunds', target_id, sum(recorded_jpy), sum(actual_jpy)
FROM movements JOIN simulation.targets ON id = target_id
GROUP BY target_id HAVING sum(recorded_jpy) <> sum(actual_jpy);

SELECT 'nothing is charged twice', target_id, kind FROM simulation.charges GROUP BY target_id, kind HAVING count(*) > 1;

-- Money that is not a refund counts toward the price, and the status says how much of it is paid.
WITH retained AS (
    SELECT target_id, sum(amount_jpy) AS amount_jpy FROM (
        SELECT target_id, received_jpy AS amount_jpy FROM payment_details WHERE status <> 'pending'
        UNION ALL SELECT target_id, -amount_jpy FROM refund_details
    ) amounts GROUP BY target_id
)
SELECT 'the retained amount fits the status', id, status, amount_jpy
FROM simulation.targets LEFT JOIN retained ON target_id = id
WHERE coalesce(amount_jpy, 0) <> CASE
    WHEN status IN ('awaiting_signature', 'awaiting_deposit', 'awaiting_payment', 'cancelled') THEN 0
    WHEN status IN ('confirmed', 'balance_due') THEN 50000
    ELSE total_jpy
END;

SELECT 'stock balances', * FROM (TABLE simulation.stock_balances EXCEPT TABLE simulation.initial_stock_balances) changed;

SELECT 'seats balance', slot.id, booked_count, count(booking.id)
FROM test_drive_slots slot LEFT JOIN test_drive_bookings booking ON slot_id = slot.id AND status <> 'cancelled'
WHERE NOT is_removed GROUP BY slot.id HAVING count(booking.id) <> booked_count OR count(booking.id) > capacity;

WITH legal_transitions (previous_status, status) AS (VALUES
    ('none', 'awaiting_signature'), ('awaiting_signature', 'awaiting_deposit'), ('awaiting_deposit', 'confirmed'),
    ('confirmed', 'balance_due'), ('balance_due', 'paid_in_full'), ('paid_in_full', 'delivery_scheduled'),
    ('delivery_scheduled', 'delivered'),
    ('awaiting_signature', 'cancelled'), ('awaiting_deposit', 'cancelled'), ('confirmed', 'cancelled'), ('balance_due', 'cancelled'),
    -- The reversal of a receipt. The simulation never reschedules a delivery.
    ('confirmed', 'awaiting_deposit'), ('paid_in_full', 'balance_due')
), transitions AS (
    SELECT order_id, lag(status::text, 1, 'none') OVER (PARTITION BY order_id ORDER BY id) AS previous_status, status::text
    FROM order_events WHERE order_id IN (SELECT id FROM simulation.targets)
)
SELECT 'each status history is a legal path', * FROM transitions WHERE (previous_status, status) NOT IN (TABLE legal_transitions);

SELECT 'each status history ends in the current status', id, status FROM orders
WHERE status IS DISTINCT FROM (SELECT status FROM order_events WHERE order_id = orders.id ORDER BY id DESC LIMIT 1);

SELECT 'a referral is earned at delivery and void on cancellation', referrals.id
FROM referrals JOIN orders ON orders.id = order_id
WHERE referrals.status::text <> CASE orders.status WHEN 'delivered' THEN 'earned' WHEN 'cancelled' THEN 'void' ELSE 'pending' END;

WITH counts (email, reward_count, notice_count) AS (
    SELECT email, 1, 0 FROM reward_details JOIN simulation.customers ON customers.id = user_id WHERE status = 'earned'
    UNION ALL SELECT recipient, 0, 1 FROM simulation.queued_mail WHERE subject = '紹介特典が確定しました'
)
SELECT 'each reward is earned once', email FROM counts GROUP BY email HAVING sum(reward_count) <> sum(notice_count);

SELECT 'each reward is paid at most once', subject FROM audit_entries
WHERE action = 'record_reward_payout' GROUP BY subject HAVING count(*) > 1;

-- A message can arrive twice: an instance may stop between sending it and recording that.
SELECT 'every queued mail is delivered', * FROM (TABLE simulation.queued_mail EXCEPT ALL TABLE simulation.delivered_mail) missing;
