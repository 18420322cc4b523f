use std::sync::Arc;

use chrono::{DateTime, Utc};
use derive_more::Deref;
use sqlx::PgPool;

use crate::auth::{IdentityClient, IdentityEndpoints};
use crate::catalogue::CatalogueCache;
use crate::clock::Clock;
use crate::config::Config;
use crate::live::LiveHub;
use crate::mail::Mailer;
use crate::media::MediaStore;
use crate::payments::PaymentProviders;

/// What an entry point chooses: production and development pass different implementations.
pub struct Dependencies {
    pub clock: Arc<dyn Clock>,
    pub payment_providers: PaymentProviders,
    pub identity_endpoints: IdentityEndpoints,
}

#[derive(Clone, Deref)]
#[deref(forward)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub payment_providers: PaymentProviders,
    pub identity_client: IdentityClient,
    pub live_hub: LiveHub,
    pub mailer: Mailer,
    pub media: MediaStore,
    pub catalogue_cache: CatalogueCache,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, dependencies: Dependencies) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            pool,
            clock: dependencies.clock,
            payment_providers: dependencies.payment_providers,
            identity_client: IdentityClient::new(dependencies.identity_endpoints),
            live_hub: LiveHub::default(),
            mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
            media: MediaStore::new(&config.s3),
            catalogue_cache: CatalogueCache::default(),
            config,
        })))
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now()
    }
}
