use crate::http::ApiRouter;
pub async fn import_postcode_file(
    _pool: &sqlx::PgPool,
    _path: &std::path::Path,
) -> anyhow::Result<u64> {
    anyhow::bail!("the postcode importer is not written yet")
}
pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
