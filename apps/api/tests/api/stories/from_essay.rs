use serde_json::json;

use super::fixtures::*;
use crate::essays::fixtures::TestEssay;
use crate::inference_server::Reply;

async fn create_essay(family: &Family) -> TestEssay {
    family.app.script_essay_models();
    TestEssay::create_ready(&family.user).await
}

#[actix_web::test]
async fn the_writer_receives_the_memory_and_its_rules() {
    let family = Family::spawn().await;
    let essay = create_essay(&family).await;

    family
        .start_story(json!({ "essayId": essay.id }))
        .await
        .wait_until_settled()
        .await;

    let request = &family.app.inference.get_requests(PAGES)[0];
    assert_eq!(request.input["memory"]["text"], essay.fetch().await["body"]);
    assert!(contains_text(request, "Keep the memory's people, places"));
}

#[actix_web::test]
async fn the_story_and_the_essay_link_to_each_other() {
    let family = Family::spawn().await;
    let essay = create_essay(&family).await;

    let story = family
        .start_story(json!({ "essayId": essay.id }))
        .await
        .wait_until_settled()
        .await;

    assert_eq!(story["essayId"], essay.id);
    let expected = json!([{ "id": story["id"], "title": TITLE, "status": "ready", "thumbnailKey": story["pages"][0]["thumbnailKey"] }]);
    assert_eq!(
        essay.get("stories").await.expect_status(200)["items"],
        expected
    );
}

#[actix_web::test]
async fn a_failed_story_can_be_retried_after_its_essay_is_deleted() {
    let family = Family::spawn().await;
    let essay = create_essay(&family).await;
    family.app.inference.enqueue(PAGES, Reply::status(500));
    let story = family.start_story(json!({ "essayId": essay.id })).await;
    story.wait_until_settled().await;
    essay.delete().await.expect_status(204);

    let story = story.run("retry", json!({})).await;

    assert_page_texts(&story, 6);
    assert_eq!(story["essayId"], json!(null));
    assert_eq!(story["storytellerName"], "Grandma");
}

#[actix_web::test]
async fn a_flagged_and_then_deleted_story_leaves_the_essay_untouched() {
    let family = Family::spawn().await;
    let essay = create_essay(&family).await;
    let before = essay.fetch().await;
    family.app.inference.respond(SAFETY, flag_text(TITLE));
    let story = family.start_story(json!({ "essayId": essay.id })).await;
    assert_failure(&story.wait_until_settled().await, "unsafe_content");

    story.delete().await.expect_status(204);

    assert_eq!(essay.fetch().await, before);
}

#[actix_web::test]
async fn an_essay_without_a_body_is_refused() {
    let family = Family::spawn().await;
    let essay = TestEssay::start(&family.user, "en").await;

    family
        .post_story(json!({ "essayId": essay.id }))
        .await
        .assert_error(409, "invalid_state");
}

#[actix_web::test]
async fn another_accounts_essay_is_not_found() {
    let family = Family::spawn().await;
    let essay = TestEssay::start(&family.app.sign_in().await, "en").await;

    family
        .post_story(json!({ "essayId": essay.id }))
        .await
        .assert_error(404, "not_found");
    family
        .user
        .get(&format!("{}/stories", essay.path))
        .await
        .assert_error(404, "not_found");
}
