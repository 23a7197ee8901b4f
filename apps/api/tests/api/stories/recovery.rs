use serde_json::json;

use super::fixtures::*;
use crate::inference_server::{Gate, Reply};

const EXPIRE_DEADLINES: &str = "UPDATE stories SET deadline_at = now() WHERE status = 'generating'";

#[actix_web::test]
async fn a_stalled_stream_times_out_and_is_closed() {
    let family = Family::spawn_with(&[("GENERATION_TIMEOUT_SECONDS", "1")]).await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(0, &Gate::default()));

    assert_failure(&family.generate_story().await, "timeout");
    family.app.wait_for_idle_jobs().await;
}

#[actix_web::test]
async fn a_timeout_stops_the_upstream_request() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(2, &Gate::default()));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(2).await;

    family.app.execute_sql(EXPIRE_DEADLINES);

    family.app.inference.wait_for_disconnect_count(1).await;
    assert_failure(&story.fetch().await, "timeout");
}

#[actix_web::test]
async fn a_result_that_arrives_after_the_timeout_is_discarded() {
    let family = Family::spawn().await;
    let gate = Gate::default();
    family.app.inference.enqueue(PAGES, pause_book(2, &gate));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(2).await;
    // The effect of the sweep on a replica that misses the cancellation notice.
    family.app.execute_sql(
        "DELETE FROM jobs WHERE kind = 'write_story';
         UPDATE stories SET status = 'failed', failure_reason = 'timeout', deadline_at = NULL",
    );

    gate.open();

    family.app.inference.wait_for_requests(SAFETY, 3).await;
    let story = story.wait_until_settled().await;
    assert_failure(&story, "timeout");
    assert_page_texts(&story, 2);
}

#[actix_web::test]
async fn retry_resumes_at_the_first_missing_page() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(2, &Gate::default()));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(2).await;
    family.app.execute_sql(EXPIRE_DEADLINES);
    story.wait_until_settled().await;

    let story = story.run("retry", json!({})).await;

    assert_eq!(story["failureReason"], json!(null));
    assert_page_texts(&story, 6);
    assert_eq!(
        family.app.inference.get_requests(PAGES)[1].input["pageCount"],
        4
    );
    assert_eq!(family.app.count_rows("mood_entries"), 1);
}

#[actix_web::test]
async fn a_ready_story_cannot_be_retried() {
    let family = Family::spawn().await;
    let story = family.create_story().await;

    story
        .post("retry", json!({}))
        .await
        .assert_error(409, "invalid_state");
}

#[actix_web::test]
async fn another_replica_completes_the_story_of_a_stopped_one() {
    let mut family = Family::spawn().await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(3, &Gate::default()));
    let mut story = family.start_story(json!({})).await;
    story.wait_for_page_count(3).await;
    let replica = family.app.spawn_replica().await;

    family.app.stop();

    story.client = replica.adopt(&family.user);
    let story = story.wait_until_settled().await;
    assert_page_texts(&story, 6);
    assert_eq!(list_page_fields(&story, "imageStatus"), ["ready"; 6]);
    assert_eq!(replica.count_rows("mood_entries"), 1);
}

#[actix_web::test]
async fn an_attempt_that_lost_its_lease_adds_no_duplicate_page() {
    let family = Family::spawn().await;
    let gate = Gate::default();
    family.app.inference.enqueue(PAGES, pause_book(3, &gate));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(3).await;

    family.app.execute_sql(
        "UPDATE jobs SET lease_id = NULL, available_at = now() WHERE kind = 'write_story'",
    );
    family.app.inference.wait_for_requests(PAGES, 2).await;
    gate.open();

    assert_page_texts(&story.wait_until_settled().await, 6);
    assert_eq!(family.app.count_rows("mood_entries"), 1);
}

#[actix_web::test]
async fn deleting_a_generating_story_stops_its_requests_and_leaves_nothing() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(1, &Gate::default()));
    family
        .app
        .inference
        .enqueue("image", Reply::image().after(&Gate::default()));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(1).await;
    family.app.inference.wait_for_requests("image", 1).await;

    story.delete().await.expect_status(204);

    family.app.inference.wait_for_disconnect_count(2).await;
    for table in ["jobs", "story_pages", "mood_entries", "files"] {
        assert_eq!(family.app.count_rows(table), 0, "{table}");
    }
}

#[actix_web::test]
async fn deleting_the_child_stops_its_generating_story() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(1, &Gate::default()));
    let story = family.start_story(json!({})).await;
    story
        .wait_for(|story| story["pages"][0]["imageStatus"] == "ready")
        .await;

    family
        .user
        .delete(&format!("/children/{}", family.child_id))
        .await
        .expect_status(204);

    family.app.inference.wait_for_disconnect_count(1).await;
    family.app.wait_for_empty_storage().await;
}
