//! The server loses PostgreSQL, which it reaches through a proxy.

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use super::proxy::{Proxy, ProxyMode};
use crate::essays::fixtures::collect_field;
use crate::harness::{TestClient, TestResponse, build_child_input, wait_until};
use crate::inference_server::Gate;
use crate::server_process::ServerProcess;
use crate::stories::fixtures::Family;

const POSTGRESQL_PORT: u16 = 5432;
const WRITER_COUNT: usize = 8;
const MAX_WRITES_PER_WRITER: usize = 500;

async fn spawn_behind_proxy() -> (Family, Proxy, ServerProcess) {
    let mut family =
        Family::spawn_with(&[("MAX_CHILDREN", "10000"), ("JOB_LEASE_SECONDS", "6")]).await;
    let proxy = Proxy::start(&family.app.database.get_url(), POSTGRESQL_PORT).await;
    let overrides = [
        ("DATABASE_URL", proxy.url.as_str()),
        ("DATABASE_TIMEOUT_SECONDS", "5"),
    ];
    let process = ServerProcess::start_with(&mut family, &overrides).await;
    (family, proxy, process)
}

async fn restore_database(family: &Family, proxy: &Proxy) {
    proxy.set_mode(ProxyMode::Forward);
    wait_until("the server is ready", async || {
        (family.user.get("/health/ready").await.status == 200).then_some(())
    })
    .await;
}

/// Creates children until a request fails. Returns the acknowledged ids and that failure.
async fn write_until_failure(user: &TestClient) -> (Vec<Value>, TestResponse) {
    let mut acknowledged_ids = Vec::new();
    for _ in 0..MAX_WRITES_PER_WRITER {
        let response = user.post("/children", build_child_input()).await;
        if response.status != 200 {
            return (acknowledged_ids, response);
        }
        acknowledged_ids.push(response.body["id"].clone());
    }
    panic!("no request failed");
}

async fn assert_outage_under_load_loses_nothing(mode: ProxyMode) {
    let (family, proxy, _process) = spawn_behind_proxy().await;
    let writers = join_all((0..WRITER_COUNT).map(|_| write_until_failure(&family.user)));
    let outage = async {
        wait_until("the load has started", async || {
            (family.app.count_rows("children") > 20).then_some(())
        })
        .await;
        proxy.set_mode(mode);
    };

    let (outcomes, ()) = tokio::join!(writers, outage);
    restore_database(&family, &proxy).await;

    let children = family.user.get("/children").await.expect_status(200);
    let stored_ids = collect_field(&children, "id");
    for (acknowledged_ids, failure) in outcomes {
        failure.assert_error(503, "service_unavailable");
        assert!(acknowledged_ids.iter().all(|id| stored_ids.contains(&id)));
    }
}

/// Stops the proxy while a request that creates `child` is inside its transaction.
async fn interrupt_transaction(
    family: &Family,
    proxy: &Proxy,
    mode: ProxyMode,
    child: &Value,
) -> TestResponse {
    let barrier = Barrier::close_after(&family.app, "INSERT ON children");
    let request = family.user.build_request(Method::POST, "/children");
    let response = tokio::spawn(TestResponse::fetch(request.json(child)));
    barrier.wait_for_session(&family.app).await;
    proxy.set_mode(mode);
    let response = response.await.unwrap();
    barrier.open(&family.app).await;
    response
}

#[actix_web::test]
#[ignore = "waits for the pool's connection timeout"]
async fn a_reset_under_load_gives_503_and_loses_no_acknowledged_write() {
    assert_outage_under_load_loses_nothing(ProxyMode::Reset).await;
}

#[actix_web::test]
#[ignore = "waits for the database timeout"]
async fn a_stall_under_load_gives_503_and_loses_no_acknowledged_write() {
    assert_outage_under_load_loses_nothing(ProxyMode::Stall).await;
}

#[actix_web::test]
#[ignore = "waits for the database timeout"]
async fn during_a_stall_the_server_is_live_and_not_ready() {
    let (family, proxy, _process) = spawn_behind_proxy().await;
    let probe = family.app.anonymous();

    proxy.set_mode(ProxyMode::Stall);

    probe
        .get("/health/ready")
        .await
        .assert_error(503, "service_unavailable");
    probe.get("/health/live").await.expect_status(200);
}

#[actix_web::test]
async fn a_create_that_is_reset_in_mid_transaction_can_be_repeated() {
    let (family, proxy, _process) = spawn_behind_proxy().await;
    let mut child = build_child_input();
    child["id"] = json!(Uuid::new_v4());

    let response = interrupt_transaction(&family, &proxy, ProxyMode::Reset, &child).await;
    restore_database(&family, &proxy).await;

    response.assert_error(503, "service_unavailable");
    family
        .user
        .post("/children", child)
        .await
        .expect_status(200);
    assert_eq!(family.app.count_rows("children"), 2);
}

#[actix_web::test]
#[ignore = "waits for the idle transaction timeout"]
async fn a_replica_that_stalls_in_mid_transaction_loses_its_locks() {
    let (mut family, proxy, _stalled_process) = spawn_behind_proxy().await;
    interrupt_transaction(&family, &proxy, ProxyMode::Stall, &build_child_input()).await;

    let _other_process = ServerProcess::start(&mut family).await;

    family.user.create_child().await;
    assert_eq!(family.app.count_rows("children"), 2);
}

#[actix_web::test]
#[ignore = "waits for the pool's connection timeout and a lease"]
async fn a_story_whose_pages_arrive_during_an_outage_completes_after_it() {
    let (family, proxy, process) = spawn_behind_proxy().await;
    let gate = Gate::default();
    let story = start_paused_story(&family, &gate).await;

    proxy.set_mode(ProxyMode::Reset);
    gate.open();
    process
        .wait_for_log_entry("cannot store the job's outcome; it runs again when its lease expires")
        .await;
    restore_database(&family, &proxy).await;

    assert_story_completes(&family, &story).await;
}

#[actix_web::test]
async fn the_victim_of_a_deadlock_gets_503() {
    let family = Family::spawn().await;
    family.app.execute_sql(
        "CREATE FUNCTION raise_deadlock() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE deadlock_detected; END $$;
         CREATE TRIGGER deadlock BEFORE INSERT ON children EXECUTE FUNCTION raise_deadlock()",
    );

    let response = family.user.post("/children", build_child_input()).await;

    response.assert_error(503, "service_unavailable");
}
