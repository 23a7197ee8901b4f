use diesel::prelude::*;
use uuid::Uuid;

use super::model::User;
use crate::error::ApiResult;
use crate::events::{self, UserSignal};
use crate::language::Language;
use crate::schema::users;
use crate::{auth, jobs, media};

pub fn find_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    Ok(users::table
        .find(user_id)
        .select(User::as_select())
        .first(connection)?)
}

/// `email` must be normalized and verified. `language` applies to a new account only.
pub fn find_or_create_user(
    connection: &mut PgConnection,
    email: &str,
    language: Language,
) -> ApiResult<User> {
    diesel::insert_into(users::table)
        .values((users::email.eq(email), users::language.eq(language)))
        .on_conflict_do_nothing()
        .execute(connection)?;
    Ok(users::table
        .filter(users::email.eq(email))
        .select(User::as_select())
        .first(connection)?)
}

/// Serializes the account's quota checks until the transaction ends, without blocking foreign-key checks.
pub fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    users::table
        .find(user_id)
        .select(users::id)
        .for_no_key_update()
        .first::<Uuid>(connection)?;
    Ok(())
}

pub(super) fn update_language(
    connection: &mut PgConnection,
    user_id: Uuid,
    language: Language,
) -> ApiResult<User> {
    let statement = diesel::update(users::table.find(user_id)).set(users::language.eq(language));
    Ok(statement
        .returning(User::as_returning())
        .get_result(connection)?)
}

/// Deletes the account. Its records and sessions cascade, which releases their files.
pub(super) fn delete_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    // This lock also keeps new rows, files included, from referring to the account.
    let email: String = users::table
        .find(user_id)
        .select(users::email)
        .for_update()
        .first(connection)?;
    auth::delete_codes(connection, &email)?;
    auth::oidc::enqueue_token_revocations(connection, user_id)?;
    media::disown_files(connection, user_id)?;
    diesel::delete(users::table.find(user_id)).execute(connection)?;
    jobs::cancel_all(connection, user_id)?;
    events::send_signal(connection, user_id, UserSignal::AccountDeleted)
}
