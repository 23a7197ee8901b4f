//! Essays made through the API, and a model that removes "um".

use serde_json::{Value, json};

use crate::harness::{TestApp, TestClient, TestResponse, generate_key, wait_until};
use crate::inference_server::{RecordedRequest, Reply};

pub const SPEECH_AAC: &[u8] = include_bytes!("../../fixtures/audio/speech.aac");
pub const SPEECH_M4A: &[u8] = include_bytes!("../../fixtures/audio/speech.m4a");
pub const SPEECH_WAV: &[u8] = include_bytes!("../../fixtures/audio/speech.wav");
pub const SILENCE_M4A: &[u8] = include_bytes!("../../fixtures/audio/silence.m4a");
pub const PDF: &[u8] = b"%PDF-1.7\n%%EOF\n";

/// Ten words.
pub const SPOKEN_SENTENCE: &str = "We had, um, a persimmon tree right by the gate.";
pub const REFINED_SENTENCE: &str = "We had a persimmon tree right by the gate.";
pub const TITLE: &str = "The Persimmon Tree";

pub fn repeat_sentence(sentence: &str, count: usize) -> String {
    vec![sentence; count].join(" ")
}

/// Answers a section request with one paragraph, in which `edit` has changed each line.
pub fn edit_section(request: &RecordedRequest, edit: impl Fn(&str) -> String) -> Reply {
    let lines = request.input["sentences"].as_array().unwrap().iter();
    let lines: Vec<String> = lines.map(|line| edit(line.as_str().unwrap())).collect();
    Reply::chat(json!({ "paragraphs": [lines] }))
}

pub fn remove_fillers(request: &RecordedRequest) -> Reply {
    edit_section(request, |line| line.replace(", um,", ""))
}

pub fn build_transcription(text: &str) -> Reply {
    Reply::json(json!({ "text": text }))
}

pub fn build_review(unfaithful: &[usize], verdict: &str) -> Reply {
    Reply::chat(json!({ "unfaithful": unfaithful, "verdict": verdict }))
}

impl TestApp {
    pub fn script_essay_models(&self) {
        self.inference
            .respond("transcription", |_| build_transcription(SPOKEN_SENTENCE));
        self.inference.respond("essay_section", remove_fillers);
        self.inference
            .respond("essay_review", |_| build_review(&[], "safe"));
        self.inference
            .respond("essay_title", |_| Reply::chat(json!({ "title": TITLE })));
    }

    pub async fn wait_for_idle_jobs(&self) {
        wait_until("no job is left", async || {
            (self.count_rows("jobs") == 0).then_some(())
        })
        .await;
    }
}

/// A server with the essay models scripted, and a new account.
pub async fn spawn_app(overrides: &[(&str, &str)]) -> (TestApp, TestClient) {
    let app = TestApp::spawn_with(overrides).await;
    app.script_essay_models();
    let user = app.sign_in().await;
    (app, user)
}

/// One essay's routes, as one client.
pub struct TestEssay {
    pub client: TestClient,
    pub id: String,
    pub path: String,
}

impl TestEssay {
    pub fn open(client: &TestClient, id: &str) -> Self {
        Self {
            client: client.clone(),
            id: id.to_owned(),
            path: format!("/essays/{id}"),
        }
    }

    pub async fn start(client: &TestClient, language: &str) -> Self {
        let request = json!({ "storytellerName": "Grandma", "language": language });
        let essay = client.post("/essays", request).await.expect_status(200);
        Self::open(client, essay["id"].as_str().unwrap())
    }

    /// An English essay with one typed clip of `word_count` words.
    pub async fn start_with_words(client: &TestClient, word_count: usize) -> Self {
        let essay = Self::start(client, "en").await;
        essay
            .type_clip(&repeat_sentence(SPOKEN_SENTENCE, word_count / 10))
            .await;
        essay
    }

    /// Has the status `ready`, at revision 1.
    pub async fn create_ready(client: &TestClient) -> Self {
        let essay = Self::start_with_words(client, 100).await;
        assert_eq!(essay.write().await["status"], "ready");
        essay
    }

    pub async fn create_finished(client: &TestClient) -> Self {
        let essay = Self::create_ready(client).await;
        essay.finish(1).await.expect_status(200);
        essay
    }

    pub async fn fetch(&self) -> Value {
        self.client.get(&self.path).await.expect_status(200)
    }

    pub async fn get(&self, route: &str) -> TestResponse {
        self.client.get(&format!("{}/{route}", self.path)).await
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

    pub async fn delete(&self) -> TestResponse {
        self.client.delete(&self.path).await
    }

    /// Returns the new clip's id.
    pub async fn type_clip(&self, transcript: &str) -> String {
        get_last_clip_id(
            &self
                .post("clips", json!({ "transcript": transcript }))
                .await,
        )
    }

    pub async fn try_record_clip(&self, audio: &[u8]) -> TestResponse {
        let key = generate_key("aac");
        self.client.upload(&key, audio).await.expect_status(200);
        self.post("clips", json!({ "audioKey": key })).await
    }

    /// Returns the new clip's id.
    pub async fn record_clip(&self, audio: &[u8]) -> String {
        get_last_clip_id(&self.try_record_clip(audio).await)
    }

    pub async fn edit_clip(
        &self,
        clip_id: &str,
        transcript: &str,
        base_revision: i32,
    ) -> TestResponse {
        let request = json!({ "transcript": transcript, "baseRevision": base_revision });
        self.client
            .patch(&format!("/clips/{clip_id}"), request)
            .await
    }

    pub async fn generate(&self) -> TestResponse {
        self.post("generate", json!({})).await
    }

    /// Returns the essay once the run has ended.
    pub async fn write(&self) -> Value {
        self.generate().await.expect_status(200);
        self.wait_for_run().await
    }

    pub async fn edit_body(&self, body: &str, base_revision: i32) -> TestResponse {
        self.put(
            "text",
            json!({ "title": TITLE, "body": body, "baseRevision": base_revision }),
        )
        .await
    }

    pub async fn finish(&self, base_revision: i32) -> TestResponse {
        self.post("finish", json!({ "baseRevision": base_revision }))
            .await
    }

    pub async fn wait_for(&self, description: &str, is_expected: impl Fn(&Value) -> bool) -> Value {
        wait_until(description, async || {
            Some(self.fetch().await).filter(&is_expected)
        })
        .await
    }

    pub async fn wait_for_run(&self) -> Value {
        self.wait_for("the run has ended", |essay| essay["status"] != "generating")
            .await
    }

    /// Returns the clips.
    pub async fn wait_for_transcripts(&self) -> Value {
        let is_transcribed = |essay: &Value| {
            essay["clips"]
                .as_array()
                .unwrap()
                .iter()
                .all(|clip| clip["transcriptStatus"] != "pending")
        };
        self.wait_for("no clip is pending", is_transcribed).await["clips"].take()
    }
}

fn get_last_clip_id(response: &TestResponse) -> String {
    let essay = response.expect_status(200);
    essay["clips"].as_array().unwrap().last().unwrap()["id"]
        .as_str()
        .unwrap()
        .to_owned()
}

/// Returns `field` of each item of the JSON array `items`.
pub fn collect_field<'a>(items: &'a Value, field: &str) -> Vec<&'a Value> {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| &item[field])
        .collect()
}
