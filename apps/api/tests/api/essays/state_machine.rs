//! Seeded sequences of operations, which race with the jobs that they start.

use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use super::fixtures::*;
use crate::harness::TestResponse;
use crate::inference_server::Reply;

const OPERATION_COUNT: usize = 40;

async fn apply_random_operation(
    essay: &TestEssay,
    current: &Value,
    rng: &mut StdRng,
) -> TestResponse {
    let revision = current["revision"].as_i64().unwrap() as i32;
    match rng.random_range(0..10) {
        0..=2 => essay.generate().await,
        3 => {
            essay
                .post("clips", json!({ "transcript": SPOKEN_SENTENCE }))
                .await
        }
        4 | 5 => {
            essay
                .edit_body(&format!("Edit {}.", rng.random::<u16>()), revision)
                .await
        }
        6 => {
            essay
                .client
                .patch(&essay.path, json!({ "language": "ko" }))
                .await
        }
        7 => essay.finish(revision).await,
        _ => {
            essay.wait_for_run().await;
            essay.get("comparison").await
        }
    }
}

#[track_caller]
fn assert_valid_transition(before: &Value, after: &Value) {
    if before["status"] == "finished" {
        assert_eq!(
            (&after["status"], &after["body"]),
            (&before["status"], &before["body"])
        );
    }
    if before["body"] != "" {
        assert!(
            after["body"] != "" && after["status"] != "failed",
            "the body was lost: {after}"
        );
    }
    if before["status"] != "recording" {
        assert_ne!(after["status"], "recording");
    }
    assert!(after["revision"].as_i64() >= before["revision"].as_i64());
}

#[actix_web::test]
async fn no_sequence_of_operations_loses_the_body_or_changes_a_finished_essay() {
    let (app, user) = spawn_app(&[("MAX_ESSAY_RUNS_PER_DAY", "1000")]).await;
    for seed in 0..5 {
        let mut rng = StdRng::seed_from_u64(seed);
        let essay = TestEssay::start_with_words(&user, 100).await;
        let mut current = essay.fetch().await;

        for _ in 0..OPERATION_COUNT {
            if rng.random_ratio(1, 10) {
                app.inference.enqueue("essay_section", Reply::status(500));
            }
            let response = apply_random_operation(&essay, &current, &mut rng).await;
            let next = essay.fetch().await;

            assert!(
                matches!(response.status, 200 | 409),
                "seed {seed}: {}",
                response.body
            );
            assert_valid_transition(&current, &next);
            current = next;
        }
        essay.wait_for_run().await;
    }
}
