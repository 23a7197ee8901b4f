//! Records that many tests need, made through the API.

use std::fmt::Display;

use dotori_api::media::image::encode_jpeg;
use image::RgbImage;
use serde_json::{Value, json};
use uuid::Uuid;

use super::TestClient;

pub const PIN: &str = "2580";

pub fn generate_email() -> String {
    format!("{}@example.com", Uuid::new_v4().simple())
}

pub fn generate_key(extension: &str) -> String {
    format!("{}.{extension}", Uuid::new_v4())
}

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_jpeg(&RgbImage::new(width, height), width.max(height)).unwrap()
}

pub fn build_child_input() -> Value {
    json!({
        "name": "Mina",
        "age": 5,
        "gender": "girl",
        "interests": ["dinosaurs", "space"],
        "appearance": null,
        "companions": [],
    })
}

impl TestClient {
    pub async fn create_child(&self) -> Value {
        self.post("/children", build_child_input())
            .await
            .expect_status(200)
    }

    /// A correct request for `POST /guardian/verify`, with photo consent.
    pub async fn build_verification(&self) -> Value {
        let challenge = self
            .post("/guardian/challenge", json!({}))
            .await
            .expect_status(200);
        let answer =
            challenge["multiplicand"].as_i64().unwrap() * challenge["multiplier"].as_i64().unwrap();
        json!({ "challengeId": challenge["id"], "answer": answer, "birthYear": 1988, "pin": PIN, "photoConsent": true })
    }

    /// Sets [`PIN`], gives photo consent and leaves the session unlocked.
    pub async fn verify_guardian(&self) {
        self.post("/guardian/verify", self.build_verification().await)
            .await
            .expect_status(200);
    }

    pub async fn lock_guardian(&self) {
        self.post("/guardian/lock", json!({}))
            .await
            .expect_status(204);
    }

    pub async fn create_photo(&self, child_id: impl Display) -> Value {
        let key = generate_key("jpg");
        self.upload(&key, build_jpeg(8, 8)).await.expect_status(200);
        let request = json!({ "subject": "child", "childId": child_id.to_string(), "storageKey": key, "faceCount": 1 });
        self.post("/photos", request).await.expect_status(200)
    }
}
