use std::collections::HashSet;

use serde_json::{Value, json};

use crate::essays::fixtures::{TestEssay, collect_field};
use crate::full_account::FullAccount;
use crate::harness::{TestApp, TestClient};
use crate::stories::fixtures::{Family, TITLE};

async fn list_items(user: &TestClient, query: &str) -> Value {
    user.get(&format!("/library?{query}"))
        .await
        .expect_status(200)["items"]
        .take()
}

async fn start_essay_with_title(app: &TestApp, user: &TestClient, title: &str) {
    let essay = TestEssay::start(user, "en").await;
    app.execute_sql(&format!(
        "UPDATE essays SET title = '{title}' WHERE id = '{}'",
        essay.id
    ));
}

#[actix_web::test]
async fn a_new_account_has_an_empty_library() {
    let app = TestApp::spawn().await;
    TestEssay::start(&app.sign_in().await, "en").await;

    let page = app.sign_in().await.get("/library").await.expect_status(200);

    assert_eq!(page, json!({ "items": [], "nextCursor": null }));
}

#[actix_web::test]
async fn all_types_are_listed_together_newest_first() {
    let account = FullAccount::create().await;

    let items = list_items(&account.family.user, "").await;

    assert_eq!(
        collect_field(&items, "type"),
        ["essay_collection", "essay", "story"]
    );
    assert_eq!(
        collect_field(&items, "personName"),
        ["Grandma", "Grandma", "Mina"]
    );
}

#[actix_web::test]
async fn a_story_is_listed_with_its_title_and_cover() {
    let family = Family::spawn().await;
    let story = family.generate_story().await;

    let item = &list_items(&family.user, "").await[0];

    assert_eq!(item["title"], TITLE);
    assert_eq!(
        item["coverKey"].as_str().unwrap(),
        story["pages"][0]["thumbnailKey"]
    );
}

#[actix_web::test]
async fn type_and_status_filters_take_lists_and_combine() {
    let account = FullAccount::create().await;
    let user = &account.family.user;
    TestEssay::start(user, "en").await;

    for (query, expected_types) in [
        ("type=story", vec!["story"]),
        (
            "type=essay,essay_collection&status=finished",
            vec!["essay_collection", "essay"],
        ),
        ("status=recording,failed", vec!["essay"]),
        (
            "type=&status=&search=&cursor=",
            vec!["essay", "essay_collection", "essay", "story"],
        ),
    ] {
        assert_eq!(
            collect_field(&list_items(user, query).await, "type"),
            expected_types,
            "{query}"
        );
    }
}

#[actix_web::test]
async fn search_ignores_case_width_and_spacing() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    for title in ["The Moon", "달나라 공룡", "ロケット"] {
        start_essay_with_title(&app, &user, title).await;
    }

    for (search, expected_title) in [
        ("ＭＯＯＮ", "The Moon"),
        ("나라공룡", "달나라 공룡"),
        ("ﾛｹｯﾄ", "ロケット"),
    ] {
        let items = list_items(&user, &format!("search={search}")).await;
        assert_eq!(collect_field(&items, "title"), [expected_title]);
    }
}

#[actix_web::test]
async fn search_treats_wildcards_as_text() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    start_essay_with_title(&app, &user, "100% true").await;
    start_essay_with_title(&app, &user, "100 years").await;

    assert_eq!(
        collect_field(&list_items(&user, "search=100%25").await, "title"),
        ["100% true"]
    );
}

#[actix_web::test]
async fn paging_returns_each_item_once_when_times_are_equal() {
    let family = Family::spawn().await;
    family.generate_story().await;
    for _ in 0..5 {
        TestEssay::start(&family.user, "en").await;
    }
    family
        .app
        .execute_sql("UPDATE essays SET updated_at = now(); UPDATE stories SET updated_at = now()");

    let mut ids = Vec::new();
    let mut cursor = json!("");
    while let Some(current_cursor) = cursor.as_str() {
        let page = family
            .user
            .get(&format!("/library?limit=2&cursor={current_cursor}"))
            .await
            .expect_status(200);
        ids.extend(collect_field(&page["items"], "id").into_iter().cloned());
        cursor = page["nextCursor"].clone();
    }

    assert_eq!(
        (ids.len(), HashSet::<&Value>::from_iter(&ids).len()),
        (6, 6)
    );
}

#[actix_web::test]
async fn a_full_last_page_has_no_next_cursor() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    TestEssay::start(&user, "en").await;

    assert!(user.get("/library?limit=1").await.expect_status(200)["nextCursor"].is_null());
}

#[actix_web::test]
async fn an_invalid_parameter_is_named() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    for (field, value) in [
        ("type", "poem"),
        ("status", "done"),
        ("cursor", "abc"),
        ("limit", "0"),
        ("limit", "101"),
    ] {
        user.get(&format!("/library?{field}={value}"))
            .await
            .assert_invalid_field(field);
    }
}

#[actix_web::test]
async fn a_nul_in_the_search_is_a_client_error() {
    let app = TestApp::spawn().await;

    app.sign_in()
        .await
        .get("/library?search=%00")
        .await
        .assert_error(400, "invalid_request");
}
