use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::essays::fixtures::{TestEssay, remove_fillers};
use crate::inference_server::Gate;

/// One stream at a time, at a speed that fits one story into the deadline.
const SLOW_SERVER: &[(&str, &str)] = &[
    ("TEXT_CONCURRENCY", "1"),
    ("TEXT_CHARACTERS_PER_SECOND", "50"),
];

fn hold_writer(family: &Family) -> Gate {
    let gate = Gate::default();
    let reply = pause_book(0, &gate);
    family.app.inference.respond(PAGES, move |_| reply.clone());
    gate
}

#[actix_web::test]
async fn a_story_that_would_miss_its_deadline_is_kept_as_a_draft() {
    let family = Family::spawn_with(SLOW_SERVER).await;
    hold_writer(&family);
    family.start_story(json!({})).await;
    let request = json!({ "id": Uuid::new_v4() });

    let response = family.post_story(request.clone()).await;

    response.assert_error(503, "generation_busy");
    assert_eq!(response.headers["retry-after"], "42");
    assert_eq!(
        TestStory::open(&family.user, &request).fetch().await["status"],
        "draft"
    );
}

#[actix_web::test]
async fn a_deferred_draft_starts_later_with_its_new_fields_and_costs_one_story() {
    let family = Family::spawn_with(&[SLOW_SERVER, &[("MAX_STORIES_PER_DAY", "2")]].concat()).await;
    let gate = hold_writer(&family);
    family.start_story(json!({})).await;
    let id = Uuid::new_v4();
    family
        .post_story(json!({ "id": id }))
        .await
        .expect_status(503);
    gate.open();
    family.app.wait_for_idle_jobs().await;

    let story = family
        .start_story(json!({ "id": id, "mood": "calm" }))
        .await
        .wait_until_settled()
        .await;

    assert_eq!(story["status"], "ready");
    assert_eq!(story["mood"], "calm");
}

#[actix_web::test]
async fn the_queue_takes_as_many_stories_as_fit_the_deadline() {
    let family = Family::spawn_with(&[
        ("TEXT_CONCURRENCY", "1"),
        ("MAX_CONCURRENT_GENERATIONS", "10"),
    ])
    .await;
    hold_writer(&family);

    let responses = join_all((0..7).map(|_| family.post_story(json!({})))).await;

    // At the default speed a six-page story takes about 21 s of the 90.
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        4
    );
}

#[actix_web::test]
async fn a_running_essay_counts_toward_the_wait() {
    let family = Family::spawn_with(&[("TEXT_CONCURRENCY", "1")]).await;
    family.app.script_essay_models();
    // About 60 s of text, beside 21 s for each story.
    let essay = TestEssay::start_with_words(&family.user, 2_000).await;
    let gate = hold_writer(&family);
    family
        .app
        .inference
        .respond("essay_section", move |request| {
            remove_fillers(request).after(&gate)
        });
    essay.generate().await.expect_status(200);
    family.start_story(json!({})).await;

    let response = family.post_story(json!({})).await;

    response.assert_error(503, "generation_busy");
}

#[actix_web::test]
async fn a_fourth_simultaneous_story_is_refused_and_not_stored() {
    let family = Family::spawn().await;
    hold_writer(&family);
    for _ in 0..3 {
        family.start_story(json!({})).await;
    }

    family
        .post_story(json!({}))
        .await
        .assert_error(429, "too_many_generations");
    assert_eq!(family.app.count_rows("stories"), 3);
}

#[actix_web::test]
async fn the_daily_limit_applies() {
    let family = Family::spawn_with(&[("MAX_STORIES_PER_DAY", "1")]).await;
    family.generate_story().await;

    family
        .post_story(json!({}))
        .await
        .assert_error(429, "daily_limit_reached");
}

#[actix_web::test]
async fn ai_edits_have_a_daily_limit() {
    let family = Family::spawn_with(&[("MAX_STORIES_PER_DAY", "1")]).await;
    let story = family.create_story().await;
    let request = json!({ "instruction": "It rained." });
    for _ in 0..10 {
        story.run("pages/0/rewrite", request.clone()).await;
    }

    story
        .post("pages/0/rewrite", request)
        .await
        .assert_error(429, "daily_limit_reached");
}
