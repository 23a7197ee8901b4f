use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// What went wrong, for the client to translate.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, strum::Display)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum ErrorCode {
    // Requests
    InvalidRequest,
    PayloadTooLarge,
    NotFound,
    EditConflict,
    InvalidState,
    RateLimited,

    // Sign-in
    Unauthorized,
    InvalidCode,
    CodeExpired,
    SignInFailed,

    // Guardian
    WrongAnswer,
    ChallengeExpired,
    GuardianTooYoung,
    PinAlreadySet,
    WrongPin,
    PinLocked,
    PinResetRequired,
    VerificationRequired,
    ConsentRequired,
    UnlockRequired,

    // Media
    InvalidMedia,
    UnsupportedMediaType,
    ImageTooLarge,
    FaceCountInvalid,
    MediaNotFound,
    MediaInUse,

    // Quotas
    ChildLimitReached,
    StorageLimitReached,
    DailyLimitReached,
    TooManyGenerations,

    // Stories
    RegenerationLimitReached,
    GenerationBusy,

    // Essays and narration
    TranscriptTooShort,
    TranscriptTooLong,
    TranscriptionPending,
    AudioEmpty,
    AudioUnreadable,
    AudioTooLong,
    TooManyClips,
    SpeechUnavailable,

    // Server
    JobCancelled,
    InternalError,
    ServiceUnavailable,
    MailUnavailable,
    StorageUnavailable,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest | InvalidCode | CodeExpired | SignInFailed | WrongAnswer
            | ChallengeExpired | GuardianTooYoung | InvalidMedia | FaceCountInvalid => {
                StatusCode::BAD_REQUEST
            }
            // The app signs out on 401, so no other code may use it.
            Unauthorized => StatusCode::UNAUTHORIZED,
            WrongPin | PinResetRequired | VerificationRequired | ConsentRequired
            | UnlockRequired => StatusCode::FORBIDDEN,
            NotFound | MediaNotFound => StatusCode::NOT_FOUND,
            EditConflict
            | InvalidState
            | PinAlreadySet
            | MediaInUse
            | ChildLimitReached
            | StorageLimitReached
            | RegenerationLimitReached
            | TranscriptionPending
            | TooManyClips
            | JobCancelled => StatusCode::CONFLICT,
            PayloadTooLarge | ImageTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            TranscriptTooShort | TranscriptTooLong | AudioEmpty | AudioUnreadable
            | AudioTooLong => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited | PinLocked | DailyLimitReached | TooManyGenerations => {
                StatusCode::TOO_MANY_REQUESTS
            }
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            GenerationBusy | SpeechUnavailable | ServiceUnavailable | MailUnavailable
            | StorageUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}
