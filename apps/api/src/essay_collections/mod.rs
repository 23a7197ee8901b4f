//! The life book: finished essays in a chosen order, under one title.

mod model;
mod repository;
mod routes;

pub use self::model::EssayCollection;
pub use self::repository::find_collection;
pub use self::routes::configure;
