use axum::body::Bytes;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::StatusCode;
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::aggregate::load_own_aggregate;
use super::contract::load_contract;
use super::model::{Order, lock_order};
use super::responses::{OrderDetail, commit_customer_change};
use super::signature_image::validate_signature_image;
use super::transition::transition_order;
use super::{Actor, Cause, OrderErrorCode, OrderId, OrderStatus};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult, RequestErrorCode};
use crate::http::{ApiRouter, Json, Path};
use crate::input::{Name, create_match_key};
use crate::media::MediaKey;
use crate::state::AppState;

const MAX_SIGNATURE_BYTES: usize = 1024 * 1024;
/// Room for the text fields and the multipart headers.
const MAX_FORM_OVERHEAD_BYTES: usize = 16 * 1024;

/// Keeps large images from taking every core.
static DECODING_PERMITS: Semaphore = Semaphore::const_new(2);

pub fn build_routes() -> ApiRouter {
    let body_limit = DefaultBodyLimit::max(MAX_SIGNATURE_BYTES + MAX_FORM_OVERHEAD_BYTES);
    ApiRouter::new()
        .routes(routes!(sign_order))
        .layer(body_limit)
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
struct SignatureForm {
    /// A PNG of at most 1 MiB and 4096 × 4096 pixels.
    #[schema(value_type = String, format = Binary)]
    signature: Bytes,
    signed_name: Name,
    /// The SHA-256 of the contract text that the app displayed, in hexadecimal.
    contract_hash: String,
}

/// Sign an order's contract. The first signature is kept, and a later one changes nothing.
#[utoipa::path(
    post, path = "/orders/{id}/signature", tag = "orders", security(("customer" = [])),
    params(("id" = OrderId, Path)),
    request_body(content = SignatureForm, content_type = "multipart/form-data"),
    responses((status = OK, body = OrderDetail)),
)]
async fn sign_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<OrderId>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<OrderDetail>> {
    let multipart = multipart.map_err(|rejection| create_malformed_error(rejection.body_text()))?;
    let form = read_form(multipart).await?;
    let mut connection = state.pool.acquire().await?;
    let aggregate = load_own_aggregate(&mut connection, user_id, order_id).await?;
    let contract = load_contract(&mut connection, order_id).await?;
    drop(connection);
    validate_form(&form, &aggregate.order, &contract.hash).await?;

    // Stored before the order is locked, under a key of its own, so that it replaces nothing.
    let key = MediaKey::generate_private(user_id, "png");
    if aggregate.order.status == OrderStatus::AwaitingSignature {
        let media = &state.media;
        media.put_object(&key, "image/png", form.signature).await?;
    }

    let mut transaction = state.pool.begin().await?;
    let mut order = lock_order(&mut transaction, order_id).await?;
    order.require_status(order.status != OrderStatus::Cancelled)?;
    if order.status == OrderStatus::AwaitingSignature {
        sqlx::query!(
            "UPDATE contracts SET signature_key = $2, signed_name = $3, signed_at = $4 WHERE order_id = $1",
            order_id.0,
            key.as_str(),
            form.signed_name.as_str(),
            state.now(),
        )
        .execute(&mut *transaction)
        .await?;
        let (status, cause) = (OrderStatus::AwaitingDeposit, Cause::new(Actor::Customer));
        transition_order(&state, &mut transaction, &mut order, status, cause).await?;
    }
    commit_customer_change(&state, transaction, order_id).await
}

async fn validate_form(form: &SignatureForm, order: &Order, contract_hash: &str) -> ApiResult<()> {
    if !form.contract_hash.eq_ignore_ascii_case(contract_hash) {
        let detail = format!("contractHash differs from the contract's hash {contract_hash}");
        let code = OrderErrorCode::ContractHashMismatch;
        return Err(ApiError::unprocessable(code, "contractHash", detail));
    }
    let registered_name = &order.buyer.name_kanji;
    if create_match_key(&form.signed_name) != create_match_key(registered_name) {
        let detail = "signedName differs from the buyer's nameKanji";
        let code = OrderErrorCode::SignedNameMismatch;
        let error = ApiError::unprocessable(code, "signedName", detail);
        return Err(error.with_parameter("registeredName", registered_name));
    }
    let permit = DECODING_PERMITS.acquire().await;
    let png = form.signature.clone();
    let decoding = tokio::task::spawn_blocking(move || {
        // Moved here because decoding continues when the request is cancelled.
        let _permit = permit;
        validate_signature_image(&png)
    });
    decoding.await.map_err(ApiError::internal)?
}

async fn read_form(mut multipart: Multipart) -> ApiResult<SignatureForm> {
    let (mut signature, mut signed_name, mut contract_hash) = (None, None, None);
    while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
        match field.name() {
            Some("signature") => signature = Some(field.bytes().await.map_err(convert_error)?),
            Some("signedName") => signed_name = Some(field.text().await.map_err(convert_error)?),
            Some("contractHash") => {
                contract_hash = Some(field.text().await.map_err(convert_error)?)
            }
            _ => {}
        }
    }
    let signature = require_field(signature, "signature")?;
    if signature.len() > MAX_SIGNATURE_BYTES {
        return Err(create_size_error());
    }
    let signed_name = require_field(signed_name, "signedName")?.parse();
    Ok(SignatureForm {
        signature,
        signed_name: signed_name.map_err(|detail| ApiError::invalid_field("signedName", detail))?,
        contract_hash: require_field(contract_hash, "contractHash")?,
    })
}

fn require_field<T>(value: Option<T>, field: &str) -> ApiResult<T> {
    value.ok_or_else(|| ApiError::invalid_field(field, format!("{field} is missing")))
}

fn convert_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => create_size_error(),
        _ => create_malformed_error(error.body_text()),
    }
}

fn create_size_error() -> ApiError {
    let detail = format!("signature exceeds MAX_SIGNATURE_BYTES {MAX_SIGNATURE_BYTES}");
    let code = OrderErrorCode::SignatureTooLarge;
    ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, code, detail).with_field("signature")
}

fn create_malformed_error(detail: String) -> ApiError {
    let code = RequestErrorCode::MalformedRequest;
    ApiError::new(StatusCode::BAD_REQUEST, code, detail)
}
