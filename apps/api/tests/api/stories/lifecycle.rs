use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::essays::fixtures::PDF;
use crate::harness::{TestResponse, generate_key, wait_until};
use crate::inference_server::{Gate, Reply};

async fn attach_pdf(story: &TestStory) -> TestResponse {
    let key = generate_key("pdf");
    story.client.upload(&key, PDF).await.expect_status(200);
    story.put("pdf", json!({ "pdfKey": key })).await
}

async fn duplicate_story(story: &TestStory) -> TestStory {
    TestStory::open(
        &story.client,
        &story.post("duplicate", json!({})).await.expect_status(200),
    )
}

#[actix_web::test]
async fn a_finished_story_is_read_only() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let image_key = story.finish().await["pages"][0]["imageKey"].clone();

    for response in [
        story.edit_page(0, 0, "Edited").await,
        story
            .patch(json!({ "baseRevision": 0, "title": "Edited" }))
            .await,
        story.post("pages/0/image", json!({})).await,
        story
            .put("pages/0/image", json!({ "imageKey": image_key }))
            .await,
        story
            .post("pages/0/rewrite", json!({ "instruction": "Rain" }))
            .await,
        story
            .post("continue", json!({ "instruction": "Rain" }))
            .await,
        story.post("translation", json!({ "language": "ko" })).await,
        story.post("retry", json!({})).await,
        story.post("reopen", json!({})).await,
    ] {
        response.assert_error(409, "invalid_state");
    }
}

#[actix_web::test]
async fn finish_can_be_repeated() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story.finish().await;

    assert_eq!(story.finish().await["status"], "finished");
}

#[actix_web::test]
async fn a_failed_story_cannot_be_finished() {
    let family = Family::spawn().await;
    family.app.inference.enqueue(PAGES, Reply::status(500));
    let story = TestStory::open(&family.user, &family.generate_story().await);

    story
        .post("finish", json!({}))
        .await
        .assert_error(409, "invalid_state");
}

#[actix_web::test]
async fn finish_leaves_out_pending_illustrations() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .respond("image", |_| Reply::image().after(&Gate::default()));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(6).await;

    let finished = story.finish().await;

    assert_eq!(list_page_fields(&finished, "imageStatus"), ["failed"; 6]);
    assert_eq!(family.app.count_rows("jobs"), 0);
}

#[actix_web::test]
async fn finish_deletes_unselected_illustrations() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let stored_file_count = family.app.list_stored_files().len();
    story.run("pages/0/image", json!({})).await;

    let finished = story.finish().await;

    assert_eq!(
        finished["pages"][0]["illustrations"][0]["imageKey"],
        finished["pages"][0]["imageKey"]
    );
    wait_until("the earlier version is deleted", async || {
        (family.app.list_stored_files().len() == stored_file_count).then_some(())
    })
    .await;
}

#[actix_web::test]
async fn only_a_finished_story_takes_a_pdf() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    attach_pdf(&story).await.assert_error(409, "invalid_state");

    story.finish().await;

    assert!(attach_pdf(&story).await.expect_status(200)["pdfKey"].is_string());
}

#[actix_web::test]
async fn another_accounts_pdf_cannot_be_attached() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story.finish().await;
    let key = generate_key("pdf");
    family
        .app
        .sign_in()
        .await
        .upload(&key, PDF)
        .await
        .expect_status(200);

    story
        .put("pdf", json!({ "pdfKey": key }))
        .await
        .assert_error(404, "media_not_found");
}

#[actix_web::test]
async fn a_duplicate_is_a_draft_that_outlives_its_original() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let original = story.finish().await;
    let copy = duplicate_story(&story).await;

    story.delete().await.expect_status(204);

    let copy = copy.fetch().await;
    assert_eq!(copy["status"], "draft");
    assert_eq!(copy["pages"], original["pages"]);
    let image_path = format!("/media/{}", copy["pages"][0]["imageKey"].as_str().unwrap());
    family.user.get(&image_path).await.expect_status(200);
}

#[actix_web::test]
async fn reopening_a_duplicate_needs_no_inference_and_adds_no_mood_entry() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story.finish().await;
    let copy = duplicate_story(&story).await;

    assert_eq!(copy.run("reopen", json!({})).await["status"], "ready");

    assert_eq!(family.app.inference.get_requests(PAGES).len(), 1);
    assert_eq!(family.app.count_rows("mood_entries"), 1);
}

#[actix_web::test]
async fn repeating_a_duplicate_id_makes_one_copy() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let request = json!({ "id": Uuid::new_v4() });

    for _ in 0..2 {
        story
            .post("duplicate", request.clone())
            .await
            .expect_status(200);
    }

    assert_eq!(family.app.count_rows("stories"), 2);
}

#[actix_web::test]
async fn deleting_a_story_removes_its_files_and_keeps_the_mood_entry() {
    let family = Family::spawn().await;
    family.app.inference.enqueue("image", Reply::status(500));
    let story = family.create_story().await;
    story.finish().await;
    attach_pdf(&story).await.expect_status(200);

    story.delete().await.expect_status(204);

    family.app.wait_for_empty_storage().await;
    assert_eq!(
        family.app.count_rows("mood_entries WHERE story_id IS NULL"),
        1
    );
}

#[actix_web::test]
async fn deleting_a_finished_story_needs_the_unlock_where_a_pin_exists() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story.finish().await;
    family.user.verify_guardian().await;
    family.user.lock_guardian().await;

    story.delete().await.assert_error(403, "unlock_required");
}

#[actix_web::test]
async fn deleting_the_child_removes_its_stories_files_and_mood_entries() {
    let family = Family::spawn().await;
    let story = family.create_story().await;

    family
        .user
        .delete(&format!("/children/{}", family.child_id))
        .await
        .expect_status(204);

    family
        .user
        .get(&story.path)
        .await
        .assert_error(404, "not_found");
    assert_eq!(family.app.count_rows("mood_entries"), 0);
    family.app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn another_account_cannot_reach_a_story() {
    let family = Family::spawn().await;
    let mut story = family.create_story().await;
    story.client = family.app.sign_in().await;

    for response in [
        story.client.get(&story.path).await,
        story.edit_page(0, 0, "Edited").await,
        story.post("duplicate", json!({})).await,
        story.delete().await,
    ] {
        response.assert_error(404, "not_found");
    }
}
