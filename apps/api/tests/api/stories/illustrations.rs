use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::inference_server::{Gate, Reply};

async fn redraw_first_page(story: &TestStory) -> Value {
    story.run("pages/0/image", json!({})).await["pages"][0].clone()
}

#[actix_web::test]
async fn an_illustration_and_its_thumbnail_are_served_as_jpeg() {
    let family = Family::spawn().await;
    let story = family.generate_story().await;

    for field in ["imageKey", "thumbnailKey"] {
        let response = family
            .user
            .get(&format!(
                "/media/{}",
                story["pages"][0][field].as_str().unwrap()
            ))
            .await;
        assert_eq!(
            image::guess_format(&response.bytes).unwrap(),
            image::ImageFormat::Jpeg
        );
    }
}

#[actix_web::test]
async fn the_prompt_holds_the_scene_style_and_fixed_appearances() {
    let family = Family::spawn().await;
    family
        .start_story(json!({ "artStyle": "crayon" }))
        .await
        .wait_until_settled()
        .await;

    let request = family.app.inference.get_requests("image").pop().unwrap();
    for expected in [
        "Dodo in the scene of",
        "crayon",
        "5-year-old girl",
        "Dodo: a green dinosaur",
    ] {
        assert!(contains_text(&request, expected), "{expected}");
    }
}

#[actix_web::test]
async fn a_bad_reply_fails_only_that_illustration() {
    let family = Family::spawn().await;
    let undecodable_image = json!({ "data": [{ "b64_json": "AAAA" }] });
    for bad_reply in [
        Reply::status(400),
        Reply::json(json!({ "data": [] })),
        Reply::json(undecodable_image),
    ] {
        family.app.inference.respond("image", move |request| {
            if contains_text(request, &build_page_text(2)) {
                bad_reply.clone()
            } else {
                Reply::image()
            }
        });

        let story = family.generate_story().await;

        assert_eq!(story["status"], "ready");
        assert_eq!(
            list_page_fields(&story, "imageStatus"),
            ["ready", "ready", "failed", "ready", "ready", "ready"]
        );
    }
}

#[actix_web::test]
async fn a_stalled_illustration_times_out() {
    let family =
        Family::spawn_with(&[("IMAGE_TIMEOUT_SECONDS", "1"), ("IMAGE_CONCURRENCY", "6")]).await;
    family
        .app
        .inference
        .respond("image", |_| Reply::image().after(&Gate::default()));

    assert_eq!(
        list_page_fields(&family.generate_story().await, "imageStatus"),
        ["failed"; 6]
    );
}

#[actix_web::test]
async fn retrying_a_failed_illustration_costs_no_regeneration() {
    let family = Family::spawn().await;
    family
        .app
        .inference
        .respond("image", |_| Reply::status(500));
    let story = family.create_story().await;
    family.app.inference.enqueue("image", Reply::image());

    let page = redraw_first_page(&story).await;

    assert_eq!(page["imageStatus"], "ready");
    assert_eq!(page["regenCount"], 0);
}

#[actix_web::test]
async fn a_failed_regeneration_keeps_the_picture_and_is_not_counted() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let image_key = story.fetch().await["pages"][0]["imageKey"].clone();
    family.app.inference.enqueue("image", Reply::status(500));

    let page = redraw_first_page(&story).await;

    assert_eq!(page["imageStatus"], "failed");
    assert_eq!(page["imageKey"], image_key);
    assert_eq!(page["regenCount"], 0);
}

#[actix_web::test]
async fn the_fourth_regeneration_is_refused() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    for expected_count in 1..=3 {
        assert_eq!(
            redraw_first_page(&story).await["regenCount"],
            expected_count
        );
    }

    story
        .post("pages/0/image", json!({}))
        .await
        .assert_error(409, "regeneration_limit_reached");
}

