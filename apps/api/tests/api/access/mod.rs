//! Tests that walk every operation of the OpenAPI document.

mod account;
mod coverage;
mod invalid_input;
mod ownership;
mod proxy_headers;
mod samples;
