use diesel::PgConnection;
use dotori_api::error::{ApiError, ApiResult};
use dotori_api::events::{self, RecordEvent, RecordKind};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::{TestApp, TestClient};

/// Returns the message that the user's sockets should receive.
async fn publish_event(app: &TestApp, user: &TestClient) -> Value {
    let (user_id, id) = (user.id, Uuid::new_v4());
    let event = RecordEvent {
        kind: RecordKind::Story,
        id,
    };
    let publish = move |_: &mut PgConnection| events::publish(user_id, event);
    app.state.database.transaction(publish).await.unwrap();
    json!({ "kind": "story", "id": id })
}

#[actix_web::test]
async fn an_event_reaches_the_sockets_on_every_replica() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let user = app.sign_in().await;
    let mut first_socket = user.connect_events().await;
    let mut second_socket = replica.adopt(&user).connect_events().await;

    let expected = publish_event(&app, &user).await;

    assert_eq!(first_socket.receive().await, expected);
    assert_eq!(second_socket.receive().await, expected);
}

#[actix_web::test]
async fn the_event_of_another_account_is_not_delivered() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let mut socket = user.connect_events().await;

    publish_event(&app, &app.sign_in().await).await;
    let own_event = publish_event(&app, &user).await;

    assert_eq!(socket.receive().await, own_event);
}

#[actix_web::test]
async fn the_event_of_a_rolled_back_transaction_is_not_delivered() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let mut socket = user.connect_events().await;

    let user_id = user.id;
    let publish_and_fail = move |_: &mut PgConnection| -> ApiResult<()> {
        let event = RecordEvent {
            kind: RecordKind::Essay,
            id: Uuid::new_v4(),
        };
        events::publish(user_id, event)?;
        Err(ApiError::internal("rollback"))
    };
    app.state
        .database
        .transaction(publish_and_fail)
        .await
        .unwrap_err();
    let committed_event = publish_event(&app, &user).await;

    assert_eq!(socket.receive().await, committed_event);
}

#[actix_web::test]
async fn an_invalid_token_cannot_open_a_socket() {
    let app = TestApp::spawn().await;
    let client = TestClient {
        token: "invalid".into(),
        ..app.anonymous()
    };

    assert_eq!(client.try_connect_events().await.err(), Some(401));
}

#[actix_web::test]
async fn signing_out_closes_only_the_socket_of_that_session() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in().await;
    let mut phone_socket = phone.connect_events().await;
    let mut tablet_socket = app.sign_in_as(&phone.email).await.connect_events().await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);
    let event = publish_event(&app, &phone).await;

    assert_eq!(phone_socket.receive_or_close().await, None);
    assert_eq!(tablet_socket.receive().await, event);
}

#[actix_web::test]
async fn after_losing_the_database_the_server_closes_sockets_and_delivers_again() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let mut old_socket = user.connect_events().await;

    app.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()",
    );

    assert_eq!(old_socket.receive_or_close().await, None);
    let mut new_socket = user.connect_events().await;
    let event = publish_event(&app, &user).await;
    assert_eq!(new_socket.receive().await, event);
}
