use reqwest::Method;

use super::account::{Account, spawn_family};
use super::samples::{Sample, list_samples};
use crate::harness::TestResponse;

/// Where an id that is not the account's gets another status than 404, as an unknown id does:
/// the start of the sample's line, the placeholder and the status.
const EXCEPTIONS: [(&str, &str, u16); 7] = [
    // The id is ignored.
    ("PUT /children/<child>", "<sibling>", 200),
    ("PUT /essays/<essay>/clip-order", "<clip>", 200),
    ("DELETE /stories/<story>/changes/<change>", "<change>", 200),
    // The request repeats a create, so the existing record is returned and the other ids are not read.
    (r#"POST /stories/<story>/duplicate {"id""#, "<story>", 200),
    (r#"POST /stories {"id""#, "<child>", 200),
    (r#"POST /essay-collections {"id""#, "<finishedEssay>", 200),
    // The challenge counts as expired.
    ("POST /guardian/verify", "<challenge>", 400),
];

fn get_expected_status(sample: &Sample, placeholder: &str) -> u16 {
    let line = format!("{} {}", sample.get_label(), sample.body);
    EXCEPTIONS
        .iter()
        .find(|(prefix, name, _)| line.starts_with(prefix) && *name == placeholder)
        .map_or(404, |(_, _, status)| *status)
}

fn reveals_record(response: &TestResponse, owner: &Account) -> bool {
    let content = String::from_utf8_lossy(&response.bytes);
    owner.ids.values().any(|id| content.contains(id))
}

/// The responses to every read, apart from the export, which holds its own time.
async fn read_records(account: &Account) -> Vec<(u16, String)> {
    let mut responses = Vec::new();
    for sample in list_samples() {
        if sample.method == Method::GET && sample.path != "/export" {
            let response = account.send(&sample).await;
            responses.push((response.status, response.body.to_string()));
        }
    }
    responses
}

#[actix_web::test]
async fn an_id_of_another_account_reaches_nothing_in_any_position() {
    let mut family = spawn_family().await;
    let owner = Account::create(&mut family).await;
    let caller = Account::create(&mut family).await;
    let records_before = read_records(&owner).await;

    let mut failures = Vec::new();
    for sample in list_samples() {
        for (placeholder, id) in owner
            .ids
            .iter()
            .filter(|(placeholder, _)| sample.contains(placeholder))
        {
            let response = caller.send(&sample.replace(placeholder, id)).await;
            if response.status != get_expected_status(&sample, placeholder)
                || reveals_record(&response, &owner)
            {
                failures.push(format!(
                    "{sample:?} with a foreign {placeholder}: {} {}",
                    response.status, response.body["code"]
                ));
            }
        }
    }

    assert!(failures.is_empty(), "{failures:#?}");
    assert_eq!(read_records(&owner).await, records_before);
}

#[actix_web::test]
async fn an_accounts_own_requests_neither_reveal_nor_change_another_account() {
    let mut family = spawn_family().await;
    let owner = Account::create(&mut family).await;
    let caller = Account::create(&mut family).await;
    let records_before = read_records(&owner).await;

    for sample in list_samples() {
        let response = caller.send(&sample).await;
        assert!(!reveals_record(&response, &owner), "{sample:?}");
    }

    assert_eq!(read_records(&owner).await, records_before);
}
