use std::time::Duration;

use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::BigInt;
use uuid::Uuid;

use super::{FileKind, FileOwner, MediaKey, StoredFile};
use crate::database::{get_current_time, to_interval};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::notifications::{self, Notification};
use crate::schema::files;

pub(super) fn build_not_found_error() -> ApiError {
    ApiError::new(ErrorCode::MediaNotFound, "no file has this key")
}

/// True for a file that is not yet due for deletion.
#[diesel::dsl::auto_type(no_type_alias)]
fn is_live() -> _ {
    let current_time: diesel::dsl::AsExprOf<diesel::dsl::now, diesel::sql_types::Timestamptz> =
        get_current_time();
    files::delete_after
        .is_null()
        .or(files::delete_after.gt(current_time.nullable()))
}

/// Registers `file`, to be deleted after `retention` unless a row names it by then.
/// Repeating the call for the same file restarts that period.
pub(super) fn insert_file(
    connection: &mut PgConnection,
    owner: FileOwner,
    file: &StoredFile,
    retention: Duration,
) -> ApiResult<()> {
    let delete_after = (get_current_time() + to_interval(retention)).nullable();
    let inserted_count = diesel::insert_into(files::table)
        .values((
            files::key.eq(&file.key),
            files::user_id.eq(owner.get_user_id()),
            files::is_shared.eq(owner == FileOwner::Shared),
            files::kind.eq(file.kind),
            files::media_type.eq(file.media_type),
            files::size_bytes.eq(file.size_bytes),
            files::delete_after.eq(delete_after),
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    if inserted_count == 1 {
        return Ok(());
    }

    let existing: StoredFile = files::table
        .find(&file.key)
        .filter(files::user_id.eq(owner.get_user_id()))
        .select(StoredFile::as_select())
        .for_update()
        .first(connection)?;
    if (existing.media_type, existing.size_bytes) != (file.media_type, file.size_bytes) {
        return Err(ApiError::new(
            ErrorCode::MediaInUse,
            "the key names a different file",
        ));
    }
    diesel::update(
        files::table
            .find(&file.key)
            .filter(files::reference_count.eq(0)),
    )
    .set(files::delete_after.eq(delete_after))
    .execute(connection)?;
    Ok(())
}

/// Keeps the file's row from being deleted until the transaction ends.
pub(super) fn lock_live_file(connection: &mut PgConnection, key: &MediaKey) -> ApiResult<()> {
    let file = files::table
        .find(key)
        .filter(is_live())
        .select(files::key)
        .for_share();
    file.first::<MediaKey>(connection)
        .optional()?
        .ok_or_else(build_not_found_error)?;
    Ok(())
}

/// Finds a file that the user owns or that is shared.
pub fn find_readable_file(
    connection: &mut PgConnection,
    user_id: Uuid,
    key: &MediaKey,
) -> ApiResult<StoredFile> {
    files::table
        .find(key)
        .filter(files::user_id.eq(user_id).or(files::is_shared))
        .filter(is_live())
        .select(StoredFile::as_select())
        .first(connection)
        .optional()?
        .ok_or_else(build_not_found_error)
}

/// Checks a key from the request's `field` before a record names it, and locks the file against deletion.
pub fn find_upload(
    connection: &mut PgConnection,
    user_id: Uuid,
    key: &MediaKey,
    kind: FileKind,
    field: &str,
) -> ApiResult<StoredFile> {
    let file: StoredFile = files::table
        .find(key)
        .filter(files::user_id.eq(user_id))
        .filter(is_live())
        .select(StoredFile::as_select())
        .for_no_key_update()
        .first(connection)
        .optional()?
        .ok_or_else(|| build_not_found_error().with_field(field))?;
    if file.kind != kind {
        let expected_kind: &str = kind.into();
        return Err(ApiError::invalid_field(
            field,
            format!("{field} must name a file of kind {expected_kind}"),
        ));
    }
    Ok(file)
}

pub fn sum_stored_bytes(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<i64> {
    Ok(files::table
        .filter(files::user_id.eq(user_id))
        .select(sql::<BigInt>("coalesce(sum(size_bytes), 0)::bigint"))
        .get_result(connection)?)
}

/// Deletes an upload that no record names.
pub(super) fn expire_file(
    connection: &mut PgConnection,
    user_id: Uuid,
    key: &MediaKey,
) -> ApiResult<()> {
    let reference_count: i32 = files::table
        .find(key)
        .filter(files::user_id.eq(user_id))
        .filter(is_live())
        .select(files::reference_count)
        .for_update()
        .first(connection)
        .optional()?
        .ok_or_else(build_not_found_error)?;
    if reference_count > 0 {
        return Err(ApiError::new(
            ErrorCode::MediaInUse,
            "a record names this file",
        ));
    }
    diesel::update(files::table.find(key))
        .set(files::delete_after.eq(get_current_time().nullable()))
        .execute(connection)?;
    notifications::send(connection, &Notification::FileReleased)
}

/// Deletes the user's files of the given kinds that no record names yet.
pub fn expire_unattached_files(
    connection: &mut PgConnection,
    user_id: Uuid,
    kinds: &[FileKind],
) -> ApiResult<()> {
    diesel::update(files::table)
        .filter(files::user_id.eq(user_id))
        .filter(files::kind.eq_any(kinds))
        .filter(files::reference_count.eq(0))
        .set(files::delete_after.eq(get_current_time().nullable()))
        .execute(connection)?;
    notifications::send(connection, &Notification::FileReleased)
}

/// Prepares the deletion of an account: unattached files expire now, the others with their records.
///
/// The owner is cleared here because PostgreSQL checks the foreign key again when a transaction updates
/// a row twice, as the reference-count triggers do, and by then the user's row would be gone.
pub fn disown_files(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let owned_files = files::table.filter(files::user_id.eq(user_id));
    diesel::update(owned_files.filter(files::reference_count.eq(0)))
        .set(files::delete_after.eq(get_current_time().nullable()))
        .execute(connection)?;
    diesel::update(owned_files)
        .set(files::user_id.eq(None::<Uuid>))
        .execute(connection)?;
    notifications::send(connection, &Notification::FileReleased)
}

/// Locks up to `max_count` files that are due for deletion and that no other replica is deleting.
pub(super) fn claim_expired_files(
    connection: &mut PgConnection,
    max_count: i64,
) -> ApiResult<Vec<StoredFile>> {
    Ok(files::table
        .filter(files::delete_after.le(get_current_time().nullable()))
        .order(files::delete_after)
        .limit(max_count)
        .select(StoredFile::as_select())
        .for_update()
        .skip_locked()
        .load(connection)?)
}

pub(super) fn delete_files(connection: &mut PgConnection, keys: &[MediaKey]) -> ApiResult<usize> {
    Ok(diesel::delete(files::table.filter(files::key.eq_any(keys))).execute(connection)?)
}
