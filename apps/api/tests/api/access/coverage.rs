//! Keeps `samples.txt` complete and valid, so that a new route or field cannot escape the other walks.

use dotori_api::openapi::build_document;
use serde_json::Value;

use super::account::{Account, spawn_family};
use super::samples::{Sample, list_samples};

/// These name no record, and a plain request cannot exercise them.
/// `events.rs`, `sessions.rs` and `social_sign_in` test them.
const EXEMPT_PATTERNS: [&str; 4] = [
    "/events",
    "/auth/sign-out",
    "/auth/oidc/{provider}/authorize",
    "/auth/oidc/{provider}/callback",
];
/// A sample cannot know a mailed code or the answer to a challenge.
const WRONG_SECRET_CODES: [&str; 3] = ["invalid_code", "sign_in_failed", "wrong_answer"];

fn matches_pattern(sample: &Sample, pattern: &str) -> bool {
    let segments: Vec<_> = sample.path.split('?').next().unwrap().split('/').collect();
    let pattern_segments: Vec<_> = pattern.split('/').collect();
    segments.len() == pattern_segments.len()
        && segments
            .iter()
            .zip(pattern_segments)
            .all(|(segment, expected)| match expected {
                "{index}" => *segment == "0",
                _ if expected.starts_with('{') => segment.starts_with('<'),
                _ => *segment == expected,
            })
}

fn list_field_names(document: &Value, schema: &Value) -> Vec<String> {
    if let Some(reference) = schema["$ref"].as_str() {
        let target = document.pointer(reference.trim_start_matches('#')).unwrap();
        return list_field_names(document, target);
    }
    let own_names = schema["properties"]
        .as_object()
        .into_iter()
        .flat_map(|fields| fields.keys().cloned());
    let parts = schema["allOf"].as_array().into_iter().flatten();
    own_names
        .chain(parts.flat_map(|part| list_field_names(document, part)))
        .collect()
}

/// Returns the body fields and query parameters of `operation` that none of `samples` has.
fn list_unused_inputs(document: &Value, operation: &Value, samples: &[&Sample]) -> Vec<String> {
    let schema = &operation["requestBody"]["content"]["application/json"]["schema"];
    let mut names = list_field_names(document, schema);
    names.retain(|name| {
        samples
            .iter()
            .all(|sample| sample.parse_body().get(name).is_none())
    });
    for parameter in operation["parameters"].as_array().into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        let is_used = samples
            .iter()
            .any(|sample| sample.path.contains(&format!("{name}=")));
        if parameter["in"] == "query" && !is_used {
            names.push(name.into());
        }
    }
    names
}

#[test]
fn every_operation_field_and_parameter_has_a_sample() {
    let document = serde_json::to_value(build_document()).unwrap();
    let all_samples = list_samples();

    for (pattern, operations) in document["paths"].as_object().unwrap() {
        if EXEMPT_PATTERNS.contains(&pattern.as_str()) {
            continue;
        }
        for (method, operation) in operations.as_object().unwrap() {
            let samples: Vec<_> = all_samples
                .iter()
                .filter(|sample| sample.method.as_str().eq_ignore_ascii_case(method))
                .filter(|sample| matches_pattern(sample, pattern))
                .collect();
            assert!(!samples.is_empty(), "samples.txt lacks {method} {pattern}");
            let unused_inputs = list_unused_inputs(&document, operation, &samples);
            assert!(
                unused_inputs.is_empty(),
                "samples.txt lacks {unused_inputs:?} of {method} {pattern}"
            );
        }
    }
}

/// Without this, a 404 for another account's id could come from a mistake in the sample.
#[actix_web::test]
async fn every_sample_is_valid_with_the_accounts_own_ids() {
    let mut family = spawn_family().await;
    let account = Account::create(&mut family).await;

    let mut failures = Vec::new();
    for sample in list_samples() {
        let response = account.send(&sample).await;
        let code = response.body["code"].as_str().unwrap_or_default();
        // 409 and 422 are about the state of a record that was found.
        let is_valid =
            matches!(response.status, 200 | 204 | 409 | 422) || WRONG_SECRET_CODES.contains(&code);
        if !is_valid {
            failures.push(format!("{}: {}", sample.get_label(), response.body));
        }
        family.app.wait_for_idle_jobs().await;
    }

    assert!(failures.is_empty(), "{failures:#?}");
}
