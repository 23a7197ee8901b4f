//! Outgoing e-mail over SMTP.

mod address;
mod messages;

use std::net::IpAddr;
use std::time::Duration;

use anyhow::{Context, ensure};
use lettre::message::header::{ContentTransferEncoding, ContentType};
use lettre::message::{Mailbox, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::{ExposeSecret, SecretString};
use url::Url;

pub use self::address::parse_email_address;
pub use self::messages::Mail;
use crate::config::Variables;
use crate::error::{ApiError, ApiResult, ErrorCode};

const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct MailConfig {
    smtp_url: SecretString,
    sender: Mailbox,
}

impl MailConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let smtp_url: Url = variables.parse_required("SMTP_URL")?;
        ensure!(
            !exposes_credentials(&smtp_url),
            "SMTP_URL would send its credentials unencrypted; use smtps:// or add ?tls=required"
        );
        Ok(Self {
            smtp_url: smtp_url.as_str().into(),
            sender: variables.parse_required("MAIL_FROM")?,
        })
    }
}

fn exposes_credentials(smtp_url: &Url) -> bool {
    let host = smtp_url
        .host_str()
        .unwrap_or_default()
        .trim_matches(['[', ']']);
    let is_loopback = host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback());
    let is_encrypted = smtp_url.scheme() == "smtps"
        || smtp_url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required");
    smtp_url.password().is_some() && !is_encrypted && !is_loopback
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> anyhow::Result<Self> {
        let transport =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .context("SMTP_URL is invalid")?
                .build();
        Ok(Self {
            transport,
            sender: config.sender.clone(),
        })
    }

    pub async fn send(&self, recipient: &str, mail: Mail) -> ApiResult<()> {
        let body = SinglePart::builder()
            .header(ContentType::TEXT_PLAIN)
            .header(ContentTransferEncoding::Base64)
            .body(mail.body);
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(
                None,
                recipient.parse().map_err(ApiError::internal)?,
            ))
            .message_id(None)
            .subject(mail.subject)
            .singlepart(body)
            .map_err(ApiError::internal)?;

        let cause = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            // The text of an SMTP reply can quote the recipient.
            Ok(Err(error)) => error
                .status()
                .map_or_else(|| error.to_string(), |code| format!("SMTP status {code}")),
            Err(_) => "SMTP timeout".into(),
        };
        Err(
            ApiError::new(ErrorCode::MailUnavailable, "the mail could not be sent")
                .with_cause(cause),
        )
    }

    pub async fn check_connection(&self) -> anyhow::Result<()> {
        let is_connected =
            tokio::time::timeout(SEND_TIMEOUT, self.transport.test_connection()).await??;
        ensure!(is_connected, "the SMTP server closed the connection");
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_accepted(smtp_url: &str) -> bool {
        let variables =
            Variables::from_iter([("SMTP_URL", smtp_url), ("MAIL_FROM", "a@example.com")]);
        MailConfig::from_variables(&variables).is_ok()
    }

    #[test]
    fn credentials_without_tls_are_refused() {
        assert!(!is_accepted("smtp://user:secret@mail.example.com"));
        assert!(!is_accepted(
            "smtp://user:secret@mail.example.com?tls=opportunistic"
        ));
    }

    #[test]
    fn credentials_are_accepted_over_tls_or_loopback() {
        assert!(is_accepted("smtps://user:secret@mail.example.com"));
        assert!(is_accepted(
            "smtp://user:secret@mail.example.com?tls=required"
        ));
        assert!(is_accepted("smtp://user:secret@127.0.0.1:1025"));
    }
}
