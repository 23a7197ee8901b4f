//! Why model output could not be used, and whether to generate it again.

use super::model::StoryFailureReason;
use crate::inference::safety::{Verdict, check_safety};
use crate::inference::{Inference, InferenceError};

/// The messages hold no generated text. They are logged, and sent to the model with the second attempt.
#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum Fault {
    #[error(transparent)]
    Model(#[from] InferenceError),
    #[error("the reply did not have the requested number of pages")]
    WrongPageCount,
    #[error("a field was empty or longer than its limit")]
    WrongLength,
    #[error("the text was not in the requested language")]
    WrongLanguage,
    #[error("the content was judged unsuitable for the child")]
    Unsafe,
    #[error("the safety check gave no verdict")]
    SafetyUnavailable,
}

impl Fault {
    pub fn allows_regeneration(self) -> bool {
        match self {
            Self::Model(error) => error.is_output_fault(),
            Self::SafetyUnavailable => false,
            Self::WrongPageCount | Self::WrongLength | Self::WrongLanguage | Self::Unsafe => true,
        }
    }

    pub fn to_failure_reason(self) -> StoryFailureReason {
        use InferenceError::{Interrupted, Malformed, Refused, Rejected, Truncated, Unavailable};
        match self {
            Self::Model(Refused | Rejected { status: 400 }) => StoryFailureReason::ModelRefused,
            Self::Model(Unavailable | Interrupted | Rejected { .. }) => {
                StoryFailureReason::ModelUnavailable
            }
            Self::Model(Truncated | Malformed)
            | Self::WrongPageCount
            | Self::WrongLength
            | Self::WrongLanguage => StoryFailureReason::InvalidOutput,
            Self::Unsafe => StoryFailureReason::UnsafeContent,
            Self::SafetyUnavailable => StoryFailureReason::SafetyUnavailable,
        }
    }
}

pub async fn require_safe(
    inference: &Inference,
    child_age: i32,
    texts: &[&str],
) -> Result<(), Fault> {
    match check_safety(&inference.safety, child_age, texts).await {
        Ok(Verdict::Safe) => Ok(()),
        Ok(Verdict::Unsafe) => Err(Fault::Unsafe),
        Err(_) => Err(Fault::SafetyUnavailable),
    }
}

/// Runs `generate`, and runs it once more if its fault allows that.
pub async fn generate_with_one_retry<T, F>(generate: impl Fn() -> F) -> Result<T, Fault>
where
    F: Future<Output = Result<T, Fault>>,
{
    match generate().await {
        Err(fault) if fault.allows_regeneration() => generate().await,
        result => result,
    }
}
