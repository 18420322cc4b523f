//! Creates the demo catalogue from data/*.json and each model's generated model.json.

use std::collections::HashMap;
use std::sync::LazyLock;

use futures::future::join_all;
use serde::Deserialize;
use serde_json::{Value, json};

use super::assets::{get_asset_path, upload_asset, upload_gallery};
use super::{merge_fields, read_json};
use crate::api_client::{ApiClient, get_id};

const MODEL_FILES: [&str; 3] = [
    include_str!("data/nagi.json"),
    include_str!("data/minamo.json"),
    include_str!("data/takane.json"),
];

static OPTIONS: LazyLock<DemoOptions> = LazyLock::new(|| {
    serde_json::from_str(include_str!("data/options.json")).expect("options.json is valid")
});

#[derive(Deserialize)]
struct DemoOptions {
    equipment: HashMap<String, Value>,
    colours: Vec<DemoItem>,
    accessories: Vec<DemoItem>,
}

#[derive(Deserialize)]
struct DemoModel {
    slug: String,
    details: Value,
    grades: Vec<DemoItem>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DemoItem {
    slug: String,
    details: Value,
    price: Value,
    /// Keys of `DemoOptions::equipment`, for a grade.
    #[serde(default)]
    equipment: Vec<String>,
    /// The models that an accessory fits; empty for all.
    #[serde(default)]
    model_slugs: Vec<String>,
}

pub fn get_colour_name(slug: &str) -> String {
    let colour = OPTIONS.colours.iter().find(|colour| colour.slug == slug);
    let name = colour.and_then(|colour| colour.details["name"]["en"].as_str());
    name.unwrap_or_else(|| panic!("options.json has no colour {slug}"))
        .to_owned()
}

/// Returns the prices of the new records.
pub async fn create_records(operator: &ApiClient) -> anyhow::Result<Value> {
    let mut builder = CatalogueBuilder {
        operator,
        prices: serde_json::from_str(include_str!("data/prices.json"))?,
    };
    let mut model_ids = HashMap::new();
    for (index, file) in MODEL_FILES.into_iter().enumerate() {
        let model: DemoModel = serde_json::from_str(file)?;
        model_ids.insert(
            model.slug.clone(),
            builder.create_model(&model, index).await?,
        );
    }
    for (index, accessory) in OPTIONS.accessories.iter().enumerate() {
        let image_key =
            upload_asset(operator, &format!("accessories/{}.webp", accessory.slug)).await;
        let mut owner_ids: Vec<_> = accessory
            .model_slugs
            .iter()
            .map(|slug| model_ids.get(slug))
            .collect();
        if owner_ids.is_empty() {
            owner_ids.push(None);
        }
        for model_id in owner_ids {
            let fields = json!({ "modelId": model_id, "imageKey": image_key });
            builder
                .create_item("accessories", accessory, index, fields)
                .await;
        }
    }
    Ok(builder.prices)
}

struct CatalogueBuilder<'a> {
    operator: &'a ApiClient,
    prices: Value,
}

impl CatalogueBuilder<'_> {
    async fn create_item(
        &mut self,
        collection: &str,
        item: &DemoItem,
        index: usize,
        fields: Value,
    ) -> String {
        let details = merge_fields(&create_active_details(&item.details, index), fields);
        let record = self
            .operator
            .post(&format!("/operator/{collection}"), details)
            .await
            .expect_success();
        self.prices[collection][get_id(&record)] = item.price.clone();
        get_id(&record).to_owned()
    }

    async fn create_model(&mut self, model: &DemoModel, index: usize) -> anyhow::Result<String> {
        let operator = self.operator;
        let directory = format!("models/{}", model.slug);
        let generated: Value = read_json(&get_asset_path(&format!("{directory}/model.json")))?;
        let glb_key = upload_asset(operator, &format!("{directory}/car.glb")).await;
        let media = json!({
            "heroImageKey": upload_asset(operator, &format!("{directory}/hero.webp")).await,
            "galleryImageKeys": upload_gallery(operator, &model.slug).await,
            "viewer": merge_fields(&generated, json!({ "glbKey": glb_key })),
            "exteriorImages": [],
            "interiorImages": [],
        });
        let mut details = merge_fields(&create_active_details(&model.details, index), media);
        let record = operator
            .post("/operator/models", details.clone())
            .await
            .expect_success();
        let model_id = get_id(&record);

        let mut grades = Vec::new();
        for (index, grade) in model.grades.iter().enumerate() {
            let equipment: Vec<_> = grade
                .equipment
                .iter()
                .map(|key| &OPTIONS.equipment[key])
                .collect();
            let node_names = &generated["gradeNodeNames"][&grade.slug];
            let fields = json!({ "modelId": model_id, "equipment": equipment, "viewerNodeNames": node_names });
            grades.push((
                &grade.slug,
                self.create_item("grades", grade, index, fields).await,
            ));
        }
        let (mut exterior_images, mut interior_images) = (Vec::new(), Vec::new());
        for (index, colour) in OPTIONS.colours.iter().enumerate() {
            let (slug, is_body) = (&colour.slug, colour.details["kind"] == "body");
            let swatch = &generated[if is_body {
                "bodyColours"
            } else {
                "interiorColours"
            }][slug];
            let fields = merge_fields(
                &json!({ "modelId": model_id, "finish": "solid" }),
                swatch.clone(),
            );
            let colour_id = self.create_item("colours", colour, index, fields).await;
            if is_body {
                exterior_images.extend(grades.iter().flat_map(|(grade_slug, grade_id)| {
                    ["front", "side", "rear"].map(|angle| {
                        let image =
                            json!({ "gradeId": grade_id, "colourId": colour_id, "angle": angle });
                        (
                            format!("{directory}/exterior/{grade_slug}-{slug}-{angle}.webp"),
                            image,
                        )
                    })
                }));
            } else {
                interior_images.extend(["driver", "seats"].map(|view| {
                    (
                        format!("{directory}/interior/{slug}-{view}.webp"),
                        json!({ "colourId": colour_id, "view": view }),
                    )
                }));
            }
        }
        details["exteriorImages"] = upload_images(operator, exterior_images).await;
        details["interiorImages"] = upload_images(operator, interior_images).await;
        let update = json!({ "version": record["version"], "details": details });
        operator
            .put(&format!("/operator/models/{model_id}"), update)
            .await
            .expect_success();
        Ok(model_id.to_owned())
    }
}

fn create_active_details(details: &Value, index: usize) -> Value {
    merge_fields(
        details,
        json!({ "isActive": true, "sortOrder": (index + 1) * 10 }),
    )
}

/// Uploads each named asset, and returns its record with the `imageKey` added.
async fn upload_images(operator: &ApiClient, images: Vec<(String, Value)>) -> Value {
    let uploads = images.iter().map(async |(name, image)| {
        merge_fields(
            image,
            json!({ "imageKey": upload_asset(operator, name).await }),
        )
    });
    join_all(uploads).await.into()
}
