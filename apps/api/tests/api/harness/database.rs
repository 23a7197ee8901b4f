use std::fs;
use std::path::Path;
use std::sync::LazyLock;

use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::sql_types::BigInt;
use dotori_api::database::run_migrations;
use sha2::{Digest, Sha256};
use url::Url;
use uuid::Uuid;

static TEMPLATE_NAME: LazyLock<String> = LazyLock::new(prepare_template);

/// A copy of the migrated template, dropped with this value.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let name = format!("dotori_test_{}", Uuid::new_v4().simple());
        let template_name = &*TEMPLATE_NAME;
        let mut connection = connect_to("postgres");
        connection
            .batch_execute(&format!("CREATE DATABASE {name} TEMPLATE {template_name}"))
            .unwrap();
        connection
            .batch_execute(&format!(
                "ALTER DATABASE {name} SET synchronous_commit = off"
            ))
            .unwrap();
        Self { name }
    }

    pub fn get_url(&self) -> String {
        build_url(&self.name)
    }

    pub fn connect(&self) -> PgConnection {
        connect_to(&self.name)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        connect_to("postgres")
            .batch_execute(&format!("DROP DATABASE {} WITH (FORCE)", self.name))
            .ok();
    }
}

/// `source` is what follows `FROM`, such as `files WHERE kind = 'photo'`.
pub fn count_rows(connection: &mut PgConnection, source: &str) -> i64 {
    let count = diesel::dsl::sql::<BigInt>(&format!("(SELECT count(*) FROM {source})"));
    diesel::select(count).get_result(connection).unwrap()
}

/// Creates the template for the current migrations, unless an earlier run has.
fn prepare_template() -> String {
    let name = format!("dotori_template_{}", hash_migrations());
    let mut connection = connect_to("postgres");
    connection
        .batch_execute(&format!("SELECT pg_advisory_lock(hashtext('{name}'))"))
        .unwrap();

    if count_rows(
        &mut connection,
        &format!("pg_database WHERE datname = '{name}'"),
    ) == 0
    {
        // The final name appears only once the migrations have succeeded.
        let partial_name = format!("{name}_partial");
        connection
            .batch_execute(&format!("DROP DATABASE IF EXISTS {partial_name}"))
            .unwrap();
        connection
            .batch_execute(&format!("CREATE DATABASE {partial_name}"))
            .unwrap();
        run_migrations(&build_url(&partial_name)).unwrap();
        connection
            .batch_execute(&format!("ALTER DATABASE {partial_name} RENAME TO {name}"))
            .unwrap();
    }
    name
}

fn hash_migrations() -> String {
    let mut paths: Vec<_> = fs::read_dir(Path::new(env!("CARGO_MANIFEST_DIR")).join("migrations"))
        .unwrap()
        .map(|entry| entry.unwrap().path().join("up.sql"))
        .filter(|path| path.is_file())
        .collect();
    paths.sort();
    let mut hasher = Sha256::new();
    for path in paths {
        hasher.update(
            path.parent()
                .unwrap()
                .file_name()
                .unwrap()
                .as_encoded_bytes(),
        );
        hasher.update(fs::read(path).unwrap());
    }
    hex::encode(&hasher.finalize()[..8])
}

/// `DATABASE_URL` names the server. Its own database is never touched.
fn build_url(database_name: &str) -> String {
    let server_url =
        std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres://127.0.0.1:5432".into());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
    url.set_path(database_name);
    url.into()
}

fn connect_to(database_name: &str) -> PgConnection {
    PgConnection::establish(&build_url(database_name))
        .expect("cannot connect to PostgreSQL; start it or set DATABASE_URL")
}
