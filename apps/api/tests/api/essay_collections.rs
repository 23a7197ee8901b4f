use serde_json::{Value, json};
use uuid::Uuid;

use crate::essays::fixtures::{PDF, TestEssay, collect_field, spawn_app};
use crate::harness::{TestClient, TestResponse, generate_key};

const PATH: &str = "/essay-collections/5f0c2f0e-1f0a-4d53-9a55-0c5c1d7e2a11";

fn build_request(essay_ids: &[&str], base_revision: i32) -> Value {
    json!({
        "id": PATH.rsplit('/').next(),
        "title": "할머니의 <봄>",
        "dedication": "For Mina",
        "storytellerName": "Grandma",
        "language": "ko",
        "essayIds": essay_ids,
        "baseRevision": base_revision,
    })
}

async fn create_collection(user: &TestClient, essay_ids: &[&str]) -> TestResponse {
    user.post("/essay-collections", build_request(essay_ids, 0))
        .await
}

async fn attach_pdf(user: &TestClient, base_revision: i32) -> TestResponse {
    let key = generate_key("pdf");
    user.upload(&key, PDF).await.expect_status(200);
    user.put(
        &format!("{PATH}/pdf"),
        json!({ "pdfKey": key, "baseRevision": base_revision }),
    )
    .await
}

#[actix_web::test]
async fn thirty_essays_become_chapters_in_the_chosen_order() {
    let (_app, user) = spawn_app(&[]).await;
    let mut essays = Vec::new();
    for _ in 0..30 {
        essays.push(TestEssay::create_finished(&user).await);
    }
    let essay_ids: Vec<&str> = essays.iter().rev().map(|essay| essay.id.as_str()).collect();

    create_collection(&user, &essay_ids)
        .await
        .expect_status(200);

    let collection = user.get(PATH).await.expect_status(200);
    assert_eq!(collect_field(&collection["chapters"], "essayId"), essay_ids);
    assert_eq!(
        collection["chapters"][29]["body"],
        essays[0].fetch().await["body"]
    );
}

#[actix_web::test]
async fn a_repeated_creation_puts_one_collection_in_the_library() {
    let (_app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_finished(&user).await;

    for _ in 0..2 {
        create_collection(&user, &[&essay.id])
            .await
            .expect_status(200);
    }

    let library = user.get("/library").await.expect_status(200);
    assert_eq!(
        collect_field(&library["items"], "type"),
        ["essay_collection", "essay"]
    );
}

#[actix_web::test]
async fn chapters_must_be_distinct_finished_essays_of_the_account() {
    let (app, user) = spawn_app(&[]).await;
    let finished = TestEssay::create_finished(&user).await;
    let unfinished = TestEssay::create_ready(&user).await;
    let foreign = TestEssay::create_finished(&app.sign_in().await).await;

    create_collection(&user, &[])
        .await
        .assert_invalid_field("essayIds");
    create_collection(&user, &[&finished.id, &finished.id])
        .await
        .assert_invalid_field("essayIds");
    create_collection(&user, &[&unfinished.id])
        .await
        .assert_error(409, "invalid_state");
    create_collection(&user, &[&foreign.id])
        .await
        .assert_error(404, "not_found");
    create_collection(&user, &[&Uuid::new_v4().to_string()])
        .await
        .assert_error(404, "not_found");

    assert_eq!(app.count_rows("essay_collections"), 0);
}

#[actix_web::test]
async fn another_account_cannot_reach_a_collection() {
    let (app, owner) = spawn_app(&[]).await;
    create_collection(&owner, &[&TestEssay::create_finished(&owner).await.id])
        .await
        .expect_status(200);
    let other = app.sign_in().await;
    let essay = TestEssay::create_finished(&other).await;

    for response in [
        create_collection(&other, &[&essay.id]).await,
        other.get(PATH).await,
        other.put(PATH, build_request(&[&essay.id], 0)).await,
        attach_pdf(&other, 0).await,
        other.delete(PATH).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn a_stale_edit_conflicts_unless_it_already_holds() {
    let (_app, user) = spawn_app(&[]).await;
    let (first, second) = (
        TestEssay::create_finished(&user).await,
        TestEssay::create_finished(&user).await,
    );
    create_collection(&user, &[&first.id, &second.id])
        .await
        .expect_status(200);
    let reordering = build_request(&[&second.id, &first.id], 0);
    user.put(PATH, reordering.clone()).await.expect_status(200);

    user.put(PATH, build_request(&[&first.id], 0))
        .await
        .assert_error(409, "edit_conflict");

    assert_eq!(
        user.put(PATH, reordering).await.expect_status(200)["revision"],
        1
    );
}

#[actix_web::test]
async fn an_edit_discards_the_pdf_and_refuses_one_printed_before_it() {
    let (app, user) = spawn_app(&[]).await;
    let (first, second) = (
        TestEssay::create_finished(&user).await,
        TestEssay::create_finished(&user).await,
    );
    create_collection(&user, &[&first.id])
        .await
        .expect_status(200);
    attach_pdf(&user, 0).await.expect_status(200);

    user.put(PATH, build_request(&[&second.id], 0))
        .await
        .expect_status(200);

    app.wait_for_empty_storage().await;
    attach_pdf(&user, 0)
        .await
        .assert_error(409, "edit_conflict");
}

#[actix_web::test]
async fn deleting_an_essay_removes_its_chapter_and_the_pdf_that_printed_it() {
    let (app, user) = spawn_app(&[]).await;
    let (first, second) = (
        TestEssay::create_finished(&user).await,
        TestEssay::create_finished(&user).await,
    );
    create_collection(&user, &[&first.id, &second.id])
        .await
        .expect_status(200);
    attach_pdf(&user, 0).await.expect_status(200);

    first.delete().await.expect_status(204);

    let collection = user.get(PATH).await.expect_status(200);
    assert_eq!(
        collect_field(&collection["chapters"], "essayId"),
        [second.id.as_str()]
    );
    app.wait_for_empty_storage().await;
}

#[actix_web::test]
async fn deleting_a_collection_deletes_its_pdf_and_keeps_its_essays() {
    let (app, user) = spawn_app(&[]).await;
    let essay = TestEssay::create_finished(&user).await;
    create_collection(&user, &[&essay.id])
        .await
        .expect_status(200);
    attach_pdf(&user, 0).await.expect_status(200);

    user.delete(PATH).await.expect_status(204);

    app.wait_for_empty_storage().await;
    assert_eq!(essay.fetch().await["status"], "finished");
}
