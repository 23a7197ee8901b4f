//! The process is killed with SIGKILL and restarted.

use std::fs::{self, File};
use std::io;
use std::path::PathBuf;
use std::time::SystemTime;

use dotori_api::media;
use futures_util::{StreamExt, stream};
use reqwest::multipart::{Form, Part};
use reqwest::{Body, Method};
use serde_json::json;

use super::fixtures::*;
use crate::essays::fixtures::{
    PDF, REFINED_SENTENCE, SPEECH_AAC, SPOKEN_SENTENCE, TestEssay, build_review,
    build_transcription, collect_field, repeat_sentence,
};
use crate::full_account::FullAccount;
use crate::harness::{generate_key, wait_until};
use crate::inference_server::Gate;
use crate::server_process::ServerProcess;
use crate::stories::fixtures::Family;

async fn spawn_family() -> Family {
    let family = Family::spawn_with(&[("JOB_LEASE_SECONDS", "6")]).await;
    family.app.script_essay_models();
    family
}

/// Sends the start of a PDF and never the rest. Returns the temporary file that receives it.
async fn start_partial_upload(family: &Family, key: &str) -> PathBuf {
    let head = [PDF, &[b' '; 4096]].concat();
    let chunks = stream::iter([io::Result::Ok(head)]).chain(stream::pending());
    let part = Part::stream(Body::wrap_stream(chunks)).file_name("upload");
    let request = family
        .user
        .build_request(Method::PUT, &format!("/media/{key}"));
    tokio::spawn(request.multipart(Form::new().part("file", part)).send());

    let directory = family.app.storage_directory.path().join("tmp");
    wait_until("part of the upload is on disk", async || {
        let entry = fs::read_dir(&directory).unwrap().next()?.unwrap();
        (entry.metadata().unwrap().len() > 0).then(|| entry.path())
    })
    .await
}

#[actix_web::test]
async fn an_interrupted_story_completes() {
    let mut family = spawn_family().await;
    let process = ServerProcess::start(&mut family).await;
    let story = start_paused_story(&family, &Gate::default()).await;

    process.kill().await;
    let _restarted_process = ServerProcess::start(&mut family).await;

    assert_story_completes(&family, &story).await;
}

#[actix_web::test]
#[ignore = "waits for a lease to expire"]
async fn an_interrupted_transcription_completes() {
    let mut family = spawn_family().await;
    let process = ServerProcess::start(&mut family).await;
    let held_reply = build_transcription("Lost.").after(&Gate::default());
    family.app.inference.enqueue("transcription", held_reply);
    let essay = TestEssay::start(&family.user, "en").await;
    essay.record_clip(SPEECH_AAC).await;
    family
        .app
        .inference
        .wait_for_requests("transcription", 1)
        .await;

    process.kill().await;
    let _restarted_process = ServerProcess::start(&mut family).await;

    let clips = TestEssay::open(&family.user, &essay.id)
        .wait_for_transcripts()
        .await;
    assert_eq!(collect_field(&clips, "transcript"), [SPOKEN_SENTENCE]);
}

#[actix_web::test]
#[ignore = "waits for a lease to expire"]
async fn an_interrupted_essay_completes() {
    let mut family = spawn_family().await;
    let process = ServerProcess::start(&mut family).await;
    let held_reply = build_review(&[], "safe").after(&Gate::default());
    family.app.inference.enqueue("essay_review", held_reply);
    let essay = TestEssay::start_with_words(&family.user, 100).await;
    essay.generate().await.expect_status(200);
    family
        .app
        .inference
        .wait_for_requests("essay_review", 1)
        .await;

    process.kill().await;
    let _restarted_process = ServerProcess::start(&mut family).await;

    let essay = TestEssay::open(&family.user, &essay.id)
        .wait_for_run()
        .await;
    assert_eq!(essay["body"], repeat_sentence(REFINED_SENTENCE, 10));
}

#[actix_web::test]
async fn an_interrupted_upload_is_not_served_and_can_be_repeated() {
    let mut family = spawn_family().await;
    let process = ServerProcess::start(&mut family).await;
    let key = generate_key("pdf");
    let path = format!("/media/{key}");
    start_partial_upload(&family, &key).await;

    process.kill().await;
    let _restarted_process = ServerProcess::start(&mut family).await;

    family
        .user
        .get(&path)
        .await
        .assert_error(404, "media_not_found");
    family.user.upload(&key, PDF).await.expect_status(200);
    assert_eq!(family.user.get(&path).await.bytes, PDF);
}

#[actix_web::test]
async fn the_sweep_removes_the_partial_file_of_an_interrupted_upload() {
    let mut family = spawn_family().await;
    let process = ServerProcess::start(&mut family).await;
    let partial_path = start_partial_upload(&family, &generate_key("pdf")).await;
    process.kill().await;
    File::open(partial_path)
        .unwrap()
        .set_modified(SystemTime::UNIX_EPOCH)
        .unwrap();

    let app = &family.app;
    media::delete_abandoned_temporary_files(&app.state, &mut app.database.connect()).unwrap();

    assert_eq!(app.list_stored_files(), [""; 0]);
}

#[actix_web::test]
async fn a_deletion_that_is_interrupted_before_its_commit_deletes_nothing() {
    let FullAccount { mut family, .. } = FullAccount::create().await;
    let process = ServerProcess::start(&mut family).await;
    let library = family.user.get("/library").await.expect_status(200);
    let files = family.app.list_stored_files();
    let barrier = Barrier::close_after(&family.app, "DELETE ON users");
    tokio::spawn(family.user.build_request(Method::DELETE, "/me").send());
    barrier.wait_for_session(&family.app).await;

    process.kill().await;
    barrier.open(&family.app).await;
    let _restarted_process = ServerProcess::start(&mut family).await;

    assert_eq!(family.user.get("/library").await.body, library);
    assert_eq!(family.app.list_stored_files(), files);
    assert_eq!(
        family.app.count_rows("files WHERE delete_after <= now()"),
        0
    );
}

#[actix_web::test]
async fn a_deletion_that_is_interrupted_after_its_commit_leaves_no_file() {
    let mut family = spawn_family().await;
    family.create_story().await;
    family.app.stop();
    // The barrier holds the file deletion loop in its pass at start-up, before any file is due.
    let barrier = Barrier::close_after(&family.app, "DELETE ON files");
    let overrides = [("DATABASE_TIMEOUT_SECONDS", "600")];
    let process = ServerProcess::start_with(&mut family, &overrides).await;
    barrier.wait_for_session(&family.app).await;
    let child_path = format!("/children/{}", family.child_id);
    family.user.delete(&child_path).await.expect_status(204);

    process.kill().await;
    assert!(!family.app.list_stored_files().is_empty());
    barrier.open(&family.app).await;
    let _restarted_process = ServerProcess::start(&mut family).await;

    family.app.wait_for_empty_storage().await;
    assert_eq!(family.user.get("/library").await.body["items"], json!([]));
}
