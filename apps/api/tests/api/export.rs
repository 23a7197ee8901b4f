use std::collections::BTreeMap;
use std::fs;
use std::io::{Cursor, Read};

use dotori_api::media::FileKind;
use regex::Regex;
use reqwest::Method;
use serde_json::{Value, json};
use url::Url;
use zip::ZipArchive;

use crate::essays::fixtures::{PDF, REFINED_SENTENCE, SPEECH_M4A, SPOKEN_SENTENCE, TestEssay};
use crate::full_account::FullAccount;
use crate::harness::{TestApp, TestClient};
use crate::inference_server::Reply;
use crate::stories::fixtures::{Family, build_page_text};

const STORY_DIRECTORY: &str = "picture-books/001 The Moon Dinosaur";
const ESSAY_DIRECTORY: &str = "life-stories/001 The Persimmon Tree";
const KOREAN_TEXT: &str = "미나는 언덕에 올라갔어요.";
const AWKWARD_TITLE: &str = "目次 민준/たろう <b>& #1 100%?";

/// The files of an export, by path.
struct Export(BTreeMap<String, Vec<u8>>);

impl Export {
    async fn download(user: &TestClient) -> Self {
        let response = user.get("/export").await;
        response.expect_status(200);
        let mut archive = ZipArchive::new(Cursor::new(response.bytes)).unwrap();
        let files = (0..archive.len()).map(|index| {
            let mut file = archive.by_index(index).unwrap();
            let mut content = Vec::new();
            file.read_to_end(&mut content).unwrap();
            (
                String::from_utf8(file.name_raw().to_vec()).unwrap(),
                content,
            )
        });
        Self(files.collect())
    }

    fn get_text(&self, path: &str) -> &str {
        let content = self
            .0
            .get(path)
            .unwrap_or_else(|| panic!("{path} is not among {:?}", self.0.keys()));
        str::from_utf8(content).unwrap()
    }

    fn list_names(&self, directory: &str) -> Vec<&str> {
        let prefix = format!("{directory}/");
        self.0
            .keys()
            .filter_map(|path| path.strip_prefix(&prefix))
            .collect()
    }

