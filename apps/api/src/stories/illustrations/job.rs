use std::sync::Arc;

use diesel::PgConnection;
use serde::{Deserialize, Serialize};

use super::{page, reference};
use crate::config::Config;
use crate::error::ApiResult;
use crate::jobs::{Job, Lease};
use crate::state::AppState;
use crate::stories::records::StoryKey;
use crate::stories::transaction::update_story;

/// Both kinds of image are one kind of job, so that they share one priority order and one capacity.
#[derive(Serialize, Deserialize)]
pub struct DrawImage {
    pub(super) story: StoryKey,
    pub(super) subject: ImageSubject,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub(super) enum ImageSubject {
    Reference,
    Page { page_index: i32 },
}

impl Job for DrawImage {
    const KIND: &'static str = "draw_image";

    fn get_capacity(config: &Config) -> usize {
        config.inference.image.concurrency
    }

    async fn run(&self, state: &Arc<AppState>, lease: &Lease) -> ApiResult<()> {
        match self.subject {
            ImageSubject::Reference => {
                reference::draw_reference_image(state, lease, self.story).await
            }
            ImageSubject::Page { page_index } => {
                page::illustrate_page(state, lease, self.story, page_index).await
            }
        }
    }

    fn record_failure(&self, connection: &mut PgConnection) -> ApiResult<()> {
        update_story(connection, self.story, |connection, story| {
            match self.subject {
                ImageSubject::Reference => reference::release_illustrations(connection, story),
                ImageSubject::Page { page_index } => {
                    page::store_outcome(connection, story, page_index, None)
                }
            }
        })
        .map(drop)
    }
}
