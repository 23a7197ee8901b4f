use utoipa_actix_web::service_config::ServiceConfig;

/// Registers every route, for both the server and the OpenAPI document.
pub fn configure(config: &mut ServiceConfig) {
    crate::auth::configure(config);
    crate::auth::oidc::configure(config);
    crate::children::configure(config);
    crate::consent::configure(config);
    crate::essay_collections::configure(config);
    crate::essays::configure(config);
    crate::events::configure(config);
    crate::export::configure(config);
    crate::health::configure(config);
    crate::library::configure(config);
    crate::media::configure(config);
    crate::moods::configure(config);
    crate::narration::configure(config);
    crate::photos::configure(config);
    crate::stories::configure(config);
    crate::users::configure(config);
}
