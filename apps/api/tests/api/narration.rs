use serde_json::{Value, json};

use crate::essays::fixtures::{SPEECH_WAV, TestEssay, collect_field, spawn_app};
use crate::harness::{TestApp, TestClient, TestResponse, wait_until};
use crate::inference_server::{Gate, Reply};

async fn spawn_narrating_app(overrides: &[(&str, &str)]) -> (TestApp, TestClient) {
    let (app, user) =
        spawn_app(&[&[("SPEECH_VOICES_EN", "warm, bright")], overrides].concat()).await;
    app.inference
        .respond("speech", |_| Reply::bytes(SPEECH_WAV.to_vec()));
    (app, user)
}

/// `fields` override an English request for the text "Once".
async fn narrate(user: &TestClient, fields: Value) -> TestResponse {
    let mut request = json!({ "text": "Once", "language": "en" });
    request
        .as_object_mut()
        .unwrap()
        .extend(fields.as_object().unwrap().clone());
    user.post("/tts", request).await
}

fn list_request_values(app: &TestApp, field: &str) -> Vec<Value> {
    app.inference
        .get_requests("speech")
        .iter()
        .map(|request| request.json[field].clone())
        .collect()
}

#[actix_web::test]
async fn the_configured_voices_are_listed() {
    let (_app, user) = spawn_narrating_app(&[("SPEECH_VOICES_KO", "sohee")]).await;
    let voices = user.get("/voices").await.expect_status(200);
    assert_eq!(
        collect_field(&voices["items"], "id"),
        ["sohee", "warm", "bright"]
    );
    assert_eq!(
        collect_field(&voices["items"], "language"),
        ["ko", "en", "en"]
    );
}

#[actix_web::test]
async fn a_tale_is_synthesized_once_for_all_accounts() {
    let (app, user) = spawn_narrating_app(&[]).await;

    for client in [&user, &user, &app.sign_in().await] {
        let response = narrate(client, json!({})).await;
        assert_eq!(response.headers["content-type"], "audio/wav");
        assert_eq!(response.bytes, SPEECH_WAV);
    }

    assert_eq!(list_request_values(&app, "input"), ["Once"]);
}

#[actix_web::test]
async fn another_text_or_voice_is_another_narration() {
    let (app, user) = spawn_narrating_app(&[]).await;
    for fields in [
        json!({}),
        json!({ "text": "Twice" }),
        json!({ "voice": "bright" }),
    ] {
        narrate(&user, fields).await.expect_status(200);
    }
    assert_eq!(
        list_request_values(&app, "voice"),
        ["warm", "warm", "bright"]
    );
}

#[actix_web::test]
async fn an_unknown_voice_falls_back_to_the_default() {
    let (app, user) = spawn_narrating_app(&[]).await;
    narrate(&user, json!({ "voice": "removed" }))
        .await
        .expect_status(200);
    assert_eq!(list_request_values(&app, "voice"), ["warm"]);
}

#[actix_web::test]
async fn without_a_speech_server_there_are_no_voices_and_no_audio() {
    let (_app, user) = spawn_narrating_app(&[("SPEECH_BASE_URL", "")]).await;
    assert_eq!(
        user.get("/voices").await.expect_status(200),
        json!({ "items": [] })
    );
    narrate(&user, json!({}))
        .await
        .assert_error(503, "speech_unavailable");
}

#[actix_web::test]
async fn a_language_without_a_voice_is_unavailable() {
    let (_app, user) = spawn_narrating_app(&[]).await;
    narrate(&user, json!({ "language": "ko" }))
        .await
        .assert_error(503, "speech_unavailable");
}

#[actix_web::test]
async fn a_failing_garbled_or_stalled_server_is_unavailable_and_caches_nothing() {
    let (app, user) = spawn_narrating_app(&[("GENERATION_TIMEOUT_SECONDS", "1")]).await;
    for reply in [
        Reply::status(500),
        Reply::bytes(b"<html>".to_vec()),
        Reply::bytes(SPEECH_WAV.to_vec()).after(&Gate::default()),
    ] {
        app.inference.respond("speech", move |_| reply.clone());
        narrate(&user, json!({}))
            .await
            .assert_error(503, "speech_unavailable");
    }
    assert_eq!(app.count_rows("narrations"), 0);
}

#[actix_web::test]
async fn empty_and_overlong_texts_are_refused() {
    let (_app, user) = spawn_narrating_app(&[]).await;
    for text in [" ".to_owned(), "가".repeat(2_001)] {
        narrate(&user, json!({ "text": text }))
            .await
            .assert_invalid_field("text");
    }
}

#[actix_web::test]
async fn the_rate_limit_applies_only_to_uncached_text() {
    let (_app, user) = spawn_narrating_app(&[("MAX_NARRATIONS_PER_HOUR", "1")]).await;
    narrate(&user, json!({})).await.expect_status(200);

    narrate(&user, json!({ "text": "Twice" }))
        .await
        .assert_error(429, "rate_limited");
    narrate(&user, json!({})).await.expect_status(200);
}

#[actix_web::test]
async fn a_full_cache_evicts_the_least_recently_used_audio() {
    let two_files = (2 * SPEECH_WAV.len()).to_string();
    let (app, user) = spawn_narrating_app(&[("NARRATION_SHARED_CACHE_BYTES", &two_files)]).await;

    for text in ["A", "B", "A", "C", "A", "B"] {
        narrate(&user, json!({ "text": text }))
            .await
            .expect_status(200);
    }

    assert_eq!(list_request_values(&app, "input"), ["A", "B", "C", "B"]);
    wait_until("two files are left", async || {
        (app.list_stored_files().len() == 2).then_some(())
    })
    .await;
}

#[actix_web::test]
async fn another_accounts_essay_is_not_found_even_when_cached() {
    let (app, owner) = spawn_narrating_app(&[]).await;
    let essay = TestEssay::start(&owner, "en").await;
    narrate(&owner, json!({ "essayId": essay.id }))
        .await
        .expect_status(200);

    let response = narrate(&app.sign_in().await, json!({ "essayId": essay.id })).await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn deleting_an_essay_deletes_its_narration() {
    let (app, user) = spawn_narrating_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    narrate(&user, json!({ "essayId": essay.id }))
        .await
        .expect_status(200);

    essay.delete().await.expect_status(204);

    app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn deleting_a_story_deletes_its_narration() {
    let (app, user) = spawn_narrating_app(&[]).await;
    let child = user.create_child().await;
    let request = json!({ "childId": child["id"], "mood": "calm", "language": "en", "artStyle": "gouache", "localDate": chrono::Utc::now().date_naive() });
    let story = user.post("/stories", request).await.expect_status(200);
    narrate(&user, json!({ "storyId": story["id"] }))
        .await
        .expect_status(200);

    user.delete(&format!("/stories/{}", story["id"].as_str().unwrap()))
        .await
        .expect_status(204);

    wait_until("the narration is deleted", async || {
        (app.count_rows("files WHERE kind = 'narration'") == 0).then_some(())
    })
    .await;
}
