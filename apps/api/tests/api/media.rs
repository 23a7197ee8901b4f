use std::fs::{self, File};
use std::time::{Duration, SystemTime};

use dotori_api::limits::{CLIP_MAX_BYTES, PDF_MAX_BYTES};
use dotori_api::media::{self, FileKind, FileOwner, MediaType};
use reqwest::Method;

use crate::harness::{TestApp, TestClient, TestResponse, generate_key};

const PDF: &[u8] = b"%PDF-1.7 a picture book";
const M4A: &[u8] = b"\0\0\0\x18ftypM4A \0\0\0\0isommp42";

async fn upload_pdf(user: &TestClient) -> String {
    let key = generate_key("pdf");
    user.upload(&key, PDF).await.expect_status(200);
    key
}

/// Creates a table that names files, as the tables of records do.
fn attach_file(app: &TestApp, key: &str, row_ids: &[i32]) {
    app.execute_sql("CREATE TABLE attachments (id integer, key text); SELECT track_file_column('attachments', 'key')");
    for row_id in row_ids {
        app.execute_sql(&format!(
            "INSERT INTO attachments VALUES ({row_id}, '{key}')"
        ));
    }
}

#[actix_web::test]
async fn a_download_returns_the_upload_with_private_headers() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;

    let response = user.get(&format!("/media/{key}")).await;

    assert_eq!(response.bytes, PDF);
    assert_eq!(response.headers["content-type"], "application/pdf");
    assert_eq!(response.headers["x-content-type-options"], "nosniff");
    assert_eq!(
        response.headers["cache-control"],
        "private, max-age=31536000, immutable"
    );
}

#[actix_web::test]
async fn a_download_supports_ranges() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;

    let response = TestResponse::fetch(
        user.build_request(Method::GET, &format!("/media/{key}"))
            .header("Range", "bytes=1-3"),
    )
    .await;

    assert_eq!((response.status, &response.bytes[..]), (206, &b"PDF"[..]));
}

#[actix_web::test]
async fn the_type_comes_from_the_content_and_not_the_extension() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = generate_key("html");
    user.upload(&key, M4A).await.expect_status(200);

    assert_eq!(
        user.get(&format!("/media/{key}")).await.headers["content-type"],
        "audio/mp4"
    );
}

#[actix_web::test]
async fn an_unknown_type_is_refused() {
    let app = TestApp::spawn().await;

    let response = app
        .sign_in()
        .await
        .upload(&generate_key("pdf"), *b"<script>alert(1)</script>")
        .await;

    response.assert_error(415, "unsupported_media_type");
}

#[actix_web::test]
async fn an_empty_file_is_refused() {
    let app = TestApp::spawn().await;

    app.sign_in()
        .await
        .upload(&generate_key("aac"), [])
        .await
        .assert_error(400, "invalid_media");
}

#[actix_web::test]
async fn each_kind_has_its_own_size_limit() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    for (signature, max_bytes) in [(M4A, CLIP_MAX_BYTES), (PDF, PDF_MAX_BYTES)] {
        let mut content = signature.to_vec();
        content.resize(max_bytes + 1, 0);
        let response = user.upload(&generate_key("bin"), content).await;
        response.assert_error(413, "payload_too_large");
        assert_eq!(response.body["limit"], max_bytes);
    }
}

#[actix_web::test]
async fn repeating_an_upload_stores_and_counts_it_once() {
    let app = TestApp::spawn_with(&[("MAX_STORAGE_BYTES", &PDF.len().to_string())]).await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;

    user.upload(&key, PDF).await.expect_status(200);

    app.wait_for_stored_files(&[&key]).await;
}

#[actix_web::test]
async fn repeating_an_upload_completes_one_that_a_crash_interrupted() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;
    fs::remove_file(
        app.state
            .storage
            .get_path(FileKind::Pdf, &key.clone().try_into().unwrap()),
    )
    .unwrap();

    user.upload(&key, PDF).await.expect_status(200);

    assert_eq!(user.get(&format!("/media/{key}")).await.bytes, PDF);
}

#[actix_web::test]
async fn a_key_cannot_be_reused_for_another_file() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;

    user.upload(&key, M4A)
        .await
        .assert_error(409, "media_in_use");
}

