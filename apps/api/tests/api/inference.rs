//! The inference clients against the scripted server.

use bytes::Bytes;
use dotori_api::inference::chat::{ChatRequest, complete_chat, stream_chat};
use dotori_api::inference::image::generate_image;
use dotori_api::inference::safety::check_safety;
use dotori_api::inference::{Inference, InferenceConfig, InferenceError};
use futures_util::FutureExt;
use serde_json::{Value, json};
use std::collections::HashMap;

use crate::inference_server::{Gate, InferenceServer, Reply, Step, encode_chunk};

const OPERATION: &str = "greeting";

fn start_inference(overrides: &[(&str, &str)]) -> (InferenceServer, Inference) {
    let server = InferenceServer::start();
    let mut variables: HashMap<_, _> = server.variables().into_iter().collect();
    variables.extend(
        overrides
            .iter()
            .map(|&(name, value)| (name.into(), value.into())),
    );
    let config = InferenceConfig::from_variables(&variables.into_iter().collect());
    let inference = Inference::new(&config.expect("the variables are valid"));
    (server, inference.expect("the client builds"))
}

fn build_request() -> ChatRequest<'static> {
    ChatRequest {
        operation: OPERATION,
        system_prompt: "Greet.",
        input: json!({}),
        schema: json!({ "type": "object" }),
        max_tokens: 10,
        temperature: 0.0,
    }
}

async fn complete_with(replies: impl IntoIterator<Item = Reply>) -> Result<Value, InferenceError> {
    let (server, inference) = start_inference(&[]);
    for reply in replies {
        server.enqueue(OPERATION, reply);
    }
    complete_chat(&inference.text, &build_request()).await
}

#[actix_web::test]
async fn reassembles_characters_that_arrive_one_byte_a_chunk() {
    let event = encode_chunk(json!({ "content": r#"{"text":"你好🦀"}"# }), Some("stop"));
    let steps = event.into_iter().map(|byte| Step::Bytes(vec![byte]));

    let reply = complete_with([Reply::steps(steps.collect())]).await;

    assert_eq!(reply, Ok(json!({ "text": "你好🦀" })));
}

#[actix_web::test]
async fn retries_a_busy_server() {
    for status in [429, 503] {
        let reply = complete_with([Reply::status(status), Reply::chat(json!({}))]).await;
        assert_eq!(reply, Ok(json!({})));
    }
}

#[actix_web::test]
async fn reports_a_server_that_stays_busy_as_unavailable() {
    let reply = complete_with([Reply::status(503), Reply::status(503)]).await;
    assert_eq!(reply, Err(InferenceError::Unavailable));
}

#[actix_web::test]
async fn does_not_retry_a_rejected_request() {
    let reply = complete_with([Reply::status(400), Reply::chat(json!({}))]).await;
    assert_eq!(reply, Err(InferenceError::Rejected { status: 400 }));
}

#[actix_web::test]
async fn valid_content_fails_unless_the_model_stops_normally() {
    let error_event = b"data: {\"error\":{\"code\":500}}\n\n".to_vec();
    for (last_step, expected) in [
        (Step::Finish("length"), InferenceError::Truncated),
        (Step::Finish("content_filter"), InferenceError::Refused),
        (Step::Bytes(error_event), InferenceError::Interrupted),
        (
            Step::Bytes(b"data: [DONE]\n\n".to_vec()),
            InferenceError::Interrupted,
        ),
        (
            Step::Bytes(b"data: <html>\n\n".to_vec()),
            InferenceError::Malformed,
        ),
    ] {
        let steps = vec![Step::Content("{}".into()), last_step];
        assert_eq!(complete_with([Reply::steps(steps)]).await, Err(expected));
    }
}

#[actix_web::test]
async fn sends_the_configured_model_key_and_extra_fields() {
    let (server, inference) = start_inference(&[
        ("TEXT_MODEL", "writer"),
        ("TEXT_API_KEY", "key"),
        ("TEXT_EXTRA_BODY", r#"{"reasoning_effort":"none"}"#),
    ]);
    server.enqueue(OPERATION, Reply::chat(json!({})));

    complete_chat::<Value>(&inference.text, &build_request())
        .await
        .unwrap();

    let request = &server.get_requests(OPERATION)[0];
    assert_eq!(request.json["model"], "writer");
    assert_eq!(request.json["reasoning_effort"], "none");
    assert_eq!(request.authorization.as_deref(), Some("Bearer key"));
}

#[actix_web::test]
async fn an_open_stream_holds_its_permit_until_it_is_dropped() {
    let (server, inference) = start_inference(&[("TEXT_CONCURRENCY", "1")]);
    server.enqueue(OPERATION, Reply::chat(json!({})).after(&Gate::default()));
    server.enqueue(OPERATION, Reply::chat(json!({})));
    let request = build_request();
    let open_stream = stream_chat(&inference.text, &request).await.unwrap();
    let mut second_reply = complete_chat::<Value>(&inference.text, &request).boxed();

    tokio::select! {
        _ = &mut second_reply => panic!("the second request bypassed the semaphore"),
        _ = check_safety(&inference.safety, 5, &["Hello"]) => {}
    }
    assert_eq!(server.get_requests(OPERATION).len(), 1);
    drop(open_stream);

    assert_eq!(second_reply.await, Ok(json!({})));
    server.wait_for_disconnect_count(1).await;
}

#[actix_web::test]
async fn an_unclear_safety_verdict_is_an_error() {
    let (server, inference) = start_inference(&[]);
    server.respond("safety_verdict", |_| {
        Reply::chat(json!({ "verdict": "probably safe" }))
    });

    let verdict = check_safety(&inference.safety, 5, &["Hello"]).await;

    assert_eq!(verdict, Err(InferenceError::Malformed));
}

#[actix_web::test]
async fn removes_server_directives_from_an_image_prompt() {
    let (server, inference) = start_inference(&[]);

    generate_image(&inference, "a<b>c|d", None).await.unwrap();

    assert_eq!(server.get_requests("image")[0].json["prompt"], "a b c d");
}

#[actix_web::test]
async fn sends_a_reference_image_to_the_edits_route() {
    let (server, inference) = start_inference(&[]);

    generate_image(&inference, "A fox", Some(Bytes::from("reference bytes")))
        .await
        .unwrap();

    let request = &server.get_requests("image")[0];
    assert_eq!(request.path, "/v1/images/edits");
    assert!(String::from_utf8_lossy(&request.body).contains("reference bytes"));
}
