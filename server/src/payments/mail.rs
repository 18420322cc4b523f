use sqlx::PgConnection;

use super::{LedgerEntry, Payment, PaymentStatus, PaymentTarget, Refund, RefundStatus};
use crate::error::ApiResult;
use crate::input::BankAccount;
use crate::orders::Notice;
use crate::settings::{Seller, load_setting};
use crate::state::AppState;

impl PaymentTarget {
    /// Returns `None` if the customer's account is deleted.
    pub async fn start_notice(
        &self,
        state: &AppState,
        connection: &mut PgConnection,
    ) -> ApiResult<Option<Notice>> {
        let notice = Notice::start(state, connection, self.user_id, &self.app_path).await?;
        Ok(notice.map(|notice| {
            let product_name = self.product_name.get_text(notice.language);
            notice
                .with_detail("注文番号", "Order number", &self.number)
                .with_detail("商品", "Product", product_name)
        }))
    }
}

pub(super) async fn send_transfer_instructions(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    payment: &Payment,
) -> ApiResult<()> {
    let account: BankAccount = load_setting(&mut *connection).await?;
    let Some(notice) = target.start_notice(state, connection).await? else {
        return Ok(());
    };
    let language = notice.language;
    let reference_number = payment.reference_number.as_deref().unwrap_or_default();
    let payer_name = format!("{reference_number} {}", payment.payer_name_kana);
    let deadline = payment.due_at.map(|at| language.format_time(at));
    notice
        .with_subject("お振込先のご案内", "Bank transfer details")
        .with_paragraph(
            "下記の口座へ、期限までにお振り込みください。振込依頼人名は、下記のとおり照会番号とお名前をご入力ください。複数回に分けてお振り込みいただくこともできます。",
            "Please transfer the amount to this account by the deadline. Enter the payer name as below: the reference number, then your name. You can pay in several transfers.",
        )
        .with_detail("お振込金額", "Amount", payment.remaining_jpy)
        .with_detail("金融機関名", "Bank", account.bank_name)
        .with_detail("支店名", "Branch", account.branch_name)
        .with_detail("預金種目", "Account type", account.account_type.get_label(language))
        .with_detail("口座番号", "Account number", account.account_number)
        .with_detail("口座名義", "Account holder", account.holder_name)
        .with_detail("振込依頼人名", "Payer name", payer_name)
        .with_detail("お振込期限", "Deadline", deadline.unwrap_or_default())
        .send_notice(connection)
        .await
}

/// The notice that 特定商取引法 requires for money received before delivery. `payment` is as it
/// was before `receipt`, which is already in the ledger.
pub(super) async fn send_prepayment_notice(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    payment: &Payment,
    receipt: &LedgerEntry,
) -> ApiResult<()> {
    // Money for a finished payment is not accepted, and its refund has its own notice.
    if payment.status != PaymentStatus::Pending {
        return Ok(());
    }
    let Some(notice) = target.start_notice(state, connection).await? else {
        return Ok(());
    };
    let seller: Seller = load_setting(&mut *connection).await?;
    let cumulative_jpy = sqlx::query_scalar!(
        r#"SELECT sum(received_jpy - refunded_jpy)::bigint AS "sum!: crate::money::Yen"
           FROM payment_details WHERE target_id = $1"#,
        target.id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let language = notice.language;
    let received_date = language.format_date(receipt.booked_date);
    let delivery_timing = target.delivery_timing.get_text(language);
    let seller_address = language.select_text(seller.address.ja, seller.address.en);
    notice
        .with_subject("ご入金を確認しました", "We have received your payment")
        .with_paragraph(
            "ご入金ありがとうございます。お申し込みを承諾し、下記のとおり代金を受領しました。",
            "Thank you. We accept your order and have received the payment below.",
        )
        .with_detail("受領金額", "Amount received", receipt.amount_jpy)
        .with_detail("受領金額の累計", "Total received", cumulative_jpy)
        .with_detail("受領日", "Date received", received_date)
        .with_detail("お引き渡し時期", "Delivery", delivery_timing)
        .with_detail(
            "販売業者",
            "Seller",
            language.select_text(seller.name.ja, seller.name.en),
        )
        .with_detail("所在地", "Address", seller_address)
        .with_detail("電話番号", "Phone", seller.phone)
        .send_notice(connection)
        .await
}

pub(super) async fn send_failure_notice(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    payment: &Payment,
) -> ApiResult<()> {
    let Some(notice) = target.start_notice(state, connection).await? else {
        return Ok(());
    };
    notice
        .with_subject(
            "お支払いが完了しませんでした",
            "Your payment was not completed",
        )
        .with_paragraph(
            "下記のお支払いは完了していません。お手数ですが、アプリからもう一度お手続きください。",
            "The payment below was not completed. Please start it again in the app.",
        )
        .with_detail("金額", "Amount", payment.amount_jpy)
        .send_notice(connection)
        .await
}

pub(super) async fn send_reversal_notice(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    receipt: &LedgerEntry,
) -> ApiResult<()> {
    let Some(notice) = target.start_notice(state, connection).await? else {
        return Ok(());
    };
    let received_date = notice.language.format_date(receipt.booked_date);
    notice
        .with_subject("ご入金記録の訂正", "A correction to your payments")
        .with_paragraph(
            "下記のご入金は誤って記録されたものであったため、取り消しました。ご迷惑をおかけし、申し訳ございません。現在のお支払い状況はアプリでご確認ください。",
            "We recorded the payment below by mistake and have removed it. We are sorry for the confusion. The app shows what is due now.",
        )
        .with_detail("金額", "Amount", receipt.amount_jpy)
        .with_detail("記録した受領日", "Recorded date", received_date)
        .send_notice(connection)
        .await
}

pub(super) async fn send_refund_notice(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    refund: &Refund,
) -> ApiResult<()> {
    let Some(notice) = target.start_notice(state, connection).await? else {
        return Ok(());
    };
    let mut notice = match refund.status {
        RefundStatus::ToDecide => notice
            .with_subject("ご返金について確認しています", "We are reviewing your refund")
            .with_paragraph(
                "お預かりしている下記の金額について、規約に基づきご返金額を確認しています。ご返金先の口座をアプリのマイページでご登録ください。",
                "We hold the amount below and are reviewing its refund under the terms. Please add your bank account on My Page in the app.",
            ),
        RefundStatus::Approved => notice
            .with_subject("ご返金が決定しました", "Your refund is approved")
            .with_paragraph(
                "マイページにご登録の口座へお振り込みいたします。未登録の場合は、アプリからご登録ください。",
                "We will transfer it to the bank account on My Page. If you have not added one, please do so in the app.",
            ),
        RefundStatus::Declined => notice
            .with_subject("ご返金の確認結果", "Our decision on your refund")
            .with_paragraph(
                "誠に恐れ入りますが、下記の理由によりご返金いたしかねます。",
                "We are sorry that we cannot refund this amount, for the reason below.",
            ),
        RefundStatus::Paid => notice
            .with_subject("ご返金が完了しました", "Your refund has been paid")
            .with_paragraph("下記のとおりご返金いたしました。", "We have paid the refund below."),
    }
    .with_detail("対象金額", "Amount held", refund.amount_jpy);
    if let Some(approved_jpy) = refund.approved_jpy {
        notice = notice.with_detail("ご返金額", "Refund", approved_jpy);
    }
    if let Some(reason) = &refund.reason {
        notice = notice.with_detail("理由", "Reason", reason);
    }
    notice.send_notice(connection).await
}
