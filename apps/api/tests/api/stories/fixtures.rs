use serde_json::{Value, json};

use crate::harness::{TestApp, TestClient, TestResponse, build_child_input, wait_until};
use crate::inference_server::{Gate, RecordedRequest, Reply, Step};

pub const PAGES: &str = "story_pages";
pub const SAFETY: &str = "safety_verdict";
pub const TITLE: &str = "The Moon Dinosaur";

pub fn build_page_text(index: usize) -> String {
    format!("Mina and the dinosaur climbed hill number {index}.")
}

/// A new book of `page_count` pages.
pub fn build_book(page_count: usize) -> Value {
    build_pages((0..page_count).map(build_page_text))
}

pub fn build_pages(texts: impl IntoIterator<Item = String>) -> Value {
    let pages: Vec<_> = texts
        .into_iter()
        .map(|text| json!({ "scene": format!("Dodo in the scene of: {text}"), "text": text }))
        .collect();
    json!({
        "bookTitle": TITLE,
        "characters": [{ "appearance": "a green dinosaur", "name": "Dodo" }],
        "pages": pages,
    })
}

/// Writes the requested pages. The pages of a change repeat its instruction.
pub fn write_pages(request: &RecordedRequest) -> Reply {
    let start_index = request.input["earlierPages"].as_array().unwrap().len();
    let page_count = request.input["pageCount"].as_u64().unwrap() as usize;
    let instruction = request.input["instruction"].as_str();
    let texts = (start_index..start_index + page_count)
        .map(|index| instruction.map_or_else(|| build_page_text(index), str::to_owned));
    Reply::chat(build_pages(texts))
}

/// Splits a six-page book after `page_count` whole pages, inside the next page.
pub fn split_book(page_count: usize) -> (Step, Step) {
    let mut head = build_book(6).to_string();
    let tail = head.split_off(head.find(&build_page_text(page_count)).unwrap());
    (Step::Content(head), Step::Content(tail))
}

/// Streams `page_count` pages of a six-page book, and the rest once `gate` opens.
pub fn pause_book(page_count: usize, gate: &Gate) -> Reply {
    let (head, tail) = split_book(page_count);
    Reply::steps(vec![
        head,
        Step::Wait(gate.clone()),
        tail,
        Step::Finish("stop"),
    ])
}

/// A safety responder that flags the requests which contain `marker`.
pub fn flag_text(marker: &str) -> impl Fn(&RecordedRequest) -> Reply + use<> {
    let marker = marker.to_owned();
    move |request| {
        let is_flagged = request.input["texts"].to_string().contains(&marker);
        Reply::chat(json!({ "verdict": if is_flagged { "unsafe" } else { "safe" } }))
    }
}

pub fn contains_text(request: &RecordedRequest, text: &str) -> bool {
    String::from_utf8_lossy(&request.body).contains(text)
}

pub fn list_page_fields(story: &Value, field: &str) -> Vec<Value> {
    let pages = story["pages"].as_array().unwrap();
    pages.iter().map(|page| page[field].clone()).collect()
}

#[track_caller]
pub fn assert_page_texts(story: &Value, page_count: usize) {
    let expected: Vec<_> = (0..page_count).map(build_page_text).collect();
    assert_eq!(list_page_fields(story, "text"), expected);
}

#[track_caller]
pub fn assert_failure(story: &Value, expected_reason: &str) {
    assert_eq!(story["status"], "failed");
    assert_eq!(story["failureReason"], expected_reason);
}

fn merge_objects(mut object: Value, overrides: Value) -> Value {
    object
        .as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    object
}

/// A server with a scripted writer, and an account with one child.
pub struct Family {
    pub app: TestApp,
    pub user: TestClient,
    pub child_id: String,
}

impl Family {
    pub async fn spawn() -> Self {
        Self::spawn_with(&[]).await
    }

