//! Seeded sequences of requests that do not wait for the background work which they start.

use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use super::fixtures::*;
use crate::harness::TestResponse;
use crate::inference_server::Reply;

const SEED_COUNT: u64 = 4;
const REQUEST_COUNT: usize = 40;

async fn send_random_request(
    random: &mut StdRng,
    story: &TestStory,
    current: &Value,
) -> TestResponse {
    let index = random.random_range(0..10);
    let instruction = json!({ "instruction": "Then it began to rain." });
    match random.random_range(0..8) {
        0 => {
            story
                .edit_page(index, random.random_range(0..2), "Edited")
                .await
        }
        1 => story.post(&format!("pages/{index}/image"), json!({})).await,
        2 => {
            story
                .post(&format!("pages/{index}/rewrite"), instruction)
                .await
        }
        3 => story.post("continue", instruction).await,
        4 => story.post("translation", json!({ "language": "ko" })).await,
        5 => story.post("retry", json!({})).await,
        6 => story.post("reopen", json!({})).await,
        _ => {
            let change_id = current["undoableChange"]["id"].as_str().unwrap_or("none");
            story
                .client
                .delete(&format!("{}/changes/{change_id}", story.path))
                .await
        }
    }
}

async fn send_random_requests(random: &mut StdRng, story: &TestStory) {
    for _ in 0..REQUEST_COUNT {
        let response = send_random_request(random, story, &story.fetch().await).await;
        assert!(response.status < 500, "{}", response.body);
    }
}

#[actix_web::test]
async fn any_sequence_of_requests_settles_as_a_whole_illustrated_book() {
    let family = Family::spawn().await;
    let scene = json!({ "scene": "A hill" });
    family
        .app
        .inference
        .respond("story_scene", move |_| Reply::chat(scene.clone()));
    for seed in 0..SEED_COUNT {
        let story = family.start_story(json!({})).await;

        send_random_requests(&mut StdRng::seed_from_u64(seed), &story).await;

        let story = story.wait_until_settled().await;
        let page_count = story["pageCount"].as_u64().unwrap();
        assert_eq!(story["status"], "ready", "seed {seed}");
        assert_eq!(
            list_page_fields(&story, "index"),
            Vec::from_iter(0..page_count),
            "seed {seed}"
        );
        assert!(
            list_page_fields(&story, "imageStatus")
                .iter()
                .all(|status| status == "ready"),
            "seed {seed}"
        );
    }
}

#[actix_web::test]
async fn no_request_or_late_result_changes_a_finished_story() {
    let family = Family::spawn().await;
    for seed in 0..SEED_COUNT {
        let mut random = StdRng::seed_from_u64(seed);
        let story = family.create_story().await;
        send_random_requests(&mut random, &story).await;
        let finished = story.finish().await;

        send_random_requests(&mut random, &story).await;

        family.app.wait_for_idle_jobs().await;
        assert_eq!(
            story.fetch().await["pages"],
            finished["pages"],
            "seed {seed}"
        );
    }
}
