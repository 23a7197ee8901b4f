//! The `check-dependencies` subcommand.

use anyhow::ensure;
use diesel::{Connection, PgConnection};
use secrecy::ExposeSecret;

use crate::config::Config;
use crate::state::AppState;

/// Tries everything that the server depends on, and prints one line for each, by its variable.
pub async fn check_dependencies(config: Config) -> anyhow::Result<()> {
    let state = AppState::new(config)?;
    let mut results = vec![
        ("DATABASE_URL", check_database(&state)),
        ("STORAGE_DIRECTORY", check_storage(&state)),
        ("SMTP_URL", state.mailer.check_connection().await),
    ];
    let inference = &state.inference;
    for (variable, endpoint) in [
        ("TEXT_BASE_URL", Some(&inference.text)),
        ("SAFETY_BASE_URL", Some(&inference.safety)),
        ("IMAGE_BASE_URL", Some(&inference.image)),
        ("TRANSCRIPTION_BASE_URL", Some(&inference.transcription)),
        ("SPEECH_BASE_URL", inference.speech.as_ref()),
    ] {
        if let Some(endpoint) = endpoint {
            results.push((
                variable,
                endpoint.check_reachability().await.map_err(Into::into),
            ));
        }
    }

    for (variable, result) in &results {
        match result {
            Ok(()) => println!("ok      {variable}"),
            Err(error) => println!("failed  {variable}: {}", format!("{error:#}").trim()),
        }
    }
    let failure_count = results.iter().filter(|(_, result)| result.is_err()).count();
    ensure!(
        failure_count == 0,
        "{failure_count} of {} dependencies failed",
        results.len()
    );
    Ok(())
}

fn check_database(state: &AppState) -> anyhow::Result<()> {
    PgConnection::establish(state.config.database_url.expose_secret())?;
    Ok(())
}

fn check_storage(state: &AppState) -> anyhow::Result<()> {
    state.storage.write_temporary_file(b"check")?;
    Ok(())
}
