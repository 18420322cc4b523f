use rand::Rng;
use url::Url;
use uuid::Uuid;

use super::email_requests::{AccountRole, LINK_LIFETIME};
use super::sessions::{generate_token, hash_token};
use crate::language::Language;
use crate::mail::Mail;
use crate::state::AppState;

/// Generates the request's link and code, and mails them. They exist only in the message, and a
/// retry replaces them.
pub async fn send_sign_in_mail(state: &AppState, request_id: Uuid) -> anyhow::Result<()> {
    let token = generate_token();
    let code = format!("{:06}", rand::rng().random_range(0..1_000_000));
    // An unknown operator's request gets its hashes too, so that verification answers the same.
    let request = sqlx::query!(
        r#"UPDATE sign_in_requests AS request SET token_hash = $2, code_hash = $3, expires_at = $4
           WHERE id = $1 AND used_at IS NULL
           RETURNING role AS "role: AccountRole", email, language AS "language: Language",
                     EXISTS (SELECT FROM operators WHERE email = request.email AND is_active) AS "is_operator!""#,
        request_id, hash_token(&token), hash_token(&code), state.now() + LINK_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(request) = request else {
        return Ok(());
    };
    let mut link = match request.role {
        AccountRole::Customer => state.config.app_link_url.join("/sign-in")?,
        AccountRole::Operator if request.is_operator => {
            state.config.public_url.join("/console/sign-in")?
        }
        AccountRole::Operator => return Ok(()),
    };
    link.query_pairs_mut().append_pair("token", &token);
    let mail = build_mail(request.role, request.email, request.language, link, code);
    Ok(state.mailer.send_mail(&mail).await?)
}

fn build_mail(
    role: AccountRole,
    recipient: String,
    language: Language,
    link: Url,
    code: String,
) -> Mail {
    let (subject, instruction) = match role {
        AccountRole::Customer => language.select_text(
            (
                "Ruriにログイン",
                "スマートフォンで下のボタンを押すか、アプリに確認コードを入力してください。",
            ),
            (
                "Sign in to Ruri",
                "Tap the button on the phone that has the app, or enter the code in the app.",
            ),
        ),
        AccountRole::Operator => language.select_text(
            (
                "Ruriコンソールにログイン",
                "下のボタンを押すか、コンソールに確認コードを入力してください。",
            ),
            (
                "Sign in to the Ruri console",
                "Use the button, or enter the code in the console.",
            ),
        ),
    };
    let minutes = LINK_LIFETIME.num_minutes();
    let caution = language.select_text(
        format!("{minutes}分以内に1回だけ使えます。リンクとコードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。"),
        format!("It works once, within {minutes} minutes. Never share the link or the code. If you did not ask to sign in, you can ignore this message."),
    );
    Mail {
        recipient,
        language,
        subject: subject.to_owned(),
        paragraphs: vec![instruction.to_owned(), caution],
        verification_code: Some(code),
        action: Some((
            language.select_text("ログインする", "Sign in").to_owned(),
            link,
        )),
        ..Mail::default()
    }
}
