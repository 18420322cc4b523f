use chrono::TimeDelta;

use super::view::{Quote, QuoteStatus, load_quote};
use crate::error::ApiResult;
use crate::orders::Notice;
use crate::state::AppState;

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::days(3);

/// Mails the owner of each valid quote once, when it has three days left.
pub async fn send_expiry_reminders(state: &AppState) -> ApiResult<()> {
    loop {
        let mut transaction = state.pool.begin().await?;
        let claimed = sqlx::query!(
            "UPDATE quotes SET reminded_at = $1 WHERE id = (
                 SELECT id FROM quotes WHERE reminded_at IS NULL AND expires_at > $1 AND expires_at <= $2
                 LIMIT 1 FOR UPDATE SKIP LOCKED
             )
             RETURNING id, user_id",
            state.now(),
            state.now() + REMINDER_LEAD_TIME,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        let Some(row) = claimed else { return Ok(()) };
        let user_id = row.user_id.into();
        let quote = load_quote(state, &mut transaction, user_id, row.id.into()).await?;
        let app_path = format!("quotes/{}", quote.id);
        if quote.status == QuoteStatus::Valid
            && let Some(notice) = Notice::start(state, &mut transaction, user_id, &app_path).await?
        {
            compose_reminder(notice, &quote)
                .send_notice(&mut transaction)
                .await?;
        }
        transaction.commit().await?;
    }
}

fn compose_reminder(notice: Notice, quote: &Quote) -> Notice {
    let language = notice.language;
    notice
        .with_subject("お見積もりの有効期限が近づいています", "Your quote expires soon")
        .with_paragraph(
            "保存されたお見積もりの有効期限が近づいています。期限を過ぎた場合も、その時点の価格で再計算してからご注文いただけます。",
            "Your saved quote expires soon. After that, you can still order by recalculating it at the prices of the day.",
        )
        .with_detail("お車", "Car", quote.car.format_name(language))
        .with_detail("お支払い総額", "Total", quote.total_jpy)
        .with_detail("有効期限", "Valid until (Japan time)", language.format_time(quote.expires_at))
}
