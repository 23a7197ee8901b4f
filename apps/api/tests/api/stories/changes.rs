use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::harness::TestResponse;
use crate::inference_server::{Gate, Reply};

/// The scripted writer answers with the instruction as the page's text.
const NEW_TEXT: &str = "Then it began to rain.";

fn build_request() -> Value {
    json!({ "instruction": NEW_TEXT })
}

async fn undo_change(story: &TestStory, change: &Value) -> TestResponse {
    story
        .client
        .delete(&format!(
            "{}/changes/{}",
            story.path,
            change["id"].as_str().unwrap()
        ))
        .await
}

/// Starts a rewrite of the first page, whose reply waits for the returned gate.
async fn start_held_rewrite(family: &Family, story: &TestStory) -> Gate {
    let gate = Gate::default();
    family.app.inference.enqueue(
        PAGES,
        Reply::chat(build_pages([NEW_TEXT.to_owned()])).after(&gate),
    );
    story
        .post("pages/0/rewrite", build_request())
        .await
        .expect_status(200);
    family.app.inference.wait_for_requests(PAGES, 2).await;
    gate
}

#[actix_web::test]
async fn continue_adds_two_illustrated_pages_and_no_mood_entry() {
    let family = Family::spawn().await;
    let story = family
        .create_story()
        .await
        .run("continue", build_request())
        .await;

    assert_eq!(list_page_fields(&story, "text")[6..], [NEW_TEXT; 2]);
    assert_eq!(list_page_fields(&story, "imageStatus"), ["ready"; 8]);
    assert_eq!(family.app.count_rows("mood_entries"), 1);
}

#[actix_web::test]
async fn continue_rewrites_the_last_page_of_a_full_book() {
    let family = Family::spawn().await;
    let child_id = family.add_child(json!({ "age": 12 })).await;
    let story = family.start_story(json!({ "childId": child_id })).await;
    story.wait_until_settled().await;

    let story = story.run("continue", build_request()).await;

    assert_eq!(
        list_page_fields(&story, "text")[8..],
        [&build_page_text(8), NEW_TEXT].map(Value::from)
    );
}

#[actix_web::test]
async fn a_rewrite_replaces_one_page_and_redraws_it_at_no_cost() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let before = story.fetch().await;

    let after = story.run("pages/2/rewrite", build_request()).await;

    assert_eq!(after["pages"][2]["text"], NEW_TEXT);
    assert_ne!(
        after["pages"][2]["imageKey"],
        before["pages"][2]["imageKey"]
    );
    assert_eq!(after["pages"][2]["regenCount"], 0);
    assert_eq!(after["pages"][3], before["pages"][3]);
}

#[actix_web::test]
async fn the_writer_sees_the_familys_edits() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story
        .edit_page(4, 0, "Our own words")
        .await
        .expect_status(200);

    story.run("pages/4/rewrite", build_request()).await;

    let input = &family.app.inference.get_requests(PAGES)[1].input;
    assert_eq!(input["currentPage"], "Our own words");
    assert_eq!(input["laterPages"], json!([build_page_text(5)]));
}

#[actix_web::test]
async fn undoing_a_rewrite_restores_the_text_and_the_illustration() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let before = story
        .edit_page(0, 0, "Our own words")
        .await
        .expect_status(200);
    let changed = story.run("pages/0/rewrite", build_request()).await;

    let undone = undo_change(&story, &changed["undoableChange"])
        .await
        .expect_status(200);

    assert_eq!(undone["pages"][0]["text"], "Our own words");
    assert_eq!(
        undone["pages"][0]["imageKey"],
        before["pages"][0]["imageKey"]
    );
}

#[actix_web::test]
async fn changes_are_undone_from_the_latest_back() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let first = story.run("continue", build_request()).await["undoableChange"].clone();
    let second = story.run("pages/0/rewrite", build_request()).await["undoableChange"].clone();

    undo_change(&story, &first)
        .await
        .assert_error(409, "invalid_state");
    undo_change(&story, &second).await.expect_status(200);
    let undone = undo_change(&story, &first).await.expect_status(200);

    assert_page_texts(&undone, 6);
}

