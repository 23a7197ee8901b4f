use std::fs;
use std::path::Path;
use std::sync::Arc;
use std::thread::{self, JoinHandle};

use actix_web::rt::System;
use diesel::connection::SimpleConnection;
use dotori_api::config::Config;
use dotori_api::startup::Application;
use dotori_api::state::AppState;
use serde_json::json;
use tempfile::TempDir;
use tokio::sync::oneshot;
use tokio_util::sync::CancellationToken;

use super::database::{TestDatabase, count_rows};
use super::mailbox::Mailbox;
use super::{TestClient, generate_email, wait_until};
use crate::inference_server::InferenceServer;

/// The server on a free port, with a mailbox and a scripted inference server behind it. It stops on drop.
pub struct TestApp {
    pub base_url: String,
    pub state: Arc<AppState>,
    pub mailbox: Mailbox,
    pub inference: Arc<InferenceServer>,
    pub database: Arc<TestDatabase>,
    pub storage_directory: Arc<TempDir>,
    /// The server's configuration. A later entry overrides an earlier one.
    pub variables: Vec<(String, String)>,
    stop_signal: CancellationToken,
    server_thread: Option<JoinHandle<()>>,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(&[]).await
    }

    pub async fn spawn_with(overrides: &[(&str, &str)]) -> Self {
        let database = Arc::new(TestDatabase::create());
        let storage_directory = Arc::new(TempDir::new().unwrap());
        let mailbox = Mailbox::start().await;
        let inference = Arc::new(InferenceServer::start());

        let database_url = database.get_url();
        let defaults = [
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("PUBLIC_URL", "http://127.0.0.1"),
            ("HTTP_WORKER_COUNT", "1"),
            ("SHUTDOWN_TIMEOUT_SECONDS", "0"),
            ("DATABASE_URL", &database_url),
            ("DATABASE_POOL_SIZE", "3"),
            (
                "STORAGE_DIRECTORY",
                storage_directory.path().to_str().unwrap(),
            ),
            ("JWT_SECRET", "a test secret of at least 32 bytes"),
            ("SMTP_URL", &mailbox.url),
            ("MAIL_FROM", "Dotori <dotori@example.com>"),
            ("CODE_RESEND_SECONDS", "0"),
        ];
        let mut variables = inference.variables();
        variables.extend(
            defaults
                .iter()
                .chain(overrides)
                .map(|&(name, value)| (name.into(), value.into())),
        );
        Self::start(variables, database, storage_directory, mailbox, inference).await
    }

    /// Starts a second server on the same database and storage directory.
    pub async fn spawn_replica(&self) -> Self {
        Self::start(
            self.variables.clone(),
            self.database.clone(),
            self.storage_directory.clone(),
            self.mailbox.clone(),
            self.inference.clone(),
        )
        .await
    }

    async fn start(
        variables: Vec<(String, String)>,
        database: Arc<TestDatabase>,
        storage_directory: Arc<TempDir>,
        mailbox: Mailbox,
        inference: Arc<InferenceServer>,
    ) -> Self {
        let config = Config::from_variables(&variables.iter().cloned().collect()).unwrap();
        let stop_signal = CancellationToken::new();
        let stopped = stop_signal.clone().cancelled_owned();
        let (started_sender, started_receiver) = oneshot::channel();
        let server_thread = thread::spawn(move || {
            System::new().block_on(async {
                let application = Application::start(config).await.unwrap();
                started_sender
                    .send((application.address, application.state.clone()))
                    .ok();
                application.run_until(stopped).await.unwrap();
            });
        });
        let (address, state) = started_receiver.await.expect("the server did not start");
        Self {
            base_url: format!("http://{address}"),
            state,
            mailbox,
            inference,
            database,
            storage_directory,
            variables,
            stop_signal,
            server_thread: Some(server_thread),
        }
    }

    /// Shuts the server down and waits for it. Running jobs return to the queue.
    pub fn stop(&mut self) {
        self.stop_signal.cancel();
        if let Some(server_thread) = self.server_thread.take() {
            server_thread.join().ok();
        }
    }

    pub fn anonymous(&self) -> TestClient {
        self.adopt(&TestClient::default())
    }

    /// The same session, talking to this replica.
    pub fn adopt(&self, client: &TestClient) -> TestClient {
        TestClient {
            base_url: self.base_url.clone(),
            ..client.clone()
        }
    }

    /// Signs up a new account.
    pub async fn sign_in(&self) -> TestClient {
        self.sign_in_as(&generate_email()).await
    }

    pub async fn sign_in_as(&self, email: &str) -> TestClient {
        let client = self.anonymous();
        client
            .post("/auth/code", json!({ "email": email, "language": "en" }))
            .await
            .expect_status(200);
        let request = json!({ "email": email, "code": self.mailbox.get_latest_code(email), "language": "en" });
        let session = client
            .post("/auth/verify", request)
            .await
            .expect_status(200);
        TestClient {
            id: session["user"]["id"].as_str().unwrap().parse().unwrap(),
            email: email.into(),
            token: session["token"].as_str().unwrap().into(),
            ..client
        }
    }

    pub fn execute_sql(&self, statements: &str) {
        self.database.connect().batch_execute(statements).unwrap();
    }

    /// `source` is what follows `FROM`, such as `files WHERE kind = 'photo'`.
    pub fn count_rows(&self, source: &str) -> i64 {
        count_rows(&mut self.database.connect(), source)
    }

    /// The sorted names of all files in the storage directory. A stored file's name is its key.
    pub fn list_stored_files(&self) -> Vec<String> {
        let mut names = list_file_names(self.storage_directory.path());
        names.sort();
        names
    }

    /// Waits until the storage directory holds exactly the files with these keys.
    pub async fn wait_for_stored_files(&self, expected_keys: &[&str]) {
        let mut expected_keys = expected_keys.to_vec();
        expected_keys.sort_unstable();
        let description = format!("the stored files are {expected_keys:?}");
        wait_until(&description, async || {
            (self.list_stored_files() == expected_keys).then_some(())
        })
        .await;
    }

    pub async fn wait_for_empty_storage(&self) {
        self.wait_for_stored_files(&[]).await;
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.stop();
    }
}

fn list_file_names(directory: &Path) -> Vec<String> {
    let mut names = Vec::new();
    for entry in fs::read_dir(directory).unwrap().map(Result::unwrap) {
        if entry.path().is_dir() {
            names.extend(list_file_names(&entry.path()));
        } else {
            names.push(entry.file_name().into_string().unwrap());
        }
    }
    names
}
