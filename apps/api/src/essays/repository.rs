use diesel::prelude::*;
use uuid::Uuid;

use super::model::EssayRow;
use super::refinement::SentencePair;
use crate::database::get_current_time;
use crate::error::{ApiError, ApiResult};
use crate::events::{self, RecordEvent, RecordKind};
use crate::schema::essays;

pub fn find_essay(connection: &mut PgConnection, user_id: Uuid, id: Uuid) -> ApiResult<EssayRow> {
    let essay = essays::table
        .find(id)
        .filter(essays::user_id.eq(user_id))
        .select(EssayRow::as_select());
    essay
        .first(connection)
        .optional()?
        .ok_or_else(|| ApiError::not_found("essay"))
}

pub fn lock_essay(connection: &mut PgConnection, user_id: Uuid, id: Uuid) -> ApiResult<EssayRow> {
    let essay = essays::table
        .find(id)
        .filter(essays::user_id.eq(user_id))
        .select(EssayRow::as_select());
    essay
        .for_no_key_update()
        .first(connection)
        .optional()?
        .ok_or_else(|| ApiError::not_found("essay"))
}

pub fn load_sentence_pairs(
    connection: &mut PgConnection,
    id: Uuid,
) -> ApiResult<Vec<SentencePair>> {
    let pairs = essays::table
        .find(id)
        .select(essays::sentence_pairs)
        .first(connection)?;
    Ok(serde_json::from_value(pairs)?)
}

/// Moves the essay to the top of the Library, and tells the user's devices to fetch it.
pub fn record_change(connection: &mut PgConnection, essay: &EssayRow) -> ApiResult<()> {
    diesel::update(essays::table.find(essay.id))
        .set(essays::updated_at.eq(get_current_time()))
        .execute(connection)?;
    publish_essay_event(essay)
}

pub fn publish_essay_event(essay: &EssayRow) -> ApiResult<()> {
    events::publish(
        essay.user_id,
        RecordEvent {
            kind: RecordKind::Essay,
            id: essay.id,
        },
    )
}
