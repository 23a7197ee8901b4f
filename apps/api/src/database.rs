//! Synchronous Diesel behind an async interface.

use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use diesel::data_types::PgInterval;
use diesel::prelude::*;
use diesel::r2d2::{self, ConnectionManager, CustomizeConnection, Pool};
use diesel::sql_types::{BigInt, Text};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use secrecy::{ExposeSecret, SecretString};
use tokio::sync::Semaphore;
use tokio::time::timeout;

use crate::cpu_pool::run_with_permit;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::notifications;

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const CONNECTION_TIMEOUT: Duration = Duration::from_secs(5);
/// With libpq's own defaults, a connection to a host that is gone blocks its thread for many minutes.
const CONNECTION_DEFAULTS: [(&str, &str); 4] = [
    ("connect_timeout", "10"),
    ("keepalives_idle", "10"),
    ("keepalives_interval", "5"),
    ("tcp_user_timeout", "30000"),
];

define_sql_function!(fn hashtextextended(value: Text, seed: BigInt) -> BigInt);
define_sql_function!(fn pg_try_advisory_xact_lock(key: BigInt) -> Bool);

#[derive(Clone)]
pub struct Database {
    pool: Pool<ConnectionManager<PgConnection>>,
    /// Callers wait here, not in the pool, so that a burst does not occupy one thread per caller.
    permits: Arc<Semaphore>,
    timeout: Duration,
}

/// Makes PostgreSQL release the locks of a replica that is frozen or cut off inside a transaction.
#[derive(Debug)]
struct IdleTransactionTimeout(Duration);

impl CustomizeConnection<PgConnection, r2d2::Error> for IdleTransactionTimeout {
    fn on_acquire(&self, connection: &mut PgConnection) -> Result<(), r2d2::Error> {
        diesel::sql_query("SELECT set_config('idle_in_transaction_session_timeout', $1, false)")
            .bind::<Text, _>(self.0.as_millis().to_string())
            .execute(connection)
            .map(drop)
            .map_err(r2d2::Error::QueryError)
    }
}

impl Database {
    pub fn new(url: &SecretString, pool_size: NonZeroU32, timeout: Duration) -> Self {
        let pool = Pool::builder()
            .max_size(pool_size.get())
            .min_idle(Some(0))
            .connection_timeout(CONNECTION_TIMEOUT)
            .connection_customizer(Box::new(IdleTransactionTimeout(timeout * 2)))
            .build_unchecked(ConnectionManager::new(url.expose_secret()));
        let permits = Arc::new(Semaphore::new(pool_size.get() as usize));
        Self {
            pool,
            permits,
            timeout,
        }
    }

    /// Runs `queries` on a pooled connection, committing each statement separately.
    ///
    /// The timeout applies to the wait for a connection, and again to `queries`. A blocking call
    /// cannot be interrupted, so `queries` may still commit after its timeout.
    pub async fn run<T: Send + 'static>(
        &self,
        queries: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = timeout(self.timeout, self.permits.clone().acquire_owned())
            .await
            .map_err(|_| {
                ApiError::new(ErrorCode::ServiceUnavailable, "database pool is exhausted")
            })?
            .map_err(ApiError::internal)?;
        let pool = self.pool.clone();
        let task = run_with_permit(permit, move || {
            notifications::run_and_send_deferred(&mut *pool.get()?, queries)
        });
        timeout(self.timeout, task).await.map_err(|_| {
            ApiError::new(
                ErrorCode::ServiceUnavailable,
                "database did not answer before the timeout",
            )
        })?
    }

    /// Runs `queries` in one transaction, which is rolled back if they return an error.
    pub async fn transaction<T: Send + 'static>(
        &self,
        queries: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.run(|connection| connection.transaction(queries)).await
    }
}

/// Adds each of [`CONNECTION_DEFAULTS`] that `url` does not set. A keyword/value string is left as it is.
pub fn add_connection_defaults(mut url: String) -> String {
    if !url.contains("://") {
        return url;
    }
    for (name, value) in CONNECTION_DEFAULTS {
        if !url.contains(&format!("{name}=")) {
            let separator = if url.contains('?') { '&' } else { '?' };
            url.push_str(&format!("{separator}{name}={value}"));
        }
    }
    url
}

/// Applies pending migrations. Replicas that start together wait for each other.
pub fn run_migrations(url: &str) -> anyhow::Result<()> {
    let mut connection = PgConnection::establish(url).context("cannot connect to DATABASE_URL")?;
    // The lock is released when the connection closes.
    diesel::sql_query("SELECT pg_advisory_lock(hashtextextended('migrations', 0))")
        .execute(&mut connection)?;
    connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!("migration failed: {error}"))?;
    Ok(())
}

/// Takes the lock called `name` until the transaction ends. Returns false if another transaction holds it.
pub fn try_advisory_lock(connection: &mut PgConnection, name: &str) -> ApiResult<bool> {
    let key = hashtextextended(name, 0);
    Ok(diesel::select(pg_try_advisory_xact_lock(key)).get_result(connection)?)
}

/// Waits for the lock called `name`, and holds it until the transaction ends.
pub fn take_advisory_lock(connection: &mut PgConnection, name: &str) -> ApiResult<()> {
    diesel::sql_query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))")
        .bind::<Text, _>(name)
        .execute(connection)?;
    Ok(())
}

pub fn to_interval(duration: Duration) -> PgInterval {
    PgInterval::from_microseconds(duration.as_micros().try_into().unwrap_or(i64::MAX))
}

/// The database's clock. Deadlines that replicas share use it, since their own clocks may differ.
pub fn get_current_time() -> diesel::dsl::AsExprOf<diesel::dsl::now, diesel::sql_types::Timestamptz>
{
    diesel::dsl::now.into_sql::<diesel::sql_types::Timestamptz>()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn connection_defaults_do_not_override_the_url() {
        assert_eq!(
            add_connection_defaults("postgres:///dotori?connect_timeout=2".into()),
            "postgres:///dotori?connect_timeout=2&keepalives_idle=10&keepalives_interval=5&tcp_user_timeout=30000"
        );
    }
}
