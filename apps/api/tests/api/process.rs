//! The executable as an operator runs it: its logs, its signals and its subcommands.

use std::fs::{self, File};
use std::process::Output;

use serde_json::{Value, json};
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use crate::essays::fixtures::{REFINED_SENTENCE, TITLE as ESSAY_TITLE};
use crate::full_account::{COLLECTION_TITLE, FullAccount};
use crate::harness::{TestApp, TestClient, wait_until};
use crate::inference_server::{Gate, Reply};
use crate::stories::fixtures::{
    Family, PAGES, TITLE as STORY_TITLE, TestStory, assert_page_texts, pause_book,
};

/// The server as a child process, in place of the family's in-process one.
struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    async fn start(family: &mut Family) -> Self {
        family.app.stop();
        let log_file = NamedTempFile::new().unwrap();
        let child = build_command(&family.app)
            .stdout(File::create(&log_file).unwrap())
            .spawn()
            .unwrap();
        let process = Self { child, log_file };

        let entry = process.wait_for_log_entry("listening").await;
        family.app.base_url = format!("http://{}", entry["address"].as_str().unwrap());
        family.user = family.app.adopt(&family.user);
        process
    }

    fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }

    async fn wait_for_log_entry(&self, message: &str) -> Value {
        wait_until(message, async || {
            let log = self.read_log();
            log.lines()
                .filter_map(|line| serde_json::from_str::<Value>(line).ok())
                .find(|entry| entry["message"] == message)
        })
        .await
    }

    async fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &command])
                .status()
                .await
                .unwrap()
                .success()
        );
    }
}

fn build_command(app: &TestApp) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_dotori-api"));
    command
        .envs(app.variables.iter().cloned())
        .env_remove("RUST_LOG")
        .kill_on_drop(true);
    command
}

async fn check_dependencies(app: &TestApp) -> Output {
    app.inference
        .respond("/v1/models", |_| Reply::json(json!({ "data": [] })));
    build_command(app)
        .arg("check-dependencies")
        .output()
        .await
        .unwrap()
}

/// Returns a story whose text stream is paused after two pages.
async fn start_paused_story(family: &Family, gate: &Gate) -> Value {
    family.app.inference.enqueue(PAGES, pause_book(2, gate));
    family
        .start_story(json!({}))
        .await
        .wait_for_page_count(1)
        .await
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
async fn a_story_completes_after_the_process_is_killed_and_restarted() {
    let mut family = Family::spawn_with(&[("JOB_LEASE_SECONDS", "6")]).await;
    let mut process = ServerProcess::start(&mut family).await;
    let story = start_paused_story(&family, &Gate::default()).await;

    process.child.kill().await.unwrap();
    let _restarted_process = ServerProcess::start(&mut family).await;

    assert_page_texts(
        &TestStory::open(&family.user, &story)
            .wait_until_settled()
            .await,
        6,
    );
    assert_eq!(family.app.count_rows("mood_entries"), 1);
}

#[actix_web::test]
async fn sigterm_lets_a_running_job_finish() {
    let mut family = Family::spawn_with(&[("SHUTDOWN_TIMEOUT_SECONDS", "60")]).await;
    let mut process = ServerProcess::start(&mut family).await;
    let gate = Gate::default();
    start_paused_story(&family, &gate).await;

    process.send_sigterm().await;
    process.wait_for_log_entry("draining").await;
    gate.open();

    assert!(process.child.wait().await.unwrap().success());
    assert_eq!(family.app.count_rows("stories WHERE status = 'ready'"), 1);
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

#[actix_web::test]
async fn metrics_are_served_on_their_own_address() {
    let metrics_address = std::net::TcpListener::bind("127.0.0.1:0")
        .unwrap()
        .local_addr()
        .unwrap()
        .to_string();
    let mut family = Family::spawn_with(&[("METRICS_ADDRESS", &metrics_address)]).await;
    let _process = ServerProcess::start(&mut family).await;
    let scraper = TestClient {
        base_url: format!("http://{metrics_address}"),
        ..TestClient::default()
    };

    family.generate_story().await;

    let expected_series = [
        "dotori_job_queue_depth{kind=",
        r#"dotori_http_request_seconds_count{method="POST",route="/stories",status="200"} 1"#,
    ];
    wait_until("the series are exported", async || {
        let metrics = String::from_utf8(scraper.get("/metrics").await.bytes.into()).unwrap();
        expected_series
            .iter()
            .all(|series| metrics.contains(series))
            .then_some(())
    })
    .await;
}