#[actix_web::test]
async fn an_upload_beyond_the_storage_quota_is_refused() {
    let app = TestApp::spawn_with(&[("MAX_STORAGE_BYTES", &PDF.len().to_string())]).await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;

    user.upload(&generate_key("pdf"), PDF)
        .await
        .assert_error(409, "storage_limit_reached");

    app.wait_for_stored_files(&[&key]).await;
}

#[actix_web::test]
async fn another_account_cannot_read_replace_or_delete_a_file() {
    let app = TestApp::spawn().await;
    let owner = app.sign_in().await;
    let key = upload_pdf(&owner).await;
    let stranger = app.sign_in().await;

    stranger
        .get(&format!("/media/{key}"))
        .await
        .expect_status(404);
    stranger
        .upload(&key, *b"%PDF-1.7 another")
        .await
        .expect_status(404);
    stranger
        .delete(&format!("/media/{key}"))
        .await
        .expect_status(404);
    assert_eq!(owner.get(&format!("/media/{key}")).await.bytes, PDF);
}

#[actix_web::test]
async fn a_shared_file_is_readable_by_any_account() {
    let app = TestApp::spawn().await;
    let key = media::store_file(
        &app.state,
        FileOwner::Shared,
        FileKind::Narration,
        MediaType::M4a,
        M4A.into(),
    )
    .await
    .unwrap();

    assert_eq!(
        app.sign_in()
            .await
            .get(&format!("/media/{key}"))
            .await
            .bytes,
        M4A
    );
}

#[actix_web::test]
async fn a_key_cannot_leave_the_storage_directory() {
    let app = TestApp::spawn().await;

    let response = app
        .sign_in()
        .await
        .upload(&format!("..%2F..%2F{}", generate_key("pdf")), PDF)
        .await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn an_unattached_upload_can_be_deleted() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;

    user.delete(&format!("/media/{key}"))
        .await
        .expect_status(204);

    app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn a_file_that_a_record_names_cannot_be_deleted() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;
    attach_file(&app, &key, &[1]);

    user.delete(&format!("/media/{key}"))
        .await
        .assert_error(409, "media_in_use");
}

#[actix_web::test]
async fn a_file_is_kept_until_its_last_reference_is_gone() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = upload_pdf(&user).await;
    attach_file(&app, &key, &[1, 2]);

    app.execute_sql("DELETE FROM attachments WHERE id = 1");
    assert_eq!(user.get(&format!("/media/{key}")).await.bytes, PDF);

    app.execute_sql("UPDATE attachments SET key = NULL");
    app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn the_sweep_deletes_only_uploads_left_unattached_for_a_day() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    upload_pdf(&user).await;
    let attached_key = upload_pdf(&user).await;
    attach_file(&app, &attached_key, &[1]);
    app.execute_sql("UPDATE files SET delete_after = delete_after - interval '24 hours'");
    let recent_key = upload_pdf(&user).await;

    media::request_expired_file_deletion(&app.state, &mut app.database.connect()).unwrap();

    app.wait_for_stored_files(&[&attached_key, &recent_key])
        .await;
}

#[actix_web::test]
async fn the_sweep_deletes_only_old_temporary_files() {
    let app = TestApp::spawn().await;
    let directory = app.storage_directory.path().join("tmp");
    File::create(directory.join("in-progress")).unwrap();
    let two_hours_ago = SystemTime::now() - Duration::from_hours(2);
    File::create(directory.join("abandoned"))
        .unwrap()
        .set_modified(two_hours_ago)
        .unwrap();

    media::delete_abandoned_temporary_files(&app.state, &mut app.database.connect()).unwrap();

    assert_eq!(app.list_stored_files(), ["in-progress"]);
}

#[actix_web::test]
async fn an_upload_succeeds_again_after_a_storage_outage() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let key = generate_key("pdf");
    let temporary_directory = app.storage_directory.path().join("tmp");
    fs::remove_dir(&temporary_directory).unwrap();
    user.upload(&key, PDF)
        .await
        .assert_error(503, "storage_unavailable");

    fs::create_dir(&temporary_directory).unwrap();

    user.upload(&key, PDF).await.expect_status(200);
}
