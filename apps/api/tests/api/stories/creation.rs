use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::inference_server::{Gate, Reply};

#[actix_web::test]
async fn a_five_year_old_gets_six_illustrated_pages() {
    let family = Family::spawn().await;
    let story = family.generate_story().await;

    assert_eq!(story["status"], "ready");
    assert_eq!(story["title"], TITLE);
    assert_page_texts(&story, 6);
    assert_eq!(list_page_fields(&story, "imageStatus"), ["ready"; 6]);
    assert_eq!(story["pages"][0]["wordCount"], 8);
}

#[actix_web::test]
async fn an_older_child_gets_more_pages() {
    let family = Family::spawn().await;
    let child_id = family.add_child(json!({ "age": 6 })).await;

    let story = family.start_story(json!({ "childId": child_id })).await;

    assert_page_texts(&story.wait_until_settled().await, 8);
}

#[actix_web::test]
async fn the_prompt_holds_the_profile_mood_and_idea() {
    let family = Family::spawn().await;
    family.generate_story().await;

    let input = &family.app.inference.get_requests(PAGES)[0].input;
    let child =
        json!({ "name": "Mina", "age": 5, "gender": "girl", "interests": ["dinosaurs", "space"] });
    assert_eq!(input["child"], child);
    assert_eq!(input["mood"], "happy");
    assert_eq!(input["idea"], "A dinosaur visits the moon");
    assert_eq!(input["maxWordsPerPage"], 60);
}

#[actix_web::test]
async fn companions_and_other_children_join_the_story() {
    let family = Family::spawn().await;
    let companions = json!([{ "kind": "pet", "name": "보리", "description": "a brown puppy" }]);
    let child_id = family
        .add_child(json!({ "name": "Leo", "companions": companions }))
        .await;

    family.start_story(json!({ "childId": child_id, "companionNames": [" 보리"], "otherChildIds": [family.child_id] })).await;

    let requests = family.app.inference.wait_for_requests(PAGES, 1).await;
    let expected = json!([
        { "name": "보리", "role": "pet", "description": "a brown puppy" },
        { "name": "Mina", "role": "child of the same family", "description": "5-year-old girl" },
    ]);
    assert_eq!(requests[0].input["guests"], expected);
}

#[actix_web::test]
async fn the_first_page_is_illustrated_while_the_rest_is_written() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .enqueue(PAGES, pause_book(1, &Gate::default()));
    let story = family.start_story(json!({})).await;

    let story = story
        .wait_for(|story| story["pages"][0]["imageStatus"] == "ready")
        .await;

    assert_eq!(story["status"], "generating");
    assert_eq!(story["pageCount"], 6);
    assert_page_texts(&story, 1);
}

#[actix_web::test]
async fn a_slow_check_holds_back_later_pages_but_not_their_checks() {
    let family = Family::spawn().await;
    let gate = Gate::default();
    let first_page_gate = gate.clone();
    family.app.inference.respond(SAFETY, move |request| {
        let reply = Reply::chat(json!({ "verdict": "safe" }));
        if contains_text(request, TITLE) {
            reply.after(&first_page_gate)
        } else {
            reply
        }
    });
    let story = family.start_story(json!({})).await;

    family.app.inference.wait_for_requests(SAFETY, 6).await;

    let unchecked_story = story.fetch().await;
    assert_page_texts(&unchecked_story, 0);
    assert_eq!(unchecked_story["title"], "");
    gate.open();
    assert_page_texts(&story.wait_until_settled().await, 6);
}

#[actix_web::test]
async fn progress_is_announced_on_the_socket() {
    let family = Family::spawn().await;
    let gate = Gate::default();
    family.app.inference.enqueue(PAGES, pause_book(0, &gate));
    let story = family.post_story(json!({})).await.expect_status(200);
    let mut socket = family.user.connect_events().await;

    gate.open();

    assert_eq!(
        socket.receive().await,
        json!({ "kind": "story", "id": story["id"] })
    );
}

#[actix_web::test]
async fn a_ready_story_has_one_mood_entry_on_the_local_date() {
    let family = Family::spawn().await;
    family.generate_story().await;

    assert_eq!(family.app.count_rows("mood_entries"), 1);
    assert_eq!(
        family
            .app
            .count_rows("mood_entries WHERE mood = 'happy' AND date = '2027-01-04'"),
        1
    );
}

#[actix_web::test]
async fn simultaneous_requests_with_one_id_generate_once() {
    let family = Family::spawn().await;
    let request = json!({ "id": Uuid::new_v4() });

    let responses = join_all((0..4).map(|_| family.post_story(request.clone()))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.body["id"] == request["id"])
    );
    family.app.wait_for_idle_jobs().await;
    assert_eq!(family.app.inference.get_requests(PAGES).len(), 1);
}

#[actix_web::test]
async fn invalid_fields_are_named() {
    let family = Family::spawn().await;
    for (field, value) in [
        ("idea", json!("🦀".repeat(301))),
        ("idea", json!("a\0b")),
        ("mood", json!("sleepy")),
        ("localDate", json!("0027-01-04")),
        ("companionNames", json!(["Nobody"])),
    ] {
        family
            .post_story(json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
    assert_eq!(family.app.count_rows("stories"), 0);
}

#[actix_web::test]
async fn at_most_three_guests_take_part() {
    let family = Family::spawn().await;
    let response = family
        .post_story(json!({ "companionNames": ["A", "B", "C", "D"] }))
        .await;

    response.assert_invalid_field("companionNames");
    assert_eq!(response.body["limit"], 3);
}

#[actix_web::test]
async fn another_accounts_child_is_not_found() {
    let family = Family::spawn().await;
    let foreign_child = family.app.sign_in().await.create_child().await;

    let response = family
        .post_story(json!({ "childId": foreign_child["id"] }))
        .await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_accounts_story_id_cannot_be_claimed() {
    let mut family = Family::spawn().await;
    let story = family.generate_story().await;
    family.user = family.app.sign_in().await;
    family.child_id = family.add_child(json!({})).await;

    let response = family.post_story(json!({ "id": story["id"] })).await;

    response.assert_error(404, "not_found");
}
