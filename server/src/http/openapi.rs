//! The parts of the OpenAPI document that no single route declares.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use crate::error::Problem;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Ruri API",
        description = "The API of the Ruri app and operator console."
    ),
    components(schemas(Problem))
)]
pub struct BaseDocument;

/// Adds the security schemes, and the problem response that every operation can return.
pub fn add_shared_definitions(document: &mut utoipa::openapi::OpenApi) {
    document.info.license = None;
    let components = document.components.get_or_insert_default();
    for name in ["customer", "operator"] {
        components.add_security_scheme(
            name,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }
    let problem = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/problem+json",
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), problem.clone().into());
        }
    }
}
