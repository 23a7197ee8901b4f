//! Child profiles.

mod appearance;
mod input;
mod model;
mod repository;
mod routes;

pub use self::appearance::{Appearance, HairColor, HairStyle, SkinTone};
pub use self::model::{Child, Companion, CompanionKind, Gender};
pub use self::repository::{find_child, list_children};
pub use self::routes::configure;
