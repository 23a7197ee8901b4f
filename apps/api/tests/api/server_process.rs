//! The real executable as a child process, which a test can signal and whose log it can read.

use std::fs::{self, File};
use std::process::ExitStatus;

use serde_json::Value;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use crate::harness::{TestApp, wait_until};
use crate::stories::fixtures::Family;

pub const EXECUTABLE_PATH: &str = env!("CARGO_BIN_EXE_dotori-api");

/// It is killed on drop.
pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    /// Stops the family's in-process server, and points the family's clients at a new process.
    pub async fn start(family: &mut Family) -> Self {
        Self::start_with(family, &[]).await
    }

    pub async fn start_with(family: &mut Family, overrides: &[(&str, &str)]) -> Self {
        let mut command = build_command(&family.app);
        command.envs(overrides.iter().copied());
        Self::start_command(family, command).await
    }

    pub async fn start_command(family: &mut Family, mut command: Command) -> Self {
        family.app.stop();
        let log_file = NamedTempFile::new().unwrap();
        let child = command
            .stdout(File::create(&log_file).unwrap())
            .spawn()
            .unwrap();
        let process = Self { child, log_file };

        let entry = process.wait_for_log_entry("listening").await;
        family.app.base_url = format!("http://{}", entry["address"].as_str().unwrap());
        family.user = family.app.adopt(&family.user);
        process
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }

    pub async fn wait_for_log_entry(&self, message: &str) -> Value {
        wait_until(message, async || {
            let log = self.read_log();
            log.lines()
                .filter_map(|line| serde_json::from_str::<Value>(line).ok())
                .find(|entry| entry["message"] == message)
        })
        .await
    }

    /// Sends SIGKILL and waits for the exit.
    pub async fn kill(mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    pub async fn wait_for_exit(mut self) -> ExitStatus {
        wait_until("the process has exited", async || {
            self.child.try_wait().unwrap()
        })
        .await
    }
}

pub fn build_command(app: &TestApp) -> Command {
    configure_command(Command::new(EXECUTABLE_PATH), app)
}

/// Gives `command` the variables of `app`.
pub fn configure_command(mut command: Command, app: &TestApp) -> Command {
    command
        .envs(app.variables.iter().cloned())
        .env_remove("RUST_LOG")
        .kill_on_drop(true);
    command
}
