//! Earlier texts of an essay, which make every replacement reversible.

use actix_web::{get, post, web};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{EssayRow, EssayStatus};
use super::repository::find_essay;
use super::view::{Essay, change_essay};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::limits::ESSAY_VERSION_MAX_COUNT;
use crate::schema::{essay_versions, essays};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_essay_versions)
        .service(restore_essay_version);
}

/// The columns that an essay and its versions have in common.
#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = essay_versions)]
pub struct EssayText {
    pub title: String,
    pub body: String,
    pub is_text_edited: bool,
    pub sentence_pairs: Value,
    pub source_digest: String,
}

#[derive(Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EssayVersion {
    id: Uuid,
    pub title: String,
    pub body: String,
    /// Whether the user had changed this text.
    #[diesel(column_name = is_text_edited)]
    is_edited: bool,
    /// When this text was replaced.
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct EssayVersionList {
    items: Vec<EssayVersion>,
}

/// Lists the stored versions, newest first.
pub fn list_versions(
    connection: &mut PgConnection,
    essay_id: Uuid,
) -> ApiResult<Vec<EssayVersion>> {
    Ok(essay_versions::table
        .filter(essay_versions::essay_id.eq(essay_id))
        .order(essay_versions::created_at.desc())
        .select(EssayVersion::as_select())
        .load(connection)?)
}

/// Sets the text of the locked `essay`, and keeps the text that it replaces as a version.
pub fn replace_text(
    connection: &mut PgConnection,
    essay: &EssayRow,
    text: EssayText,
) -> ApiResult<()> {
    let is_changed = essay.title != text.title || essay.body != text.body;
    if is_changed && essay.is_written() {
        save_version(connection, essay)?;
    }
    diesel::update(essays::table.find(essay.id))
        .set((
            essays::title.eq(text.title),
            essays::body.eq(text.body),
            essays::is_text_edited.eq(text.is_text_edited),
            essays::sentence_pairs.eq(text.sentence_pairs),
            essays::source_digest.eq(text.source_digest),
            essays::revision.eq(essay.revision + i32::from(is_changed)),
        ))
        .execute(connection)?;
    Ok(())
}

fn save_version(connection: &mut PgConnection, essay: &EssayRow) -> ApiResult<()> {
    let text: EssayText = essays::table
        .find(essay.id)
        .select((
            essays::title,
            essays::body,
            essays::is_text_edited,
            essays::sentence_pairs,
            essays::source_digest.assume_not_null(),
        ))
        .first(connection)?;
    let versions = essay_versions::table.filter(essay_versions::essay_id.eq(essay.id));
    let duplicates = versions
        .filter(essay_versions::title.eq(&text.title))
        .filter(essay_versions::body.eq(&text.body));
    diesel::delete(duplicates).execute(connection)?;

    // Texts that the user wrote outlast those that the model can write again.
    let excess_ids: Vec<Uuid> = versions
        .order((
            essay_versions::is_text_edited.desc(),
            essay_versions::created_at.desc(),
        ))
        .offset(ESSAY_VERSION_MAX_COUNT as i64 - 1)
        .select(essay_versions::id)
        .load(connection)?;
    diesel::delete(versions.filter(essay_versions::id.eq_any(excess_ids))).execute(connection)?;
    diesel::insert_into(essay_versions::table)
        .values((essay_versions::essay_id.eq(essay.id), text))
        .execute(connection)?;
    Ok(())
}

/// List an essay's earlier texts, newest first
#[utoipa::path(tag = "essays", responses((status = 200, description = "The versions", body = EssayVersionList)))]
#[get("/essays/{id}/versions")]
async fn list_essay_versions(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<EssayVersionList>> {
    let versions = state.database.run(move |connection| {
        let essay = find_essay(connection, user.id, *id)?;
        let mut items = list_versions(connection, essay.id)?;
        // A restored version stays stored, so that the request can be repeated.
        items.retain(|version| version.title != essay.title || version.body != essay.body);
        Ok(EssayVersionList { items })
    });
    versions.await.map(web::Json)
}

/// Restore an earlier text
///
/// The text that it replaces becomes a version.
#[utoipa::path(
    tag = "essays",
    params(("id" = Uuid, Path), ("versionId" = Uuid, Path)),
    responses((status = 200, description = "The essay", body = Essay))
)]
#[post("/essays/{id}/versions/{versionId}/restore")]
async fn restore_essay_version(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<web::Json<Essay>> {
    let (id, version_id) = path.into_inner();
    change_essay(&state, user.id, id, move |connection, essay| {
        let text = essay_versions::table
            .find(version_id)
            .filter(essay_versions::essay_id.eq(id))
            .select(EssayText::as_select())
            .first(connection)
            .optional()?
            .ok_or_else(|| ApiError::not_found("version"))?;
        essay.require_status(EssayStatus::Ready)?;
        replace_text(connection, essay, text)
    })
    .await
}
