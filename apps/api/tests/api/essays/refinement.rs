use serde_json::json;

use super::fixtures::*;
use crate::inference_server::{Gate, Reply};

#[actix_web::test]
async fn two_clips_become_an_essay_that_can_be_compared_with_them() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    let transcript = repeat_sentence(SPOKEN_SENTENCE, 15);
    let clip_ids = [
        essay.type_clip(&transcript).await,
        essay.type_clip(&transcript).await,
    ];

    let written = essay.write().await;
    let comparison = essay.get("comparison").await.expect_status(200);

    let paragraph = repeat_sentence(REFINED_SENTENCE, 15);
    assert_eq!(
        (&written["status"], &written["title"]),
        (&json!("ready"), &json!(TITLE))
    );
    assert_eq!(written["body"], format!("{paragraph}\n\n{paragraph}"));
    assert_eq!(comparison["sourceOverlapRatio"], 1.0);
    assert_eq!(
        comparison["paragraphs"][1]["sentences"][0],
        json!({
            "clipId": clip_ids[1],
            "segments": [
                { "kind": "unchanged", "text": "We had" },
                { "kind": "removed", "text": ", um," },
                { "kind": "unchanged", "text": " a persimmon tree right by the gate. " },
            ],
        })
    );
}

#[actix_web::test]
async fn fewer_than_100_words_are_too_short_in_every_language() {
    let (_app, user) = spawn_app(&[]).await;
    for (language, word) in [
        ("en", "School. "),
        ("ko", "학교에서. "),
        ("zh", "学校。"),
        ("ja", "学校。"),
    ] {
        let essay = TestEssay::start(&user, language).await;
        essay.type_clip(&word.repeat(99)).await;

        let refusal = essay.generate().await;
        essay.type_clip(word).await;

        refusal.assert_error(422, "transcript_too_short");
        assert_eq!(refusal.body["limit"], 100);
        assert_eq!(essay.write().await["status"], "ready", "{language}");
    }
}

#[actix_web::test]
async fn more_than_12000_words_are_refused_before_any_inference() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    essay.type_clip(&"a ".repeat(12_001)).await;

    essay
        .generate()
        .await
        .assert_error(422, "transcript_too_long");

    assert!(app.inference.get_requests("essay_section").is_empty());
}

#[actix_web::test]
async fn a_pending_clip_blocks_writing_unless_it_is_left_out() {
    let (app, user) = spawn_app(&[]).await;
    app.inference.enqueue(
        "transcription",
        build_transcription("Late.").after(&Gate::default()),
    );
    let essay = TestEssay::start_with_words(&user, 100).await;
    essay.record_clip(SPEECH_AAC).await;

    essay
        .generate()
        .await
        .assert_error(409, "transcription_pending");
    essay
        .post("generate", json!({ "excludePendingClips": true }))
        .await
        .expect_status(200);

    assert_eq!(essay.wait_for_run().await["status"], "ready");
}

#[actix_web::test]
async fn sections_are_refined_at_once_and_joined_in_order() {
    let (app, user) = spawn_app(&[]).await;
    let gate = Gate::default();
    let first_section_gate = gate.clone();
    app.inference.respond(
        "essay_section",
        move |request| match request.input["sentences"][0].as_str() {
            Some("1|First.") => remove_fillers(request).after(&first_section_gate),
            _ => remove_fillers(request),
        },
    );
    let essay = TestEssay::start(&user, "en").await;
    essay
        .type_clip(&format!("First. {}", repeat_sentence(SPOKEN_SENTENCE, 80)))
        .await;

    essay.generate().await.expect_status(200);
    let expected_progress = json!({ "completedSectionCount": 2, "sectionCount": 3 });
    essay
        .wait_for("the later sections are complete", |essay| {
            essay["progress"] == expected_progress
        })
        .await;
    gate.open();

    assert!(
        essay.wait_for_run().await["body"]
            .as_str()
            .unwrap()
            .starts_with("First. We had")
    );
}

#[actix_web::test]
async fn two_simultaneous_requests_start_one_run() {
    let (app, user) = spawn_app(&[("MAX_ESSAY_RUNS_PER_DAY", "1")]).await;
    let gate = Gate::default();
    let section_gate = gate.clone();
    app.inference.respond("essay_section", move |request| {
        remove_fillers(request).after(&section_gate)
    });
    let essay = TestEssay::start_with_words(&user, 100).await;

    let (first, second) = tokio::join!(essay.generate(), essay.generate());
    gate.open();
    essay.wait_for_run().await;

    assert_eq!((first.status, second.status), (200, 200));
    assert_eq!(app.inference.get_requests("essay_section").len(), 1);
}

#[actix_web::test]
async fn runs_beyond_the_daily_limit_are_refused() {
    let (_app, user) = spawn_app(&[("MAX_ESSAY_RUNS_PER_DAY", "1")]).await;
    let essay = TestEssay::create_ready(&user).await;
    essay
        .generate()
        .await
        .assert_error(429, "daily_limit_reached");
}

#[actix_web::test]
async fn a_malformed_section_is_generated_once_more() {
    let (app, user) = spawn_app(&[]).await;
    app.inference
        .enqueue("essay_section", Reply::chat_text("Here is your essay!"));
    let essay = TestEssay::start_with_words(&user, 100).await;

    assert_eq!(essay.write().await["status"], "ready");
    assert_eq!(app.inference.get_requests("essay_section").len(), 2);
}

#[actix_web::test]
async fn each_fault_fails_the_essay_with_its_reason() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start_with_words(&user, 100).await;
    for (operation, reply, expected_reason) in [
        (
            "essay_section",
            Reply::chat(json!({ "paragraphs": [["A summary."]] })),
            "invalid_output",
        ),
        ("essay_section", Reply::status(400), "inference_unavailable"),
        (
            "essay_review",
            build_review(&[], "unsafe"),
            "unsafe_content",
        ),
        ("essay_review", Reply::status(503), "safety_unavailable"),
    ] {
        app.script_essay_models();
        app.inference.respond(operation, move |_| reply.clone());

        let failed = essay.write().await;

        assert_eq!(
            (&failed["status"], &failed["body"]),
            (&json!("failed"), &json!(""))
        );
        assert_eq!(failed["failureReason"], expected_reason);
    }
}

#[actix_web::test]
async fn a_clip_added_during_a_run_is_kept_and_reported_as_a_change() {
    let (app, user) = spawn_app(&[]).await;
    let gate = Gate::default();
    app.inference
        .enqueue("essay_review", build_review(&[], "safe").after(&gate));
    let essay = TestEssay::start_with_words(&user, 100).await;
    essay.generate().await.expect_status(200);

    essay.type_clip("One more memory.").await;
    gate.open();

    assert_eq!(essay.wait_for_run().await["hasTranscriptChanges"], true);
    assert_eq!(essay.write().await["hasTranscriptChanges"], false);
}

#[actix_web::test]
async fn a_run_is_announced_on_the_event_socket() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start_with_words(&user, 100).await;
    app.wait_for_idle_jobs().await;
    let mut socket = user.connect_events().await;

    essay.write().await;

    assert_eq!(
        socket.receive().await,
        json!({ "kind": "essay", "id": essay.id })
    );
}
