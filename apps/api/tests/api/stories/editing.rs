use serde_json::json;

use super::fixtures::*;
use crate::inference_server::Gate;

#[actix_web::test]
async fn a_page_edit_is_stored_normalized() {
    let family = Family::spawn().await;
    let story = family.create_story().await;

    story
        .edit_page(1, 0, " \u{1106}\u{1175}나 <b>&\r\n둘째 줄 ")
        .await
        .expect_status(200);

    assert_eq!(
        story.fetch().await["pages"][1]["text"],
        "미나 <b>&\n둘째 줄"
    );
}

#[actix_web::test]
async fn a_stale_page_edit_is_a_conflict() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story
        .edit_page(1, 0, "First device")
        .await
        .expect_status(200);

    story
        .edit_page(1, 0, "Second device")
        .await
        .assert_error(409, "edit_conflict");
}

#[actix_web::test]
async fn repeating_an_edit_succeeds_even_after_finish() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story.edit_page(1, 0, "Edited").await.expect_status(200);
    story.finish().await;

    let repeated = story.edit_page(1, 0, "Edited").await.expect_status(200);

    assert_eq!(repeated["pages"][1]["revision"], 1);
}

#[actix_web::test]
async fn a_page_holds_at_most_2000_characters() {
    let family = Family::spawn().await;
    let story = family.create_story().await;

    story
        .edit_page(0, 0, &"🦀".repeat(2001))
        .await
        .assert_invalid_field("text");
    story
        .edit_page(0, 0, &"🦀".repeat(2000))
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn a_page_beyond_the_last_is_not_found() {
    let family = Family::spawn().await;
    let story = family.create_story().await;

    story
        .edit_page(6, 0, "Edited")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_generating_story_cannot_be_edited() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(1, &Gate::default()));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(1).await;

    story
        .edit_page(0, 0, "Edited")
        .await
        .assert_error(409, "invalid_state");
}

#[actix_web::test]
async fn the_title_and_dedication_are_stored_as_typed() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let title = "目次 민준 たろう <b>&";

    story
        .patch(json!({ "baseRevision": 0, "title": title }))
        .await
        .expect_status(200);
    story
        .patch(json!({ "baseRevision": 1, "dedication": "For Mina" }))
        .await
        .expect_status(200);

    let story = story.fetch().await;
    assert_eq!(story["title"], title);
    assert_eq!(story["dedication"], "For Mina");
}

#[actix_web::test]
async fn a_stale_title_edit_is_a_conflict() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story
        .patch(json!({ "baseRevision": 0, "title": "One" }))
        .await
        .expect_status(200);

    story
        .patch(json!({ "baseRevision": 0, "title": "Two" }))
        .await
        .assert_error(409, "edit_conflict");
}

#[actix_web::test]
async fn the_title_cannot_be_blank() {
    let family = Family::spawn().await;
    let story = family.create_story().await;

    story
        .patch(json!({ "baseRevision": 0, "title": " " }))
        .await
        .assert_invalid_field("title");
}

#[actix_web::test]
async fn an_edit_that_races_finish_is_either_in_the_finished_story_or_refused() {
    let family = Family::spawn().await;
    for _ in 0..3 {
        let story = family.create_story().await;

        let (edit, finished) = tokio::join!(story.edit_page(0, 0, "Edited"), story.finish());

        let expected_status = if finished["pages"][0]["text"] == "Edited" {
            200
        } else {
            409
        };
        assert_eq!(edit.status, expected_status);
        assert_eq!(story.fetch().await["pages"], finished["pages"]);
    }
}
