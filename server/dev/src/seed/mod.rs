//! Sample data, created through the API so that it obeys every rule.

pub mod accounts;
pub mod catalogue;
pub mod orders;
pub mod payments;
pub mod reconciliation;
pub mod shop;
pub mod test_drives;

use serde::{Deserialize, Serialize};

use crate::local_server::LocalServer;

pub const OPERATOR_EMAIL: &str = "operator@ruri.example";

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Role {
    Customer,
    Operator,
}

#[derive(Clone, Copy, Serialize)]
pub struct TestLogin {
    pub email: &'static str,
    pub role: Role,
    pub description: &'static str,
}

pub fn list_test_logins() -> Vec<TestLogin> {
    [
        accounts::TEST_LOGINS,
        catalogue::TEST_LOGINS,
        orders::TEST_LOGINS,
        shop::TEST_LOGINS,
        test_drives::TEST_LOGINS,
    ]
    .concat()
}

/// Fills a new database. A step may set the clock to create records in the past.
pub async fn seed_database(server: &LocalServer) -> anyhow::Result<()> {
    accounts::seed_accounts(server).await?;
    catalogue::seed_catalogue(server).await?;
    orders::seed_orders(server).await?;
    shop::seed_shop(server).await?;
    server.clock.follow_system_clock();
    // The seed's mail would hide the developer's own in the inbox.
    sqlx::query("DELETE FROM apalis.jobs")
        .execute(&server.state.pool)
        .await?;
    Ok(())
}

/// Renews the sample data that depends on today's date.
pub async fn refresh_seed(server: &LocalServer) -> anyhow::Result<()> {
    test_drives::seed_test_drives(server).await?;
    server.clock.follow_system_clock();
    Ok(())
}
