use chrono::TimeDelta;
use url::Url;

use super::view::{Quote, QuoteStatus, load_quote};
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::mail::{Mail, enqueue_mail};
use crate::state::AppState;

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::days(3);

/// Mails the owner of each valid quote once, when it has three days left.
pub async fn send_expiry_reminders(state: &AppState) -> ApiResult<()> {
    loop {
        let mut transaction = state.pool.begin().await?;
        let claimed = sqlx::query!(
            r#"UPDATE quotes SET reminded_at = $1 FROM users
               WHERE users.id = user_id AND quotes.id = (
                   SELECT id FROM quotes WHERE reminded_at IS NULL AND expires_at > $1 AND expires_at <= $2
                   LIMIT 1 FOR UPDATE SKIP LOCKED
               )
               RETURNING quotes.id, user_id, email AS "email!", language AS "language: Language""#,
            state.now(),
            state.now() + REMINDER_LEAD_TIME,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        let Some(row) = claimed else { return Ok(()) };
        let quote = load_quote(state, &mut transaction, row.user_id.into(), row.id.into()).await?;
        if quote.status == QuoteStatus::Valid {
            let link = state
                .config
                .app_link_url
                .join(&format!("/quotes/{}", quote.id))
                .map_err(ApiError::internal)?;
            enqueue_mail(
                &mut transaction,
                create_reminder(&quote, row.email, row.language, link),
            )
            .await?;
        }
        transaction.commit().await?;
    }
}

fn create_reminder(quote: &Quote, recipient: String, language: Language, link: Url) -> Mail {
    let select = |japanese: &str, english: &str| language.select_text(japanese, english).to_owned();
    let expiry_text = language.format_time(quote.expires_at);
    Mail {
        recipient,
        language,
        subject: select(
            "お見積もりの有効期限が近づいています",
            "Your quote expires soon",
        ),
        paragraphs: vec![select(
            "保存されたお見積もりの有効期限が近づいています。期限を過ぎた場合も、その時点の価格で再計算してからご注文いただけます。",
            "Your saved quote expires soon. After that, you can still order by recalculating it at the prices of the day.",
        )],
        details: vec![
            (select("お車", "Car"), quote.car.format_name(language)),
            (select("お支払い総額", "Total"), quote.total_jpy.to_string()),
            (select("有効期限", "Valid until (Japan time)"), expiry_text),
        ],
        action: Some((select("お見積もりを見る", "View quote"), link)),
        ..Mail::default()
    }
}
