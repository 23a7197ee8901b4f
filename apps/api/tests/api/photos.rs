use std::io::Cursor;

use dotori_api::limits::PHOTO_MAX_BYTES;
use dotori_api::photos::wait_until_deleted;
use futures_util::future::join;
use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, GrayImage, ImageEncoder, ImageFormat, RgbImage};
use serde_json::{Value, json};

use crate::harness::{TestApp, TestClient, TestResponse, build_jpeg, generate_key};

/// Big-endian TIFF with orientation 6 and a GPS directory that holds the latitude reference "N".
const EXIF_WITH_ROTATION_AND_GPS: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x02\
    \x01\x12\0\x03\0\0\0\x01\0\x06\0\0\
    \x88\x25\0\x04\0\0\0\x01\0\0\0\x26\0\0\0\0\
    \0\x01\0\x01\0\x02\0\0\0\x02N\0\0\0\0\0\0\0";

async fn sign_in_guardian(app: &TestApp) -> TestClient {
    let user = app.sign_in().await;
    user.verify_guardian().await;
    user
}

async fn create_child_photo(user: &TestClient) -> Value {
    user.create_photo(user.create_child().await["id"].as_str().unwrap())
        .await
}

async fn upload_image(user: &TestClient) -> String {
    let key = generate_key("jpg");
    user.upload(&key, build_jpeg(8, 8)).await.expect_status(200);
    key
}

async fn save_parent_photo(user: &TestClient, key: &str, face_count: i32) -> TestResponse {
    user.post(
        "/photos",
        json!({ "subject": "parent", "storageKey": key, "faceCount": face_count }),
    )
    .await
}

async fn set_consent(user: &TestClient, photo_consent: bool) {
    user.put(
        "/guardian/consent",
        json!({ "photoConsent": photo_consent }),
    )
    .await
    .expect_status(200);
}

async fn upload_and_download(user: &TestClient, content: Vec<u8>) -> TestResponse {
    let key = generate_key("jpg");
    user.upload(&key, content).await.expect_status(200);
    user.get(&format!("/media/{key}")).await
}

#[actix_web::test]
async fn an_unverified_account_cannot_upload_an_image_under_any_extension() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    for extension in ["jpg", "pdf"] {
        user.upload(&generate_key(extension), build_jpeg(8, 8))
            .await
            .assert_error(403, "verification_required");
    }
    app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn a_saved_photo_is_listed() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;

    let photo = create_child_photo(&user).await;

    assert_eq!(user.get("/photos").await.expect_status(200), json!([photo]));
}

#[actix_web::test]
async fn a_rotated_photo_is_stored_upright_with_no_metadata() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    let mut original = Vec::new();
    let mut encoder = JpegEncoder::new(&mut original);
    encoder
        .set_exif_metadata(EXIF_WITH_ROTATION_AND_GPS.to_vec())
        .unwrap();
    encoder.encode_image(&RgbImage::new(40, 20)).unwrap();

    let stored = upload_and_download(&user, original).await.bytes;

    assert_eq!(
        image::load_from_memory(&stored).unwrap().dimensions(),
        (20, 40)
    );
    assert!(!stored.windows(4).any(|window| window == b"Exif"));
}

#[actix_web::test]
async fn png_and_webp_are_stored_as_jpeg() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;

    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let mut original = Cursor::new(Vec::new());
        RgbImage::new(8, 8).write_to(&mut original, format).unwrap();
        let stored = upload_and_download(&user, original.into_inner()).await;
        assert_eq!(
            image::guess_format(&stored.bytes).unwrap(),
            ImageFormat::Jpeg
        );
    }
}

#[actix_web::test]
async fn a_photo_is_kept_out_of_http_caches() {
    let app = TestApp::spawn().await;

    let response = upload_and_download(&sign_in_guardian(&app).await, build_jpeg(8, 8)).await;

    assert_eq!(response.headers["cache-control"], "private, no-store");
}

#[actix_web::test]
async fn heic_named_as_jpeg_is_refused() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;

    let response = user
        .upload(&generate_key("jpg"), *b"\0\0\0\x18ftypheic\0\0\0\0mif1heic")
        .await;

    response.assert_error(415, "unsupported_media_type");
}

#[actix_web::test]
async fn a_corrupt_image_is_refused() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;

    user.upload(&generate_key("png"), *b"\x89PNG\r\n\x1a\n not an image")
        .await
        .assert_error(400, "invalid_media");
}

