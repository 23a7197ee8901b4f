//! Optimistic concurrency: an edit names the revision that it was made from.

use crate::error::{ApiError, ApiResult, ErrorCode};

pub fn require_revision(revision: i32, base_revision: i32) -> ApiResult<()> {
    if revision == base_revision {
        return Ok(());
    }
    let message =
        format!("baseRevision is {base_revision}, but the record is at revision {revision}");
    Err(ApiError::new(ErrorCode::EditConflict, message))
}
