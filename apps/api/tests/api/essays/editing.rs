use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::harness::generate_key;
use crate::inference_server::{Gate, Reply};

const EDITED_BODY: &str = "My own <b>words</b> & 目次.";

#[actix_web::test]
async fn a_stale_edit_conflicts_unless_it_already_holds() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    essay.edit_body(EDITED_BODY, 1).await.expect_status(200);

    essay
        .edit_body("From the tablet.", 1)
        .await
        .assert_error(409, "edit_conflict");
    let repeated = essay.edit_body(EDITED_BODY, 1).await.expect_status(200);

    assert_eq!(
        (&repeated["body"], &repeated["revision"]),
        (&json!(EDITED_BODY), &json!(2))
    );
}

#[actix_web::test]
async fn an_unwritten_essay_cannot_be_edited_compared_or_finished() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    for response in [
        essay.edit_body(EDITED_BODY, 0).await,
        essay.get("comparison").await,
        essay.finish(0).await,
    ] {
        response.assert_error(409, "invalid_state");
    }
}

#[actix_web::test]
async fn an_edited_body_can_be_restored_after_refining_again() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    essay.edit_body(EDITED_BODY, 1).await.expect_status(200);
    let refined = essay.write().await;
    let version = &essay.get("versions").await.expect_status(200)["items"][0];
    assert_eq!(version["isEdited"], true);

    let route = format!("versions/{}/restore", version["id"].as_str().unwrap());
    let restored = essay.post(&route, json!({})).await.expect_status(200);

    assert_eq!(restored["body"], EDITED_BODY);
    let versions = essay.get("versions").await.expect_status(200);
    assert_eq!(
        collect_field(&versions["items"], "body"),
        [&refined["body"]]
    );
}

#[actix_web::test]
async fn an_edit_that_arrives_during_a_run_becomes_a_version() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    let gate = Gate::default();
    app.inference
        .enqueue("essay_review", build_review(&[], "safe").after(&gate));
    essay.generate().await.expect_status(200);

    essay.edit_body(EDITED_BODY, 1).await.expect_status(200);
    gate.open();
    essay.wait_for_run().await;

    assert_eq!(
        essay.get("versions").await.expect_status(200)["items"][0]["body"],
        EDITED_BODY
    );
}

#[actix_web::test]
async fn the_version_limit_discards_unedited_texts_first() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    essay.edit_body(EDITED_BODY, 1).await.expect_status(200);

    for number in 0..22 {
        essay.type_clip(&format!("Memory {number}.")).await;
        essay.write().await;
    }

    let versions = essay.get("versions").await.expect_status(200);
    let bodies = collect_field(&versions["items"], "body");
    assert_eq!((bodies.len(), bodies[19]), (20, &json!(EDITED_BODY)));
}

#[actix_web::test]
async fn a_failed_refinement_leaves_the_essay_ready_with_its_text() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    essay.edit_body(EDITED_BODY, 1).await.expect_status(200);
    app.inference.enqueue("essay_section", Reply::status(500));

    let result = essay.write().await;

    assert_eq!(
        (&result["status"], &result["body"]),
        (&json!("ready"), &json!(EDITED_BODY))
    );
    assert_eq!(result["failureReason"], "inference_unavailable");
}

#[actix_web::test]
async fn a_finished_essay_is_read_only() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_finished(&user).await;
    let clip_id = essay.fetch().await["clips"][0]["id"]
        .as_str()
        .unwrap()
        .to_owned();

    for response in [
        essay.edit_body(EDITED_BODY, 1).await,
        essay.generate().await,
        essay.post("clips", json!({ "transcript": "More." })).await,
        essay.edit_clip(&clip_id, "Changed.", 0).await,
        user.delete(&format!("/clips/{clip_id}")).await,
        user.patch(&essay.path, json!({ "topic": "work" })).await,
    ] {
        response.assert_error(409, "invalid_state");
    }
}

#[actix_web::test]
async fn of_a_simultaneous_finish_and_edit_exactly_one_succeeds() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;

    let (finish, edit) = tokio::join!(essay.finish(1), essay.edit_body(EDITED_BODY, 1));

    let mut statuses = [finish.status, edit.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[actix_web::test]
async fn an_empty_essay_cannot_be_finished() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    essay.edit_body(" ", 1).await.expect_status(200);
    essay.finish(2).await.assert_invalid_field("body");
}

#[actix_web::test]
async fn a_duplicate_keeps_its_recording_and_comparison_after_the_original_is_deleted() {
    let (_app, user) = spawn_app(&[]).await;
    let original = TestEssay::start(&user, "en").await;
    original.record_clip(SPEECH_AAC).await;
    original
        .type_clip(&repeat_sentence(SPOKEN_SENTENCE, 10))
        .await;
    original.wait_for_transcripts().await;
    original.write().await;
    original.finish(1).await.expect_status(200);
    let copy = TestEssay::open(&user, &Uuid::new_v4().to_string());

    for _ in 0..2 {
        original
            .post("duplicate", json!({ "id": copy.id }))
            .await
            .expect_status(200);
    }
    original.delete().await.expect_status(204);

    let essay = copy.fetch().await;
    assert_eq!(
        (&essay["status"], &essay["transcriptWordCount"]),
        (&json!("ready"), &json!(110))
    );
    let clip = &essay["clips"][0];
    assert_eq!(
        user.get(&format!("/media/{}", clip["audioKey"].as_str().unwrap()))
            .await
            .bytes,
        SPEECH_AAC
    );
    let comparison = copy.get("comparison").await.expect_status(200);
    assert_eq!(
        comparison["paragraphs"][0]["sentences"][0]["clipId"],
        clip["id"]
    );
}

#[actix_web::test]
async fn only_a_finished_essay_takes_a_pdf() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    let key = generate_key("pdf");
    user.upload(&key, PDF).await.expect_status(200);

    essay
        .put("pdf", json!({ "pdfKey": key }))
        .await
        .assert_error(409, "invalid_state");
    essay.finish(1).await.expect_status(200);

    assert_eq!(
        essay
            .put("pdf", json!({ "pdfKey": key }))
            .await
            .expect_status(200)["pdfKey"],
        key
    );
}

#[actix_web::test]
async fn deleting_an_essay_deletes_its_recordings_and_pdf() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_ready(&user).await;
    essay.record_clip(SPEECH_AAC).await;
    essay.finish(1).await.expect_status(200);
    let key = generate_key("pdf");
    user.upload(&key, PDF).await.expect_status(200);
    essay
        .put("pdf", json!({ "pdfKey": key }))
        .await
        .expect_status(200);

    essay.delete().await.expect_status(204);

    app.wait_for_empty_storage().await;
    user.get(&essay.path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn only_an_essay_with_recordings_needs_the_guardian_unlock_to_be_deleted() {
    let (_app, user) = spawn_app(&[]).await;
    user.verify_guardian().await;
    user.lock_guardian().await;
    let typed = TestEssay::start_with_words(&user, 10).await;
    let recorded = TestEssay::start(&user, "en").await;
    recorded.record_clip(SPEECH_AAC).await;

    typed.delete().await.expect_status(204);
    recorded.delete().await.assert_error(403, "unlock_required");
}
