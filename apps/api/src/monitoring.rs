//! Prometheus metrics, served on their own address so that the public one never exposes them.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use metrics_exporter_prometheus::PrometheusBuilder;

use crate::jobs;
use crate::state::AppState;

const BUCKET_SECONDS: [f64; 14] = [
    0.005, 0.01, 0.025, 0.1, 0.25, 0.5, 1.0, 2.5, 5.0, 10.0, 20.0, 45.0, 90.0, 120.0,
];
const QUEUE_SAMPLE_INTERVAL: Duration = Duration::from_secs(5);

/// Starts recording metrics. Until it is called, the `metrics` macros do nothing.
pub fn start_exporter(address: SocketAddr) -> anyhow::Result<()> {
    PrometheusBuilder::new()
        .with_http_listener(address)
        .set_buckets(&BUCKET_SECONDS)?
        .install()
        .with_context(|| format!("cannot bind METRICS_ADDRESS {address}"))
}

/// Keeps the queue depth of each job kind current. It counts the jobs of all replicas.
pub async fn sample_queue_depth(state: Arc<AppState>, kinds: Vec<&'static str>) {
    if state.config.metrics_address.is_none() {
        return;
    }
    loop {
        if let Ok(counts) = state.database.run(jobs::count_by_kind).await {
            for &kind in &kinds {
                let count = counts.get(kind).copied().unwrap_or_default();
                metrics::gauge!("dotori_job_queue_depth", "kind" => kind).set(count as f64);
            }
        }
        tokio::time::sleep(QUEUE_SAMPLE_INTERVAL).await;
    }
}
