-- $1 is the current time, $2 today's date in Japan, and $3 the most items that a section lists.
WITH items (kind, id, name, target_id, target_number, payment_kind, model_name, amount_jpy, pending_at) AS (
    SELECT CASE status WHEN 'confirmed' THEN 'orders_to_register' ELSE 'deliveries_to_schedule' END,
        id, buyer ->> 'nameKanji', id, order_number, NULL::payment_kind, car -> 'modelName', NULL::bigint, status_changed_at
    FROM orders WHERE status = 'confirmed' OR (status = 'paid_in_full' AND delivery IS NOT NULL)
    UNION ALL
    SELECT task, id, buyer ->> 'nameKanji', id, order_number, NULL, car -> 'modelName', NULL, pending_at
    FROM order_tasks JOIN orders ON orders.id = order_id
    UNION ALL
    SELECT 'deliveries_due', id, buyer ->> 'nameKanji', id, order_number, NULL, car -> 'modelName', NULL,
        delivery_date::timestamp AT TIME ZONE 'Asia/Tokyo'
    FROM orders WHERE status = 'delivery_scheduled' AND delivery_date <= $2
    UNION ALL
    SELECT 'test_drives_today', details.id, name_kanji, NULL, NULL, NULL, booking -> 'modelName', NULL, starts_at
    FROM booking_details details JOIN users ON users.id = user_id
    WHERE drive_date = $2 AND status = 'booked' AND users.deleted_at IS NULL
    UNION ALL
    SELECT 'unmatched_transfers', id, description, NULL, NULL, NULL, NULL, amount_jpy,
        booked_date::timestamp AT TIME ZONE 'Asia/Tokyo'
    FROM statement_row_details WHERE status = 'unmatched' AND id = ANY(ARRAY(TABLE uncredited_statement_rows))
    UNION ALL
    SELECT 'overdue_transfers', id, payer_name_kana, target_id, target_number, kind, NULL, remaining_jpy, due_at
    FROM payment_details WHERE status = 'pending' AND method = 'bank_transfer' AND due_at < $1
    UNION ALL
    SELECT CASE status WHEN 'to_decide' THEN 'refunds_to_decide' ELSE 'refunds_to_pay' END,
        id, payer_name_kana, target_id, target_number, payment_kind, NULL,
        coalesce(approved_jpy, amount_jpy), coalesce(decided_at, created_at)
    FROM refund_details WHERE status IN ('to_decide', 'approved')
    UNION ALL
    SELECT 'rewards_to_pay', reward.id, coalesce(name_kanji, email), order_id, order_number, NULL, NULL, reward_jpy, status_changed_at
    FROM reward_details reward JOIN users ON users.id = reward.user_id JOIN orders ON orders.id = reward.order_id
    WHERE reward.status = 'earned' AND paid_date IS NULL AND users.deleted_at IS NULL
    UNION ALL
    SELECT 'shop_orders_to_ship', id, buyer ->> 'nameKanji', id, order_number, 'shop', NULL, total_jpy, paid_at
    FROM shop_orders WHERE status = 'paid'
)
SELECT json_build_object(
    'kind', kind,
    'item_count', count(*),
    'items', (array_agg(items ORDER BY pending_at, id))[1:$3]
) AS "section!: SqlJson<WorkSection>"
FROM items GROUP BY kind ORDER BY kind
