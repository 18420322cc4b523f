use std::sync::{Arc, PoisonError, RwLock};

use axum::body::Bytes;
use sqlx::{Connection, PgConnection, PgPool};
use uuid::Uuid;

use super::routes::serialize_catalogue;
use super::{Catalogue, CatalogueErrorCode, CatalogueRecords, build_catalogue};
use crate::error::{ApiError, ApiResult};
use crate::pricing::{PriceTable, find_current_price_table};

/// The catalogue and the current price table at one revision.
pub struct Snapshot {
    pub revision: Uuid,
    pub records: CatalogueRecords,
    pub price_table: Option<PriceTable>,
    pub catalogue: Catalogue,
    pub(super) response_body: Bytes,
}

impl Snapshot {
    pub fn get_price_table(&self) -> ApiResult<&PriceTable> {
        self.price_table.as_ref().ok_or_else(|| {
            ApiError::conflict(
                CatalogueErrorCode::PriceTableNotPublished,
                "no price table has been published",
            )
        })
    }

    async fn load(connection: &mut PgConnection) -> ApiResult<Self> {
        // The lock keeps a change from committing between these queries.
        let mut transaction = connection.begin().await?;
        let revision = sqlx::query_scalar!("SELECT revision FROM catalogue_revision FOR SHARE")
            .fetch_one(&mut *transaction)
            .await?;
        let records = CatalogueRecords::load(&mut transaction).await?;
        let price_table = find_current_price_table(&mut transaction).await?;
        transaction.commit().await?;

        let catalogue = price_table
            .as_ref()
            .map(|table| build_catalogue(&records, &table.prices))
            .unwrap_or_default();
        let response_body = serialize_catalogue(&catalogue, price_table.as_ref())?;
        Ok(Self {
            revision,
            records,
            price_table,
            catalogue,
            response_body,
        })
    }
}

#[derive(Default)]
pub struct CatalogueCache(RwLock<Option<Arc<Snapshot>>>);

impl CatalogueCache {
    /// Returns the snapshot of `revision` or a later one. The caller reads `revision` as a column
    /// of its own query, so that a cache hit costs no query.
    pub async fn get_snapshot(
        &self,
        connection: &mut PgConnection,
        revision: Uuid,
    ) -> ApiResult<Arc<Snapshot>> {
        let cached = self
            .0
            .read()
            .unwrap_or_else(PoisonError::into_inner)
            .clone();
        if let Some(snapshot) = cached.filter(|snapshot| snapshot.revision == revision) {
            return Ok(snapshot);
        }
        let snapshot = Arc::new(Snapshot::load(connection).await?);
        *self.0.write().unwrap_or_else(PoisonError::into_inner) = Some(snapshot.clone());
        Ok(snapshot)
    }

    pub async fn get_current_snapshot(&self, pool: &PgPool) -> ApiResult<Arc<Snapshot>> {
        let mut connection = pool.acquire().await?;
        let revision = sqlx::query_scalar!("SELECT revision FROM catalogue_revision")
            .fetch_one(&mut *connection)
            .await?;
        self.get_snapshot(&mut connection, revision).await
    }
}
