use serde_json::{Value, json};

use super::fixtures::*;
use crate::harness::{build_jpeg, generate_key, wait_until};
use crate::inference_server::{Gate, RecordedRequest, Reply};

const EDITS_PATH: &str = "/v1/images/edits";
const GENERATIONS_PATH: &str = "/v1/images/generations";

async fn create_child_photo(family: &Family) -> Value {
    family.user.verify_guardian().await;
    family.user.create_photo(&family.child_id).await
}

async fn revoke_consent(family: &Family) {
    family
        .user
        .put("/guardian/consent", json!({ "photoConsent": false }))
        .await
        .expect_status(200);
}

fn list_reference_requests(family: &Family) -> Vec<RecordedRequest> {
    let requests = family.app.inference.get_requests("image").into_iter();
    requests
        .filter(|request| contains_text(request, "character portrait"))
        .collect()
}

fn list_image_paths(family: &Family) -> Vec<String> {
    let requests = family.app.inference.get_requests("image").into_iter();
    requests.map(|request| request.path).collect()
}

#[actix_web::test]
async fn every_page_waits_for_the_reference_image_and_is_drawn_from_it() {
    let family = Family::spawn().await;
    let gate = Gate::default();
    family
        .app
        .inference
        .enqueue("image", Reply::image().after(&gate));
    let story = family.start_story(json!({})).await;
    story.wait_for_page_count(6).await;

    gate.open();

    story.wait_until_settled().await;
    assert_eq!(
        list_image_paths(&family),
        [[GENERATIONS_PATH].as_slice(), &[EDITS_PATH; 6]].concat()
    );
}

#[actix_web::test]
async fn the_reference_image_is_cached_per_style() {
    let family = Family::spawn().await;
    for art_style in ["gouache", "gouache", "paper_cut"] {
        family
            .start_story(json!({ "artStyle": art_style }))
            .await
            .wait_until_settled()
            .await;
    }

    assert_eq!(list_reference_requests(&family).len(), 2);
}

#[actix_web::test]
async fn without_a_reference_image_pages_are_drawn_from_the_appearance() {
    let family = Family::spawn().await;
    let appearance =
        json!({ "skinTone": "tan", "hairColor": "red", "hairStyle": "long", "hasGlasses": false });
    let child_id = family.add_child(json!({ "appearance": appearance })).await;
    family.app.inference.enqueue("image", Reply::status(500));

    let story = family
        .start_story(json!({ "childId": child_id }))
        .await
        .wait_until_settled()
        .await;

    assert_eq!(list_page_fields(&story, "imageStatus"), ["ready"; 6]);
    let request = family.app.inference.get_requests("image").pop().unwrap();
    assert_eq!(request.path, GENERATIONS_PATH);
    assert!(contains_text(&request, "long red hair"));
}

#[actix_web::test]
async fn a_photo_is_sent_in_one_request_only() {
    let family = Family::spawn().await;
    let photo = create_child_photo(&family).await;
    let jpeg = family
        .user
        .get(&format!("/media/{}", photo["storageKey"].as_str().unwrap()))
        .await
        .bytes;

    family
        .start_story(json!({ "photoId": photo["id"] }))
        .await
        .wait_until_settled()
        .await;

    let requests = family.app.inference.get_requests("image");
    let has_photo = |request: &RecordedRequest| {
        request
            .body
            .windows(jpeg.len())
            .any(|window| window == jpeg)
    };
    assert_eq!(
        requests.iter().map(has_photo).collect::<Vec<_>>(),
        [true, false, false, false, false, false, false]
    );
}

#[actix_web::test]
async fn a_parents_photo_brings_the_parent_into_the_book() {
    let family = Family::spawn().await;
    family.user.verify_guardian().await;
    let key = generate_key("jpg");
    family
        .user
        .upload(&key, build_jpeg(8, 8))
        .await
        .expect_status(200);
    let request = json!({ "subject": "parent", "storageKey": key, "faceCount": 1 });
    let photo = family
        .user
        .post("/photos", request)
        .await
        .expect_status(200);

    family
        .start_story(json!({ "photoId": photo["id"] }))
        .await
        .wait_until_settled()
        .await;

    assert_eq!(
        family.app.inference.get_requests(PAGES)[0].input["includesParent"],
        true
    );
    assert!(contains_text(
        &list_reference_requests(&family)[0],
        "stands the parent"
    ));
}

#[actix_web::test]
async fn another_childs_photo_is_refused() {
    let family = Family::spawn().await;
    let photo = create_child_photo(&family).await;
    let child_id = family.add_child(json!({})).await;

    family
        .post_story(json!({ "childId": child_id, "photoId": photo["id"] }))
        .await
        .assert_invalid_field("photoId");
}

#[actix_web::test]
async fn a_photo_is_refused_after_consent_is_revoked() {
    let family = Family::spawn().await;
    let photo = create_child_photo(&family).await;
    revoke_consent(&family).await;

    family
        .post_story(json!({ "photoId": photo["id"] }))
        .await
        .assert_error(403, "consent_required");
}

#[actix_web::test]
async fn revoking_consent_deletes_the_photo_and_its_reference_image_but_no_illustration() {
    let family = Family::spawn().await;
    let photo = create_child_photo(&family).await;
    let story = family
        .start_story(json!({ "photoId": photo["id"] }))
        .await
        .wait_until_settled()
        .await;
    let keys = [
        list_page_fields(&story, "imageKey"),
        list_page_fields(&story, "thumbnailKey"),
    ]
    .concat();
    let mut expected: Vec<_> = keys.iter().map(|key| key.as_str().unwrap()).collect();
    expected.sort_unstable();

    revoke_consent(&family).await;

    wait_until("only illustrations are stored", async || {
        (family.app.list_stored_files() == expected).then_some(())
    })
    .await;
}

#[actix_web::test]
async fn revoking_consent_in_mid_request_closes_it_and_draws_without_the_photo() {
    let family = Family::spawn().await;
    let photo = create_child_photo(&family).await;
    family
        .app
        .inference
        .enqueue("image", Reply::image().after(&Gate::default()));
    let story = family.start_story(json!({ "photoId": photo["id"] })).await;
    family.app.inference.wait_for_requests("image", 1).await;

    revoke_consent(&family).await;

    family.app.inference.wait_for_disconnect_count(1).await;
    let story = story.wait_until_settled().await;
    assert_eq!(story["photoId"], json!(null));
    assert_eq!(list_page_fields(&story, "imageStatus"), ["ready"; 6]);
    assert_eq!(list_reference_requests(&family)[1].path, GENERATIONS_PATH);
}
