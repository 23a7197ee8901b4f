use serde_json::{Value, json};

use super::fixtures::*;
use crate::harness::TestResponse;
use crate::inference_server::{Gate, Reply};

const TRANSLATION: &str = "story_translation";
const KOREAN_TEXT: &str = "Mina는 언덕에 올라갔어요.";

fn build_reply(text: &str, count: usize) -> Reply {
    Reply::chat(json!({ "texts": vec![text; count] }))
}

async fn create_story(family: &Family) -> TestStory {
    family.app.inference.respond(TRANSLATION, |request| {
        build_reply(
            KOREAN_TEXT,
            request.input["texts"].as_array().unwrap().len(),
        )
    });
    family.create_story().await
}

async fn translate_story(story: &TestStory) -> Value {
    story.run("translation", json!({ "language": "ko" })).await
}

async fn create_bilingual_story(family: &Family) -> TestStory {
    let story = create_story(family).await;
    translate_story(&story).await;
    story
}

async fn edit_translation(story: &TestStory, base_revision: i32, text: &str) -> TestResponse {
    story
        .put(
            "pages/0/translation",
            json!({ "baseRevision": base_revision, "text": text }),
        )
        .await
}

async fn start_held_translation(family: &Family, story: &TestStory) -> Gate {
    let gate = Gate::default();
    family
        .app
        .inference
        .enqueue(TRANSLATION, build_reply(KOREAN_TEXT, 7).after(&gate));
    story
        .post("translation", json!({ "language": "ko" }))
        .await
        .expect_status(200);
    family.app.inference.wait_for_requests(TRANSLATION, 1).await;
    gate
}

#[actix_web::test]
async fn the_title_and_every_page_are_translated() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await.fetch().await;

    let expected = json!({ "language": "ko", "status": "ready", "failureReason": null, "title": KOREAN_TEXT, "isTitleOutdated": false });
    assert_eq!(story["translation"], expected);
    assert!(
        list_page_fields(&story, "translation")
            .iter()
            .all(|translation| translation["text"] == KOREAN_TEXT)
    );
    assert_page_texts(&story, 6);
}

#[actix_web::test]
async fn the_second_language_must_differ_from_the_first() {
    let family = Family::spawn().await;
    let story = create_story(&family).await;

    story
        .post("translation", json!({ "language": "en" }))
        .await
        .assert_invalid_field("language");
}

#[actix_web::test]
async fn another_language_needs_the_present_one_removed() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;
    story
        .post("translation", json!({ "language": "ja" }))
        .await
        .assert_error(409, "invalid_state");

    let removed = story
        .client
        .delete(&format!("{}/translation", story.path))
        .await
        .expect_status(200);

    assert_eq!(removed["pages"][0]["translation"], json!(null));
    story
        .post("translation", json!({ "language": "ja" }))
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn a_wrong_language_or_count_is_regenerated_once() {
    let family = Family::spawn().await;
    for bad_reply in [
        build_reply("Still in English.", 7),
        build_reply(KOREAN_TEXT, 6),
    ] {
        let story = create_story(&family).await;
        family.app.inference.enqueue(TRANSLATION, bad_reply);

        assert_eq!(
            translate_story(&story).await["pages"][5]["translation"]["text"],
            KOREAN_TEXT
        );
    }
}

#[actix_web::test]
async fn a_flagged_translation_fails_and_stores_nothing() {
    let family = Family::spawn().await;
    let story = create_story(&family).await;
    let before = story.fetch().await;
    family.app.inference.respond(SAFETY, flag_text(KOREAN_TEXT));

    let after = translate_story(&story).await;

    assert_eq!(after["translation"]["failureReason"], "unsafe_content");
    assert_eq!(after["pages"], before["pages"]);
}

#[actix_web::test]
async fn an_overdue_translation_fails_and_can_be_retried() {
    let family = Family::spawn().await;
    let story = create_story(&family).await;
    start_held_translation(&family, &story).await;

    family
        .app
        .execute_sql("UPDATE story_translations SET deadline_at = now()");

    assert_eq!(
        story.wait_until_settled().await["translation"]["failureReason"],
        "timeout"
    );
    assert_eq!(
        translate_story(&story).await["translation"]["status"],
        "ready"
    );
}

