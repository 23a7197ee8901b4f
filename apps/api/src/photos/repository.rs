use diesel::prelude::*;
use uuid::Uuid;

use super::Photo;
use crate::error::{ApiError, ApiResult};
use crate::events::{self, UserSignal};
use crate::media::{self, FileKind};
use crate::schema::likeness_photos;
use crate::{children, consent, jobs, users};

/// Lists the user's photos, newest first.
pub fn list_photos(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Vec<Photo>> {
    Ok(likeness_photos::table
        .filter(likeness_photos::user_id.eq(user_id))
        .order(likeness_photos::created_at.desc())
        .select(Photo::as_select())
        .load(connection)?)
}

pub(super) fn find_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    photo_id: Uuid,
) -> ApiResult<Photo> {
    likeness_photos::table
        .find(photo_id)
        .filter(likeness_photos::user_id.eq(user_id))
        .select(Photo::as_select())
        .first(connection)
        .optional()?
        .ok_or_else(|| ApiError::not_found("photo"))
}

/// Finds a photo that may guide a story about `child_id`: that child's own or a parent's, under active consent.
pub fn find_usable_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    photo_id: Uuid,
    child_id: Uuid,
) -> ApiResult<Photo> {
    consent::require_photo_consent(connection, user_id)?;
    let photo =
        find_photo(connection, user_id, photo_id).map_err(|error| error.with_field("photoId"))?;
    if photo
        .child_id
        .is_some_and(|pictured_child_id| pictured_child_id != child_id)
    {
        return Err(ApiError::invalid_field(
            "photoId",
            "the photo shows another child",
        ));
    }
    Ok(photo)
}

/// Returns the existing photo if the user already has one with the same id.
pub(super) fn insert_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    photo: &Photo,
) -> ApiResult<Photo> {
    consent::require_photo_consent(connection, user_id)?;
    if let Some(child_id) = photo.child_id {
        children::find_child(connection, user_id, child_id)?;
    }
    media::find_upload(
        connection,
        user_id,
        &photo.storage_key,
        FileKind::Photo,
        "storageKey",
    )?;
    diesel::insert_into(likeness_photos::table)
        .values((likeness_photos::user_id.eq(user_id), photo))
        .on_conflict_do_nothing()
        .execute(connection)?;
    find_photo(connection, user_id, photo.id)
}

/// Deletes the photo. Its reference images cascade, which releases the files, and illustrations stay.
pub(super) fn delete_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    photo_id: Uuid,
) -> ApiResult<()> {
    users::lock_user(connection, user_id)?;
    diesel::delete(
        likeness_photos::table
            .find(photo_id)
            .filter(likeness_photos::user_id.eq(user_id)),
    )
    .execute(connection)?;
    jobs::cancel(connection, user_id, photo_id)?;
    events::send_signal(connection, user_id, UserSignal::PhotosDeleted)
}

/// Deletes every photo, and also the uploads and reference images that no record names yet.
pub fn delete_all_photos(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    for photo in list_photos(connection, user_id)? {
        delete_photo(connection, user_id, photo.id)?;
    }
    media::expire_unattached_files(
        connection,
        user_id,
        &[FileKind::Photo, FileKind::ReferenceImage],
    )
}