#[actix_web::test]
async fn four_simultaneous_regenerations_draw_once() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let request_count = family.app.inference.get_requests("image").len();
    let gate = Gate::default();
    family
        .app
        .inference
        .enqueue("image", Reply::image().after(&gate));

    join_all((0..4).map(|_| story.post("pages/0/image", json!({})))).await;
    gate.open();

    assert_eq!(
        story.wait_until_settled().await["pages"][0]["regenCount"],
        1
    );
    assert_eq!(
        family.app.inference.get_requests("image").len(),
        request_count + 1
    );
}

#[actix_web::test]
async fn an_earlier_version_can_be_selected_and_becomes_the_cover() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let first_version = redraw_first_page(&story).await["illustrations"][0].clone();

    let response = story
        .put(
            "pages/0/image",
            json!({ "imageKey": first_version["imageKey"] }),
        )
        .await;

    let thumbnail_key = first_version["thumbnailKey"].as_str().unwrap();
    assert_eq!(
        response.expect_status(200)["pages"][0]["thumbnailKey"],
        thumbnail_key
    );
    assert_eq!(
        family.app.count_rows(&format!(
            "stories WHERE cover_thumbnail_key = '{thumbnail_key}'"
        )),
        1
    );
}

#[actix_web::test]
async fn another_pages_illustration_cannot_be_selected() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let image_key = story.fetch().await["pages"][1]["imageKey"].clone();

    story
        .put("pages/0/image", json!({ "imageKey": image_key }))
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn typing_on_a_page_does_not_discard_its_pending_illustration() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    let gate = Gate::default();
    family
        .app
        .inference
        .enqueue("image", Reply::image().after(&gate));
    story
        .post("pages/0/image", json!({}))
        .await
        .expect_status(200);
    family.app.inference.wait_for_requests("image", 8).await;

    story.edit_page(0, 0, "Edited").await.expect_status(200);
    gate.open();

    let page = &story.wait_until_settled().await["pages"][0];
    assert_eq!(page["text"], "Edited");
    assert_eq!(page["regenCount"], 1);
}

#[actix_web::test]
async fn a_redraw_after_an_edit_uses_a_new_scene_and_not_the_typed_text() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story
        .edit_page(0, 0, "Mina met a cat.")
        .await
        .expect_status(200);
    family.app.inference.enqueue(
        "story_scene",
        Reply::chat(json!({ "scene": "The child pets a tabby" })),
    );

    redraw_first_page(&story).await;

    let request = family.app.inference.get_requests("image").pop().unwrap();
    assert!(contains_text(&request, "The child pets a tabby"));
    assert!(!contains_text(&request, "met a cat"));
}

#[actix_web::test]
async fn a_flagged_new_scene_is_not_drawn() {
    let family = Family::spawn().await;
    let story = family.create_story().await;
    story.edit_page(0, 0, "Edited").await.expect_status(200);
    family.app.inference.respond("story_scene", |_| {
        Reply::chat(json!({ "scene": "A forbidden scene" }))
    });
    family.app.inference.respond(SAFETY, flag_text("forbidden"));

    assert_eq!(redraw_first_page(&story).await["imageStatus"], "failed");
    assert!(!contains_text(
        &family.app.inference.get_requests("image").pop().unwrap(),
        "forbidden"
    ));
}

#[actix_web::test]
async fn a_new_storys_first_page_overtakes_an_older_storys_last_page() {
    let family = Family::spawn_with(&[("IMAGE_CONCURRENCY", "1")]).await;
    let gate = Gate::default();
    family.app.inference.enqueue("image", Reply::image());
    family
        .app
        .inference
        .enqueue("image", Reply::image().after(&gate));
    family
        .start_story(json!({}))
        .await
        .wait_for_page_count(6)
        .await;
    family.app.inference.wait_for_requests("image", 2).await;
    family.app.inference.enqueue(
        PAGES,
        Reply::chat(build_pages((10..16).map(build_page_text))),
    );
    family
        .start_story(json!({}))
        .await
        .wait_for_page_count(6)
        .await;

    gate.open();

    let requests = family.app.inference.wait_for_requests("image", 13).await;
    let find_position = |index| {
        requests
            .iter()
            .position(|request| contains_text(request, &build_page_text(index)))
            .unwrap()
    };
    assert!(find_position(10) < find_position(5));
}