    /// Resolves every `href` and `src` as a browser would, to paths in the archive.
    fn list_link_targets(&self) -> Vec<String> {
        let link_pattern = Regex::new(r#"(?:href|src)="([^"]*)""#).unwrap();
        let mut targets = Vec::new();
        for path in self.0.keys().filter(|path| path.ends_with(".html")) {
            let page_url = Url::from_file_path(format!("/{path}")).unwrap();
            for link in link_pattern.captures_iter(self.get_text(path)) {
                let target = page_url.join(&link[1]).unwrap().to_file_path().unwrap();
                targets.push(
                    target
                        .strip_prefix("/")
                        .unwrap()
                        .to_str()
                        .unwrap()
                        .to_owned(),
                );
            }
        }
        targets
    }
}

async fn spawn_verified_family() -> Family {
    let family = Family::spawn().await;
    family.user.verify_guardian().await;
    family
}

#[actix_web::test]
async fn an_export_needs_the_unlock() {
    let app = TestApp::spawn().await;

    app.sign_in()
        .await
        .get("/export")
        .await
        .assert_error(403, "unlock_required");
}

#[actix_web::test]
async fn an_export_holds_nothing_of_another_account() {
    let account = FullAccount::create().await;
    let stranger = account.family.app.sign_in().await;
    stranger.verify_guardian().await;

    let export = Export::download(&stranger).await;

    assert_eq!(
        Vec::from_iter(export.0.keys()),
        ["family.json", "index.html"]
    );
    assert!(!export.get_text("family.json").contains("Mina"));
}

#[actix_web::test]
async fn a_story_is_exported_with_its_text_illustrations_and_pdf() {
    let account = FullAccount::create().await;
    let last_image_key = account.story.fetch().await["pages"][5]["imageKey"].take();
    let last_image = account
        .family
        .user
        .get(&format!("/media/{}", last_image_key.as_str().unwrap()))
        .await
        .bytes;

    let export = Export::download(&account.family.user).await;

    let text = export.get_text(&format!("{STORY_DIRECTORY}/001 The Moon Dinosaur.txt"));
    assert!(
        (0..6).all(|index| text.contains(&build_page_text(index))),
        "{text}"
    );
    assert_eq!(
        export.0[&format!("{STORY_DIRECTORY}/page-06.jpg")],
        last_image
    );
    assert_eq!(
        export.0[&format!("{STORY_DIRECTORY}/001 The Moon Dinosaur.pdf")],
        PDF
    );
}

#[actix_web::test]
async fn an_essay_is_exported_with_its_transcripts_recordings_and_pdf() {
    let account = FullAccount::create().await;

    let export = Export::download(&account.family.user).await;

    let page = export.get_text(&format!("{ESSAY_DIRECTORY}/index.html"));
    assert!(
        page.contains(REFINED_SENTENCE) && page.contains(SPOKEN_SENTENCE),
        "{page}"
    );
    assert_eq!(
        export.0[&format!("{ESSAY_DIRECTORY}/recording-02.m4a")],
        SPEECH_M4A
    );
    assert_eq!(
        export.0[&format!("{ESSAY_DIRECTORY}/001 The Persimmon Tree.pdf")],
        PDF
    );
}

#[actix_web::test]
async fn a_collection_is_exported_with_its_dedication_and_chapters() {
    let account = FullAccount::create().await;

    let export = Export::download(&account.family.user).await;

    let text = export.get_text("life-books/001 Grandma's Life/001 Grandma's Life.txt");
    assert!(
        text.contains("For Mina") && text.contains(REFINED_SENTENCE),
        "{text}"
    );
}

#[actix_web::test]
async fn profiles_moods_and_photos_are_exported() {
    let account = FullAccount::create().await;

    let export = Export::download(&account.family.user).await;

    let family: Value = serde_json::from_str(export.get_text("family.json")).unwrap();
    assert_eq!(family["children"][0]["name"], "Mina");
    assert_eq!(family["moodEntries"][0]["mood"], "happy");
    assert_eq!(export.list_names("photos"), ["photo-01.jpg"]);
}

#[actix_web::test]
async fn a_translation_is_exported_in_its_own_language() {
    let family = spawn_verified_family().await;
    family
        .app
        .inference
        .respond("story_translation", |request| {
            let passage_count = request.input["texts"].as_array().unwrap().len();
            Reply::chat(json!({ "texts": vec![KOREAN_TEXT; passage_count] }))
        });
    family
        .create_story()
        .await
        .run("translation", json!({ "language": "ko" }))
        .await;

    let export = Export::download(&family.user).await;

    let expected = format!(r#"lang="ko">{KOREAN_TEXT}</p>"#);
    let page = export.get_text(&format!("{STORY_DIRECTORY}/index.html"));
    assert_eq!(
        page.matches(&expected).count(),
        7,
        "the title and six pages"
    );
}

#[actix_web::test]
async fn a_replaced_illustration_is_exported_too() {
    let family = spawn_verified_family().await;
    family
        .create_story()
        .await
        .run("pages/0/image", json!({}))
        .await;

    let export = Export::download(&family.user).await;

    assert!(
        export
            .list_names(STORY_DIRECTORY)
            .contains(&"page-01-version-1.jpg")
    );
}

#[actix_web::test]
async fn links_lead_to_every_file_and_to_nothing_else() {
    let account = FullAccount::create().await;
    account
        .family
        .app
        .execute_sql(&format!("UPDATE stories SET title = '{AWKWARD_TITLE}'"));

    let export = Export::download(&account.family.user).await;

    let mut targets = export.list_link_targets();
    targets.sort();
    targets.dedup();
    assert_eq!(targets, Vec::from_iter(export.0.into_keys()));
}

#[actix_web::test]
async fn markup_in_a_title_stays_text() {
    let family = spawn_verified_family().await;
    family
        .create_story()
        .await
        .patch(json!({ "baseRevision": 0, "title": AWKWARD_TITLE }))
        .await
        .expect_status(200);

    let export = Export::download(&family.user).await;

    for path in [
        "index.html",
        "picture-books/001 目次 민준 たろう b & #1 100%/index.html",
    ] {
        assert!(
            export
                .get_text(path)
                .contains("目次 민준/たろう &#60;b&#62;&#38; #1 100%?"),
            "{path}"
        );
    }
}

#[actix_web::test]
async fn records_with_the_same_title_get_separate_directories() {
    let family = spawn_verified_family().await;
    TestEssay::start(&family.user, "en").await;
    TestEssay::start(&family.user, "en").await;

    let export = Export::download(&family.user).await;

    assert_eq!(
        export.list_names("life-stories"),
        [
            "001/001.txt",
            "001/index.html",
            "002/002.txt",
            "002/index.html"
        ]
    );
}

#[actix_web::test]
async fn the_index_is_in_the_language_of_the_account() {
    let family = spawn_verified_family().await;
    family
        .user
        .patch("/me", json!({ "language": "ja" }))
        .await
        .expect_status(200);

    let export = Export::download(&family.user).await;

    assert!(
        export
            .get_text("index.html")
            .contains("<h1>わが家の本だな</h1>")
    );
}

#[actix_web::test]
async fn a_lost_file_is_reported_and_the_rest_is_exported() {
    let account = FullAccount::create().await;
    let photo_key = serde_json::from_value(account.photo["storageKey"].clone()).unwrap();
    fs::remove_file(
        account
            .family
            .app
            .state
            .storage
            .get_path(FileKind::Photo, &photo_key),
    )
    .unwrap();

    let export = Export::download(&account.family.user).await;

    assert!(
        export
            .get_text("index.html")
            .contains("Files that could not be found: 1")
    );
}

#[actix_web::test]
async fn a_failure_midway_aborts_the_download() {
    let account = FullAccount::create().await;
    account
        .family
        .app
        .execute_sql("ALTER TABLE mood_entries RENAME TO unreadable_entries");

    let download = async {
        account
            .family
            .user
            .build_request(Method::GET, "/export")
            .send()
            .await?
            .bytes()
            .await
    };

    assert!(download.await.is_err());
}
