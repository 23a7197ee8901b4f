//! An account that holds every type of record and file.

use serde_json::{Value, json};

use crate::essays::fixtures::{PDF, SPEECH_M4A, TestEssay};
use crate::harness::{TestClient, generate_key};
use crate::stories::fixtures::{Family, TestStory};

pub const COLLECTION_TITLE: &str = "Grandma's Life";

/// Besides the fields, it has a finished essay with a typed clip, a recorded clip and a PDF, and a collection of it.
pub struct FullAccount {
    pub family: Family,
    pub photo: Value,
    /// Finished, drawn from the photo, with a PDF.
    pub story: TestStory,
}

impl FullAccount {
    /// The guardian is verified and the session is unlocked.
    pub async fn create() -> Self {
        Self::populate(Family::spawn().await).await
    }

    pub async fn populate(family: Family) -> Self {
        family.app.script_essay_models();
        let user = &family.user;
        user.verify_guardian().await;
        let photo = user.create_photo(&family.child_id).await;

        let story = family.start_story(json!({ "photoId": photo["id"] })).await;
        story.wait_until_settled().await;
        story.finish().await;
        story
            .put("pdf", json!({ "pdfKey": upload_pdf(user).await }))
            .await
            .expect_status(200);

        let essay = TestEssay::start_with_words(user, 100).await;
        essay.record_clip(SPEECH_M4A).await;
        essay.wait_for_transcripts().await;
        essay.write().await;
        essay.finish(1).await.expect_status(200);
        essay
            .put("pdf", json!({ "pdfKey": upload_pdf(user).await }))
            .await
            .expect_status(200);

        create_collection(user, &essay).await;
        Self {
            family,
            photo,
            story,
        }
    }
}

async fn create_collection(user: &TestClient, essay: &TestEssay) {
    let request = json!({
        "title": COLLECTION_TITLE,
        "dedication": "For Mina",
        "storytellerName": "Grandma",
        "language": "en",
        "essayIds": [essay.id],
    });
    user.post("/essay-collections", request)
        .await
        .expect_status(200);
}

pub async fn upload_pdf(user: &TestClient) -> String {
    let key = generate_key("pdf");
    user.upload(&key, PDF).await.expect_status(200);
    key
}
