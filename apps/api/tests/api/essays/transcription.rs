use std::io::Cursor;

use dotori_api::audio::encode_wav;
use serde_json::json;

use super::fixtures::*;
use crate::harness::{build_jpeg, generate_key};
use crate::inference_server::{Gate, RecordedRequest, Reply};

fn find_bytes(request: &RecordedRequest, pattern: &[u8]) -> Option<usize> {
    request
        .body
        .windows(pattern.len())
        .position(|window| window == pattern)
}

fn open_uploaded_wav(request: &RecordedRequest) -> hound::WavReader<Cursor<&[u8]>> {
    let offset = find_bytes(request, b"RIFF").unwrap();
    hound::WavReader::new(Cursor::new(&request.body[offset..])).unwrap()
}

#[actix_web::test]
async fn every_format_is_transcribed_as_16_khz_mono_whatever_its_extension() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;

    for audio in [SPEECH_AAC, SPEECH_M4A, SPEECH_WAV] {
        essay.record_clip(audio).await;
    }
    let clips = essay.wait_for_transcripts().await;

    assert_eq!(collect_field(&clips, "transcript"), [SPOKEN_SENTENCE; 3]);
    assert_eq!(collect_field(&clips, "durationSec"), [5; 3]);
    for request in app.inference.get_requests("transcription") {
        let wav = open_uploaded_wav(&request);
        assert_eq!(
            (
                wav.spec().sample_rate,
                wav.spec().channels,
                wav.duration() / 16_000
            ),
            (16_000, 1, 5)
        );
    }
}

#[actix_web::test]
async fn a_recording_that_was_cut_mid_frame_is_transcribed() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;

    essay
        .record_clip(&[SPEECH_AAC, &SPEECH_AAC[..20]].concat())
        .await;

    assert_eq!(
        essay.wait_for_transcripts().await[0]["transcript"],
        SPOKEN_SENTENCE
    );
}

#[actix_web::test]
async fn a_recording_that_was_interrupted_at_minute_four_keeps_four_minutes() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    let audio = [&SPEECH_AAC.repeat(48), &SPEECH_AAC[..20]].concat();

    let response = essay.try_record_clip(&audio).await;

    // Each repetition is 217 AAC frames of 1,024 samples at 44.1 kHz.
    assert_eq!(response.expect_status(200)["clips"][0]["durationSec"], 242);
}

#[actix_web::test]
async fn the_segments_of_a_long_clip_are_transcribed_at_once() {
    let (app, user) = spawn_app(&[]).await;
    let gate = Gate::default();
    for _ in 0..3 {
        app.inference
            .enqueue("transcription", build_transcription("Part.").after(&gate));
    }
    let essay = TestEssay::start(&user, "en").await;

    essay.record_clip(&SPEECH_AAC.repeat(30)).await;
    app.inference.wait_for_requests("transcription", 3).await;
    gate.open();

    assert_eq!(
        essay.wait_for_transcripts().await[0]["transcript"],
        "Part. Part. Part."
    );
}

#[actix_web::test]
async fn a_silent_clip_has_no_speech_and_never_reaches_the_model() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "ja").await;

    essay.record_clip(SILENCE_M4A).await;
    let clip = &essay.wait_for_transcripts().await[0];

    assert_eq!(
        (&clip["failureReason"], &clip["wordCount"]),
        (&json!("no_speech"), &json!(0))
    );
    assert!(app.inference.get_requests("transcription").is_empty());
}

#[actix_web::test]
async fn an_invented_closing_line_is_no_speech() {
    let (app, user) = spawn_app(&[]).await;
    app.inference.respond("transcription", |_| {
        build_transcription("ご視聴ありがとうございました")
    });
    let essay = TestEssay::start(&user, "ja").await;

    essay.record_clip(SPEECH_M4A).await;

    assert_eq!(
        essay.wait_for_transcripts().await[0]["failureReason"],
        "no_speech"
    );
}

#[actix_web::test]
async fn an_unusable_recording_is_refused_at_once_and_leaves_other_clips_alone() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    essay.type_clip("Kept.").await;

    for (audio, expected_code) in [
        (encode_wav(&[]), "audio_empty"),
        (SPEECH_M4A[..28].to_vec(), "audio_unreadable"),
        (
            SPEECH_M4A[..SPEECH_M4A.len() / 2].to_vec(),
            "audio_unreadable",
        ),
        (SPEECH_AAC.repeat(123), "audio_too_long"),
    ] {
        essay
            .try_record_clip(&audio)
            .await
            .assert_error(422, expected_code);
    }

    assert_eq!(
        collect_field(&essay.fetch().await["clips"], "transcript"),
        ["Kept."]
    );
}

