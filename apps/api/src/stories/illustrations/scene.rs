//! Keeps a page's scene in step with the family's edits.

use serde::Deserialize;
use serde_json::json;

use crate::inference::Inference;
use crate::inference::chat::{ChatRequest, build_object_schema, complete_chat};
use crate::stories::fault::{Fault, generate_with_one_retry, require_safe};
use crate::stories::prompts;
use crate::stories::records::{PageRecord, StoryRecord};
use crate::stories::writing::validate_scene;
use crate::text::normalize_text;

const MAX_TOKENS: usize = 512;
const TEMPERATURE: f32 = 0.5;

#[derive(Deserialize)]
struct SceneReply {
    scene: String,
}

/// Edited text is unchecked, so it never reaches an image prompt: the text model describes it,
/// and that description is checked.
pub async fn get_current_scene(
    inference: &Inference,
    story: &StoryRecord,
    page: &PageRecord,
) -> Result<String, Fault> {
    if page.text == page.scene_source_text || page.text.is_empty() {
        return Ok(page.scene.clone());
    }
    let request = ChatRequest {
        operation: "story_scene",
        system_prompt: prompts::SCENE,
        input: json!({
            "text": page.text,
            "previousScene": page.scene,
            "childName": story.premise.child.name,
            "characters": story.characters.0,
        }),
        schema: build_object_schema(json!({ "scene": { "type": "string", "minLength": 1 } })),
        max_tokens: MAX_TOKENS,
        temperature: TEMPERATURE,
    };
    generate_with_one_retry(|| async {
        let reply: SceneReply = complete_chat(&inference.text, &request).await?;
        let scene = normalize_text(&reply.scene);
        validate_scene(&scene)?;
        require_safe(inference, story.premise.child.age, &[&scene]).await?;
        Ok(scene)
    })
    .await
}
