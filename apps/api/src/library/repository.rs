use diesel::prelude::*;
use diesel::sql_types::{self, Array, BigInt, Nullable, Text, Timestamptz};
use uuid::Uuid;

use super::model::{LibraryFilter, LibraryItem};
use crate::error::ApiResult;

/// Lists the matching items, most recently changed first. A `limit` of `None` lists them all.
pub(super) fn list_items(
    connection: &mut PgConnection,
    user_id: Uuid,
    filter: LibraryFilter,
    limit: Option<i64>,
) -> ApiResult<Vec<LibraryItem>> {
    Ok(diesel::sql_query(include_str!("list_items.sql"))
        .bind::<sql_types::Uuid, _>(user_id)
        .bind::<Nullable<Array<Text>>, _>(filter.types)
        .bind::<Nullable<Array<Text>>, _>(filter.statuses)
        .bind::<Text, _>(filter.search)
        .bind::<Nullable<Timestamptz>, _>(filter.after.map(|cursor| cursor.updated_at))
        .bind::<Nullable<sql_types::Uuid>, _>(filter.after.map(|cursor| cursor.id))
        .bind::<Nullable<BigInt>, _>(limit)
        .load(connection)?)
}

pub fn list_all_items(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Vec<LibraryItem>> {
    list_items(connection, user_id, LibraryFilter::default(), None)
}
