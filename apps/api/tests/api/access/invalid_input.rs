use dotori_api::limits::*;
use serde_json::{Value, json};

use super::account::{Account, spawn_family};
use super::samples::{Sample, list_samples};

const MARKER: &str = "replaced value";

const LENGTH_LIMITS: [(&str, &str, usize); 17] = [
    ("POST /children", "name", CHILD_NAME_MAX_LENGTH),
    (
        "POST /stories/<story>/continue",
        "instruction",
        INSTRUCTION_MAX_LENGTH,
    ),
    (
        "POST /stories/<story>/pages/0/rewrite",
        "instruction",
        INSTRUCTION_MAX_LENGTH,
    ),
    ("PATCH /stories/<story>", "title", TITLE_MAX_LENGTH),
    (
        "PATCH /stories/<story>",
        "translatedTitle",
        TITLE_MAX_LENGTH,
    ),
    (
        "PATCH /stories/<story>",
        "dedication",
        DEDICATION_MAX_LENGTH,
    ),
    ("PUT /stories/<story>/pages/0", "text", PAGE_TEXT_MAX_LENGTH),
    (
        "PUT /stories/<story>/pages/0/translation",
        "text",
        PAGE_TEXT_MAX_LENGTH,
    ),
    (
        "POST /essays",
        "storytellerName",
        STORYTELLER_NAME_MAX_LENGTH,
    ),
    ("PATCH /essays/<essay>", "topic", ESSAY_TOPIC_MAX_LENGTH),
    (
        "POST /essays/<essay>/clips",
        "transcript",
        TRANSCRIPT_MAX_LENGTH,
    ),
    (
        "POST /essays/<essay>/clips",
        "question",
        CLIP_QUESTION_MAX_LENGTH,
    ),
    ("PATCH /clips/<clip>", "transcript", TRANSCRIPT_MAX_LENGTH),
    ("PUT /essays/<essay>/text", "title", TITLE_MAX_LENGTH),
    ("PUT /essays/<essay>/text", "body", ESSAY_BODY_MAX_LENGTH),
    ("POST /essay-collections", "title", TITLE_MAX_LENGTH),
    ("POST /tts", "text", NARRATION_MAX_LENGTH),
];

/// Returns the JSON pointer of each scalar in `value`.
fn list_scalar_pointers(value: &Value, prefix: &str) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields
            .iter()
            .map(|(name, child)| (name.clone(), child))
            .collect(),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .map(|(index, child)| (index.to_string(), child))
            .collect(),
        Value::Null => Vec::new(),
        _ => return vec![prefix.into()],
    };
    children
        .iter()
        .flat_map(|(segment, child)| list_scalar_pointers(child, &format!("{prefix}/{segment}")))
        .collect()
}

/// `raw_json` is inserted as text, since a `Value` cannot hold a lone surrogate.
fn replace_value(sample: &Sample, pointer: &str, raw_json: &str) -> Sample {
    let mut body = sample.parse_body();
    *body.pointer_mut(pointer).unwrap() = json!(MARKER);
    Sample {
        body: body.to_string().replace(&format!("\"{MARKER}\""), raw_json),
        ..sample.clone()
    }
}

/// Sends each of `raw_values` in each scalar of each sample, and checks the pointer's status.
async fn assert_statuses(raw_values: &[&str], is_expected: fn(&str, u16) -> bool) {
    let mut family = spawn_family().await;
    let account = Account::create(&mut family).await;

    let mut failures = Vec::new();
    for sample in list_samples() {
        for pointer in list_scalar_pointers(&sample.parse_body(), "") {
            for raw_value in raw_values {
                let status = account
                    .send(&replace_value(&sample, &pointer, raw_value))
                    .await
                    .status;
                if !is_expected(&pointer, status) {
                    failures.push(format!(
                        "{} with {raw_value:.20} at {pointer}: {status}",
                        sample.get_label()
                    ));
                }
            }
        }
    }

    assert!(failures.is_empty(), "{failures:#?}");
}

#[actix_web::test]
async fn a_nul_character_is_refused_in_every_field() {
    assert_statuses(&[r#""a\u0000b""#], |pointer, status| match pointer {
        // An unknown voice is replaced by the default.
        "/voice" => status == 200,
        _ => (400..500).contains(&status),
    })
    .await;
}

#[actix_web::test]
async fn a_lone_surrogate_or_deep_json_is_refused_in_every_field() {
    let deep_json = "[".repeat(5000) + &"]".repeat(5000);

    assert_statuses(&[r#""\ud800""#, &deep_json], |_, status| status == 400).await;
}

#[actix_web::test]
async fn no_extreme_value_is_a_server_error() {
    let raw_values = ["-2147483648", "2147483647", "9223372036854775807", r#""""#];

    assert_statuses(&raw_values, |_, status| status < 500).await;
}

#[actix_web::test]
async fn an_overlong_text_is_refused_with_its_field_and_limit() {
    let mut family = spawn_family().await;
    let account = Account::create(&mut family).await;
    let samples = list_samples();

    for (label, field, limit) in LENGTH_LIMITS {
        let sample = samples
            .iter()
            .find(|sample| sample.get_label() == label)
            .unwrap();
        let text = json!("가".repeat(limit + 1)).to_string();

        let response = account
            .send(&replace_value(sample, &format!("/{field}"), &text))
            .await;

        response.assert_invalid_field(field);
        assert_eq!(response.body["limit"], limit, "{label}");
    }
}
