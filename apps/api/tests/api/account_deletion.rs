use serde_json::json;

use crate::full_account::{FullAccount, upload_pdf};
use crate::harness::{TestApp, wait_until};
use crate::inference_server::Gate;
use crate::stories::fixtures::{Family, PAGES, pause_book};

/// Counts the rows of every table, so that a new table cannot escape the test.
const NON_EMPTY_TABLES: &str = "
    pg_tables WHERE schemaname = 'public'
    AND tablename NOT IN ('__diesel_schema_migrations', 'rate_limits')
    AND xpath_exists('//row', query_to_xml(format('SELECT 1 FROM %I.%I', schemaname, tablename), false, false, ''))";

#[actix_web::test]
async fn deletion_needs_the_unlock_even_without_a_pin() {
    let app = TestApp::spawn().await;

    app.sign_in()
        .await
        .delete("/me")
        .await
        .assert_error(403, "unlock_required");
}

#[actix_web::test]
async fn deletion_leaves_no_row_and_no_file() {
    let FullAccount {
        family: Family { app, user, .. },
        story,
        ..
    } = FullAccount::create().await;
    story.post("duplicate", json!({})).await.expect_status(200);
    upload_pdf(&user).await;
    assert!(app.count_rows(NON_EMPTY_TABLES) > 10);

    user.delete("/me").await.expect_status(204);

    app.wait_for_empty_storage().await;
    wait_until("every table is empty", async || {
        (app.count_rows(NON_EMPTY_TABLES) == 0).then_some(())
    })
    .await;
}

#[actix_web::test]
async fn deletion_ends_every_session_and_socket() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in().await;
    phone.verify_guardian().await;
    let tablet = app.sign_in_as(&phone.email).await;
    let mut socket = tablet.connect_events().await;

    phone.delete("/me").await.expect_status(204);

    tablet.get("/me").await.assert_error(401, "unauthorized");
    assert_eq!(socket.receive_or_close().await, None);
}

#[actix_web::test]
async fn deletion_stops_a_running_generation() {
    let family = Family::spawn().await;
    family.user.verify_guardian().await;
    let gate = Gate::default();
    family.app.inference.enqueue(PAGES, pause_book(2, &gate));
    family
        .start_story(json!({}))
        .await
        .wait_for_page_count(1)
        .await;

    family.user.delete("/me").await.expect_status(204);

    family.app.inference.wait_for_disconnect_count(1).await;
    family.app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn deletion_leaves_the_files_of_other_accounts() {
    let app = TestApp::spawn().await;
    let other_key = upload_pdf(&app.sign_in().await).await;
    let user = app.sign_in().await;
    user.verify_guardian().await;
    upload_pdf(&user).await;

    user.delete("/me").await.expect_status(204);

    app.wait_for_stored_files(&[&other_key]).await;
}

#[actix_web::test]
async fn the_address_can_start_a_new_empty_account() {
    let family = Family::spawn().await;
    family.user.verify_guardian().await;
    family.user.delete("/me").await.expect_status(204);

    let new_user = family.app.sign_in_as(&family.user.email).await;

    assert_eq!(new_user.get("/children").await.body, json!([]));
}
