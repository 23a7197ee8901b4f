use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::harness::generate_key;
use crate::inference_server::Reply;

#[actix_web::test]
async fn replaying_an_offline_essay_creates_it_once() {
    let (_app, user) = spawn_app(&[]).await;
    let (id, clip_id, key) = (
        Uuid::new_v4().to_string(),
        Uuid::new_v4(),
        generate_key("aac"),
    );
    let essay = TestEssay::open(&user, &id);

    for _ in 0..2 {
        let request = json!({ "id": id, "storytellerName": "할머니", "language": "ko" });
        user.post("/essays", request).await.expect_status(200);
        user.upload(&key, SPEECH_AAC).await.expect_status(200);
        essay
            .post("clips", json!({ "id": clip_id, "audioKey": key }))
            .await
            .expect_status(200);
    }

    assert_eq!(
        collect_field(&essay.fetch().await["clips"], "id"),
        [&json!(clip_id)]
    );
}

#[actix_web::test]
async fn another_account_cannot_claim_an_id_or_reach_a_clip() {
    let (app, owner) = spawn_app(&[]).await;
    let essay = TestEssay::start(&owner, "en").await;
    let clip_id = essay.type_clip("Private.").await;
    let other = app.sign_in().await;
    let other_essay = TestEssay::start(&other, "en").await;

    let responses = [
        other
            .post(
                "/essays",
                json!({ "id": essay.id, "storytellerName": "X", "language": "en" }),
            )
            .await,
        other.get(&essay.path).await,
        other_essay
            .post("clips", json!({ "id": clip_id, "transcript": "Mine." }))
            .await,
        other_essay.edit_clip(&clip_id, "Mine.", 0).await,
        other.delete(&format!("/clips/{clip_id}")).await,
    ];

    responses
        .iter()
        .for_each(|response| response.assert_error(404, "not_found"));
    assert_eq!(essay.fetch().await["clips"][0]["transcript"], "Private.");
}

#[actix_web::test]
async fn a_clip_needs_either_audio_or_text() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    for request in [
        json!({}),
        json!({ "transcript": " \n" }),
        json!({ "transcript": "Hi", "audioKey": generate_key("aac") }),
    ] {
        essay
            .post("clips", request)
            .await
            .assert_invalid_field("transcript");
    }
}

#[actix_web::test]
async fn concurrent_requests_cannot_exceed_the_clip_limit() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    for _ in 0..28 {
        essay.type_clip("Hello.").await;
    }

    let responses =
        join_all((0..3).map(|_| essay.post("clips", json!({ "transcript": "Hello." })))).await;

    let refusals: Vec<_> = responses
        .iter()
        .filter(|response| response.status != 200)
        .collect();
    assert_eq!(refusals.len(), 1);
    refusals[0].assert_error(409, "too_many_clips");
}

#[actix_web::test]
async fn reordering_keeps_clips_that_the_request_does_not_know() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    essay.type_clip("First.").await;
    essay.type_clip("Second.").await;
    let third_id = essay.type_clip("Third.").await;

    let response = essay
        .put(
            "clip-order",
            json!({ "clipIds": [third_id, Uuid::new_v4()] }),
        )
        .await;

    assert_eq!(
        collect_field(&response.expect_status(200)["clips"], "transcript"),
        ["Third.", "First.", "Second."]
    );
}

#[actix_web::test]
async fn a_stale_transcript_edit_conflicts_unless_it_already_holds() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    let clip_id = essay.type_clip("Original.").await;
    essay
        .edit_clip(&clip_id, "From the phone.", 0)
        .await
        .expect_status(200);

    essay
        .edit_clip(&clip_id, "From the tablet.", 0)
        .await
        .assert_error(409, "edit_conflict");
    let repeated = essay
        .edit_clip(&clip_id, "From the phone.", 0)
        .await
        .expect_status(200);

    assert_eq!(repeated["transcriptWordCount"], 3);
}

#[actix_web::test]
async fn deleting_a_clip_deletes_its_recording() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    let clip_id = essay.record_clip(SPEECH_AAC).await;

    let response = user.delete(&format!("/clips/{clip_id}")).await;

    assert_eq!(response.expect_status(200)["clips"], json!([]));
    app.wait_for_empty_storage().await;
}

const QUESTIONS: [&str; 2] = [
    "Who planted the persimmon tree?",
    "What could you see from the gate?",
];

#[actix_web::test]
async fn two_follow_up_questions_come_after_a_transcript() {
    let (app, user) = spawn_app(&[]).await;
    app.inference.respond("essay_questions", |_| {
        Reply::chat(json!({ "questions": QUESTIONS }))
    });
    let essay = TestEssay::start(&user, "en").await;

    essay.record_clip(SPEECH_AAC).await;
    app.wait_for_idle_jobs().await;

    assert_eq!(
        essay.fetch().await["clips"][0]["followUpQuestions"],
        json!(QUESTIONS)
    );
    assert_eq!(
        app.inference.get_requests("essay_questions")[0].input["transcript"],
        SPOKEN_SENTENCE
    );
}

#[actix_web::test]
async fn unsafe_follow_up_questions_are_not_shown() {
    let (app, user) = spawn_app(&[]).await;
    app.inference.respond("essay_questions", |_| {
        Reply::chat(json!({ "questions": QUESTIONS }))
    });
    app.inference.respond("safety_verdict", |_| {
        Reply::chat(json!({ "verdict": "unsafe" }))
    });
    let essay = TestEssay::start(&user, "en").await;

    essay.type_clip(SPOKEN_SENTENCE).await;
    app.wait_for_idle_jobs().await;

    assert_eq!(
        essay.fetch().await["clips"][0]["followUpQuestions"],
        json!([])
    );
}
