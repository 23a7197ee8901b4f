use actix_web::rt::System;
use clap::{Parser, Subcommand};
use dotori_api::config::{Config, Variables};
use dotori_api::startup::Application;
use dotori_api::{openapi, telemetry};
use tokio::signal::unix::{SignalKind, signal};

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
        Command::Openapi => {
            println!("{}", openapi::build_document().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn serve(config: Config) -> anyhow::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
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
