//! The server loses its SMTP server, which it reaches through a proxy.

use serde_json::json;

use super::proxy::{Proxy, ProxyMode};
use crate::harness::{generate_email, wait_until};
use crate::server_process::ServerProcess;
use crate::stories::fixtures::Family;

const SMTP_PORT: u16 = 25;

async fn spawn_behind_proxy() -> (Family, Proxy, ServerProcess) {
    let mut family = Family::spawn().await;
    let proxy = Proxy::start(&family.app.mailbox.url, SMTP_PORT).await;
    let process = ServerProcess::start_with(&mut family, &[("SMTP_URL", &proxy.url)]).await;
    (family, proxy, process)
}

async fn assert_sign_in_recovers(mode: ProxyMode) {
    let (Family { app, .. }, proxy, _process) = spawn_behind_proxy().await;
    let email = generate_email();
    // Leaves a pooled SMTP connection for the outage to break.
    app.sign_in().await;

    proxy.set_mode(mode);
    let request = json!({ "email": email, "language": "en" });
    let response = app.anonymous().post("/auth/code", request).await;
    proxy.set_mode(ProxyMode::Forward);

    response.assert_error(503, "mail_unavailable");
    app.sign_in_as(&email).await;
}

#[actix_web::test]
async fn sign_in_gets_503_during_a_reset_and_works_after_it() {
    assert_sign_in_recovers(ProxyMode::Reset).await;
}

#[actix_web::test]
#[ignore = "waits for the SMTP timeout"]
async fn sign_in_gets_503_during_a_stall_and_works_after_it() {
    assert_sign_in_recovers(ProxyMode::Stall).await;
}

#[actix_web::test]
async fn consent_is_stored_during_an_outage_and_confirmed_after_it() {
    let (Family { app, user, .. }, proxy, process) = spawn_behind_proxy().await;
    let earlier_mail_count = app.mailbox.list_bodies(&user.email).len();
    proxy.set_mode(ProxyMode::Reset);

    user.verify_guardian().await;
    process.wait_for_log_entry("job attempt failed").await;
    proxy.set_mode(ProxyMode::Forward);

    wait_until("the confirmation has arrived", async || {
        (app.mailbox.list_bodies(&user.email).len() > earlier_mail_count).then_some(())
    })
    .await;
}
