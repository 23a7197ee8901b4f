/// A failed inference request. No variant holds a response body, because servers copy generated
/// text into their error messages.
#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum InferenceError {
    #[error("the inference server was unreachable or busy at every attempt")]
    Unavailable,
    #[error("the inference server answered with status {status}")]
    Rejected { status: u16 },
    #[error("the model refused the request")]
    Refused,
    #[error("the inference reply was interrupted or stalled")]
    Interrupted,
    #[error("the inference reply reached the token limit")]
    Truncated,
    #[error("the inference reply does not have the requested format")]
    Malformed,
}

impl InferenceError {
    /// Tells whether the server accepted the request and its output was unusable, so that
    /// generating again may succeed.
    pub fn is_output_fault(self) -> bool {
        matches!(self, Self::Interrupted | Self::Truncated | Self::Malformed)
    }
}
