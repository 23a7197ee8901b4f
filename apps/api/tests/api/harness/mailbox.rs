use std::io;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// A loopback SMTP server that keeps what it receives.
#[derive(Clone)]
pub struct Mailbox {
    pub url: String,
    /// Recipient and decoded body.
    mails: Arc<Mutex<Vec<(String, String)>>>,
    is_refusing: Arc<AtomicBool>,
}

impl Mailbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mailbox = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            mails: Arc::default(),
            is_refusing: Arc::default(),
        };
        let server = mailbox.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(server.clone().serve_connection(stream));
            }
        });
        mailbox
    }

    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::SeqCst);
    }

    /// The bodies of the mails to `email`, oldest first.
    pub fn list_bodies(&self, email: &str) -> Vec<String> {
        let mails = self.mails.lock().unwrap();
        mails
            .iter()
            .filter(|(recipient, _)| recipient == email)
            .map(|(_, body)| body.clone())
            .collect()
    }

    pub fn get_latest_code(&self, email: &str) -> String {
        let bodies = self.list_bodies(email).join("\n");
        let code = bodies
            .lines()
            .rfind(|line| line.len() == 6 && line.parse::<u32>().is_ok());
        code.expect("no code was mailed").to_owned()
    }

    async fn serve_connection(self, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut recipient = String::new();
        writer.write_all(b"220 ready\r\n").await?;

        while let Some(command) = lines.next_line().await? {
            if let Some(address) = command.strip_prefix("RCPT TO:") {
                recipient = address.trim_matches(['<', '>']).to_owned();
            } else if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                while lines
                    .next_line()
                    .await?
                    .is_some_and(|header| !header.is_empty())
                {}
                let mut encoded_body = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    encoded_body.push_str(&line);
                }
                let body =
                    String::from_utf8(BASE64_STANDARD.decode(encoded_body).unwrap()).unwrap();
                self.mails.lock().unwrap().push((recipient.clone(), body));
            }
            let reply = if self.is_refusing.load(Ordering::SeqCst) {
                "421 unavailable\r\n"
            } else {
                "250 ok\r\n"
            };
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}
