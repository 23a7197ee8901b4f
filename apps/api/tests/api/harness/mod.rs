mod app;
mod client;
mod database;
mod fixtures;
mod mailbox;
mod socket;

use std::time::{Duration, Instant};

pub use self::app::TestApp;
pub use self::client::{TestClient, TestResponse};
pub use self::fixtures::{PIN, build_child_input, build_jpeg, generate_email, generate_key};

/// Reached only by a failing test.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls until `probe` returns a value.
pub async fn wait_until<T>(description: &str, mut probe: impl AsyncFnMut() -> Option<T>) -> T {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    loop {
        if let Some(value) = probe().await {
            return value;
        }
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
