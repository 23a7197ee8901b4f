//! Timeouts, retries, deletions and replicas that stop in the middle of their work.

use serde_json::json;

use super::fixtures::*;
use crate::harness::{TestApp, TestClient};
use crate::inference_server::Gate;

/// Starts a run of two sections, and returns once the first is stored. The second never answers.
async fn start_stalled_run(app: &TestApp, user: &TestClient) -> TestEssay {
    app.inference.respond("essay_section", |request| {
        if request.input.to_string().contains("Last.") {
            remove_fillers(request).after(&Gate::default())
        } else {
            remove_fillers(request)
        }
    });
    let essay = TestEssay::start_with_words(user, 400).await;
    essay.type_clip("Last.").await;
    essay.generate().await.expect_status(200);
    essay
        .wait_for("one section is stored", |essay| {
            essay["progress"]["completedSectionCount"] == 1
        })
        .await;
    app.inference.wait_for_requests("essay_section", 2).await;
    app.script_essay_models();
    essay
}

fn expire_deadlines(app: &TestApp) {
    app.execute_sql("UPDATE essays SET generation_deadline = now() WHERE status = 'generating'");
}

#[actix_web::test]
async fn a_run_past_its_deadline_fails_and_stops_its_request() {
    let (app, user) = spawn_app(&[]).await;
    let essay = start_stalled_run(&app, &user).await;

    expire_deadlines(&app);

    let failed = essay.wait_for_run().await;
    assert_eq!(
        (&failed["status"], &failed["failureReason"]),
        (&json!("failed"), &json!("timeout"))
    );
    app.inference.wait_for_disconnect_count(1).await;
}

#[actix_web::test]
async fn a_retry_refines_only_the_missing_section() {
    let (app, user) = spawn_app(&[]).await;
    let essay = start_stalled_run(&app, &user).await;
    expire_deadlines(&app);
    essay.wait_for_run().await;

    let written = essay.write().await;

    assert_eq!(
        written["body"]
            .as_str()
            .unwrap()
            .matches(REFINED_SENTENCE)
            .count(),
        40
    );
    assert_eq!(app.inference.get_requests("essay_section").len(), 3);
}

#[actix_web::test]
async fn another_replica_resumes_an_interrupted_run() {
    let (mut app, user) = spawn_app(&[]).await;
    let essay = start_stalled_run(&app, &user).await;

    app.stop();
    let replica = app.spawn_replica().await;

    let written = TestEssay::open(&replica.adopt(&user), &essay.id)
        .wait_for_run()
        .await;
    assert_eq!(
        written["body"]
            .as_str()
            .unwrap()
            .matches(REFINED_SENTENCE)
            .count(),
        40
    );
    assert_eq!(app.inference.get_requests("essay_section").len(), 3);
}

#[actix_web::test]
async fn another_replica_resumes_an_interrupted_transcription() {
    let (mut app, user) = spawn_app(&[]).await;
    app.inference.enqueue(
        "transcription",
        build_transcription("Lost.").after(&Gate::default()),
    );
    let essay = TestEssay::start(&user, "en").await;
    essay.record_clip(SPEECH_AAC).await;
    app.inference.wait_for_requests("transcription", 1).await;

    app.stop();
    let replica = app.spawn_replica().await;

    let clips = TestEssay::open(&replica.adopt(&user), &essay.id)
        .wait_for_transcripts()
        .await;
    assert_eq!(clips[0]["transcript"], SPOKEN_SENTENCE);
}

#[actix_web::test]
async fn deleting_an_essay_stops_its_run() {
    let (app, user) = spawn_app(&[]).await;
    let essay = start_stalled_run(&app, &user).await;

    essay.delete().await.expect_status(204);

    app.inference.wait_for_disconnect_count(1).await;
    assert_eq!(
        (app.count_rows("jobs"), app.count_rows("essay_sections")),
        (0, 0)
    );
}

#[actix_web::test]
async fn deleting_the_account_deletes_its_essays_and_recordings() {
    let (app, user) = spawn_app(&[]).await;
    user.verify_guardian().await;
    let essay = TestEssay::create_ready(&user).await;
    essay.record_clip(SPEECH_AAC).await;

    user.delete("/me").await.expect_status(204);

    app.wait_for_empty_storage().await;
    assert_eq!(app.count_rows("essays"), 0);
}
