//! A bank statement for the seeded transfers. Its rows never change, so a second import adds none.

use axum::Router;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use axum::routing::get;
use chrono::NaiveDate;
use ruri_server::error::ApiResult;
use ruri_server::state::AppState;

const PAYER_EMAIL: &str = "transfers@example.com";
/// The seeded payer's name as a bank prints it.
const PAYER_NAME: &str = "ﾐﾎﾝ ｷﾖｳｺ";
const OPENING_BALANCE_JPY: i64 = 12_000_000;

#[derive(sqlx::FromRow)]
struct SeededTransfers {
    booked_date: NaiveDate,
    recorded_jpy: i64,
    balance_jpy: i64,
    balance_reference: String,
    deposit_jpy: i64,
    deposit_reference: String,
}

pub fn build_dev_routes() -> Router<AppState> {
    Router::new().route("/dev/sample-statement.csv", get(get_sample_statement))
}

async fn get_sample_statement(State(state): State<AppState>) -> ApiResult<impl IntoResponse> {
    // The seed creates a partly received balance, an overdue deposit and a recent deposit.
    let query = sqlx::query_as(
        "WITH seeded AS (
             SELECT payments.* FROM payments JOIN users ON users.id = user_id
             WHERE email = $1 AND method = 'bank_transfer' ORDER BY payments.id LIMIT 3
         )
         SELECT entry.booked_date, entry.amount_jpy AS recorded_jpy,
             balance.amount_jpy AS balance_jpy, balance.reference_number AS balance_reference,
             deposit.amount_jpy AS deposit_jpy, deposit.reference_number AS deposit_reference
         FROM seeded balance JOIN ledger_entries entry ON entry.payment_id = balance.id, seeded deposit
         WHERE balance.kind = 'balance' AND deposit.kind = 'deposit'
         ORDER BY entry.created_at, deposit.id DESC LIMIT 1",
    );
    let transfers = query.bind(PAYER_EMAIL).fetch_one(&state.pool).await?;
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (header::CONTENT_DISPOSITION, "attachment"),
    ];
    Ok((headers, format_statement(&transfers)))
}

fn format_statement(transfers: &SeededTransfers) -> String {
    let balance_payer = format!("{} {PAYER_NAME}", transfers.balance_reference);
    let deposit_payer = format!("{PAYER_NAME}{}", transfers.deposit_reference);
    let rows = [
        (balance_payer.as_str(), transfers.recorded_jpy),
        (
            &balance_payer,
            transfers.balance_jpy - transfers.recorded_jpy,
        ),
        (&deposit_payer, transfers.deposit_jpy),
        // The overdue deposit, without its reference number.
        (PAYER_NAME, transfers.deposit_jpy),
        ("振込手数料", -440),
        ("普通預金利息", 128),
    ];
    let date = transfers.booked_date.format("%Y%m%d");
    let mut balance_jpy = OPENING_BALANCE_JPY;
    let mut statement = "\u{feff}日付,摘要,入金金額,出金金額,残高,メモ\r\n".to_owned();
    for (description, amount_jpy) in rows {
        balance_jpy += amount_jpy;
        let amount_cells = match amount_jpy {
            0.. => format!("{amount_jpy},"),
            _ => format!(",{}", -amount_jpy),
        };
        statement += &format!("{date},{description},{amount_cells},{balance_jpy},\r\n");
    }
    statement
}
