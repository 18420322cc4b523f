use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast;

use super::events::LiveEvent;
use crate::users::UserId;

/// A socket that falls further behind than this receives `LiveEvent::Gap`.
const EVENT_BUFFER_SIZE: usize = 16;

type Senders = HashMap<UserId, broadcast::Sender<LiveEvent>>;

/// The users who are connected to this instance.
#[derive(Default)]
pub struct LiveHub {
    senders: Mutex<Senders>,
}

pub struct Subscription<'a> {
    hub: &'a LiveHub,
    user_id: UserId,
    /// `None` only during `drop`.
    receiver: Option<broadcast::Receiver<LiveEvent>>,
}

impl LiveHub {
    pub(super) fn subscribe_user(&self, user_id: UserId) -> Subscription<'_> {
        let receiver = self
            .lock_senders()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(EVENT_BUFFER_SIZE))
            .subscribe();
        Subscription {
            hub: self,
            user_id,
            receiver: Some(receiver),
        }
    }

    pub(super) fn send_to_user(&self, user_id: UserId, event: LiveEvent) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            sender.send(event).ok();
        }
    }

    pub(super) fn send_to_all(&self, event: LiveEvent) {
        for sender in self.lock_senders().values() {
            sender.send(event).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, Senders> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription<'_> {
    pub async fn receive_event(&mut self) -> LiveEvent {
        let receiver = self.receiver.as_mut().expect("receiver exists until drop");
        receiver.recv().await.unwrap_or(LiveEvent::Gap)
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        // Dropped under the lock, so that the last of two closing sockets sees a count of 0.
        self.receiver = None;
        if senders
            .get(&self.user_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&self.user_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn removes_user_with_last_subscription() {
        let hub = LiveHub::default();
        let user_id = UserId::generate();
        let (first, second) = (hub.subscribe_user(user_id), hub.subscribe_user(user_id));
        drop(first);
        assert_eq!(hub.lock_senders().len(), 1);
        drop(second);
        assert_eq!(hub.lock_senders().len(), 0);
    }

    #[tokio::test]
    async fn reports_gap_to_lagging_subscription() {
        let hub = LiveHub::default();
        let mut subscription = hub.subscribe_user(UserId::generate());
        for _ in 0..17 {
            hub.send_to_all(LiveEvent::SessionRevoked);
        }
        assert!(matches!(subscription.receive_event().await, LiveEvent::Gap));
    }
}
