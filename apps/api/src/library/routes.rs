use actix_web::{get, web};
use serde::de::DeserializeOwned;
use serde::de::value::{Error as ValueError, StrDeserializer};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::cursor::Cursor;
use super::model::{LibraryFilter, LibraryItem};
use super::repository;
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::limits::{LIBRARY_PAGE_MAX_SIZE, TITLE_MAX_LENGTH};
use crate::state::AppState;
use crate::text::Text;

const DEFAULT_PAGE_SIZE: usize = 30;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_library);
}

/// An empty parameter is the same as an absent one.
#[derive(Default, Deserialize, IntoParams)]
#[serde(default)]
#[into_params(parameter_in = Query)]
struct LibraryQuery {
    /// Comma-separated values of `LibraryItemType`.
    #[serde(rename = "type")]
    types: String,
    /// Comma-separated values of `LibraryItemStatus`.
    #[serde(rename = "status")]
    statuses: String,
    /// Part of the title. Case, character width and spaces are ignored.
    #[param(value_type = String)]
    search: Text,
    /// The `nextCursor` of the previous page.
    cursor: String,
    /// From 1 to 100; 30 by default.
    limit: Option<usize>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LibraryPage {
    items: Vec<LibraryItem>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
}

/// List stories, essays and essay collections, most recently changed first
#[utoipa::path(
    tag = "library",
    params(LibraryQuery),
    responses((status = 200, description = "One page", body = LibraryPage))
)]
#[get("/library")]
async fn list_library(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    web::Query(query): web::Query<LibraryQuery>,
) -> ApiResult<web::Json<LibraryPage>> {
    let page_size = validate_page_size(query.limit.unwrap_or(DEFAULT_PAGE_SIZE))?;
    let filter = LibraryFilter {
        types: parse_list(&query.types, "type")?,
        statuses: parse_list(&query.statuses, "status")?,
        search: query.search.into_bounded("search", 0..=TITLE_MAX_LENGTH)?,
        after: (!query.cursor.is_empty())
            .then(|| Cursor::decode(&query.cursor))
            .transpose()?,
    };

    // One extra item shows whether another page follows.
    let limit = Some(page_size as i64 + 1);
    let mut items = state
        .database
        .run(move |connection| repository::list_items(connection, user.id, filter, limit))
        .await?;
    let has_next_page = items.len() > page_size;
    items.truncate(page_size);
    let next_cursor = items.last().filter(|_| has_next_page).map(|item| {
        Cursor {
            updated_at: item.updated_at,
            id: item.id,
        }
        .encode()
    });
    Ok(web::Json(LibraryPage { items, next_cursor }))
}

fn validate_page_size(page_size: usize) -> ApiResult<usize> {
    if (1..=LIBRARY_PAGE_MAX_SIZE).contains(&page_size) {
        return Ok(page_size);
    }
    Err(ApiError::invalid_field(
        "limit",
        format!("limit must be from 1 to {LIBRARY_PAGE_MAX_SIZE}"),
    )
    .with_limit(LIBRARY_PAGE_MAX_SIZE))
}

fn parse_list<T: DeserializeOwned>(list: &str, field: &str) -> ApiResult<Option<Vec<T>>> {
    if list.is_empty() {
        return Ok(None);
    }
    list.split(',')
        .map(|name| T::deserialize(StrDeserializer::<ValueError>::new(name.trim())))
        .collect::<Result<_, _>>()
        .map(Some)
        .map_err(|error| ApiError::invalid_field(field, error.to_string()))
}
