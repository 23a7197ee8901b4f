use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast::{Receiver, Sender};
use uuid::Uuid;

use super::UserSignal;

const SIGNAL_BUFFER_SIZE: usize = 64;

/// Delivers signals to this process's subscribers, by user.
#[derive(Clone, Default)]
pub struct EventHub(Arc<Mutex<HashMap<Uuid, Sender<UserSignal>>>>);

impl EventHub {
    pub fn subscribe(&self, user_id: Uuid) -> Subscription {
        let receiver = self
            .lock_senders()
            .entry(user_id)
            .or_insert_with(|| Sender::new(SIGNAL_BUFFER_SIZE))
            .subscribe();
        Subscription {
            hub: self.clone(),
            user_id,
            receiver,
        }
    }

    pub fn deliver(&self, user_id: Uuid, signal: UserSignal) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            sender.send(signal).ok();
        }
    }

    pub fn interrupt_all(&self) {
        for sender in self.lock_senders().values() {
            sender.send(UserSignal::Interrupted).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<UserSignal>>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription {
    hub: EventHub,
    user_id: Uuid,
    receiver: Receiver<UserSignal>,
}

impl Subscription {
    /// Waits for the next signal. A subscriber that has fallen behind gets `Interrupted`.
    pub async fn receive(&mut self) -> UserSignal {
        self.receiver
            .recv()
            .await
            .unwrap_or(UserSignal::Interrupted)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        // `self.receiver` is still counted here.
        if senders
            .get(&self.user_id)
            .is_some_and(|sender| sender.receiver_count() == 1)
        {
            senders.remove(&self.user_id);
        }
    }
}
