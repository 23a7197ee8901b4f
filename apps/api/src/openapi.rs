//! The OpenAPI document, collected from the handlers that `routes` registers.

use actix_web::App;
use serde_json::{Map, Value};
use utoipa::OpenApi as _;
use utoipa::openapi::extensions::Extensions;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::ApiError;
use crate::events::RecordEvent;
use crate::{limits, routes};

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Dotori API", description = "Picture books, life-story essays and narration."),
    components(schemas(ApiError, RecordEvent)),
    security(("session" = []))
)]
struct DocumentRoot;

/// Raw bytes in a request or response.
#[derive(utoipa::ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct Binary(pub Vec<u8>);

pub fn build_document() -> OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(DocumentRoot::openapi())
        .configure(routes::configure)
        .split_for_parts();

    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document.extensions = Some(Extensions::from_iter([("x-limits", build_limits())]));
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut OpenApi) {
    let response = ResponseBuilder::new()
        .description("The request failed")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".into(), response.clone().into());
        }
    }
}

fn build_limits() -> Value {
    let entries = limits::ALL
        .iter()
        .map(|&(name, value)| (convert_to_camel_case(name), value.into()));
    Map::from_iter(entries).into()
}

fn convert_to_camel_case(constant_name: &str) -> String {
    let mut result = String::new();
    for word in constant_name.split('_') {
        let (initial, rest) = word.split_at(usize::from(!result.is_empty()));
        result.push_str(initial);
        result.push_str(&rest.to_lowercase());
    }
    result
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn limits_are_published_in_camel_case() {
        let document = serde_json::to_value(build_document()).unwrap();
        assert_eq!(document["x-limits"]["childNameMaxLength"], 30);
    }
}
