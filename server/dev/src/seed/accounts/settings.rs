use serde_json::json;

use crate::local_server::LocalServer;
use crate::seed::OPERATOR_EMAIL;

macro_rules! include_document {
    ($kind:literal) => {
        (
            concat!("legal-documents/", $kind),
            json!({
                "ja": include_str!(concat!("legal/", $kind, ".ja.txt")),
                "en": include_str!(concat!("legal/", $kind, ".en.txt")),
            }),
        )
    };
}

/// Saves every setting that selling requires. No day is closed.
pub async fn save_sample_settings(server: &LocalServer) {
    let seller = json!({
        "name": { "ja": "Ruri株式会社", "en": "Ruri Co., Ltd." },
        "representative": "見本 花子",
        "address": {
            "ja": "〒100-0005 東京都千代田区丸の内0-0-0",
            "en": "0-0-0 Marunouchi, Chiyoda-ku, Tokyo 100-0005",
        },
        "phone": "0120-000-000",
        "supportEmail": "support@ruri.example",
        "supportHours": { "ja": "毎日 10:00〜18:00", "en": "Daily, 10:00–18:00" },
        "invoiceRegistrationNumber": "T1234567890123",
    });
    let bank_account = json!({
        "bankName": "見本銀行",
        "branchName": "本店営業部",
        "accountType": "ordinary",
        "accountNumber": "1234567",
        "holderName": "ルリ(カ",
    });
    let settings = [
        ("seller", seller),
        ("bank-account", bank_account),
        include_document!("terms"),
        include_document!("privacy_policy"),
        include_document!("seller_notice"),
    ];
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    for (path, value) in settings {
        let request = json!({ "version": 0, "value": value });
        operator
            .put(&format!("/operator/settings/{path}"), request)
            .await
            .expect_success();
    }
}
