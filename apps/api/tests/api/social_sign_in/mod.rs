mod accounts;
mod apple;
mod forgery;
mod provider;
mod scenario;
