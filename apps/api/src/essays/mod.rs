//! Life-story essays: spoken memories, lightly refined in the speaker's own words.
//!
//! Every change to an essay, its clips, sections or versions first locks the essay's row.

mod clips;
mod comparison;
mod duplication;
mod editing;
mod faithfulness;
mod model;
mod refinement;
mod repository;
mod routes;
mod segmentation;
mod versions;
mod view;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::clips::{SuggestFollowUpQuestions, TranscribeClip};
pub use self::model::{EssayRow, EssayStatus};
pub use self::refinement::{RefineEssay, count_pending_characters, fail_overdue_essays};
pub use self::repository::find_essay;
pub use self::routes::parse_storyteller_name;
pub use self::versions::list_versions;
pub use self::view::{Essay, find_essay_view};

pub fn configure(config: &mut ServiceConfig) {
    routes::configure(config);
    clips::configure(config);
    refinement::configure(config);
    versions::configure(config);
}
