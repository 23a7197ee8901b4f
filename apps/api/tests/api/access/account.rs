//! An account with a record for each placeholder of `samples.txt`.

use std::collections::BTreeMap;

use serde_json::{Value, json};

use super::samples::Sample;
use crate::essays::fixtures::{SPEECH_AAC, SPEECH_WAV, TestEssay};
use crate::full_account::upload_pdf;
use crate::harness::{TestClient, TestResponse, build_jpeg, generate_key};
use crate::inference_server::Reply;
use crate::stories::fixtures::Family;

pub struct Account {
    pub user: TestClient,
    /// By placeholder, such as `<child>`.
    pub ids: BTreeMap<String, String>,
}

/// A family whose server has every model scripted.
pub async fn spawn_family() -> Family {
    let family = Family::spawn_with(&[("SPEECH_VOICES_EN", "warm")]).await;
    family.app.script_essay_models();
    let inference = &family.app.inference;
    inference.respond("speech", |_| Reply::bytes(SPEECH_WAV.to_vec()));
    inference.respond("story_translation", |request| {
        let text_count = request.input["texts"].as_array().unwrap().len();
        Reply::chat(json!({ "texts": vec!["Mina는 언덕에 올라갔어요."; text_count] }))
    });
    family
}

impl Account {
    /// Signs up a new account, which becomes the family's `user`.
    pub async fn create(family: &mut Family) -> Self {
        family.user = family.app.sign_in().await;
        let companions = json!([{ "kind": "pet", "name": "Bori", "description": "a dog" }]);
        family.child_id = family.add_child(json!({ "companions": companions })).await;
        family.user.verify_guardian().await;

        let records = [
            create_profile_records(family).await,
            create_story_records(family).await,
            create_essay_records(&family.user).await,
            create_uploads(&family.user).await,
        ];
        family.app.wait_for_idle_jobs().await;
        let ids = records
            .iter()
            .flat_map(|ids| ids.as_object().unwrap())
            .map(|(name, id)| (format!("<{name}>"), id.as_str().expect(name).to_owned()));
        Self {
            user: family.user.clone(),
            ids: ids.collect(),
        }
    }

    /// Sends `sample` with this account's ids for its remaining placeholders.
    pub async fn send(&self, sample: &Sample) -> TestResponse {
        let request = self
            .ids
            .iter()
            .fold(sample.clone(), |request, (placeholder, id)| {
                request.replace(placeholder, id)
            });
        request.send(&self.user).await
    }
}

async fn create_profile_records(family: &Family) -> Value {
    let photo = family.user.create_photo(&family.child_id).await;
    json!({
        "child": family.child_id,
        "sibling": family.add_child(json!({})).await,
        "photo": photo["id"],
        "photoKey": photo["storageKey"],
        "challenge": family.user.build_verification().await["challengeId"],
    })
}

async fn create_story_records(family: &Family) -> Value {
    let story = family.create_story().await;
    story.run("translation", json!({ "language": "ko" })).await;
    let changed = story
        .run("continue", json!({ "instruction": "Mina finds a star." }))
        .await;
    json!({
        "story": changed["id"],
        "change": changed["undoableChange"]["id"],
        "imageKey": changed["pages"][0]["imageKey"],
        "finishedStory": family.create_story().await.finish().await["id"],
    })
}

async fn create_essay_records(user: &TestClient) -> Value {
    let essay = TestEssay::create_ready(user).await;
    essay
        .edit_body("An edited body.", 1)
        .await
        .expect_status(200);
    let clip_id = essay.type_clip("A later memory.").await;
    essay.write().await;
    let finished_essay = TestEssay::create_finished(user).await;
    let collection = json!({
        "title": "A life",
        "dedication": "",
        "storytellerName": "Grandma",
        "language": "en",
        "essayIds": [finished_essay.id],
    });
    json!({
        "essay": essay.id,
        "clip": clip_id,
        "version": essay.get("versions").await.body["items"][0]["id"],
        "finishedEssay": finished_essay.id,
        "collection": user.post("/essay-collections", collection).await.body["id"],
    })
}

async fn create_uploads(user: &TestClient) -> Value {
    let (audio_key, photo_key) = (generate_key("aac"), generate_key("jpg"));
    user.upload(&audio_key, SPEECH_AAC).await.expect_status(200);
    user.upload(&photo_key, build_jpeg(8, 8))
        .await
        .expect_status(200);
    json!({
        "audioKey": audio_key,
        "unusedPhotoKey": photo_key,
        "pdfKey": upload_pdf(user).await,
        "unusedPdfKey": upload_pdf(user).await,
    })
}
