use diesel::PgConnection;
use diesel::connection::SimpleConnection;
use serde_json::{Value, json};

use crate::harness::{TestApp, wait_until};
use crate::inference_server::Gate;
use crate::stories::fixtures::{
    Family, PAGES, TestStory, assert_page_texts, list_page_fields, pause_book,
};

const ADVISORY_LOCKS: &str = "pg_locks WHERE locktype = 'advisory' AND classid = 0 AND objid = 1
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())";
pub const WAIT_AT_BARRIER: &str = "SELECT pg_advisory_xact_lock(1)";

/// Holds every session that runs [`WAIT_AT_BARRIER`], so that a test can act in mid-transaction.
pub struct Barrier(PgConnection);

impl Barrier {
    pub fn close(app: &TestApp) -> Self {
        let mut connection = app.database.connect();
        connection
            .batch_execute("SELECT pg_advisory_lock(1)")
            .unwrap();
        Self(connection)
    }

    /// `event` is a trigger event, such as `DELETE ON files`. The barrier follows the statement.
    pub fn close_after(app: &TestApp, event: &str) -> Self {
        app.execute_sql(&format!(
            "CREATE FUNCTION wait_at_barrier() RETURNS trigger LANGUAGE plpgsql
             AS $$ BEGIN EXECUTE '{WAIT_AT_BARRIER}'; RETURN NULL; END $$;
             CREATE TRIGGER barrier AFTER {event} EXECUTE FUNCTION wait_at_barrier()"
        ));
        Self::close(app)
    }

    pub async fn wait_for_session(&self, app: &TestApp) {
        wait_for_row_count(app, &format!("{ADVISORY_LOCKS} AND NOT granted"), 1).await;
    }

    /// Returns once the transactions that waited have ended.
    pub async fn open(mut self, app: &TestApp) {
        self.0
            .batch_execute("SELECT pg_advisory_unlock(1)")
            .unwrap();
        wait_for_row_count(app, ADVISORY_LOCKS, 0).await;
    }
}

pub async fn wait_for_row_count(app: &TestApp, source: &str, expected_count: i64) {
    wait_until(&format!("{source} has {expected_count} rows"), async || {
        (app.count_rows(source) == expected_count).then_some(())
    })
    .await;
}

/// Returns a story that has two pages, and whose text stream continues once `gate` opens.
pub async fn start_paused_story(family: &Family, gate: &Gate) -> Value {
    family.app.inference.enqueue(PAGES, pause_book(2, gate));
    family
        .start_story(json!({}))
        .await
        .wait_for_page_count(2)
        .await
}

/// Waits for the family's only story, and asserts that it has each page, illustration and mood entry once.
pub async fn assert_story_completes(family: &Family, story: &Value) {
    let story = TestStory::open(&family.user, story)
        .wait_until_settled()
        .await;
    assert_eq!(story["status"], "ready");
    assert_page_texts(&story, 6);
    assert_eq!(list_page_fields(&story, "imageStatus"), ["ready"; 6]);
    for illustrations in list_page_fields(&story, "illustrations") {
        assert_eq!(illustrations.as_array().unwrap().len(), 1);
    }
    assert_eq!(family.app.count_rows("mood_entries"), 1);
}
