use reqwest::Method;
use serde_json::Value;

use crate::essays::fixtures::PDF;
use crate::harness::{TestClient, TestResponse};

/// One line of `samples.txt`.
#[derive(Clone, Debug)]
pub struct Sample {
    pub method: Method,
    /// With the query string.
    pub path: String,
    /// Empty for a request with no JSON body.
    pub body: String,
}

pub fn list_samples() -> Vec<Sample> {
    include_str!("samples.txt")
        .lines()
        .filter(|line| !line.is_empty() && !line.starts_with('#'))
        .map(Sample::parse)
        .collect()
}

impl Sample {
    fn parse(line: &str) -> Self {
        let mut parts = line.splitn(3, ' ');
        Self {
            method: parts.next().unwrap().parse().unwrap(),
            path: parts.next().unwrap().into(),
            body: parts.next().unwrap_or_default().into(),
        }
    }

    /// The method and the path, as the line has them.
    pub fn get_label(&self) -> String {
        format!("{} {}", self.method, self.path)
    }

    /// Returns `Null` for a request with no JSON body.
    pub fn parse_body(&self) -> Value {
        serde_json::from_str(&self.body).unwrap_or_default()
    }

    pub fn contains(&self, placeholder: &str) -> bool {
        self.path.contains(placeholder) || self.body.contains(placeholder)
    }

    pub fn replace(&self, placeholder: &str, id: &str) -> Self {
        Self {
            method: self.method.clone(),
            path: self.path.replace(placeholder, id),
            body: self.body.replace(placeholder, id),
        }
    }

    pub async fn send(&self, client: &TestClient) -> TestResponse {
        match self.path.strip_prefix("/media/") {
            Some(key) if self.method == Method::PUT => client.upload(key, PDF).await,
            _ => {
                let request = client.build_request(self.method.clone(), &self.path);
                TestResponse::fetch(request.body(self.body.clone())).await
            }
        }
    }
}