#[actix_web::test]
async fn an_empty_or_unknown_upload_is_refused() {
    let (_app, user) = spawn_app(&[]).await;
    user.upload(&generate_key("m4a"), [])
        .await
        .assert_error(400, "invalid_media");
    user.upload(&generate_key("m4a"), "plain text")
        .await
        .assert_error(415, "unsupported_media_type");
}

#[actix_web::test]
async fn a_picture_cannot_be_a_clip() {
    let (_app, user) = spawn_app(&[]).await;
    user.verify_guardian().await;
    let essay = TestEssay::start(&user, "en").await;
    essay
        .try_record_clip(&build_jpeg(8, 8))
        .await
        .assert_invalid_field("audioKey");
}

#[actix_web::test]
async fn a_failed_transcription_keeps_the_audio_and_can_be_retried() {
    let (app, user) = spawn_app(&[]).await;
    app.inference.enqueue("transcription", Reply::status(500));
    let essay = TestEssay::start(&user, "en").await;
    let clip_id = essay.record_clip(SPEECH_AAC).await;
    let failed_clip = &essay.wait_for_transcripts().await[0];
    assert_eq!(failed_clip["failureReason"], "inference_unavailable");
    let audio = user
        .get(&format!(
            "/media/{}",
            failed_clip["audioKey"].as_str().unwrap()
        ))
        .await;
    assert_eq!(audio.bytes, SPEECH_AAC);

    user.post(&format!("/clips/{clip_id}/transcribe"), json!({}))
        .await
        .expect_status(200);

    assert_eq!(
        essay.wait_for_transcripts().await[0]["transcript"],
        SPOKEN_SENTENCE
    );
}

#[actix_web::test]
async fn a_stalled_transcription_times_out() {
    let (app, user) = spawn_app(&[("GENERATION_TIMEOUT_SECONDS", "1")]).await;
    app.inference.enqueue(
        "transcription",
        build_transcription("Late.").after(&Gate::default()),
    );
    let essay = TestEssay::start(&user, "en").await;

    essay.record_clip(SPEECH_AAC).await;

    assert_eq!(
        essay.wait_for_transcripts().await[0]["failureReason"],
        "timeout"
    );
}

#[actix_web::test]
async fn a_transcription_never_overwrites_typed_text() {
    let (app, user) = spawn_app(&[]).await;
    let gate = Gate::default();
    app.inference
        .enqueue("transcription", build_transcription("Heard.").after(&gate));
    let essay = TestEssay::start(&user, "en").await;
    let clip_id = essay.record_clip(SPEECH_AAC).await;
    app.inference.wait_for_requests("transcription", 1).await;

    essay
        .edit_clip(&clip_id, "Typed.", 0)
        .await
        .expect_status(200);
    gate.open();
    user.post(&format!("/clips/{clip_id}/transcribe"), json!({}))
        .await
        .expect_status(200);
    app.wait_for_idle_jobs().await;

    assert_eq!(essay.fetch().await["clips"][0]["transcript"], "Typed.");
}

#[actix_web::test]
async fn a_new_language_transcribes_only_unedited_clips_again() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::start(&user, "en").await;
    essay.record_clip(SPEECH_AAC).await;
    let edited_id = essay.record_clip(SPEECH_AAC).await;
    essay.wait_for_transcripts().await;
    essay
        .edit_clip(&edited_id, "Corrected.", 0)
        .await
        .expect_status(200);
    app.inference
        .respond("transcription", |_| build_transcription("감나무가 있었어."));

    user.patch(&essay.path, json!({ "language": "ko" }))
        .await
        .expect_status(200);

    let clips = essay.wait_for_transcripts().await;
    assert_eq!(
        collect_field(&clips, "transcript"),
        ["감나무가 있었어.", "Corrected."]
    );
    let request = &app.inference.get_requests("transcription")[2];
    assert!(find_bytes(request, b"name=\"language\"\r\n\r\nko\r\n").is_some());
}
