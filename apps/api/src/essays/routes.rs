use actix_web::{HttpResponse, delete, get, patch, post, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::clips::list_clips;
use super::comparison::{EssayComparison, compare_with_sources};
use super::duplication::copy_essay;
use super::editing::{self, EssayDetails};
use super::repository::{find_essay, load_sentence_pairs, lock_essay, publish_essay_event};
use super::view::{Essay, change_essay, find_essay_view};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::json::Json;
use crate::language::Language;
use crate::limits::{
    ESSAY_BODY_MAX_LENGTH, ESSAY_TOPIC_MAX_LENGTH, STORYTELLER_NAME_MAX_LENGTH, TITLE_MAX_LENGTH,
};
use crate::media::MediaKey;
use crate::state::AppState;
use crate::text::Text;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_essay)
        .service(get_essay)
        .service(update_essay)
        .service(update_essay_text)
        .service(get_essay_comparison)
        .service(finish_essay)
        .service(duplicate_essay)
        .service(attach_essay_pdf)
        .service(delete_essay);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewEssay {
    id: Option<Uuid>,
    storyteller_name: Text,
    language: Language,
    topic: Option<Text>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EssayUpdate {
    storyteller_name: Option<Text>,
    language: Option<Language>,
    /// An empty string clears the topic.
    topic: Option<Text>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EssayTextUpdate {
    title: Text,
    body: Text,
    base_revision: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EssayFinishRequest {
    base_revision: i32,
}

#[derive(Deserialize, ToSchema)]
struct EssayDuplicateRequest {
    /// The id of the copy.
    id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EssayPdf {
    pdf_key: MediaKey,
}

pub fn parse_storyteller_name(name: Text) -> ApiResult<String> {
    Ok(name.into_bounded("storytellerName", 1..=STORYTELLER_NAME_MAX_LENGTH)?)
}

fn parse_topic(topic: Text) -> ApiResult<Option<String>> {
    let topic = topic.into_bounded("topic", 0..=ESSAY_TOPIC_MAX_LENGTH)?;
    Ok(Some(topic).filter(|topic| !topic.is_empty()))
}

/// Start an essay
///
/// Repeating an `id` returns the existing essay.
#[utoipa::path(tag = "essays", request_body = NewEssay, responses((status = 200, description = "The essay", body = Essay)))]
#[post("/essays")]
async fn create_essay(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(body): Json<NewEssay>,
) -> ApiResult<web::Json<Essay>> {
    let id = body.id.unwrap_or_else(Uuid::new_v4);
    let details = EssayDetails {
        storyteller_name: parse_storyteller_name(body.storyteller_name)?,
        topic: parse_topic(body.topic.unwrap_or_default())?,
        language: body.language,
    };
    let essay = state.database.transaction(move |connection| {
        editing::insert_essay(connection, user.id, id, &details)?;
        find_essay_view(connection, user.id, id)
    });
    essay.await.map(web::Json)
}

/// Get an essay with its clips
#[utoipa::path(tag = "essays", responses((status = 200, description = "The essay", body = Essay)))]
#[get("/essays/{id}")]
async fn get_essay(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Essay>> {
    state
        .database
        .run(move |connection| find_essay_view(connection, user.id, *id))
        .await
        .map(web::Json)
}

/// Change the storyteller, topic or language
///
/// A new language transcribes the unedited clips again.
#[utoipa::path(tag = "essays", request_body = EssayUpdate, responses((status = 200, description = "The essay", body = Essay)))]
#[patch("/essays/{id}")]
async fn update_essay(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<EssayUpdate>,
) -> ApiResult<web::Json<Essay>> {
    let storyteller_name = body
        .storyteller_name
        .map(parse_storyteller_name)
        .transpose()?;
    let topic = body.topic.map(parse_topic).transpose()?;
    change_essay(&state, user.id, *id, move |connection, essay| {
        let details = EssayDetails {
            storyteller_name: storyteller_name.unwrap_or_else(|| essay.storyteller_name.clone()),
            topic: topic.unwrap_or_else(|| essay.topic.clone()),
            language: body.language.unwrap_or(essay.language),
        };
        editing::update_details(connection, essay, &details)
    })
    .await
}

/// Save the title and body
#[utoipa::path(tag = "essays", request_body = EssayTextUpdate, responses((status = 200, description = "The essay", body = Essay)))]
#[put("/essays/{id}/text")]
async fn update_essay_text(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(update): Json<EssayTextUpdate>,
) -> ApiResult<web::Json<Essay>> {
    let title = update.title.into_bounded("title", 0..=TITLE_MAX_LENGTH)?;
    let body = update
        .body
        .into_bounded("body", 0..=ESSAY_BODY_MAX_LENGTH)?;
    change_essay(&state, user.id, *id, move |connection, essay| {
        editing::update_text(connection, essay, &title, &body, update.base_revision)
    })
    .await
}

/// Compare the current body with what was said
#[utoipa::path(tag = "essays", responses((status = 200, description = "The comparison", body = EssayComparison)))]
#[get("/essays/{id}/comparison")]
async fn get_essay_comparison(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<EssayComparison>> {
    let inputs = state.database.run(move |connection| {
        let essay = find_essay(connection, user.id, *id)?;
        essay.require_written()?;
        let clip_ids: Vec<Uuid> = list_clips(connection, *id)?
            .iter()
            .map(|clip| clip.id)
            .collect();
        Ok((essay, load_sentence_pairs(connection, *id)?, clip_ids))
    });
    let (essay, pairs, clip_ids) = inputs.await?;
    let comparison = state.cpu.run(move || {
        Ok(compare_with_sources(
            &essay.body,
            &pairs,
            essay.language,
            &clip_ids,
        ))
    });
    comparison.await.map(web::Json)
}

/// Finish an essay, which makes it read-only
#[utoipa::path(tag = "essays", request_body = EssayFinishRequest, responses((status = 200, description = "The essay", body = Essay)))]
#[post("/essays/{id}/finish")]
async fn finish_essay(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<EssayFinishRequest>,
) -> ApiResult<web::Json<Essay>> {
    change_essay(&state, user.id, *id, move |connection, essay| {
        editing::mark_finished(connection, essay, body.base_revision)
    })
    .await
}

/// Make an editable copy of a finished essay
#[utoipa::path(tag = "essays", request_body = EssayDuplicateRequest, responses((status = 200, description = "The copy", body = Essay)))]
#[post("/essays/{id}/duplicate")]
async fn duplicate_essay(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<EssayDuplicateRequest>,
) -> ApiResult<web::Json<Essay>> {
    let copy_id = body.id.unwrap_or_else(Uuid::new_v4);
    let copy = state.database.transaction(move |connection| {
        let original = lock_essay(connection, user.id, *id)?;
        copy_essay(connection, &original, copy_id)?;
        find_essay_view(connection, user.id, copy_id)
    });
    copy.await.map(web::Json)
}

/// Attach an uploaded PDF to a finished essay
#[utoipa::path(tag = "essays", request_body = EssayPdf, responses((status = 200, description = "The essay", body = Essay)))]
#[put("/essays/{id}/pdf")]
async fn attach_essay_pdf(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<EssayPdf>,
) -> ApiResult<web::Json<Essay>> {
    change_essay(&state, user.id, *id, move |connection, essay| {
        editing::attach_pdf(connection, essay, &body.pdf_key)
    })
    .await
}

/// Delete an essay with its recordings, narration and PDF
///
/// An essay with recordings needs the guardian unlock if the account has a PIN.
#[utoipa::path(tag = "essays", responses((status = 204, description = "Deleted")))]
#[delete("/essays/{id}")]
async fn delete_essay(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let deletion = state.database.transaction(move |connection| {
        let essay = lock_essay(connection, user.id, *id)?;
        if editing::has_recordings(connection, &essay)? {
            user.require_unlock_if_pin_set()?;
        }
        publish_essay_event(&essay)?;
        editing::remove_essay(connection, &essay)
    });
    deletion.await?;
    Ok(HttpResponse::NoContent().finish())
}
