//! Accounts and their settings.

mod model;
mod repository;
mod routes;

pub use self::model::User;
pub use self::repository::{find_or_create_user, find_user, lock_user};
pub use self::routes::configure;
