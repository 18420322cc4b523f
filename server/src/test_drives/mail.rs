use chrono::{DateTime, Utc};
use icalendar::{Calendar, Component, Event, EventLike};
use sqlx::PgConnection;

use super::BookingId;
use super::booking::{BookingDetails, TestDriveBooking, load_booking};
use crate::clock::BUSINESS_TIME_ZONE;
use crate::error::ApiResult;
use crate::language::Language;
use crate::live::{LiveTopic, publish_update};
use crate::mail::MailAttachment;
use crate::orders::Notice;
use crate::state::AppState;
use crate::users::UserId;

pub enum BookingEvent {
    Booked,
    ReminderDue,
    CancelledByCustomer,
    CancelledByStore,
}

/// Mails the customer and updates their devices. Returns the booking as it is after the event.
pub async fn announce_booking_event(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: UserId,
    id: BookingId,
    event: BookingEvent,
) -> ApiResult<TestDriveBooking> {
    let booking = load_booking(&mut *connection, user_id, id, state.now()).await?;
    let app_path = format!("/test-drive-bookings/{id}");
    if let Some(notice) = Notice::start(state, connection, user_id, &app_path).await? {
        compose_notice(notice, &booking.details, event, state.now())
            .send_notice(connection)
            .await?;
    }
    publish_update(connection, user_id, LiveTopic::TestDriveBookings).await?;
    Ok(booking)
}

fn compose_notice(
    notice: Notice,
    booking: &BookingDetails,
    event: BookingEvent,
    now: DateTime<Utc>,
) -> Notice {
    let language = notice.language;
    let notice = match event {
        BookingEvent::Booked => add_visit_notes(
            notice
                .with_subject("試乗のご予約を承りました", "Your test drive is booked")
                .with_paragraph("ご予約ありがとうございます。添付ファイルからカレンダーに追加できます。", "Thank you for booking. Open the attachment to add it to your calendar.")
                .with_attachment(create_calendar_attachment(booking, language, now)),
        ),
        BookingEvent::ReminderDue => add_visit_notes(
            notice
                .with_subject("明日は試乗のご予約日です", "Your test drive is tomorrow")
                .with_paragraph("明日のご来店をお待ちしております。", "We look forward to seeing you tomorrow."),
        ),
        BookingEvent::CancelledByCustomer => notice
            .with_subject("試乗のご予約をキャンセルしました", "Your test drive is cancelled")
            .with_paragraph("下記のご予約をキャンセルしました。またのご予約をお待ちしております。", "We have cancelled this booking as you asked. You are welcome to book again."),
        BookingEvent::CancelledByStore => notice
            .with_subject("試乗のご予約の中止について", "We had to cancel your test drive")
            .with_paragraph("誠に申し訳ございません。店舗の都合により、下記の試乗を中止いたしました。お手数ですが、アプリから別の日時をお選びください。", "We are sorry: the store can no longer offer this test drive. Please choose another time in the app."),
    };
    notice
        .with_detail(
            "日時",
            "Time (Japan time)",
            format_period(booking, language),
        )
        .with_detail("モデル", "Model", booking.model_name.get_text(language))
        .with_detail("店舗", "Store", booking.store_name.get_text(language))
        .with_detail("住所", "Address", booking.store_address.get_text(language))
}

fn add_visit_notes(notice: Notice) -> Notice {
    notice.with_paragraph(
        "当日は運転免許証をお持ちください。キャンセルは開始の2時間前までアプリで承ります。",
        "Please bring your driving licence. You can cancel in the app until 2 hours before the start.",
    )
}

fn format_period(booking: &BookingDetails, language: Language) -> String {
    let [start, end] = [booking.starts_at, booking.ends_at]
        .map(|instant| instant.with_timezone(&BUSINESS_TIME_ZONE));
    let date = language.format_date(start.date_naive());
    format!("{date} {}–{}", start.format("%H:%M"), end.format("%H:%M"))
}

fn create_calendar_attachment(
    booking: &BookingDetails,
    language: Language,
    now: DateTime<Utc>,
) -> MailAttachment {
    let title = language.select_text("試乗", "test drive");
    let event = Event::new()
        .uid(&booking.id.to_string())
        .timestamp(now)
        .summary(&format!(
            "Ruri {} {title}",
            booking.model_name.get_text(language)
        ))
        .location(&format!(
            "{}, {}",
            booking.store_name.get_text(language),
            booking.store_address.get_text(language)
        ))
        .starts(booking.starts_at)
        .ends(booking.ends_at)
        .done();
    MailAttachment {
        file_name: "test-drive.ics".to_owned(),
        content_type: "text/calendar; charset=utf-8".to_owned(),
        content: Calendar::new().push(event).to_string(),
    }
}
