//! The storage directory refuses writes. Permissions would not bind root, so the tests use other causes.

use std::fs;

use serde_json::json;
use tokio::process::Command;

use crate::essays::fixtures::PDF;
use crate::full_account::upload_pdf;
use crate::harness::generate_key;
use crate::server_process::{EXECUTABLE_PATH, ServerProcess, configure_command};
use crate::stories::fixtures::{Family, assert_page_texts, list_page_fields};

/// Makes a write fail once its file has 1,024 blocks, which is at most 1 MB, as on a disk that fills up.
const LIMIT_FILE_SIZE: &str = r#"trap '' XFSZ; ulimit -f 1024; exec "$0""#;

#[actix_web::test]
async fn an_upload_that_fills_the_disk_gets_503_and_leaves_no_file() {
    let mut family = Family::spawn().await;
    let mut shell = Command::new("sh");
    shell.args(["-c", LIMIT_FILE_SIZE, EXECUTABLE_PATH]);
    let command = configure_command(shell, &family.app);
    let _process = ServerProcess::start_command(&mut family, command).await;
    let large_pdf = [PDF, &vec![b' '; 1024 * 1024]].concat();

    let response = family.user.upload(&generate_key("pdf"), large_pdf).await;

    response.assert_error(503, "storage_unavailable");
    let small_key = upload_pdf(&family.user).await;
    family.app.wait_for_stored_files(&[&small_key]).await;
}

#[actix_web::test]
async fn an_upload_that_cannot_be_moved_to_its_directory_can_be_repeated() {
    let Family { app, user, .. } = Family::spawn().await;
    let key = generate_key("pdf");
    let directory_path = app.storage_directory.path().join("pdf");
    fs::write(&directory_path, "not a directory").unwrap();
    user.upload(&key, PDF)
        .await
        .assert_error(503, "storage_unavailable");

    fs::remove_file(&directory_path).unwrap();

    user.upload(&key, PDF).await.expect_status(200);
    assert_eq!(user.get(&format!("/media/{key}")).await.bytes, PDF);
}

#[actix_web::test]
async fn a_story_keeps_its_text_and_can_be_illustrated_after_an_outage() {
    let family = Family::spawn().await;
    let directory_path = family.app.storage_directory.path().join("illustration");
    fs::write(&directory_path, "not a directory").unwrap();
    let story = family.create_story().await;
    assert_eq!(
        list_page_fields(&story.fetch().await, "imageStatus"),
        ["failed"; 6]
    );

    fs::remove_file(&directory_path).unwrap();
    let redrawn = story.run("pages/0/image", json!({})).await;

    assert_page_texts(&redrawn, 6);
    assert_eq!(redrawn["pages"][0]["imageStatus"], "ready");
}
