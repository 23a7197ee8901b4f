//! Likeness photos, which guide the illustrations while the guardian consents.

mod model;
mod repository;
mod routes;

use uuid::Uuid;

pub use self::model::{Photo, PhotoSubject};
pub use self::repository::{delete_all_photos, find_usable_photo, list_photos};
pub use self::routes::configure;
use crate::events::UserSignal;
use crate::state::AppState;

/// Completes once the photo is gone, on whichever replica it was deleted.
/// Race it against a request that carries the photo.
pub async fn wait_until_deleted(state: &AppState, user_id: Uuid, photo_id: Uuid) {
    let mut subscription = state.events.subscribe(user_id);
    loop {
        let lookup = state
            .database
            .run(move |connection| repository::find_photo(connection, user_id, photo_id));
        // A failed lookup counts as a deletion: the photo must not be used while that is in doubt.
        if lookup.await.is_err() {
            return;
        }
        while matches!(subscription.receive().await, UserSignal::RecordChanged(_)) {}
    }
}
