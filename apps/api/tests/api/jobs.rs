//! The queue's guarantees, shown with a job that writes what happens to it into a table.

use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel::sql_types::Text;
use dotori_api::config::Config;
use dotori_api::error::{ApiError, ApiResult, ErrorCode};
use dotori_api::jobs::{self, Job, JobOptions, JobRegistry, Lease, Worker};
use dotori_api::quota::{GenerationKind, Quotas, reserve_generation};
use dotori_api::state::AppState;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::harness::{TestApp, wait_until};

const USER_ID: Uuid = Uuid::from_u128(1);
const SUBJECT_ID: Uuid = Uuid::from_u128(2);
const CAPACITY: usize = 2;

#[derive(Deserialize, Serialize)]
enum ProbeJob {
    Succeed,
    Fail,
    Panic,
    Hang,
    /// Loses its lease to another attempt, then tries to store a result.
    LoseLease,
}

impl Job for ProbeJob {
    const KIND: &'static str = "probe";
    const IS_GENERATION: bool = true;
    const MAX_ATTEMPTS: i32 = 2;

    fn get_capacity(_: &Config) -> usize {
        CAPACITY
    }

    async fn run(&self, state: &Arc<AppState>, lease: &Lease) -> ApiResult<()> {
        state
            .database
            .run(|connection| write_log(connection, "started"))
            .await?;
        match self {
            Self::Succeed => Ok(()),
            Self::Fail => Err(ApiError::internal("scripted failure")),
            Self::Panic => panic!("scripted panic"),
            Self::Hang => std::future::pending().await,
            Self::LoseLease => {
                let lease = *lease;
                let store_result = move |connection: &mut PgConnection| {
                    diesel::sql_query(
                        "UPDATE jobs SET lease_id = gen_random_uuid(), available_at = 'infinity'",
                    )
                    .execute(connection)?;
                    let is_current = lease.verify(connection).is_ok();
                    write_log(connection, if is_current { "stored" } else { "refused" })
                };
                state.database.run(store_result).await
            }
        }
    }

    fn record_failure(&self, connection: &mut PgConnection) -> ApiResult<()> {
        write_log(connection, "failed")
    }
}

fn write_log(connection: &mut PgConnection, entry: &str) -> ApiResult<()> {
    diesel::sql_query("INSERT INTO probe_log VALUES ($1)")
        .bind::<Text, _>(entry)
        .execute(connection)?;
    Ok(())
}

async fn spawn_app() -> TestApp {
    let app = TestApp::spawn_with(&[("JOB_LEASE_SECONDS", "6")]).await;
    app.execute_sql("CREATE TABLE probe_log (entry text)");
    app
}

fn start_worker(app: &TestApp) -> Arc<Worker> {
    Worker::start(
        app.state.clone(),
        JobRegistry::default().register::<ProbeJob>(),
    )
}

fn build_options(user_id: Uuid, priority_at: DateTime<Utc>) -> JobOptions {
    JobOptions {
        user_id,
        subject_ids: vec![SUBJECT_ID],
        priority_at,
    }
}

fn enqueue(app: &TestApp, job: &ProbeJob, job_count: usize) {
    let mut connection = app.database.connect();
    for _ in 0..job_count {
        jobs::enqueue(&mut connection, job, build_options(USER_ID, Utc::now())).unwrap();
    }
}

fn count_log(app: &TestApp, entry: &str) -> usize {
    app.count_rows(&format!("probe_log WHERE entry = '{entry}'")) as usize
}

async fn wait_for_log(app: &TestApp, entry: &str, count: usize) {
    wait_until(entry, async || {
        (count_log(app, entry) >= count).then_some(())
    })
    .await;
}

async fn wait_for_empty_queue(app: &TestApp) {
    wait_until("the queue is empty", async || {
        (app.count_rows("jobs") == 0).then_some(())
    })
    .await;
}

#[actix_web::test]
async fn two_workers_run_each_job_once() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Succeed, 40);

    start_worker(&app);
    start_worker(&app);

    wait_for_empty_queue(&app).await;
    assert_eq!(count_log(&app, "started"), 40);
}

