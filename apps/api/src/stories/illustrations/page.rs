//! Draws one page's illustration.

use chrono::Utc;
use diesel::PgConnection;

use super::drawing::{draw_image, run_drawing, store_jpeg};
use super::prompt::build_illustration_prompt;
use super::reference::find_reference_image;
use super::scene::get_current_scene;
use crate::error::ApiResult;
use crate::jobs::Lease;
use crate::media::{FileKind, MediaKey};
use crate::state::AppState;
use crate::stories::model::ImageStatus;
use crate::stories::records::{IllustrationRecord, PageRecord, StoryKey, StoryRecord};
use crate::stories::repository;
use crate::stories::transaction::commit_job_result;

const ILLUSTRATION_MAX_EDGE: u32 = 1536;
const THUMBNAIL_MAX_EDGE: u32 = 384;

pub struct Drawing {
    illustration: IllustrationRecord,
    scene: String,
    scene_source_text: String,
}

pub async fn illustrate_page(
    state: &AppState,
    lease: &Lease,
    key: StoryKey,
    page_index: i32,
) -> ApiResult<()> {
    let (story, page, reference_key) = state
        .database
        .run(move |connection| {
            let story = repository::find_story(connection, key)?;
            let page = repository::find_page(connection, story.id, page_index)?;
            let reference_key = find_reference_image(connection, &story)?;
            Ok((story, page, reference_key))
        })
        .await?;
    if page.image_status != ImageStatus::Pending {
        return Ok(());
    }
    let drawing = draw_page(state, &story, page, reference_key).await?;
    commit_job_result(state, lease, key, move |connection, story| {
        store_outcome(connection, story, page_index, drawing)
    })
    .await
}

/// `drawing` is `None` for a failure, which keeps the earlier illustration and costs no regeneration.
pub fn store_outcome(
    connection: &mut PgConnection,
    story: &StoryRecord,
    page_index: i32,
    drawing: Option<Drawing>,
) -> ApiResult<()> {
    let mut page = repository::find_page(connection, story.id, page_index)?;
    if page.image_status != ImageStatus::Pending {
        return Ok(());
    }
    match drawing {
        None => page.image_status = ImageStatus::Failed,
        Some(drawing) => {
            repository::insert_illustration(connection, &drawing.illustration)?;
            page.image_key = Some(drawing.illustration.image_key);
            page.image_status = ImageStatus::Ready;
            page.scene = drawing.scene;
            page.scene_source_text = drawing.scene_source_text;
            if !std::mem::take(&mut page.is_next_illustration_free) {
                page.regen_count += 1;
            }
        }
    }
    repository::update_page(connection, &page)
}

async fn draw_page(
    state: &AppState,
    story: &StoryRecord,
    page: PageRecord,
    reference_key: Option<MediaKey>,
) -> ApiResult<Option<Drawing>> {
    let reference = match reference_key {
        Some(key) => Some(state.storage.read(FileKind::ReferenceImage, &key).await?),
        None => None,
    };
    let draw = async {
        let scene = get_current_scene(&state.inference, story, &page).await?;
        let prompt = build_illustration_prompt(story, &scene, reference.is_some());
        Ok((draw_image(state, &prompt, reference).await?, scene))
    };
    let Some((image, scene)) = run_drawing(state, story, draw).await? else {
        return Ok(None);
    };
    let store = |max_edge| {
        store_jpeg(
            state,
            story.user_id,
            FileKind::Illustration,
            &image,
            max_edge,
        )
    };
    let (image_key, thumbnail_key) =
        tokio::try_join!(store(ILLUSTRATION_MAX_EDGE), store(THUMBNAIL_MAX_EDGE))?;
    Ok(Some(Drawing {
        illustration: IllustrationRecord {
            page_id: page.id,
            image_key,
            thumbnail_key,
            created_at: Utc::now(),
        },
        scene,
        scene_source_text: page.text,
    }))
}