    pub async fn spawn_with(overrides: &[(&str, &str)]) -> Self {
        let app = TestApp::spawn_with(overrides).await;
        app.inference.respond(PAGES, write_pages);
        let user = app.sign_in().await;
        let child_id = user.create_child().await["id"].as_str().unwrap().to_owned();
        Self {
            app,
            user,
            child_id,
        }
    }

    /// Returns the id of another child.
    pub async fn add_child(&self, overrides: Value) -> String {
        let response = self
            .user
            .post("/children", merge_objects(build_child_input(), overrides))
            .await;
        response.expect_status(200)["id"]
            .as_str()
            .unwrap()
            .to_owned()
    }

    pub async fn post_story(&self, overrides: Value) -> TestResponse {
        let request = json!({
            "childId": self.child_id,
            "mood": "happy",
            "idea": "A dinosaur visits the moon",
            "language": "en",
            "artStyle": "gouache",
            "localDate": "2027-01-04",
        });
        self.user
            .post("/stories", merge_objects(request, overrides))
            .await
    }

    pub async fn start_story(&self, overrides: Value) -> TestStory {
        TestStory::open(
            &self.user,
            &self.post_story(overrides).await.expect_status(200),
        )
    }

    /// Starts a story with the default fields, and returns it once nothing is pending.
    pub async fn generate_story(&self) -> Value {
        self.start_story(json!({})).await.wait_until_settled().await
    }

    /// Has the status `ready`, six pages and their illustrations.
    pub async fn create_story(&self) -> TestStory {
        let story = self.generate_story().await;
        assert_eq!(story["status"], "ready");
        TestStory::open(&self.user, &story)
    }
}

/// One story's routes, as one client.
pub struct TestStory {
    pub client: TestClient,
    pub path: String,
}

impl TestStory {
    pub fn open(client: &TestClient, story: &Value) -> Self {
        Self {
            client: client.clone(),
            path: format!("/stories/{}", story["id"].as_str().unwrap()),
        }
    }

    pub async fn fetch(&self) -> Value {
        self.client.get(&self.path).await.expect_status(200)
    }

    pub async fn post(&self, route: &str, body: Value) -> TestResponse {
        self.client
            .post(&format!("{}/{route}", self.path), body)
            .await
    }

    pub async fn put(&self, route: &str, body: Value) -> TestResponse {
        self.client
            .put(&format!("{}/{route}", self.path), body)
            .await
    }

    pub async fn patch(&self, body: Value) -> TestResponse {
        self.client.patch(&self.path, body).await
    }

    pub async fn delete(&self) -> TestResponse {
        self.client.delete(&self.path).await
    }

    pub async fn finish(&self) -> Value {
        self.post("finish", json!({})).await.expect_status(200)
    }

    pub async fn edit_page(&self, index: usize, base_revision: i32, text: &str) -> TestResponse {
        self.put(
            &format!("pages/{index}"),
            json!({ "baseRevision": base_revision, "text": text }),
        )
        .await
    }

    /// Starts background work with a POST, and returns the story once nothing is pending.
    pub async fn run(&self, route: &str, body: Value) -> Value {
        self.post(route, body).await.expect_status(200);
        self.wait_until_settled().await
    }

    pub async fn wait_for(&self, is_expected: impl Fn(&Value) -> bool) -> Value {
        wait_until("the story is in the expected state", async || {
            Some(self.fetch().await).filter(&is_expected)
        })
        .await
    }

    pub async fn wait_for_page_count(&self, page_count: usize) -> Value {
        self.wait_for(|story| list_page_fields(story, "index").len() >= page_count)
            .await
    }

    pub async fn wait_until_settled(&self) -> Value {
        self.wait_for(|story| {
            story["status"] != "generating"
                && story["activeChange"]["status"] != "pending"
                && story["translation"]["status"] != "pending"
                && !list_page_fields(story, "imageStatus").contains(&json!("pending"))
        })
        .await
    }
}
