use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::{TestApp, build_child_input};

fn build_input_with(field: &str, value: Value) -> Value {
    let mut input = build_child_input();
    input[field] = value;
    input
}

fn get_path(child: &Value) -> String {
    format!("/children/{}", child["id"].as_str().unwrap())
}

#[actix_web::test]
async fn a_profile_keeps_its_appearance_and_companions() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let mut input = build_child_input();
    input["appearance"] = json!({ "skinTone": "tan", "hairColor": "black", "hairStyle": "curly", "hasGlasses": true });
    input["companions"] =
        json!([{ "kind": "pet", "name": "보리", "description": "a sleepy corgi" }]);

    user.post("/children", input.clone())
        .await
        .expect_status(200);

    let children = user.get("/children").await.expect_status(200);
    assert_eq!(children[0]["appearance"], input["appearance"]);
    assert_eq!(children[0]["companions"], input["companions"]);
}

#[actix_web::test]
async fn a_name_is_measured_after_trimming_and_composition() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let decomposed_name = format!(" {} ", "\u{1106}\u{1175}".repeat(30));

    let child = user
        .post(
            "/children",
            build_input_with("name", json!(decomposed_name)),
        )
        .await
        .expect_status(200);

    assert_eq!(child["name"], "미".repeat(30));
}

#[actix_web::test]
async fn a_repeated_interest_is_kept_once() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    let child = user
        .post(
            "/children",
            build_input_with("interests", json!(["Space", "space "])),
        )
        .await
        .expect_status(200);

    assert_eq!(child["interests"], json!(["Space"]));
}

#[actix_web::test]
async fn an_invalid_field_is_named() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let companion = json!({ "kind": "toy", "name": "Rex", "description": "" });
    let cases = [
        ("name", json!("  "), "name"),
        ("name", json!("a".repeat(31)), "name"),
        ("name", json!("Mi\0na"), "name"),
        ("age", json!(1), "age"),
        ("age", json!(13), "age"),
        ("age", json!("five"), "age"),
        ("gender", json!("dragon"), "gender"),
        ("interests", json!([]), "interests"),
        (
            "interests",
            json!(["a", "b", "c", "d", "e", "f"]),
            "interests",
        ),
        ("companions", json!(vec![&companion; 6]), "companions"),
        (
            "companions",
            json!([companion, { "kind": "pet", "name": "" }]),
            "companions[1].name",
        ),
    ];

    for (field, value, expected_field) in cases {
        user.post("/children", build_input_with(field, value))
            .await
            .assert_invalid_field(expected_field);
    }
}

#[actix_web::test]
async fn repeating_a_create_returns_the_same_profile() {
    let app = TestApp::spawn_with(&[("MAX_CHILDREN", "1")]).await;
    let user = app.sign_in().await;
    let input = build_input_with("id", json!(Uuid::new_v4()));
    let first_child = user
        .post("/children", input.clone())
        .await
        .expect_status(200);

    assert_eq!(
        user.post("/children", input).await.expect_status(200),
        first_child
    );
}

#[actix_web::test]
async fn a_create_with_a_foreign_id_reveals_nothing() {
    let app = TestApp::spawn().await;
    let child = app.sign_in().await.create_child().await;

    let response = app
        .sign_in()
        .await
        .post("/children", build_input_with("id", child["id"].clone()))
        .await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn simultaneous_creates_respect_the_limit() {
    let app = TestApp::spawn_with(&[("MAX_CHILDREN", "2")]).await;
    let user = app.sign_in().await;

    let responses = join_all((0..5).map(|_| user.post("/children", build_child_input()))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "child_limit_reached")
            .count(),
        3
    );
}

#[actix_web::test]
async fn an_update_can_clear_the_appearance() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let appearance =
        json!({ "skinTone": "fair", "hairColor": "red", "hairStyle": "bob", "hasGlasses": false });
    let child = user
        .post("/children", build_input_with("appearance", appearance))
        .await
        .expect_status(200);

    user.put(&get_path(&child), build_child_input())
        .await
        .expect_status(200);

    assert!(user.get(&get_path(&child)).await.expect_status(200)["appearance"].is_null());
}

#[actix_web::test]
async fn another_account_cannot_read_change_or_delete_a_profile() {
    let app = TestApp::spawn().await;
    let owner = app.sign_in().await;
    let child = owner.create_child().await;
    let stranger = app.sign_in().await;

    stranger
        .get(&get_path(&child))
        .await
        .assert_error(404, "not_found");
    stranger
        .put(&get_path(&child), build_input_with("age", json!(9)))
        .await
        .assert_error(404, "not_found");
    stranger
        .delete(&get_path(&child))
        .await
        .assert_error(404, "not_found");
    assert_eq!(owner.get(&get_path(&child)).await.body, child);
}

#[actix_web::test]
async fn deleting_needs_no_unlock_without_a_pin() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let child = user.create_child().await;

    user.delete(&get_path(&child)).await.expect_status(204);

    assert_eq!(user.get("/children").await.body, json!([]));
}

#[actix_web::test]
async fn deleting_needs_the_unlock_where_a_pin_exists() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let child = user.create_child().await;
    user.verify_guardian().await;
    user.lock_guardian().await;

    user.delete(&get_path(&child))
        .await
        .assert_error(403, "unlock_required");
}

#[actix_web::test]
async fn deleting_removes_the_photo_files() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let child = user.create_child().await;
    user.verify_guardian().await;
    user.create_photo(child["id"].as_str().unwrap()).await;

    user.delete(&get_path(&child)).await.expect_status(204);

    app.wait_for_empty_storage().await;
}
