//! Stories, essays and essay collections in one list.

mod cursor;
mod model;
mod repository;
mod routes;

pub use self::model::{LibraryItem, LibraryItemType};
pub use self::repository::list_all_items;
pub use self::routes::configure;
