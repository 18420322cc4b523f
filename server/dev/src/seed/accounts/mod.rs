use super::TestLogin;
use crate::local_server::LocalServer;

pub const TEST_LOGINS: &[TestLogin] = &[];

pub async fn seed_accounts(_server: &LocalServer) -> anyhow::Result<()> {
    Ok(())
}
