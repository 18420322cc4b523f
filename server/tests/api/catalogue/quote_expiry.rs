use chrono::TimeDelta;
use serde_json::json;

use super::context::{CUSTOMER_EMAIL, TestContext, select_columns};
use super::fixtures::raise_grade_price;

const REMINDER_SUBJECT: &str = "お見積もりの有効期限が近づいています";

async fn list_subjects_after(context: &TestContext, day_count: i64) -> Vec<String> {
    context.server.clock.advance_by(TimeDelta::days(day_count));
    tokio::join!(
        context.server.run_scheduled_tasks(),
        context.server.run_scheduled_tasks()
    );
    let messages = context.server.list_delivered_mail().await;
    messages.into_iter().map(|mail| mail.subject).collect()
}

#[tokio::test]
async fn expires_exactly_30_days_after_saving() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    context
        .server
        .clock
        .advance_by(TimeDelta::days(30) - TimeDelta::seconds(1));
    assert_eq!(
        context.customer.get(&path).await.expect_success()["status"],
        "valid"
    );
    context.server.clock.advance_by(TimeDelta::seconds(1));
    assert_eq!(
        context.customer.get(&path).await.expect_success()["status"],
        "expired"
    );
}

#[tokio::test]
async fn refuses_to_change_expired_quote() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    context.server.clock.advance_by(TimeDelta::days(31));
    context
        .customer
        .put(&path, context.catalogue.create_quote_request())
        .await
        .expect_problem(409, "quote_expired");
}

#[tokio::test]
async fn renews_expired_quote_at_current_prices() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    raise_grade_price(&context.server, &context.catalogue).await;
    context.server.clock.advance_by(TimeDelta::days(31));
    let quote = context
        .customer
        .post(&format!("{path}/recalculate"), json!({}))
        .await
        .expect_success();
    assert_eq!(
        select_columns(&json!([quote]), &["/status", "/totalJpy", "/expiresAt"]),
        json!([["valid", 4_910_000, "2027-06-01T03:00:00Z"]])
    );
}

#[tokio::test]
async fn keeps_expiry_of_valid_quote_that_is_changed_or_recalculated() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    raise_grade_price(&context.server, &context.catalogue).await;
    context.server.clock.advance_by(TimeDelta::days(10));
    context
        .customer
        .put(&path, context.catalogue.create_quote_request())
        .await
        .expect_success();
    let quote = context
        .customer
        .post(&format!("{path}/recalculate"), json!({}))
        .await
        .expect_success();
    assert_eq!(quote["expiresAt"], "2027-05-01T03:00:00Z");
}

#[tokio::test]
async fn reminds_once_three_days_before_expiry() {
    let context = TestContext::start().await;
    context.save_standard_quote().await;
    assert!(list_subjects_after(&context, 26).await.is_empty());
    assert_eq!(list_subjects_after(&context, 1).await, [REMINDER_SUBJECT]);
    assert_eq!(list_subjects_after(&context, 1).await, [REMINDER_SUBJECT]);
}

#[tokio::test]
async fn reminder_has_total_expiry_and_link() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    list_subjects_after(&context, 27).await;
    let mail = context
        .server
        .inbox
        .take_mail(CUSTOMER_EMAIL, REMINDER_SUBJECT)
        .await;
    for expected in ["ミナモ コア", "¥4,800,000", "2027年5月1日 12:00", &path] {
        assert!(mail.text.contains(expected), "{}", mail.text);
    }
}

#[tokio::test]
async fn reminds_again_after_renewal() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    list_subjects_after(&context, 27).await;
    context.server.clock.advance_by(TimeDelta::days(4));
    context
        .customer
        .post(&format!("{path}/recalculate"), json!({}))
        .await
        .expect_success();
    assert_eq!(
        list_subjects_after(&context, 27).await,
        [REMINDER_SUBJECT; 2]
    );
}

#[tokio::test]
async fn sends_no_reminder_for_unavailable_quote() {
    let context = TestContext::start().await;
    context.save_standard_quote().await;
    context
        .deactivate_record("grades", &context.catalogue.grade_id)
        .await;
    assert!(list_subjects_after(&context, 27).await.is_empty());
}
