//! Failures of the process and of what it depends on. `npm run test:faults` includes the ignored cases.

mod crashes;
mod database;
mod fixtures;
mod inference;
mod mail;
mod proxy;
mod replicas;
mod storage;