#[actix_web::test]
async fn an_oversized_photo_is_refused_with_the_limit() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    let mut content = build_jpeg(8, 8);
    content.resize(PHOTO_MAX_BYTES + 1, 0);

    let response = user.upload(&generate_key("jpg"), content).await;

    response.assert_error(413, "payload_too_large");
    assert_eq!(response.body["limit"], PHOTO_MAX_BYTES);
}

#[actix_web::test]
async fn a_decompression_bomb_is_refused() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    let mut bomb = Cursor::new(Vec::new());
    GrayImage::new(7100, 7100)
        .write_to(&mut bomb, ImageFormat::Png)
        .unwrap();

    user.upload(&generate_key("png"), bomb.into_inner())
        .await
        .assert_error(413, "image_too_large");
}

#[actix_web::test]
async fn a_photo_must_show_exactly_one_face() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    let key = upload_image(&user).await;

    for face_count in [0, 2] {
        save_parent_photo(&user, &key, face_count)
            .await
            .assert_error(400, "face_count_invalid");
    }
}

#[actix_web::test]
async fn a_photo_cannot_name_the_upload_of_another_account() {
    let app = TestApp::spawn().await;
    let key = upload_image(&sign_in_guardian(&app).await).await;

    save_parent_photo(&sign_in_guardian(&app).await, &key, 1)
        .await
        .assert_error(404, "media_not_found");
}

#[actix_web::test]
async fn a_photo_cannot_name_the_child_of_another_account() {
    let app = TestApp::spawn().await;
    let foreign_child = app.sign_in().await.create_child().await;
    let user = sign_in_guardian(&app).await;
    let request = json!({ "subject": "child", "childId": foreign_child["id"], "storageKey": upload_image(&user).await, "faceCount": 1 });

    user.post("/photos", request)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_photo_cannot_name_a_file_of_another_kind() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    let key = generate_key("jpg");
    user.upload(&key, *b"%PDF-1.7").await.expect_status(200);

    save_parent_photo(&user, &key, 1)
        .await
        .assert_invalid_field("storageKey");
}

#[actix_web::test]
async fn deleting_a_photo_removes_only_its_file() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    let deleted_photo = create_child_photo(&user).await;
    let kept_photo = create_child_photo(&user).await;

    user.delete(&format!(
        "/photos/{}",
        deleted_photo["id"].as_str().unwrap()
    ))
    .await
    .expect_status(204);

    app.wait_for_stored_files(&[kept_photo["storageKey"].as_str().unwrap()])
        .await;
}

#[actix_web::test]
async fn deleting_all_photos_keeps_the_consent() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    create_child_photo(&user).await;

    user.delete("/photos").await.expect_status(204);

    app.wait_for_empty_storage().await;
    assert_eq!(user.get("/guardian").await.body["hasPhotoConsent"], true);
}

#[actix_web::test]
async fn revocation_hides_photos_at_once() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    let photo = create_child_photo(&user).await;

    set_consent(&user, false).await;

    assert_eq!(user.get("/photos").await.body, json!([]));
    user.get(&format!("/media/{}", photo["storageKey"].as_str().unwrap()))
        .await
        .assert_error(404, "media_not_found");
}

#[actix_web::test]
async fn revocation_removes_saved_photos_and_unsaved_uploads() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    create_child_photo(&user).await;
    upload_image(&user).await;

    set_consent(&user, false).await;

    app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn uploads_are_blocked_until_consent_is_given_again() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;
    set_consent(&user, false).await;
    user.upload(&generate_key("jpg"), build_jpeg(8, 8))
        .await
        .assert_error(403, "consent_required");

    set_consent(&user, true).await;

    user.upload(&generate_key("jpg"), build_jpeg(8, 8))
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn an_upload_that_races_the_revocation_leaves_no_file() {
    let app = TestApp::spawn().await;
    let user = sign_in_guardian(&app).await;

    join(
        user.upload(&generate_key("jpg"), build_jpeg(64, 64)),
        set_consent(&user, false),
    )
    .await;

    app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn a_replica_that_is_using_a_photo_learns_of_the_revocation() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let user = sign_in_guardian(&app).await;
    let photo_id = create_child_photo(&user).await["id"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    let list_after_deletion = async {
        wait_until_deleted(&replica.state, user.id, photo_id).await;
        user.get("/photos").await.body
    };

    let (photos, ()) = join(list_after_deletion, set_consent(&user, false)).await;

    assert_eq!(photos, json!([]));
}