#[actix_web::test]
async fn editing_the_source_marks_only_that_translation_as_outdated() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;

    story.edit_page(0, 0, "Edited").await.expect_status(200);
    let edited = story
        .patch(json!({ "baseRevision": 0, "title": "Edited" }))
        .await
        .expect_status(200);

    assert_eq!(edited["translation"]["isTitleOutdated"], true);
    assert_eq!(edited["pages"][0]["translation"]["isOutdated"], true);
    assert_eq!(edited["pages"][1]["translation"]["isOutdated"], false);
}

#[actix_web::test]
async fn a_refresh_requests_only_outdated_and_new_pages() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;
    story.edit_page(0, 0, "Edited").await.expect_status(200);
    story.edit_page(1, 0, "").await.expect_status(200);
    story
        .run("continue", json!({ "instruction": "It rained." }))
        .await;

    let refreshed = translate_story(&story).await;

    assert_eq!(
        family.app.inference.get_requests(TRANSLATION)[1].input["texts"],
        json!(["Edited", "It rained.", "It rained."])
    );
    assert_eq!(refreshed["pages"][1]["translation"]["text"], "");
    assert_eq!(refreshed["pages"][7]["translation"]["text"], KOREAN_TEXT);
}

#[actix_web::test]
async fn a_refresh_replaces_an_edited_translation_only_on_request() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;
    edit_translation(&story, 1, "우리 말로")
        .await
        .expect_status(200);
    story.edit_page(0, 0, "Edited").await.expect_status(200);

    assert_eq!(
        translate_story(&story).await["pages"][0]["translation"]["text"],
        "우리 말로"
    );

    let replaced = story
        .run(
            "translation",
            json!({ "language": "ko", "replaceEdited": true }),
        )
        .await;
    assert_eq!(replaced["pages"][0]["translation"]["text"], KOREAN_TEXT);
}

#[actix_web::test]
async fn saving_a_translation_marks_it_as_current() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;
    story.edit_page(0, 0, "Edited").await.expect_status(200);

    let confirmed = edit_translation(&story, 1, KOREAN_TEXT)
        .await
        .expect_status(200);

    assert_eq!(confirmed["pages"][0]["translation"]["isOutdated"], false);
}

#[actix_web::test]
async fn a_stale_translation_edit_is_a_conflict() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;
    edit_translation(&story, 1, "하나").await.expect_status(200);

    edit_translation(&story, 1, "둘")
        .await
        .assert_error(409, "edit_conflict");
}

#[actix_web::test]
async fn the_translated_title_can_be_edited() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;

    let edited = story
        .patch(json!({ "baseRevision": 0, "translatedTitle": "달 공룡" }))
        .await;

    assert_eq!(edited.expect_status(200)["translation"]["title"], "달 공룡");
}

#[actix_web::test]
async fn edits_made_while_the_model_translates_are_respected() {
    let family = Family::spawn().await;
    let story = create_story(&family).await;
    let gate = start_held_translation(&family, &story).await;

    edit_translation(&story, 0, "우리 말로")
        .await
        .expect_status(200);
    story.edit_page(1, 0, "Edited").await.expect_status(200);
    gate.open();

    let story = story.wait_until_settled().await;
    assert_eq!(story["pages"][0]["translation"]["text"], "우리 말로");
    assert_eq!(story["pages"][1]["translation"]["isOutdated"], true);
}

#[actix_web::test]
async fn finish_drops_a_translation_that_has_no_text_yet() {
    let family = Family::spawn().await;
    let story = create_story(&family).await;
    start_held_translation(&family, &story).await;

    assert_eq!(story.finish().await["translation"], json!(null));
}

#[actix_web::test]
async fn a_duplicate_keeps_the_translation() {
    let family = Family::spawn().await;
    let story = create_bilingual_story(&family).await;
    let original = story.finish().await;

    let copy = story.post("duplicate", json!({})).await.expect_status(200);

    assert_eq!(copy["translation"], original["translation"]);
    assert_eq!(copy["pages"], original["pages"]);
}