#[actix_web::test]
async fn a_worker_fills_its_capacity_with_the_earliest_priority_times() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Succeed, 1);
    for _ in 0..CAPACITY {
        let options = build_options(USER_ID, Utc::now() - TimeDelta::hours(1));
        jobs::enqueue(&mut app.database.connect(), &ProbeJob::Hang, options).unwrap();
    }

    start_worker(&app);

    wait_for_log(&app, "started", CAPACITY).await;
    assert_eq!(
        app.count_rows(r#"jobs WHERE payload = '"Succeed"' AND attempt_count = 0"#),
        1
    );
}

#[actix_web::test]
async fn a_failing_job_is_retried_and_then_recorded_as_failed() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Fail, 1);

    start_worker(&app);

    wait_for_empty_queue(&app).await;
    assert_eq!(
        (count_log(&app, "started"), count_log(&app, "failed")),
        (2, 1)
    );
}

#[actix_web::test]
async fn a_panic_counts_as_a_failure() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Panic, 1);

    start_worker(&app);

    wait_for_empty_queue(&app).await;
    assert_eq!(count_log(&app, "failed"), 1);
}

#[actix_web::test]
async fn the_job_of_a_dead_replica_runs_again_once_its_lease_expires() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Succeed, 1);
    app.execute_sql(
        "UPDATE jobs SET lease_id = gen_random_uuid(), attempt_count = 1, available_at = now()",
    );

    start_worker(&app);

    wait_for_empty_queue(&app).await;
    assert_eq!(count_log(&app, "started"), 1);
}

#[actix_web::test]
async fn a_job_that_outlived_all_its_leases_fails_without_running() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Succeed, 1);
    app.execute_sql(
        "UPDATE jobs SET lease_id = gen_random_uuid(), attempt_count = 2, available_at = now()",
    );

    start_worker(&app);

    wait_for_empty_queue(&app).await;
    assert_eq!(
        (count_log(&app, "started"), count_log(&app, "failed")),
        (0, 1)
    );
}

#[actix_web::test]
async fn the_lease_of_a_running_job_is_renewed() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Hang, 1);
    start_worker(&app);
    wait_for_log(&app, "started", 1).await;

    app.execute_sql(
        "CREATE TABLE first_lease AS SELECT lease_id, available_at AS expiry FROM jobs",
    );

    let renewed_jobs = "jobs JOIN first_lease USING (lease_id) WHERE available_at > expiry";
    wait_until("the lease is renewed", async || {
        (app.count_rows(renewed_jobs) == 1).then_some(())
    })
    .await;
}

#[actix_web::test]
async fn an_attempt_that_lost_its_lease_cannot_store_a_result() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::LoseLease, 1);

    start_worker(&app);

    wait_for_log(&app, "refused", 1).await;
}

#[actix_web::test]
async fn cancelling_running_jobs_frees_their_capacity() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Hang, CAPACITY);
    start_worker(&app);
    wait_for_log(&app, "started", CAPACITY).await;

    jobs::cancel(&mut app.database.connect(), USER_ID, SUBJECT_ID).unwrap();
    enqueue(&app, &ProbeJob::Succeed, 1);

    wait_for_empty_queue(&app).await;
}

#[actix_web::test]
async fn cancelling_leaves_the_jobs_of_other_subjects() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Succeed, 1);

    jobs::cancel(&mut app.database.connect(), USER_ID, Uuid::new_v4()).unwrap();

    assert_eq!(app.count_rows("jobs"), 1);
}

#[actix_web::test]
async fn draining_returns_an_unfinished_job_without_spending_an_attempt() {
    let app = spawn_app().await;
    enqueue(&app, &ProbeJob::Hang, 1);
    let worker = start_worker(&app);
    wait_for_log(&app, "started", 1).await;

    worker.drain().await;

    assert_eq!(
        app.count_rows(
            "jobs WHERE lease_id IS NULL AND attempt_count = 0 AND available_at <= now()"
        ),
        1
    );
}

#[actix_web::test]
async fn a_generation_beyond_the_concurrent_limit_is_refused() {
    let app = spawn_app().await;
    let user = app.sign_in().await;
    let quotas = Quotas {
        max_concurrent_generations: 1,
        ..app.state.config.quotas
    };
    let mut connection = app.database.connect();
    jobs::enqueue(
        &mut connection,
        &ProbeJob::Hang,
        build_options(user.id, Utc::now()),
    )
    .unwrap();

    let error =
        reserve_generation(&mut connection, &quotas, user.id, GenerationKind::Essay).unwrap_err();

    assert_eq!(error.code, ErrorCode::TooManyGenerations);
}
