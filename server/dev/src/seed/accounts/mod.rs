mod settings;

use serde_json::json;
pub use settings::save_sample_settings;

use super::{OPERATOR_EMAIL, Role, TestLogin};
use crate::local_server::LocalServer;

const CUSTOMER_EMAIL: &str = "customer@example.com";

pub const TEST_LOGINS: &[TestLogin] = &[
    TestLogin {
        email: OPERATOR_EMAIL,
        role: Role::Operator,
        description: "Sales operator",
    },
    TestLogin {
        email: CUSTOMER_EMAIL,
        role: Role::Customer,
        description: "A profile and an address, and no orders",
    },
];

pub async fn seed_accounts(server: &LocalServer) -> anyhow::Result<()> {
    save_sample_settings(server).await;
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    let closed_days = json!({ "version": 0, "value": { "weekdays": [2], "dates": [] } });
    operator
        .put("/operator/settings/closed-days", closed_days)
        .await
        .expect_success();

    let customer = server.sign_in_customer(CUSTOMER_EMAIL).await;
    let address = json!({
        "postcode": "1500001", "prefecture": "東京都", "city": "渋谷区",
        "street": "神宮前0-1-2", "building": "見本レジデンス 301",
    });
    customer.post("/addresses", address).await.expect_success();
    Ok(())
}
