use actix_web::rt::System;
use clap::{Parser, Subcommand};
use dotori_api::config::{Config, Variables};
use dotori_api::dependency_check::check_dependencies;
use dotori_api::startup::Application;
use dotori_api::{monitoring, openapi, telemetry};
use mimalloc::MiMalloc;
use tokio::signal::unix::{SignalKind, signal};

/// glibc keeps freed Argon2 blocks and image buffers in one arena per thread, which adds up to gigabytes.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

/// The Dotori API server. It is configured by environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Default, Subcommand)]
enum Command {
    /// Migrate the database, then serve requests and run jobs (the default)
    #[default]
    Serve,
    /// Print the OpenAPI document
    Openapi,
    /// Try the database, storage, SMTP and inference servers, and name what fails
    CheckDependencies,
}

fn main() -> anyhow::Result<()> {
    match Arguments::parse().command.unwrap_or_default() {
        Command::Serve => {
            let config = Config::from_variables(&Variables::from_environment())?;
            telemetry::initialize_logging();
            // Jobs run on this runtime, so it needs more than Actix's default single thread.
            let runtime = tokio::runtime::Runtime::new()?;
            System::with_tokio_rt(|| runtime).block_on(serve(config))
        }
        Command::CheckDependencies => {
            let config = Config::from_variables(&Variables::from_environment())?;
            System::new().block_on(check_dependencies(config))
        }
        Command::Openapi => {
            println!("{}", openapi::build_document().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn serve(config: Config) -> anyhow::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    if let Some(address) = config.metrics_address {
        monitoring::start_exporter(address)?;
    }
    let application = Application::start(config).await?;

    application
        .run_until(async {
            tokio::select! {
                _ = terminate.recv() => {}
                _ = interrupt.recv() => {}
            }
        })
        .await
}
