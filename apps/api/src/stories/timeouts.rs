//! The sweep that enforces generation deadlines, whether the job is running, queued or lost.

use std::collections::BTreeSet;
use std::time::Duration;

use diesel::{Connection, PgConnection};

use super::model::StoryFailureReason;
use super::transaction::update_story;
use super::writing::WriteStory;
use super::{changes, repository, translation};
use crate::error::{ApiResult, ErrorCode};
use crate::jobs;
use crate::state::AppState;

pub fn fail_overdue_generations(_: &AppState, connection: &mut PgConnection) -> ApiResult<()> {
    let mut keys = BTreeSet::from_iter(repository::list_overdue_stories(connection)?);
    keys.extend(changes::list_overdue_stories(connection)?);
    keys.extend(translation::list_overdue_stories(connection)?);

    for key in keys {
        // Each deadline is read again under the lock, since the work may have ended meanwhile.
        let result = connection.transaction(|connection| {
            update_story(connection, key, |connection, story| {
                let now = repository::get_database_time(connection, Duration::ZERO)?;
                if story.deadline_at.is_some_and(|deadline| deadline <= now) {
                    jobs::cancel_kind::<WriteStory>(connection, story.user_id, story.id)?;
                    story.end_generation(Some(StoryFailureReason::Timeout));
                }
                changes::fail_overdue_change(connection, story, now)?;
                translation::fail_overdue_translation(connection, story, now)
            })
        });
        match result {
            Err(error) if error.code != ErrorCode::NotFound => return Err(error),
            _ => {}
        }
    }
    Ok(())
}
