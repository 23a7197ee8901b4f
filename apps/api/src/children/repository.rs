use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde_json::Value;
use uuid::Uuid;

use super::input::ChildFields;
use super::{Child, Gender};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{self, UserSignal};
use crate::schema::children;
use crate::{jobs, users};

#[derive(Queryable, Selectable)]
#[diesel(table_name = children)]
struct ChildRow {
    id: Uuid,
    name: String,
    age: i32,
    gender: Gender,
    interests: Vec<Option<String>>,
    appearance: Option<Value>,
    companions: Value,
    created_at: DateTime<Utc>,
}

impl TryFrom<ChildRow> for Child {
    type Error = ApiError;

    fn try_from(row: ChildRow) -> ApiResult<Self> {
        Ok(Self {
            id: row.id,
            name: row.name,
            age: row.age,
            gender: row.gender,
            interests: row.interests.into_iter().flatten().collect(),
            appearance: row.appearance.map(serde_json::from_value).transpose()?,
            companions: serde_json::from_value(row.companions)?,
            created_at: row.created_at,
        })
    }
}

#[diesel::dsl::auto_type(no_type_alias)]
fn select_child(user_id: Uuid, child_id: Uuid) -> _ {
    children::table
        .filter(children::id.eq(child_id))
        .filter(children::user_id.eq(user_id))
}

pub fn find_child(
    connection: &mut PgConnection,
    user_id: Uuid,
    child_id: Uuid,
) -> ApiResult<Child> {
    let row = select_child(user_id, child_id)
        .select(ChildRow::as_select())
        .first(connection)
        .optional()?;
    row.ok_or_else(|| ApiError::not_found("child"))?.try_into()
}

/// Lists the user's children, oldest profile first.
pub fn list_children(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Vec<Child>> {
    let rows = children::table
        .filter(children::user_id.eq(user_id))
        .order((children::created_at, children::id))
        .select(ChildRow::as_select())
        .load(connection)?;
    rows.into_iter().map(Child::try_from).collect()
}

/// Returns the existing profile if the user already has one with `child_id`.
pub(super) fn insert_child(
    connection: &mut PgConnection,
    user_id: Uuid,
    child_id: Uuid,
    fields: &ChildFields,
    max_children: i64,
) -> ApiResult<Child> {
    users::lock_user(connection, user_id)?;
    let other_child_count: i64 = children::table
        .filter(children::user_id.eq(user_id))
        .filter(children::id.ne(child_id))
        .count()
        .get_result(connection)?;
    if other_child_count >= max_children {
        return Err(ApiError::new(
            ErrorCode::ChildLimitReached,
            "the account has too many children",
        )
        .with_limit(max_children));
    }
    diesel::insert_into(children::table)
        .values((
            children::id.eq(child_id),
            children::user_id.eq(user_id),
            fields,
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    find_child(connection, user_id, child_id)
}

pub(super) fn update_child(
    connection: &mut PgConnection,
    user_id: Uuid,
    child_id: Uuid,
    fields: &ChildFields,
) -> ApiResult<Child> {
    diesel::update(select_child(user_id, child_id))
        .set(fields)
        .execute(connection)?;
    find_child(connection, user_id, child_id)
}

/// Deletes the profile. Its stories, mood entries and photos cascade, which releases their files.
pub(super) fn delete_child(
    connection: &mut PgConnection,
    user_id: Uuid,
    child_id: Uuid,
) -> ApiResult<()> {
    users::lock_user(connection, user_id)?;
    diesel::delete(select_child(user_id, child_id)).execute(connection)?;
    jobs::cancel(connection, user_id, child_id)?;
    events::send_signal(connection, user_id, UserSignal::PhotosDeleted)
}
