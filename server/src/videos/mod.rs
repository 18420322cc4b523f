//! The brand videos.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::id::define_id;
use crate::input::LocalizedName;
use crate::language::LocalizedText;
use crate::media::{ImageKey, VideoKey};
use crate::state::AppState;

define_id!(VideoId);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_videos))
        .routes(routes!(create_video))
        .routes(routes!(update_video, delete_video))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Video {
    id: VideoId,
    version: i32,
    #[schema(value_type = LocalizedText)]
    title: SqlJson<LocalizedText>,
    duration_sec: i32,
    thumb_key: String,
    stream_key: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VideoDetails {
    title: LocalizedName,
    #[schema(value_type = u16, minimum = 1)]
    duration_sec: std::num::NonZeroU16,
    thumb_key: ImageKey,
    stream_key: VideoKey,
}

#[derive(Deserialize, ToSchema)]
struct VideoUpdate {
    /// The version that the operator loaded.
    version: i32,
    details: VideoDetails,
}

/// List the videos, newest first.
#[utoipa::path(get, path = "/videos", tag = "videos", params(PageRequest), responses((status = OK, body = Page<Video>)))]
async fn list_videos(
    State(state): State<AppState>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Video>>> {
    let videos = sqlx::query_as!(
        Video,
        r#"SELECT id, version, title AS "title: _", duration_sec, thumb_key, stream_key
           FROM videos WHERE id < $1 ORDER BY id DESC LIMIT $2"#,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(videos, |video| video.id.0)))
}

/// Publish a video.
#[utoipa::path(
    post, path = "/operator/videos", tag = "videos", request_body = VideoDetails,
    responses((status = CREATED, body = Video)), security(("operator" = []))
)]
async fn create_video(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(details): Json<VideoDetails>,
) -> ApiResult<(StatusCode, Json<Video>)> {
    let mut transaction = state.pool.begin().await?;
    let video = sqlx::query_as!(
        Video,
        r#"INSERT INTO videos (id, title, duration_sec, thumb_key, stream_key) VALUES ($1, $2, $3, $4, $5)
           RETURNING id, version, title AS "title: _", duration_sec, thumb_key, stream_key"#,
        VideoId::generate().0,
        json!(details.title),
        i32::from(details.duration_sec.get()),
        details.thumb_key.as_str(),
        details.stream_key.as_str(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "create_video",
        video.id,
        json!(video),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(video)))
}

/// Replace the details of a video.
#[utoipa::path(
    put, path = "/operator/videos/{id}", tag = "videos", params(("id" = VideoId, Path)),
    request_body = VideoUpdate, responses((status = OK, body = Video)), security(("operator" = []))
)]
async fn update_video(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<VideoId>,
    Json(VideoUpdate { version, details }): Json<VideoUpdate>,
) -> ApiResult<Json<Video>> {
    let mut transaction = state.pool.begin().await?;
    let video = sqlx::query_as!(
        Video,
        r#"UPDATE videos SET version = version + 1, title = $2, duration_sec = $3, thumb_key = $4, stream_key = $5
           WHERE id = $1 RETURNING id, version, title AS "title: _", duration_sec, thumb_key, stream_key"#,
        id.0,
        json!(details.title),
        i32::from(details.duration_sec.get()),
        details.thumb_key.as_str(),
        details.stream_key.as_str(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("video", id))?;
    // Returning here rolls the update back.
    if video.version - 1 != version {
        return Err(ApiError::version_conflict("video", id));
    }
    record_audit_entry(
        &mut transaction,
        operator_id,
        "update_video",
        id,
        json!(video),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(video))
}

/// Delete a video.
#[utoipa::path(
    delete, path = "/operator/videos/{id}", tag = "videos", params(("id" = VideoId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn delete_video(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<VideoId>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let title = sqlx::query_scalar!("DELETE FROM videos WHERE id = $1 RETURNING title", id.0)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("video", id))?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "delete_video",
        id,
        json!({ "title": title }),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
