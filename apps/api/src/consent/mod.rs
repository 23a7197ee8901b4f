//! Guardian verification, the PIN, and consent to the use of photos.

mod challenge;
mod confirmation;
mod model;
mod pin;
mod repository;
mod routes;

pub use self::challenge::delete_expired_challenges;
pub use self::confirmation::SendConsentConfirmation;
pub use self::repository::require_photo_consent;
pub use self::routes::configure;
