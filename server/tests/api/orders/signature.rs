use image::{Rgba, RgbaImage};
use reqwest::Method;
use ruri_dev::api_client::ApiResponse;
use ruri_dev::seed::orders::{SignatureForm, draw_signature, encode_png, get_text};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};

use super::fixtures::{Purchase, SalesServer, save_profile};

async fn sign_with_image(purchase: &Purchase<'_>, png: Vec<u8>) -> ApiResponse {
    purchase
        .sign_contract(SignatureForm {
            png,
            ..purchase.create_signature().await
        })
        .await
}

async fn sign_with_name(purchase: &Purchase<'_>, name: &str) -> ApiResponse {
    let signed_name = name.to_owned();
    purchase
        .sign_contract(SignatureForm {
            signed_name,
            ..purchase.create_signature().await
        })
        .await
}

async fn get_contract(purchase: &Purchase<'_>) -> Value {
    purchase
        .customer
        .get(&purchase.get_path("/contract"))
        .await
        .expect_success()
}

#[tokio::test]
async fn writes_contract_in_language_of_buyer() {
    let server = SalesServer::start().await;
    server
        .buyer
        .put("/me/language", json!({ "language": "en" }))
        .await
        .expect_success();
    let contract = get_contract(&server.create_purchase("awaiting_signature").await).await;
    let text = get_text(&contract["text"]);
    assert!(
        text.starts_with(
            "# Vehicle sales contract\nOrder number: R100001\nOrder date: 1 April 2027\n"
        ),
        "{text}"
    );
    assert!(
        text.contains(
            "\nTotal, including tax: ¥4,800,000\nDeposit: ¥50,000\nBalance: ¥4,750,000\n"
        ),
        "{text}"
    );
    assert_eq!(contract["hash"], hex::encode(Sha256::digest(text)));
}

#[tokio::test]
async fn keeps_contract_when_terms_change() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let contract = get_contract(&purchase).await;
    let terms = json!({ "version": 1, "value": { "ja": "新しい規約", "en": "New terms" } });
    let operator = server.sign_in_default_operator().await;
    operator
        .put("/operator/settings/legal-documents/terms", terms)
        .await
        .expect_success();
    assert_eq!(get_contract(&purchase).await, contract);
}

#[tokio::test]
async fn stores_signature_that_only_signer_and_operator_can_read() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let path = format!(
        "/media/{}",
        get_text(&get_contract(&purchase).await["signatureKey"])
    );
    let link = server.buyer.get(&path).await.expect_success();
    let download = server
        .anonymous
        .build_request(Method::GET, get_text(&link["url"]))
        .send()
        .await;
    assert_eq!(download.unwrap().bytes().await.unwrap(), draw_signature());
    server
        .sign_in_default_operator()
        .await
        .get(&path)
        .await
        .expect_success();
    let other_customer = server.sign_in_customer("other@example.com").await;
    other_customer
        .get(&path)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn acceptance_check_6_refuses_blank_signature() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    for background in [[0, 0, 0, 0], [255, 255, 255, 255]] {
        let png = encode_png(&RgbaImage::from_pixel(300, 100, Rgba(background)));
        sign_with_image(&purchase, png)
            .await
            .expect_problem(422, "signature_blank");
    }
    assert_eq!(purchase.get_order().await["status"], "awaiting_signature");
}

#[tokio::test]
async fn refuses_single_dot_even_in_corner() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    for dot_range in [40..55, 0..15] {
        let image = RgbaImage::from_fn(300, 100, |x, y| {
            let is_ink = dot_range.contains(&x) && dot_range.contains(&y);
            Rgba([0, 0, 0, if is_ink { 255 } else { 0 }])
        });
        sign_with_image(&purchase, encode_png(&image))
            .await
            .expect_problem(422, "signature_blank");
    }
}

#[tokio::test]
async fn accepts_light_stroke_on_dark_background() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let image = RgbaImage::from_fn(100, 100, |_, y| {
        Rgba(if y == 50 { [255; 4] } else { [0, 0, 0, 255] })
    });
    let order = sign_with_image(&purchase, encode_png(&image))
        .await
        .expect_success();
    assert_eq!(order["status"], "awaiting_deposit");
}

#[tokio::test]
async fn refuses_file_that_is_not_complete_png() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    for file in [b"GIF89a".to_vec(), draw_signature()[..200].to_vec()] {
        sign_with_image(&purchase, file)
            .await
            .expect_problem(422, "signature_invalid");
    }
}

#[tokio::test]
async fn refuses_image_wider_than_4096_pixels() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let png = encode_png(&RgbaImage::new(4097, 1));
    sign_with_image(&purchase, png)
        .await
        .expect_problem(422, "signature_too_large");
}

#[tokio::test]
async fn refuses_file_over_one_mebibyte() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let file = vec![0; 1024 * 1024 + 1];
    sign_with_image(&purchase, file)
        .await
        .expect_problem(413, "signature_too_large");
}

#[tokio::test]
async fn refuses_hash_of_other_text() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let contract_hash = hex::encode(Sha256::digest("other text"));
    let form = SignatureForm {
        contract_hash,
        ..purchase.create_signature().await
    };
    purchase
        .sign_contract(form)
        .await
        .expect_problem(422, "contract_hash_mismatch");
}

#[tokio::test]
async fn matches_signed_name_ignoring_spaces_width_and_case() {
    let server = SalesServer::start().await;
    save_profile(&server.buyer, "山田John", "ヤマダ ジョン", "090-1234-5678").await;
    let purchase = server.create_purchase("awaiting_signature").await;
    sign_with_name(&purchase, "山田　ＪＯＨＮ")
        .await
        .expect_success();
    assert_eq!(
        get_contract(&purchase).await["signedName"],
        "山田　ＪＯＨＮ"
    );
}

#[tokio::test]
async fn refuses_variant_kanji_and_shows_registered_name() {
    let server = SalesServer::start().await;
    save_profile(
        &server.buyer,
        "髙橋 花子",
        "タカハシ ハナコ",
        "090-1234-5678",
    )
    .await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let problem = sign_with_name(&purchase, "高橋 花子")
        .await
        .expect_problem(422, "signed_name_mismatch");
    assert_eq!(problem["parameters"]["registeredName"], "髙橋 花子");
}

#[tokio::test]
async fn names_empty_signed_name() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    sign_with_name(&purchase, " ")
        .await
        .expect_invalid_field("signedName");
}

#[tokio::test]
async fn refuses_body_that_is_not_multipart() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    server
        .buyer
        .post(&purchase.get_path("/signature"), json!({}))
        .await
        .expect_problem(400, "malformed_request");
}

#[tokio::test]
async fn refuses_signature_of_cancelled_order() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    purchase.cancel_order().await.expect_success();
    sign_with_name(&purchase, "見本 太郎")
        .await
        .expect_problem(409, "invalid_order_status");
}
