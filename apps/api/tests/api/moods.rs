use serde_json::{Value, json};

use crate::essays::fixtures::collect_field;
use crate::harness::TestApp;
use crate::stories::fixtures::{Family, TITLE};

const WEEK_PATH: &str = "/moods?from=2026-12-28&to=2027-01-03";

async fn spawn_verified_family() -> Family {
    let family = Family::spawn().await;
    family.user.verify_guardian().await;
    family
}

/// Makes a story in the week of `WEEK_PATH`, unless `overrides` sets another date.
async fn make_story(family: &Family, mut overrides: Value) -> Value {
    overrides
        .as_object_mut()
        .unwrap()
        .entry("localDate")
        .or_insert(json!("2027-01-01"));
    family
        .start_story(overrides)
        .await
        .wait_until_settled()
        .await
}

#[actix_web::test]
async fn entries_are_refused_without_verification() {
    let app = TestApp::spawn().await;

    app.sign_in()
        .await
        .get(WEEK_PATH)
        .await
        .assert_error(403, "verification_required");
}

#[actix_web::test]
async fn entries_are_refused_while_the_session_is_locked() {
    let family = spawn_verified_family().await;
    family.user.lock_guardian().await;

    family
        .user
        .get(WEEK_PATH)
        .await
        .assert_error(403, "unlock_required");
}

#[actix_web::test]
async fn a_period_includes_both_of_its_ends_by_the_local_date() {
    let family = spawn_verified_family().await;
    for date in ["2027-01-04", "2027-01-03", "2026-12-28", "2026-12-27"] {
        make_story(&family, json!({ "localDate": date })).await;
    }

    let entries = family.user.get(WEEK_PATH).await.expect_status(200);

    assert_eq!(
        collect_field(&entries, "date"),
        ["2026-12-28", "2027-01-03"]
    );
}

#[actix_web::test]
async fn an_entry_links_to_its_story() {
    let family = spawn_verified_family().await;
    let story = make_story(&family, json!({})).await;

    let entries = family.user.get(WEEK_PATH).await.expect_status(200);

    let expected = json!({ "id": story["id"], "title": TITLE, "language": "en", "coverKey": story["pages"][0]["thumbnailKey"] });
    assert_eq!(entries[0]["story"], expected);
}

#[actix_web::test]
async fn an_entry_outlives_its_story() {
    let family = spawn_verified_family().await;
    let story = make_story(&family, json!({ "mood": "sad" })).await;
    family
        .user
        .delete(&format!("/stories/{}", story["id"].as_str().unwrap()))
        .await
        .expect_status(204);

    let entries = family.user.get(WEEK_PATH).await.expect_status(200);

    assert_eq!(
        (&entries[0]["mood"], &entries[0]["story"]),
        (&json!("sad"), &Value::Null)
    );
}

#[actix_web::test]
async fn entries_can_be_limited_to_one_child() {
    let family = spawn_verified_family().await;
    let sibling_id = family.add_child(json!({})).await;
    make_story(&family, json!({ "mood": "sad" })).await;
    make_story(&family, json!({ "mood": "calm", "childId": sibling_id })).await;

    let entries = family
        .user
        .get(&format!("{WEEK_PATH}&childId={sibling_id}"))
        .await
        .expect_status(200);

    assert_eq!(collect_field(&entries, "mood"), ["calm"]);
}

#[actix_web::test]
async fn another_account_sees_no_entry() {
    let family = spawn_verified_family().await;
    make_story(&family, json!({})).await;
    let stranger = family.app.sign_in().await;
    stranger.verify_guardian().await;

    assert_eq!(stranger.get(WEEK_PATH).await.expect_status(200), json!([]));
    stranger
        .get(&format!("{WEEK_PATH}&childId={}", family.child_id))
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_reversed_or_overlong_period_is_refused() {
    let family = spawn_verified_family().await;

    for period in [
        "from=2027-01-02&to=2027-01-01",
        "from=2026-01-01&to=2027-01-02",
    ] {
        family
            .user
            .get(&format!("/moods?{period}"))
            .await
            .assert_invalid_field("to");
    }
}
