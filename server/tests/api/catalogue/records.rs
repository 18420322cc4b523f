use ruri_dev::seed::catalogue::create_text_pair;
use serde_json::json;

use super::context::{TestContext, select_columns};
use super::fixtures::{
    create_accessory_details, create_catalogue, create_colour_details, create_grade_details,
    create_model_details, create_record,
};
use crate::support::TestServer;

#[tokio::test]
async fn refuses_update_of_stale_version() {
    let context = TestContext::start().await;
    let catalogue = &context.catalogue;
    let model_id = &catalogue.model_id;
    for (path, details) in [
        (
            format!("/operator/models/{model_id}"),
            create_model_details(),
        ),
        (
            format!("/operator/grades/{}", catalogue.grade_id),
            create_grade_details(model_id),
        ),
        (
            format!("/operator/colours/{}", catalogue.blue_id),
            create_colour_details(model_id, "body", create_text_pair("青", "Blue")),
        ),
        (
            format!("/operator/accessories/{}", catalogue.accessory_id),
            create_accessory_details(None),
        ),
    ] {
        let update = json!({ "version": 1, "details": details });
        let (first, second) = tokio::join!(
            context.operator.put(&path, update.clone()),
            context.operator.put(&path, update)
        );
        let mut statuses = [first.status, second.status];
        statuses.sort();
        assert_eq!(statuses, [200, 409], "{path}");
    }
}

#[tokio::test]
async fn refuses_to_delete_item_with_published_price() {
    let context = TestContext::start().await;
    let catalogue = &context.catalogue;
    for (collection, id) in [
        ("grades", &catalogue.grade_id),
        ("colours", &catalogue.blue_id),
        ("accessories", &catalogue.accessory_id),
    ] {
        let response = context
            .operator
            .delete(&format!("/operator/{collection}/{id}"))
            .await;
        assert_eq!(
            response.expect_problem(409, "record_in_use")["parameters"]["usedBy"],
            "price_tables"
        );
    }
}

#[tokio::test]
async fn refuses_to_delete_model_with_grades() {
    let context = TestContext::start().await;
    let response = context
        .operator
        .delete(&format!("/operator/models/{}", context.catalogue.model_id))
        .await;
    assert_eq!(
        response.expect_problem(409, "record_in_use")["parameters"]["usedBy"],
        "grades"
    );
}

#[tokio::test]
async fn deletes_records_that_were_never_priced() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let catalogue = create_catalogue(&operator).await;
    for (collection, id) in [
        ("accessories", catalogue.accessory_id),
        ("colours", catalogue.white_id),
        ("colours", catalogue.blue_id),
        ("colours", catalogue.interior_id),
        ("grades", catalogue.grade_id),
        ("models", catalogue.model_id),
    ] {
        operator
            .delete(&format!("/operator/{collection}/{id}"))
            .await
            .expect_success();
    }
    assert_eq!(
        operator.get("/operator/catalogue").await.expect_success(),
        json!({ "models": [], "grades": [], "colours": [], "accessories": [] })
    );
}

#[tokio::test]
async fn removes_images_of_deleted_grade() {
    let context = TestContext::start().await;
    let model_id = &context.catalogue.model_id;
    let grade_id = create_record(&context.operator, "grades", create_grade_details(model_id)).await;
    let image = json!({ "gradeId": grade_id, "colourId": context.catalogue.blue_id, "angle": "front", "imageKey": "public/a.webp" });
    context
        .update_record("models", model_id, json!({ "exteriorImages": [image] }))
        .await
        .expect_success();
    context
        .operator
        .delete(&format!("/operator/grades/{grade_id}"))
        .await
        .expect_success();
    let model = context
        .update_record("models", model_id, json!({}))
        .await
        .expect_success();
    assert_eq!(model["details"]["exteriorImages"], json!([]));
}

#[tokio::test]
async fn normalizes_hex_colour_as_typed() {
    let context = TestContext::start().await;
    let colour = context
        .update_record(
            "colours",
            &context.catalogue.blue_id,
            json!({ "hex": " １ａ2b3c" }),
        )
        .await
        .expect_success();
    assert_eq!(colour["details"]["hex"], "#1A2B3C");
}

#[tokio::test]
async fn names_invalid_field_of_update() {
    let context = TestContext::start().await;
    let catalogue = &context.catalogue;
    let model = ("models", &catalogue.model_id);
    let grade = ("grades", &catalogue.grade_id);
    let colour = ("colours", &catalogue.blue_id);
    let body_image =
        json!({ "colourId": catalogue.blue_id, "view": "driver", "imageKey": "public/a.webp" });
    for ((collection, id), overrides, field) in [
        (
            model,
            json!({ "name": create_text_pair(" ", "Name") }),
            "name.ja",
        ),
        (
            model,
            json!({ "heroImageKey": "private/a/b.png" }),
            "heroImageKey",
        ),
        (
            model,
            json!({ "heroImageKey": "public/a.mp4" }),
            "heroImageKey",
        ),
        (
            model,
            json!({ "interiorImages": [body_image] }),
            "interiorImages[0]",
        ),
        (
            grade,
            json!({ "specs": { "lengthMm": 0 } }),
            "specs.lengthMm",
        ),
        (
            grade,
            json!({ "leadTime": { "minWeeks": 8, "maxWeeks": 6 } }),
            "leadTime.maxWeeks",
        ),
        (grade, json!({ "modelId": catalogue.grade_id }), "modelId"),
        (colour, json!({ "hex": "red" }), "hex"),
        (colour, json!({ "kind": "interior" }), "kind"),
    ] {
        context
            .update_record(collection, id, overrides)
            .await
            .expect_invalid_field(&format!("details.{field}"));
    }
}

#[tokio::test]
async fn refuses_grade_of_unknown_model() {
    let context = TestContext::start().await;
    let details = create_grade_details(&context.catalogue.grade_id);
    context
        .operator
        .post("/operator/grades", details)
        .await
        .expect_invalid_field("modelId");
}

#[tokio::test]
async fn writes_change_to_audit_log() {
    let context = TestContext::start().await;
    context
        .deactivate_record("grades", &context.catalogue.grade_id)
        .await;
    let log = context
        .operator
        .get("/operator/audit-entries?limit=1")
        .await
        .expect_success();
    assert_eq!(
        select_columns(&log["items"], &["/action", "/subject"]),
        json!([["update_grade", context.catalogue.grade_id]])
    );
}
