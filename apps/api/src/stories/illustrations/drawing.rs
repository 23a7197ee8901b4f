//! One request to the image server, and the storage of its result.

use std::sync::Arc;

use bytes::Bytes;
use image::RgbImage;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::inference::image::generate_image;
use crate::media::image::{decode_image, encode_jpeg};
use crate::media::{self, FileKind, FileOwner, MediaKey, MediaType};
use crate::photos;
use crate::state::AppState;
use crate::stories::records::StoryRecord;

/// Runs `draw` for at most the image timeout. Returns `None` if it fails or times out.
///
/// If the story's photo is deleted meanwhile, the request is dropped and the error makes the job
/// run again without the photo.
pub async fn run_drawing<T>(
    state: &AppState,
    story: &StoryRecord,
    draw: impl Future<Output = anyhow::Result<T>>,
) -> ApiResult<Option<T>> {
    let timeout = state.config.inference.image_timeout;
    let result = tokio::select! {
        result = tokio::time::timeout(timeout, draw) => result.unwrap_or_else(|elapsed| Err(elapsed.into())),
        () = wait_for_photo_deletion(state, story) => return Err(ApiError::not_found("photo")),
    };
    Ok(result
        .inspect_err(|error| tracing::warn!(story_id = %story.id, %error, "drawing failed"))
        .ok())
}

pub async fn draw_image(
    state: &AppState,
    prompt: &str,
    supplied_jpeg: Option<Vec<u8>>,
) -> anyhow::Result<Arc<RgbImage>> {
    let content = generate_image(&state.inference, prompt, supplied_jpeg.map(Bytes::from)).await?;
    Ok(Arc::new(
        state.cpu.run(move || decode_image(&content)).await?,
    ))
}

pub async fn store_jpeg(
    state: &AppState,
    user_id: Uuid,
    kind: FileKind,
    image: &Arc<RgbImage>,
    max_edge: u32,
) -> ApiResult<MediaKey> {
    let image = Arc::clone(image);
    let jpeg = state.cpu.run(move || encode_jpeg(&image, max_edge)).await?;
    media::store_file(state, FileOwner::User(user_id), kind, MediaType::Jpeg, jpeg).await
}

async fn wait_for_photo_deletion(state: &AppState, story: &StoryRecord) {
    match story.photo_id {
        Some(photo_id) => photos::wait_until_deleted(state, story.user_id, photo_id).await,
        None => std::future::pending().await,
    }
}
