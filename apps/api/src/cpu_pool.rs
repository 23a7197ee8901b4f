use std::num::NonZeroUsize;
use std::sync::Arc;
use std::thread::available_parallelism;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};

/// Runs CPU-bound work off the async threads, one task per CPU, which also bounds its memory.
pub struct CpuPool(Arc<Semaphore>);

impl Default for CpuPool {
    fn default() -> Self {
        let cpu_count = available_parallelism().map_or(1, NonZeroUsize::get);
        Self(Arc::new(Semaphore::new(cpu_count)))
    }
}

impl CpuPool {
    pub async fn run<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self
            .0
            .clone()
            .acquire_owned()
            .await
            .map_err(ApiError::internal)?;
        run_with_permit(permit, task).await
    }
}

/// Runs `task` on the blocking pool. The task owns `permit`, since it outlives a cancelled caller.
pub async fn run_with_permit<T: Send + 'static>(
    permit: OwnedSemaphorePermit,
    task: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let span = tracing::Span::current();
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        span.in_scope(task)
    })
    .await?
}
