//! The executable as an operator runs it: its logs, its metrics and its subcommands.

use std::process::Output;

use serde_json::json;

use crate::essays::fixtures::{REFINED_SENTENCE, TITLE as ESSAY_TITLE};
use crate::full_account::{COLLECTION_TITLE, FullAccount};
use crate::harness::{TestApp, TestClient, wait_until};
use crate::inference_server::Reply;
use crate::server_process::{ServerProcess, build_command};
use crate::stories::fixtures::{Family, PAGES, TITLE as STORY_TITLE, split_book};

async fn check_dependencies(app: &TestApp) -> Output {
    app.inference
        .respond("/v1/models", |_| Reply::json(json!({ "data": [] })));
    build_command(app)
        .arg("check-dependencies")
        .output()
        .await
        .unwrap()
}

#[actix_web::test]
async fn logs_hold_no_name_address_token_or_content() {
    let mut family = Family::spawn().await;
    let process = ServerProcess::start(&mut family).await;

    let FullAccount { family, .. } = FullAccount::populate(family).await;
    let user = family.app.sign_in_as(&family.user.email).await;
    user.get("/library?search=Mina").await.expect_status(200);
    user.post("/children", json!({ "age": "Mina" }))
        .await
        .expect_status(400);
    family.user.get("/export").await.expect_status(200);

    let log = process.read_log();
    assert!(log.contains(&user.id.to_string()), "{log}");
    for secret in [
        "Mina",
        "Grandma",
        "dinosaur",
        STORY_TITLE,
        ESSAY_TITLE,
        COLLECTION_TITLE,
        REFINED_SENTENCE,
        &user.email,
        &user.token,
    ] {
        assert!(!log.contains(secret), "the log holds {secret:?}");
    }
}

#[actix_web::test]
async fn start_up_names_a_missing_variable() {
    let app = TestApp::spawn().await;

    let output = build_command(&app)
        .env_remove("SMTP_URL")
        .output()
        .await
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("SMTP_URL is not set"));
}

#[actix_web::test]
async fn the_dependency_check_passes_when_everything_answers() {
    let app = TestApp::spawn().await;

    let output = check_dependencies(&app).await;

    assert!(output.status.success(), "{output:?}");
}

#[actix_web::test]
async fn the_dependency_check_names_what_is_down() {
    let app = TestApp::spawn().await;
    app.mailbox.set_refusing(true);

    let output = check_dependencies(&app).await;

    let report = String::from_utf8_lossy(&output.stdout);
    assert!(!output.status.success());
    assert!(
        report.contains("failed  SMTP_URL") && report.contains("ok      DATABASE_URL"),
        "{report}"
    );
}

async fn start_with_metrics() -> (Family, ServerProcess, TestClient) {
    let metrics_address = std::net::TcpListener::bind("127.0.0.1:0")
        .unwrap()
        .local_addr()
        .unwrap()
        .to_string();
    let mut family = Family::spawn_with(&[("METRICS_ADDRESS", &metrics_address)]).await;
    let process = ServerProcess::start(&mut family).await;
    let scraper = TestClient {
        base_url: format!("http://{metrics_address}"),
        ..TestClient::default()
    };
    (family, process, scraper)
}

/// Returns the first scrape that holds `series`.
async fn wait_for_series(scraper: &TestClient, series: &str) -> String {
    wait_until(series, async || {
        let metrics = String::from_utf8(scraper.get("/metrics").await.bytes.into()).unwrap();
        metrics.contains(series).then_some(metrics)
    })
    .await
}

#[actix_web::test]
async fn metrics_are_served_on_their_own_address() {
    let (family, _process, scraper) = start_with_metrics().await;

    family.generate_story().await;

    for series in [
        "dotori_job_queue_depth{kind=",
        "dotori_story_first_page_seconds_count 1",
        r#"dotori_http_request_seconds_count{method="POST",route="/stories",status="200"} 1"#,
    ] {
        wait_for_series(&scraper, series).await;
    }
}

#[actix_web::test]
async fn whole_replies_count_as_no_inference_failure() {
    let (family, _process, scraper) = start_with_metrics().await;

    family.generate_story().await;

    let metrics = wait_for_series(&scraper, "dotori_inference_duration_seconds").await;
    assert!(
        !metrics.contains("dotori_inference_failures_total"),
        "{metrics}"
    );
}

#[actix_web::test]
async fn a_reply_that_ends_early_counts_as_an_inference_failure() {
    let (family, _process, scraper) = start_with_metrics().await;
    let (first_part, _) = split_book(1);
    family
        .app
        .inference
        .enqueue(PAGES, Reply::steps(vec![first_part]));

    family.generate_story().await;

    wait_for_series(
        &scraper,
        r#"dotori_inference_failures_total{capability="TEXT"} 1"#,
    )
    .await;
}
