//! Two processes on one database and one storage directory, and the shutdown of one.

use diesel::PgConnection;
use diesel::connection::SimpleConnection;
use dotori_api::error::ApiResult;
use dotori_api::jobs::Sweep;
use dotori_api::state::AppState;
use reqwest::Method;
use serde_json::json;

use super::fixtures::*;
use crate::harness::{TestApp, TestResponse, build_child_input};
use crate::inference_server::Gate;
use crate::server_process::ServerProcess;
use crate::stories::fixtures::Family;

fn record_sweep_run(_: &AppState, connection: &mut PgConnection) -> ApiResult<()> {
    connection.batch_execute("INSERT INTO sweep_runs DEFAULT VALUES")?;
    Ok(connection.batch_execute(WAIT_AT_BARRIER)?)
}

#[actix_web::test]
async fn the_progress_of_a_job_reaches_a_socket_on_the_other_process() {
    let mut family = Family::spawn().await;
    let _working_process = ServerProcess::start(&mut family).await;
    let gate = Gate::default();
    let story = start_paused_story(&family, &gate).await;
    let _other_process = ServerProcess::start(&mut family).await;
    let mut socket = family.user.connect_events().await;

    gate.open();

    assert_eq!(
        socket.receive().await,
        json!({ "kind": "story", "id": story["id"] })
    );
}

#[actix_web::test]
#[ignore = "waits for a lease to expire"]
async fn the_other_process_completes_the_story_of_a_killed_one() {
    let mut family = Family::spawn_with(&[("JOB_LEASE_SECONDS", "6")]).await;
    let working_process = ServerProcess::start(&mut family).await;
    let story = start_paused_story(&family, &Gate::default()).await;
    let _other_process = ServerProcess::start(&mut family).await;

    working_process.kill().await;

    assert_story_completes(&family, &story).await;
}

#[actix_web::test]
async fn sigterm_lets_a_running_job_finish() {
    let mut family = Family::spawn().await;
    let process =
        ServerProcess::start_with(&mut family, &[("SHUTDOWN_TIMEOUT_SECONDS", "60")]).await;
    let gate = Gate::default();
    start_paused_story(&family, &gate).await;

    process.send_sigterm().await;
    process.wait_for_log_entry("draining").await;
    gate.open();

    assert!(process.wait_for_exit().await.success());
    assert_eq!(family.app.count_rows("stories WHERE status = 'ready'"), 1);
}

#[actix_web::test]
async fn sigterm_lets_a_running_request_finish() {
    let mut family = Family::spawn().await;
    let process =
        ServerProcess::start_with(&mut family, &[("SHUTDOWN_TIMEOUT_SECONDS", "60")]).await;
    let barrier = Barrier::close_after(&family.app, "INSERT ON children");
    let request = family.user.build_request(Method::POST, "/children");
    let response = tokio::spawn(TestResponse::fetch(request.json(&build_child_input())));
    barrier.wait_for_session(&family.app).await;

    process.send_sigterm().await;
    process.wait_for_log_entry("draining").await;
    barrier.open(&family.app).await;

    response.await.unwrap().expect_status(200);
    assert!(process.wait_for_exit().await.success());
}

#[actix_web::test]
async fn sigterm_hands_an_unfinished_job_over_before_its_lease_expires() {
    let mut family = Family::spawn_with(&[("JOB_LEASE_SECONDS", "3600")]).await;
    let working_process = ServerProcess::start(&mut family).await;
    let story = start_paused_story(&family, &Gate::default()).await;
    let _other_process = ServerProcess::start(&mut family).await;

    working_process.send_sigterm().await;

    assert!(working_process.wait_for_exit().await.success());
    assert_story_completes(&family, &story).await;
}

#[actix_web::test]
async fn a_sweep_is_skipped_while_another_replica_runs_it() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    app.execute_sql("CREATE TABLE sweep_runs ()");
    let sweep = Sweep::new("test", "* * * * * *", record_sweep_run);
    let barrier = Barrier::close(&app);
    let first_run = tokio::spawn(sweep.run(app.state.clone()));
    barrier.wait_for_session(&app).await;

    sweep.run(replica.state.clone()).await.unwrap();

    barrier.open(&app).await;
    first_run.await.unwrap().unwrap();
    assert_eq!(app.count_rows("sweep_runs"), 1);
}
