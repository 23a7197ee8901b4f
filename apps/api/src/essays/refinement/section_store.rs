//! The stored sections of a run, which let a retry or another replica resume it.

use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::BigInt;
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::pairs::SentencePair;
use super::sectioning::SourceSentence;
use crate::error::ApiResult;
use crate::schema::{essay_sections, essays};

pub struct Section {
    pub position: i32,
    pub sentences: Vec<SourceSentence>,
    /// `None` until the section is refined and checked.
    pub pairs: Option<Vec<SentencePair>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EssayProgress {
    pub completed_section_count: i64,
    pub section_count: i64,
}

pub fn load_sections(connection: &mut PgConnection, essay_id: Uuid) -> ApiResult<Vec<Section>> {
    let rows: Vec<(i32, Value, Option<Value>)> = essay_sections::table
        .filter(essay_sections::essay_id.eq(essay_id))
        .order(essay_sections::position)
        .select((
            essay_sections::position,
            essay_sections::sentences,
            essay_sections::sentence_pairs,
        ))
        .load(connection)?;
    rows.into_iter()
        .map(|(position, sentences, pairs)| {
            Ok(Section {
                position,
                sentences: serde_json::from_value(sentences)?,
                pairs: pairs.map(serde_json::from_value).transpose()?,
            })
        })
        .collect()
}

/// Stores the sections of a new run. One that a failed run has completed keeps its result.
pub fn replace_sections(
    connection: &mut PgConnection,
    essay_id: Uuid,
    sections: &[Vec<SourceSentence>],
) -> ApiResult<()> {
    let previous_sections = load_sections(connection, essay_id)?;
    delete_sections(connection, essay_id)?;
    let mut rows = Vec::new();
    for (position, sentences) in (0..).zip(sections) {
        let previous = previous_sections
            .iter()
            .find(|section| section.sentences == *sentences);
        let pairs = previous.and_then(|section| section.pairs.as_ref());
        rows.push((
            essay_sections::essay_id.eq(essay_id),
            essay_sections::position.eq(position),
            essay_sections::sentences.eq(serde_json::to_value(sentences)?),
            essay_sections::sentence_pairs.eq(pairs.map(serde_json::to_value).transpose()?),
        ));
    }
    diesel::insert_into(essay_sections::table)
        .values(rows)
        .execute(connection)?;
    Ok(())
}

pub fn store_pairs(
    connection: &mut PgConnection,
    essay_id: Uuid,
    position: i32,
    pairs: &[SentencePair],
) -> ApiResult<()> {
    diesel::update(essay_sections::table.find((essay_id, position)))
        .set(essay_sections::sentence_pairs.eq(serde_json::to_value(pairs)?))
        .execute(connection)?;
    Ok(())
}

pub fn delete_sections(connection: &mut PgConnection, essay_id: Uuid) -> ApiResult<()> {
    diesel::delete(essay_sections::table.filter(essay_sections::essay_id.eq(essay_id)))
        .execute(connection)?;
    Ok(())
}

/// Counts the characters that the running essays of all accounts have yet to refine.
pub fn count_pending_characters(connection: &mut PgConnection) -> ApiResult<usize> {
    let character_count: i64 = essay_sections::table
        .inner_join(essays::table)
        .filter(essays::generation_deadline.is_not_null())
        .filter(essay_sections::sentence_pairs.is_null())
        .select(sql::<BigInt>(
            "coalesce(sum(char_length(jsonb_path_query_array(sentences, '$[*].text')::text)), 0)",
        ))
        .get_result(connection)?;
    Ok(character_count as usize)
}

pub fn find_progress(
    connection: &mut PgConnection,
    essay_id: Uuid,
) -> ApiResult<Option<EssayProgress>> {
    let (completed_section_count, section_count) = essay_sections::table
        .filter(essay_sections::essay_id.eq(essay_id))
        .select((
            diesel::dsl::count(essay_sections::sentence_pairs),
            diesel::dsl::count_star(),
        ))
        .first(connection)?;
    Ok((section_count > 0).then_some(EssayProgress {
        completed_section_count,
        section_count,
    }))
}
