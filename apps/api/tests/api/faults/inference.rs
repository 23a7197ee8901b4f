//! Each inference server breaks its replies, and the same work succeeds once it has recovered.
//! Stalls are tested beside each feature's timeout.

use serde_json::json;

use super::fixtures::assert_story_completes;
use crate::essays::fixtures::{SPEECH_AAC, SPEECH_WAV, SPOKEN_SENTENCE, TestEssay, spawn_app};
use crate::inference_server::{Gate, Reply, Step};
use crate::server_process::ServerProcess;
use crate::stories::fixtures::*;

fn list_broken_replies() -> [Reply; 3] {
    [
        Reply::steps(vec![Step::Content("{".into()), Step::Abort]),
        Reply::bytes(b"data: \xff\x00<html>\n\n".to_vec()),
        Reply::bytes(Vec::new()),
    ]
}

fn restore_story_models(family: &Family) {
    let inference = &family.app.inference;
    inference.respond(PAGES, write_pages);
    inference.respond(SAFETY, |_| Reply::chat(json!({ "verdict": "safe" })));
    inference.respond("image", |_| Reply::image());
}

async fn assert_story_recovers(operation: &str) {
    for reply in list_broken_replies() {
        let family = Family::spawn().await;
        family
            .app
            .inference
            .respond(operation, move |_| reply.clone());
        let story = family.generate_story().await;
        assert_eq!(story["status"], "failed");

        restore_story_models(&family);
        TestStory::open(&family.user, &story)
            .post("retry", json!({}))
            .await
            .expect_status(200);

        assert_story_completes(&family, &story).await;
    }
}

async fn assert_essay_recovers(operation: &str) {
    let (app, user) = spawn_app(&[]).await;
    for reply in list_broken_replies() {
        app.inference.respond(operation, move |_| reply.clone());
        let essay = TestEssay::start_with_words(&user, 100).await;
        assert_eq!(essay.write().await["status"], "failed");

        app.script_essay_models();

        assert_eq!(essay.write().await["status"], "ready");
    }
}

#[actix_web::test]
async fn a_story_fails_on_broken_text_and_can_be_retried() {
    assert_story_recovers(PAGES).await;
}

#[actix_web::test]
async fn a_story_fails_on_a_broken_safety_verdict_and_can_be_retried() {
    assert_story_recovers(SAFETY).await;
}

#[actix_web::test]
async fn a_stalled_safety_check_times_out_with_no_unchecked_page() {
    let family = Family::spawn().await;
    family.app.inference.respond(SAFETY, |_| {
        Reply::chat(json!({ "verdict": "safe" })).after(&Gate::default())
    });
    let story = family.start_story(json!({})).await;
    family.app.inference.wait_for_requests(SAFETY, 1).await;

    family
        .app
        .execute_sql("UPDATE stories SET deadline_at = now()");

    let failed = story.wait_until_settled().await;
    assert_failure(&failed, "timeout");
    assert_page_texts(&failed, 0);
}

#[actix_web::test]
async fn an_illustration_fails_on_a_broken_image_and_can_be_retried() {
    let family = Family::spawn().await;
    for reply in list_broken_replies() {
        family
            .app
            .inference
            .respond("image", move |_| reply.clone());
        let story = family.create_story().await;
        assert_eq!(
            list_page_fields(&story.fetch().await, "imageStatus"),
            ["failed"; 6]
        );

        restore_story_models(&family);

        let redrawn = story.run("pages/0/image", json!({})).await;
        assert_eq!(redrawn["pages"][0]["imageStatus"], "ready");
    }
}

#[actix_web::test]
async fn an_essay_fails_on_a_broken_section_and_can_be_retried() {
    assert_essay_recovers("essay_section").await;
}

#[actix_web::test]
async fn an_essay_fails_on_a_broken_review_and_can_be_retried() {
    assert_essay_recovers("essay_review").await;
}

#[actix_web::test]
async fn a_clip_fails_on_a_broken_transcript_and_can_be_retried() {
    let (app, user) = spawn_app(&[]).await;
    for reply in list_broken_replies() {
        app.inference
            .respond("transcription", move |_| reply.clone());
        let essay = TestEssay::start(&user, "en").await;
        let clip_id = essay.record_clip(SPEECH_AAC).await;
        assert_eq!(
            essay.wait_for_transcripts().await[0]["failureReason"],
            "inference_unavailable"
        );

        app.script_essay_models();
        user.post(&format!("/clips/{clip_id}/transcribe"), json!({}))
            .await
            .expect_status(200);

        assert_eq!(
            essay.wait_for_transcripts().await[0]["transcript"],
            SPOKEN_SENTENCE
        );
    }
}

#[actix_web::test]
async fn narration_gets_503_on_broken_audio_and_can_be_retried() {
    let (app, user) = spawn_app(&[("SPEECH_VOICES_EN", "warm")]).await;
    let request = json!({ "text": "Once", "language": "en" });
    for reply in list_broken_replies() {
        app.inference.respond("speech", move |_| reply.clone());
        user.post("/tts", request.clone())
            .await
            .assert_error(503, "speech_unavailable");
    }

    app.inference
        .respond("speech", |_| Reply::bytes(SPEECH_WAV.to_vec()));

    assert_eq!(user.post("/tts", request).await.bytes, SPEECH_WAV);
}

#[actix_web::test]
async fn a_malformed_reply_is_not_logged() {
    let mut family = Family::spawn().await;
    let process = ServerProcess::start(&mut family).await;
    family
        .app
        .inference
        .enqueue(PAGES, Reply::chat(json!({ "pages": "Mina" })));
    family
        .app
        .inference
        .respond("image", |_| Reply::json(json!({ "data": "Mina" })));

    family.generate_story().await;

    let log = process.read_log();
    assert!(
        log.contains("drawing failed") && !log.contains("Mina"),
        "{log}"
    );
}
