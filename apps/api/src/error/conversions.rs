use diesel::pg::sql_state;
use diesel::result::{DatabaseErrorKind, Error as DieselError};

use super::{ApiError, ErrorCode};
use crate::text::TextLengthError;

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        use DatabaseErrorKind::{ClosedConnection, ForeignKeyViolation, UnableToSendCommand};
        match error {
            DieselError::NotFound => Self::not_found("record"),
            // The parent row was deleted between its lookup and this statement.
            DieselError::DatabaseError(ForeignKeyViolation, _) => {
                Self::not_found("referenced record").with_cause(error)
            }
            DieselError::DatabaseError(ClosedConnection | UnableToSendCommand, _) => {
                Self::new(ErrorCode::ServiceUnavailable, "database is unavailable")
                    .with_cause(error)
            }
            // A commit that lost its connection also fails to roll back.
            DieselError::RollbackErrorOnCommit { commit_error, .. } => Self::from(*commit_error),
            DieselError::DatabaseError(_, ref details)
                if details.sqlstate() == Some(sql_state::T_R_DEADLOCK_DETECTED) =>
            {
                Self::new(
                    ErrorCode::ServiceUnavailable,
                    "the transaction was rolled back by a deadlock",
                )
                .with_cause(error)
            }
            _ => Self::internal(error),
        }
    }
}

impl From<diesel::r2d2::PoolError> for ApiError {
    fn from(error: diesel::r2d2::PoolError) -> Self {
        Self::new(ErrorCode::ServiceUnavailable, "database is unavailable").with_cause(error)
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::new(ErrorCode::StorageUnavailable, "storage is unavailable").with_cause(error)
    }
}

impl From<serde_json::Error> for ApiError {
    fn from(error: serde_json::Error) -> Self {
        // The error's own message can quote the document.
        Self::internal(format!(
            "JSON {:?} error at column {}",
            error.classify(),
            error.column()
        ))
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::internal(error)
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

impl From<TextLengthError> for ApiError {
    fn from(error: TextLengthError) -> Self {
        let TextLengthError {
            field,
            limit,
            is_too_long,
        } = error;
        let bound = if is_too_long { "at most" } else { "at least" };
        Self::invalid_field(
            field,
            format!("{field} must have {bound} {limit} characters"),
        )
        .with_limit(limit)
    }
}
