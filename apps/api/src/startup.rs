//! Assembles the HTTP server and the background work, and stops them in order.

use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;
use std::time::Duration;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::http::header;
use actix_web::middleware::{Condition, DefaultHeaders, from_fn};
use actix_web::{App, HttpResponse, HttpServer, web};
use anyhow::Context;
use secrecy::ExposeSecret;
use utoipa_actix_web::AppExt;

use crate::background::Background;
use crate::config::Config;
use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;
use crate::{auth, database, media, routes, telemetry};

const CORS_MAX_AGE_SECONDS: usize = 3600;
/// Longer than the idle timeouts of clients and proxies, so that none sends on a connection that is being closed.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(150);

pub struct Application {
    pub address: SocketAddr,
    pub state: Arc<AppState>,
    server: Server,
    background: Background,
}

impl Application {
    /// Migrates the database, binds the address and starts the background work.
    pub async fn start(config: Config) -> anyhow::Result<Self> {
        database::run_migrations(config.database_url.expose_secret())?;
        let listener = TcpListener::bind(config.bind_address)
            .with_context(|| format!("cannot bind BIND_ADDRESS {}", config.bind_address))?;
        let state = Arc::new(AppState::new(config)?);

        Ok(Self {
            address: listener.local_addr()?,
            background: Background::start(state.clone()).await?,
            server: build_server(listener, state.clone())?,
            state,
        })
    }

    /// Serves until `stop_signal` completes, then gives requests and jobs `shutdown_timeout` to finish.
    pub async fn run_until(self, stop_signal: impl Future<Output = ()>) -> anyhow::Result<()> {
        let server_handle = self.server.handle();
        let server_task = tokio::spawn(self.server);
        tracing::info!(address = %self.address, "listening");
        stop_signal.await;

        tracing::info!("draining");
        let is_graceful = !self.state.config.shutdown_timeout.is_zero();
        let server_stop = server_handle.stop(is_graceful);
        self.state.events.interrupt_all();
        tokio::join!(server_stop, self.background.stop());
        Ok(server_task.await??)
    }
}

fn build_server(listener: TcpListener, state: Arc<AppState>) -> anyhow::Result<Server> {
    let shutdown_timeout = state.config.shutdown_timeout;
    let worker_count = state.config.http_worker_count;
    let mut server = HttpServer::new(move || {
        let allowed_origins = &state.config.cors_allowed_origins;
        App::new()
            .app_data(web::Data::from(state.clone()))
            .configure(configure_extractors)
            .configure(|config| media::configure_uploads(config, &state.storage))
            .into_utoipa_app()
            .configure(routes::configure)
            .into_app()
            .default_service(web::to(async || {
                Err::<HttpResponse, _>(ApiError::not_found("route"))
            }))
            .wrap(from_fn(auth::resolve_session))
            .wrap(
                DefaultHeaders::new()
                    .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
                    .add((header::CACHE_CONTROL, "private, no-store")),
            )
            .wrap(from_fn(telemetry::log_request))
            .wrap(Condition::new(
                !allowed_origins.is_empty(),
                build_cors(allowed_origins),
            ))
    })
    .disable_signals()
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .shutdown_timeout(shutdown_timeout.as_secs());
    if let Some(worker_count) = worker_count {
        server = server.workers(worker_count.get());
    }
    Ok(server.listen(listener)?.run())
}

/// Replaces the extractors' plain-text errors with the API's error body.
fn configure_extractors(config: &mut web::ServiceConfig) {
    config
        .app_data(
            web::PathConfig::default().error_handler(|_, _| ApiError::not_found("resource").into()),
        )
        .app_data(web::QueryConfig::default().error_handler(|error, _| {
            ApiError::new(ErrorCode::InvalidRequest, error.to_string()).into()
        }))
        .app_data(web::FormConfig::default().error_handler(|error, _| {
            ApiError::new(ErrorCode::InvalidRequest, error.to_string()).into()
        }));
}

fn build_cors(allowed_origins: &[String]) -> Cors {
    let allowed_origins = allowed_origins.to_vec();
    Cors::default()
        .allowed_origin_fn(move |origin, _| {
            allowed_origins
                .iter()
                .any(|allowed| allowed == "*" || allowed == origin)
        })
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(CORS_MAX_AGE_SECONDS)
}