#[actix_web::test]
async fn repeating_an_undo_does_not_undo_an_earlier_change() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story.run("continue", build_request()).await;
    let change = story.run("continue", build_request()).await["undoableChange"].clone();

    undo_change(&story, &change).await.expect_status(200);

    assert_eq!(
        undo_change(&story, &change).await.expect_status(200)["pageCount"],
        8
    );
}

#[actix_web::test]
async fn an_undo_that_would_discard_typing_says_so() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    assert_eq!(
        story.run("continue", build_request()).await["undoableChange"]["isEditedSince"],
        false
    );

    let edited = story
        .edit_page(7, 0, "Our own words")
        .await
        .expect_status(200);

    assert_eq!(edited["undoableChange"]["isEditedSince"], true);
}

#[actix_web::test]
async fn a_change_that_fails_on_its_second_page_changes_nothing() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    family.app.inference.enqueue(
        PAGES,
        Reply::chat(build_pages([NEW_TEXT.into(), "A forbidden page".into()])),
    );
    family
        .app
        .inference
        .enqueue(PAGES, Reply::chat(build_pages(["A forbidden page".into()])));
    family.app.inference.respond(SAFETY, flag_text("forbidden"));

    let story = story.run("continue", build_request()).await;

    assert_eq!(story["status"], "ready");
    assert_eq!(story["activeChange"]["failureReason"], "unsafe_content");
    assert_page_texts(&story, 6);
}

#[actix_web::test]
async fn a_failed_change_can_be_tried_again_with_its_id() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let request = json!({ "id": Uuid::new_v4(), "instruction": NEW_TEXT });
    family.app.inference.enqueue(PAGES, Reply::status(500));
    story.run("continue", request.clone()).await;

    assert_eq!(story.run("continue", request).await["pageCount"], 8);
}

#[actix_web::test]
async fn repeating_an_applied_change_does_nothing() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let request = json!({ "id": Uuid::new_v4(), "instruction": NEW_TEXT });
    story.run("continue", request.clone()).await;

    assert_eq!(story.run("continue", request).await["pageCount"], 8);
}

#[actix_web::test]
async fn an_edit_during_a_rewrite_wins() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let gate = start_held_rewrite(&family, &story).await;

    story
        .edit_page(0, 0, "Our own words")
        .await
        .expect_status(200);
    gate.open();

    let story = story.wait_until_settled().await;
    assert_eq!(story["pages"][0]["text"], "Our own words");
    assert_eq!(story["activeChange"]["failureReason"], "edit_conflict");
}

#[actix_web::test]
async fn only_one_change_runs_at_a_time() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    start_held_rewrite(&family, &story).await;

    story
        .post("continue", build_request())
        .await
        .assert_error(409, "invalid_state");
}

#[actix_web::test]
async fn a_pending_change_can_be_cancelled() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    start_held_rewrite(&family, &story).await;

    let cancelled = undo_change(&story, &story.fetch().await["activeChange"])
        .await
        .expect_status(200);

    assert_eq!(cancelled["activeChange"], json!(null));
    family.app.inference.wait_for_disconnect_count(1).await;
}

#[actix_web::test]
async fn finish_discards_a_pending_change() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    start_held_rewrite(&family, &story).await;

    story.finish().await;

    family.app.inference.wait_for_disconnect_count(1).await;
    assert_page_texts(&story.wait_until_settled().await, 6);
}

#[actix_web::test]
async fn an_overdue_change_fails_and_leaves_the_story_ready() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    start_held_rewrite(&family, &story).await;

    family
        .app
        .execute_sql("UPDATE story_changes SET deadline_at = now()");

    let story = story.wait_until_settled().await;
    assert_eq!(story["status"], "ready");
    assert_eq!(story["activeChange"]["failureReason"], "timeout");
}
