use serde_json::json;

use super::fixtures::{SalesServer, get_totals, list_refunds};

#[tokio::test]
async fn restores_balance_due_and_removes_preferred_date() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let entry = purchase.pay_by_transfer("balance", 4_750_000).await;
    purchase
        .set_up_delivery(&json!("2027-04-15"))
        .await
        .expect_success();
    assert_eq!(
        server.reverse_receipt(&entry).await.expect_success()["amountJpy"],
        -4_750_000
    );
    assert_eq!(
        get_totals(&purchase).await,
        json!(["balance_due", 50_000, 4_750_000])
    );
    assert_eq!(purchase.get_order().await["deliveryDate"], json!(null));
}

#[tokio::test]
async fn returns_to_paid_in_full_when_reversed_deposit_arrives() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let entry = purchase.pay_by_transfer("deposit", 50_000).await;
    purchase.advance_to("paid_in_full").await;
    server.reverse_receipt(&entry).await.expect_success();
    assert_eq!(
        get_totals(&purchase).await,
        json!(["awaiting_deposit", 4_750_000, 50_000])
    );
    purchase.pay_by_transfer("deposit", 50_000).await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["paid_in_full", 4_800_000, 0])
    );
}

#[tokio::test]
async fn shows_reason_to_operator_only() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let entry = purchase.pay_by_transfer("deposit", 50_000).await;
    server.reverse_receipt(&entry).await.expect_success();
    let operator_order = server
        .get_as_operator(&purchase.get_path(""))
        .await
        .expect_success();
    assert_eq!(
        operator_order["events"][3]["reason"],
        "Paid by another customer"
    );
    assert!(
        !purchase
            .get_order()
            .await
            .to_string()
            .contains("another customer")
    );
    assert!(
        !server
            .list_buyer_mail("")
            .await
            .concat()
            .contains("another customer")
    );
}

#[tokio::test]
async fn lists_receipt_as_reversible_until_it_is_reversed() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let entry = purchase.pay_by_transfer("deposit", 50_000).await;
    let path = purchase.get_path("");
    let list_ids = async || server.get_as_operator(&path).await.body["reversibleEntryIds"].take();
    assert_eq!(list_ids().await, json!([entry["id"]]));
    server.reverse_receipt(&entry).await.expect_success();
    assert_eq!(list_ids().await, json!([]));
}

#[tokio::test]
async fn refuses_second_reversal() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let entry = purchase.pay_by_transfer("deposit", 50_000).await;
    server.reverse_receipt(&entry).await.expect_success();
    let response = server.reverse_receipt(&entry).await;
    response.expect_problem(409, "receipt_already_reversed");
}

#[tokio::test]
async fn refuses_reversal_once_delivery_is_scheduled() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let entry = purchase.pay_by_transfer("balance", 4_750_000).await;
    purchase.advance_to("delivery_scheduled").await;
    server
        .reverse_receipt(&entry)
        .await
        .expect_problem(409, "receipt_not_reversible");
}

#[tokio::test]
async fn refuses_reversal_of_card_charge() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let order = server
        .get_as_operator(&purchase.get_path(""))
        .await
        .expect_success();
    server
        .reverse_receipt(&order["ledgerEntries"][0])
        .await
        .expect_problem(409, "receipt_not_reversible");
}

#[tokio::test]
async fn withdraws_unpaid_refund_of_reversed_receipt() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let entry = purchase.pay_by_transfer("deposit", 50_000).await;
    let order = purchase.cancel_order().await.expect_success();
    server
        .decide_refund(&order["refunds"][0], 50_000)
        .await
        .expect_success();
    server.reverse_receipt(&entry).await.expect_success();
    assert_eq!(get_totals(&purchase).await, json!(["cancelled", 0, 0]));
    assert_eq!(list_refunds(&purchase).await, json!([]));
}

#[tokio::test]
async fn refuses_reversal_of_money_already_refunded() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let entry = purchase.pay_by_transfer("deposit", 50_000).await;
    let refund = &purchase.cancel_order().await.expect_success()["refunds"][0];
    server.decide_refund(refund, 50_000).await.expect_success();
    server.pay_refund(refund).await.expect_success();
    server
        .reverse_receipt(&entry)
        .await
        .expect_problem(409, "receipt_already_refunded");
    assert_eq!(purchase.get_order().await["paidJpy"], 0);
}

#[tokio::test]
async fn refuses_change_of_ledger_in_database() {
    let server = SalesServer::start().await;
    server.create_purchase("confirmed").await;
    for query in [
        "UPDATE ledger_entries SET amount_jpy = 1",
        "DELETE FROM ledger_entries",
    ] {
        let error = sqlx::query(query)
            .execute(&server.state.pool)
            .await
            .unwrap_err();
        assert!(error.to_string().contains("append-only"), "{error}");
    }
}

#[tokio::test]
async fn does_not_ask_again_for_balance_that_is_paid() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let entry = purchase.pay_by_transfer("deposit", 50_000).await;
    purchase.advance_to("paid_in_full").await;
    server.reverse_receipt(&entry).await.expect_success();
    purchase.pay_by_transfer("deposit", 50_000).await;
    assert_eq!(
        server.list_buyer_mail("残金のお支払いのお願い").await.len(),
        1
    );
}
