use std::ops::RangeInclusive;

use actix_web::{get, web};
use chrono::{Datelike, NaiveDate};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{MoodEntry, repository};
use crate::auth::AuthenticatedUser;
use crate::children;
use crate::error::{ApiError, ApiResult};
use crate::limits::MOOD_RANGE_MAX_DAYS;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_mood_entries);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct MoodQuery {
    from: NaiveDate,
    /// Inclusive.
    to: NaiveDate,
    /// All children when absent.
    child_id: Option<Uuid>,
}

impl MoodQuery {
    fn validate_dates(&self) -> ApiResult<RangeInclusive<NaiveDate>> {
        if self.from.year() < 1 {
            return Err(ApiError::invalid_field(
                "from",
                "from must have a positive year",
            ));
        }
        let day_count = (self.to - self.from).num_days() + 1;
        if !(1..=MOOD_RANGE_MAX_DAYS as i64).contains(&day_count) {
            let message = format!("the period must have 1 to {MOOD_RANGE_MAX_DAYS} days");
            return Err(ApiError::invalid_field("to", message).with_limit(MOOD_RANGE_MAX_DAYS));
        }
        Ok(self.from..=self.to)
    }
}

/// List the mood entries of a period
///
/// Needs guardian verification and the unlock.
#[utoipa::path(
    tag = "moods",
    params(MoodQuery),
    responses((status = 200, description = "Oldest first", body = Vec<MoodEntry>))
)]
#[get("/moods")]
async fn list_mood_entries(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    web::Query(query): web::Query<MoodQuery>,
) -> ApiResult<web::Json<Vec<MoodEntry>>> {
    user.require_verification()?;
    user.require_unlock()?;
    let dates = query.validate_dates()?;
    state
        .database
        .run(move |connection| {
            if let Some(child_id) = query.child_id {
                children::find_child(connection, user.id, child_id)?;
            }
            repository::list_entries(connection, user.id, query.child_id, Some(dates))
        })
        .await
        .map(web::Json)
}
