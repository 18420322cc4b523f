-- $1 and $2 are the transfer's date and amount, $3 the search term or NULL, and $4 the most orders to search.
WITH targets AS (
    SELECT target_id FROM unlinked_receipts WHERE $3::text IS NULL AND booked_date = $1 AND amount_jpy = $2
    UNION ALL
    (SELECT DISTINCT order_id FROM order_search_terms WHERE term ^@ $3 ORDER BY order_id DESC LIMIT $4)
    UNION ALL
    (SELECT id FROM shop_orders WHERE order_number IN ($3, 'S' || $3) OR search_terms @> ARRAY[$3] ORDER BY id DESC LIMIT $4)
)
SELECT DISTINCT ON (target_id) to_json(payment) AS "payment!: sqlx::types::Json<Payment>",
    EXISTS (SELECT FROM unlinked_receipts WHERE target_id = payment.target_id AND amount_jpy = $2) AS "is_recorded!"
FROM payment_details payment
WHERE target_id = ANY(ARRAY(TABLE targets))
    OR reference_number = $3
    OR ($3 IS NULL AND status = 'pending' AND method = 'bank_transfer')
ORDER BY target_id, id DESC
